import type { Day as Weekday } from 'date-fns';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { getWeeksInMonth } from 'date-fns/getWeeksInMonth';
import { parseISO } from 'date-fns/parseISO';
import { chunk } from 'es-toolkit/array/chunk';
import { groupBy } from 'es-toolkit/array/groupBy';
import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';

import { getDay, getMonth, getYear, type Day, type DayCount } from '../day';
import { getPeriod, type Granularity } from './period';

const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;
const MONTHS_PER_ROW = 4;

/** A year of months for the `month` granularity, otherwise a month of days. */
export interface CalendarSection {
  /** `YYYY` or `YYYY-MM`. */
  key: string;
  rowCount: number;
  dayCounts: DayCount[];
}

export interface CalendarCell {
  /** The first day that the cell stands for. */
  day: Day;
  photoCount: number;
  /** The cell's newest day that has photos. */
  newestDay: Day | null;
}

export function getSectionKey(granularity: Granularity, day: Day): string {
  return granularity === 'month' ? getYear(day) : getMonth(day);
}

/** Only the sections that have photos, newest first. `dayCounts` is newest first. */
export function buildCalendarSections(
  dayCounts: readonly DayCount[],
  granularity: Granularity,
  weekStartsOn: Weekday,
): CalendarSection[] {
  return Object.entries(groupBy(dayCounts, ({ day }) => getSectionKey(granularity, day)))
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? 1 : -1))
    .map(([key, sectionCounts]) => ({
      key,
      dayCounts: sectionCounts,
      rowCount:
        granularity === 'month'
          ? MONTHS_PER_YEAR / MONTHS_PER_ROW
          : getWeeksInMonth(parseISO(key), { weekStartsOn }),
    }));
}

export function buildMonthRows({ key, dayCounts }: CalendarSection): CalendarCell[][] {
  const cells = range(1, MONTHS_PER_YEAR + 1).map((monthNumber) => {
    const month = `${key}-${String(monthNumber).padStart(2, '0')}`;
    return buildCell(
      `${month}-01`,
      dayCounts.filter(({ day }) => getMonth(day) === month),
    );
  });
  return chunk(cells, MONTHS_PER_ROW);
}

/** Whole weeks. A day of a neighbouring month is null. */
export function buildDayRows(
  { key, dayCounts }: CalendarSection,
  weekStartsOn: Weekday,
): (CalendarCell | null)[][] {
  const month = getPeriod('month', `${key}-01`, weekStartsOn);
  const start = parseISO(getPeriod('week', month.fromDay, weekStartsOn).fromDay);
  const end = parseISO(getPeriod('week', month.toDay, weekStartsOn).toDay);
  const cells = eachDayOfInterval({ start, end }).map((date) => {
    const day = getDay(date);
    const counts = dayCounts.filter((dayCount) => dayCount.day === day);
    return getMonth(day) === key ? buildCell(day, counts) : null;
  });
  return chunk(cells, DAYS_PER_WEEK);
}

function buildCell(day: Day, dayCounts: readonly DayCount[]): CalendarCell {
  const photoCount = sumBy(dayCounts, ({ count }) => count);
  return { day, photoCount, newestDay: dayCounts[0]?.day ?? null };
}
