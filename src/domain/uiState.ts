import type { TimelineMode } from './grid/gridMetrics';

/**
 * What the interface remembers between launches. Each field is stored under its own name. The
 * reviewed ids are a flag on each asset instead, so that no screen loads them all.
 */
export interface UiState {
  homeMode: TimelineMode;
  /** In points. */
  homeScrollOffset: number;
  /** The newest app version whose release notes need no popup. Null until the first launch. */
  lastSeenVersion: string | null;
}

export const INITIAL_UI_STATE: UiState = {
  homeMode: 'day',
  homeScrollOffset: 0,
  lastSeenVersion: null,
};
