import { getDay, type DayRange } from '../../day';

export type Season = 'spring' | 'summer' | 'autumn' | 'winter';

/** The days that a date phrase stands for. */
export type SearchPeriod =
  /** `glob` is over `YYYY-MM-DD`, such as `2025-05-*` or `*-12-25`. */
  | { type: 'glob'; glob: string }
  | ({ type: 'range' } & DayRange)
  /** The season in any year, with one glob per month. */
  | { type: 'season'; season: Season; globs: string[] };

/** A missing field matches any value. `month` is 1–12. */
export interface DateFields {
  year?: number;
  month?: number;
  day?: number;
}

export function buildGlob({ year, month, day }: DateFields): string {
  return [year, month, day]
    .map((value) => (value === undefined ? '*' : String(value).padStart(2, '0')))
    .join('-');
}

export function buildGlobPeriod(fields: DateFields): SearchPeriod {
  return { type: 'glob', glob: buildGlob(fields) };
}

export function buildRangePeriod(firstDate: Date, lastDate: Date): SearchPeriod {
  return { type: 'range', fromDay: getDay(firstDate), toDay: getDay(lastDate) };
}
