import { groupBy } from 'es-toolkit/array/groupBy';
import { maxBy } from 'es-toolkit/array/maxBy';
import { memoize } from 'es-toolkit/function/memoize';
import { meanBy } from 'es-toolkit/math/meanBy';
import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';

import { getMonth, type Day, type Month } from '../day';
import type { Coordinates } from './geoKey';

type DatedPoint = Coordinates & { day: Day };

/** The days of one month that were spent in one grid cell. */
interface Stay extends Coordinates {
  cellKey: string;
  dayCount: number;
}

const CELL_SIZE_DEGREES = 0.5;
const WINDOW_MONTH_COUNT = 12;
/** A long holiday touches two calendar months, so a home needs more. */
const MIN_HOME_MONTH_COUNT = 3;

/**
 * Where the user lived in each month: the place photographed in the most months of the year before,
 * and that of the year after. Around a move both homes are usual, so neither becomes a trip.
 * A month with too little evidence on both sides takes the most frequent place of all `days`.
 */
export function findUsualPlaces(days: readonly DatedPoint[]): Map<Month, Coordinates[]> {
  const daysByMonth = Object.entries(groupBy(days, ({ day }) => getMonth(day)));
  const staysByMonthIndex = new Map(
    daysByMonth.map(([month, monthDays]) => [getMonthIndex(month), getStays(monthDays)]),
  );
  const overallHome = findHome([...staysByMonthIndex.values()].flat(), 1);
  // Each window is the year after one month, and the year before another.
  const findWindowHome = memoize((firstIndex: number) => {
    const windowStays = range(firstIndex, firstIndex + WINDOW_MONTH_COUNT).flatMap(
      (monthIndex) => staysByMonthIndex.get(monthIndex) ?? [],
    );
    return findHome(windowStays, MIN_HOME_MONTH_COUNT);
  });

  return new Map(
    daysByMonth.map(([month]) => {
      const index = getMonthIndex(month);
      const homes = [index - WINDOW_MONTH_COUNT + 1, index].flatMap(
        (firstIndex) => findWindowHome(firstIndex) ?? [],
      );
      return [month, homes.length === 0 && overallHome ? [overallHome] : homes];
    }),
  );
}

function getStays(days: readonly DatedPoint[]): Stay[] {
  const daysByCell = groupBy(
    days,
    ({ lat, lon }) =>
      `${Math.floor(lat / CELL_SIZE_DEGREES)},${Math.floor(lon / CELL_SIZE_DEGREES)}`,
  );
  return Object.entries(daysByCell).map(([cellKey, cellDays]) => ({
    cellKey,
    dayCount: cellDays.length,
    lat: meanBy(cellDays, ({ lat }) => lat),
    lon: meanBy(cellDays, ({ lon }) => lon),
  }));
}

/** The longest stay in the cell with the most months; the number of days breaks a tie. */
function findHome(stays: readonly Stay[], minMonthCount: number): Stay | undefined {
  const [homeStays = []] = Object.values(groupBy(stays, ({ cellKey }) => cellKey)).sort(
    (first, second) => second.length - first.length || countDays(second) - countDays(first),
  );
  if (homeStays.length < minMonthCount) return undefined;
  return maxBy(homeStays, ({ dayCount }) => dayCount);
}

function countDays(stays: readonly Stay[]): number {
  return sumBy(stays, ({ dayCount }) => dayCount);
}

function getMonthIndex(month: Month): number {
  return Number(month.slice(0, 4)) * 12 + Number(month.slice(5));
}
