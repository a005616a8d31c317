import type { StoreApi } from 'zustand/vanilla';

import type { WorkflowContext } from '../workflow';

export interface SyncStatus {
  /** `listing` is a full scan. Applying a few changes is too brief to report and stays `idle`. */
  phase: 'idle' | 'listing' | 'details';
  /** Progress within `phase`. */
  indexedCount: number;
  totalCount: number;
  /** Why the last sync failed; null while it runs again and after it succeeds. */
  error: unknown;
  /** True once the first page is stored: from then on an empty index means an empty library. */
  isIndexReady: boolean;
  /** True once the assets outside a limited selection are hidden. False under full access. */
  isSelectionApplied: boolean;
}

/** What each step of one sync receives. */
export interface SyncRun extends WorkflowContext<'photoLibrary'> {
  status: StoreApi<SyncStatus>;
  signal: AbortSignal;
}

/** Assets per library call and per transaction. */
export const PAGE_SIZE = 1000;

/** A written row can also drop its pending entry. */
export function publishAssetChanges({ changes }: SyncRun, changedCount: number): void {
  if (changedCount > 0) changes.publish('assets', 'pending');
}
