import type { GridMetrics } from './gridLayout';

export const TIMELINE_MODES = ['year', 'month', 'day', 'journal', 'expanded'] as const;
export type TimelineMode = (typeof TIMELINE_MODES)[number];

/**
 * `monthSizes` has larger tiles than `month` and each month's size in its header. `flat` and `list`
 * have no date headers, and also suit lists ordered by size.
 */
export type GridMode = TimelineMode | 'monthSizes' | 'flat' | 'list';

export const TILE_GAP = 2;
export const CARD_MARGIN = 16;
export const CARD_GAP = 12;
export const JOURNAL_PADDING = 12;
export const JOURNAL_STRIP_LENGTH = 4;
export const JOURNAL_STRIP_GAP = 8;

const PERIOD_LENGTH = { none: 0, year: 4, month: 7, day: 10 };

export interface GridViewport {
  width: number;
  /** The system's text size, capped as for body text. */
  fontScale: number;
}

export function getTileSize(width: number, columnCount: number): number {
  return (width - TILE_GAP * (columnCount - 1)) / columnCount;
}

/** The height of a title line above a secondary line, with its padding. */
export function getCaptionHeight(fontScale: number): number {
  return Math.round(24 + 40 * fontScale);
}

export function getJournalSizes(width: number): { leadHeight: number; stripSize: number } {
  const innerWidth = width - 2 * (CARD_MARGIN + JOURNAL_PADDING + 1);
  return {
    leadHeight: Math.round(innerWidth * 0.66),
    stripSize: (innerWidth - JOURNAL_STRIP_GAP * (JOURNAL_STRIP_LENGTH - 1)) / JOURNAL_STRIP_LENGTH,
  };
}

export function getGridMetrics(mode: GridMode, { width, fontScale }: GridViewport): GridMetrics {
  const cardWidth = width - 2 * CARD_MARGIN;
  const captionHeight = getCaptionHeight(fontScale);

  function getTileMetrics(periodLength: number, columnCount: number): GridMetrics {
    const rowHeight = Math.round(getTileSize(width, columnCount)) + TILE_GAP;
    return {
      periodLength,
      columnCount,
      headerHeight: periodLength > 0 ? 46 : 0,
      getRowHeight: () => rowHeight,
    };
  }

  function getCardMetrics(
    periodLength: number,
    getRowHeight: GridMetrics['getRowHeight'],
  ): GridMetrics {
    return {
      periodLength,
      columnCount: periodLength > 0 ? Infinity : 1,
      headerHeight: 0,
      getRowHeight,
    };
  }

  switch (mode) {
    case 'month':
      return getTileMetrics(PERIOD_LENGTH.month, 5);
    case 'monthSizes':
      return getTileMetrics(PERIOD_LENGTH.month, 3);
    case 'day':
      return getTileMetrics(PERIOD_LENGTH.day, 3);
    case 'flat':
      return getTileMetrics(PERIOD_LENGTH.none, 3);
    case 'year':
      return getCardMetrics(PERIOD_LENGTH.year, () => Math.round(cardWidth * 0.6) + CARD_GAP);
    case 'expanded':
      return getCardMetrics(PERIOD_LENGTH.none, () => Math.round(cardWidth * 0.9) + captionHeight);
    case 'list':
      return getCardMetrics(PERIOD_LENGTH.none, () => Math.max(68, captionHeight));
    case 'journal': {
      const { leadHeight, stripSize } = getJournalSizes(width);
      const heightWithoutStrip = captionHeight + leadHeight + JOURNAL_PADDING + 2 + CARD_GAP;
      const stripHeight = Math.round(stripSize) + JOURNAL_STRIP_GAP;
      return getCardMetrics(
        PERIOD_LENGTH.day,
        (count) => heightWithoutStrip + (count > 1 ? stripHeight : 0),
      );
    }
  }
}

const ZOOM_LEVELS: readonly TimelineMode[] = ['month', 'day', 'expanded'];
const ZOOM_THRESHOLD = 1.2;

/** The mode that a pinch ending at `scale` leads to, if any. */
export function getZoomedMode(mode: GridMode, scale: number): TimelineMode | undefined {
  const level = ZOOM_LEVELS.findIndex((candidate) => candidate === mode);
  if (level === -1) return undefined;
  if (scale > ZOOM_THRESHOLD) return ZOOM_LEVELS[level + 1];
  return scale < 1 / ZOOM_THRESHOLD ? ZOOM_LEVELS[level - 1] : undefined;
}
