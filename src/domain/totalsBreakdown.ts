import { groupBy } from 'es-toolkit/array/groupBy';

import {
  ASSET_KINDS,
  sumTotals,
  type AssetKind,
  type AssetTotals,
  type MonthTotals,
} from './asset';
import { getYear } from './day';

export interface KindTotals extends AssetTotals {
  kind: AssetKind;
}

export interface YearTotals extends AssetTotals {
  year: string;
  kinds: KindTotals[];
}

/** What a chart shows of each total. */
export type Measure = 'assetCount' | 'byteCount';

/** One entry per kind, also for a kind without assets. */
export function getTotalsByKind(months: readonly MonthTotals[]): KindTotals[] {
  return ASSET_KINDS.map((kind) => ({
    kind,
    ...sumTotals(months.filter((month) => month.kind === kind)),
  }));
}

/** One entry per year that has assets, oldest first. */
export function getTotalsByYear(months: readonly MonthTotals[]): YearTotals[] {
  return Object.entries(groupBy(months, ({ month }) => getYear(month)))
    .map(([year, yearMonths]) => ({
      year,
      kinds: getTotalsByKind(yearMonths),
      ...sumTotals(yearMonths),
    }))
    .sort((first, second) => Number(first.year) - Number(second.year));
}

export interface KindShare {
  kind: AssetKind;
  /** Fractions of the whole, 0–1. */
  start: number;
  end: number;
}

/** Lays the kinds end to end, leaving out those that measure 0. */
export function getKindShares(kinds: readonly KindTotals[], measure: Measure): KindShare[] {
  const total = sumTotals(kinds)[measure];
  let runningSum = 0;
  return kinds
    .filter((totals) => totals[measure] > 0)
    .map((totals) => {
      const start = runningSum / total;
      runningSum += totals[measure];
      return { kind: totals.kind, start, end: runningSum / total };
    });
}
