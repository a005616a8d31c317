import type { Size } from '@/domain/geometry';

export const FILMSTRIP_HEIGHT = 60;
export const TOOLBAR_HEIGHT = 56;

/** The viewport and the chrome, which every page of the viewer shares. */
export interface ViewerState {
  viewport: Size;
  /** The heights that the header and the bottom bars cover. */
  chromeInsets: { top: number; bottom: number };
  isChromeVisible: boolean;
  toggleChrome(): void;
}

/** Paging and swiping down work only in `normal`. */
export type PageMode = 'normal' | 'zoomed' | 'text';
