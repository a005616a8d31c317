import { groupBy } from 'es-toolkit/array/groupBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import { mapValues } from 'es-toolkit/object/mapValues';

import { sumTotals, type AssetRef, type AssetTotals, type MonthTotals } from '../asset';
import type { Month } from '../day';
import type { Point } from '../geometry';

export type ReviewDecision = 'keep' | 'queue' | 'favorite';

export interface ReviewEntry {
  /** As it was before the decision, which is what an undo restores. */
  asset: AssetRef;
  decision: ReviewDecision;
}

export const SWIPE_DISTANCE = 90;

/** The decision that a card moved by `translation` stands for, once it has moved far enough. */
export function getSwipeDecision({ x, y }: Point, minDistance: number): ReviewDecision | null {
  'worklet';
  if (-y > Math.abs(x)) return -y >= minDistance ? 'favorite' : null;
  // A mostly downward drag means nothing, and must not queue a photo.
  if (Math.abs(x) < minDistance || y > Math.abs(x)) return null;
  return x > 0 ? 'keep' : 'queue';
}

export type ReviewOutcome = 'kept' | 'favorited' | 'queued' | 'deleted';

export type ReviewSummary = Record<ReviewOutcome, { count: number; byteCount: number }>;

/**
 * What has become of each decision. `currentAssets` holds the entries' assets that still exist:
 * Pending deletion may have restored or deleted the queued ones since.
 */
export function summarizeEntries(
  entries: readonly ReviewEntry[],
  currentAssets: readonly AssetRef[],
): ReviewSummary {
  const currentById = new Map(currentAssets.map((asset) => [asset.id, asset]));

  function getOutcome({ asset, decision }: ReviewEntry): ReviewOutcome {
    const current = currentById.get(asset.id);
    if (!current) return 'deleted';
    if (current.isPending) return 'queued';
    return decision === 'favorite' ? 'favorited' : 'kept';
  }

  const { kept = [], favorited = [], queued = [], deleted = [] } = groupBy(entries, getOutcome);
  return mapValues({ kept, favorited, queued, deleted }, (group) => ({
    count: group.length,
    byteCount: sumBy(group, ({ asset }) => (currentById.get(asset.id) ?? asset).fileSize ?? 0),
  }));
}

export interface ReviewMonth extends AssetTotals {
  month: Month;
  remainingCount: number;
}

/** Keeps the order of `totals`. */
export function getReviewMonths(totals: readonly MonthTotals[]): ReviewMonth[] {
  return Object.entries(groupBy(totals, ({ month }) => month)).map(([month, kinds]) => {
    const sum = sumTotals(kinds);
    return { ...sum, month, remainingCount: sum.assetCount - sum.reviewedCount };
  });
}

/** The first unfinished month from `fromMonth` backwards, then from the newest. `months` is newest first. */
export function findUnfinishedMonth(
  months: readonly ReviewMonth[],
  fromMonth: Month | null,
): Month | null {
  const unfinished = months.filter(({ remainingCount }) => remainingCount > 0);
  const earlier = unfinished.find(({ month }) => fromMonth !== null && month <= fromMonth);
  return (earlier ?? unfinished[0])?.month ?? null;
}
