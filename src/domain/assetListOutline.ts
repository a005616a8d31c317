import type { Day, DayCount } from './day';

export interface DayBucket extends DayCount {
  /** List index of the day's first asset. */
  startIndex: number;
}

/** The shape of an asset list, known without loading its assets. */
export interface AssetListOutline {
  count: number;
  /** Newest first. Empty when the list is not ordered by date. */
  days: readonly DayBucket[];
}

export function buildOutline(dayCounts: readonly (readonly [Day, number])[]): AssetListOutline {
  let startIndex = 0;
  const days = dayCounts.map(([day, count]) => {
    const bucket = { day, count, startIndex };
    startIndex += count;
    return bucket;
  });
  return { count: startIndex, days };
}

/** Binary search for the last item whose `getStart` is at most `value`; 0 when there is none. */
export function findContainingIndex<Item>(
  items: readonly Item[],
  value: number,
  getStart: (item: Item) => number,
): number {
  let low = 0;
  let high = items.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (getStart(items[middle] as Item) <= value) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function findDayBucket(
  { days }: AssetListOutline,
  assetIndex: number,
): DayBucket | undefined {
  return days[findContainingIndex(days, assetIndex, (bucket) => bucket.startIndex)];
}
