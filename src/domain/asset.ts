import type { Day, Month } from './day';

export type MediaType = 'photo' | 'video' | 'live';

/** Disjoint categories: every asset has exactly one, so totals by kind add up. */
export const ASSET_KINDS = ['photo', 'video', 'live', 'screenshot'] as const;
export type AssetKind = (typeof ASSET_KINDS)[number];

export type PendingSource = 'manual' | 'similar' | 'cull' | 'large';

/** An entry of Pending deletion. Times are epoch milliseconds. */
export interface PendingItem {
  assetId: string;
  /** The asset's `createdAt` when it was queued. Another value means that the id was reused. */
  assetCreatedAt: number;
  addedAt: number;
  source: PendingSource;
}

/** One indexed asset. Times are epoch milliseconds. */
export interface AssetRef {
  id: string;
  filename: string;
  mediaType: MediaType;
  kind: AssetKind;
  createdAt: number;
  /** False when `createdAt` is a fallback, such as the modification time. */
  hasCaptureTime: boolean;
  modifiedAt: number;
  day: Day;
  /** Bytes, or null while the size is unknown. */
  fileSize: number | null;
  /** Upright pixel dimensions, or 0 when the library reports none. */
  width: number;
  height: number;
  /** Seconds, for videos. */
  duration: number | null;
  lat: number | null;
  lon: number | null;
  geoKey: string | null;
  isScreenshot: boolean;
  isFavorite: boolean;
  isPending: boolean;
}

export interface AssetTotals {
  assetCount: number;
  /** Sum of the known file sizes. */
  byteCount: number;
  /** Assets whose file size is unknown and so missing from `byteCount`. */
  unsizedCount: number;
  reviewedCount: number;
}

export interface MonthTotals extends AssetTotals {
  month: Month;
  kind: AssetKind;
}

export function sumTotals(parts: readonly AssetTotals[]): AssetTotals {
  const sum: AssetTotals = { assetCount: 0, byteCount: 0, unsizedCount: 0, reviewedCount: 0 };
  for (const part of parts) {
    sum.assetCount += part.assetCount;
    sum.byteCount += part.byteCount;
    sum.unsizedCount += part.unsizedCount;
    sum.reviewedCount += part.reviewedCount;
  }
  return sum;
}

/** Organising progress as a whole percentage, rounded down. */
export function getReviewedPercent({ reviewedCount, assetCount }: AssetTotals): number {
  return assetCount === 0 ? 0 : Math.floor((reviewedCount * 100) / assetCount);
}
