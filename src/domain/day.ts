/** A calendar date in the device's time zone, as `YYYY-MM-DD`. Sorts chronologically as text. */
export type Day = string;

/** A calendar month, as `YYYY-MM`. */
export type Month = string;

export interface DayCount {
  day: Day;
  count: number;
}

/** Inclusive bounds. */
export interface DayRange {
  fromDay: Day;
  toDay: Day;
}

/** Runs once per asset during sync, where date-fns `format` is an order of magnitude slower. */
export function getDay(time: number | Date): Day {
  const date = new Date(time);
  const year = String(date.getFullYear()).padStart(4, '0');
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const dayOfMonth = String(date.getDate()).padStart(2, '0');
  return `${year}-${month}-${dayOfMonth}`;
}

export function getMonth(day: Day): Month {
  return day.slice(0, 7);
}

export function getYear(dayOrMonth: Day | Month): string {
  return dayOrMonth.slice(0, 4);
}

/** Bounds that enclose every day of a year (`YYYY`), a month or a single day when compared as text. */
export function getDayRange(period: string): DayRange {
  return {
    fromDay: period + '0000-01-01'.slice(period.length),
    toDay: period + '0000-12-31'.slice(period.length),
  };
}
