import { findContainingIndex, type AssetListOutline } from '../assetListOutline';
import { getMonth, type Month } from '../day';
import { getAssetOffset, type GridLayout } from './gridLayout';

export interface ScrubberStop {
  month: Month;
  /** Position on the track, 0–1. */
  fraction: number;
  offset: number;
}

/**
 * One stop per month, and a last one for the end of the list. Half of the track is shared equally
 * between the months, so that a month with three photos can be reached beside one with thousands.
 */
export function buildScrubberStops({ days }: AssetListOutline, layout: GridLayout): ScrubberStop[] {
  const monthStarts: Omit<ScrubberStop, 'fraction'>[] = [];
  let month = '';
  for (const { day, startIndex } of days) {
    if (month !== '' && day.startsWith(month)) continue;
    month = getMonth(day);
    monthStarts.push({ month, offset: getAssetOffset(layout, startIndex) });
  }
  if (monthStarts.length === 0) return [];
  return [...monthStarts, { month, offset: layout.height }].map((start, index) => ({
    ...start,
    fraction: (index / monthStarts.length + start.offset / layout.height) / 2,
  }));
}

type Axis = 'fraction' | 'offset';

export function findStopIndex(stops: readonly ScrubberStop[], axis: Axis, value: number): number {
  return findContainingIndex(stops, value, (stop) => stop[axis]);
}

function convertPosition(
  stops: readonly ScrubberStop[],
  from: Axis,
  to: Axis,
  value: number,
): number {
  const index = findStopIndex(stops, from, value);
  const start = stops[index];
  const end = stops[index + 1];
  if (!start || !end || value <= start[from]) return start?.[to] ?? 0;
  return start[to] + ((value - start[from]) / (end[from] - start[from])) * (end[to] - start[to]);
}

export function getScrubberOffset(stops: readonly ScrubberStop[], fraction: number): number {
  return convertPosition(stops, 'fraction', 'offset', fraction);
}

export function getScrubberFraction(stops: readonly ScrubberStop[], offset: number): number {
  return convertPosition(stops, 'offset', 'fraction', offset);
}
