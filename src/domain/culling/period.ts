import type { Day as Weekday } from 'date-fns';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

import { getDay, type Day, type DayRange } from '../day';

export const GRANULARITIES = ['day', 'week', 'month'] as const;
export type Granularity = (typeof GRANULARITIES)[number];

export interface Period extends DayRange {
  granularity: Granularity;
}

/** The period that contains `day`. `weekStartsOn` is 0 for Sunday. */
export function getPeriod(granularity: Granularity, day: Day, weekStartsOn: Weekday): Period {
  const date = parseISO(day);
  switch (granularity) {
    case 'day':
      return { granularity, fromDay: day, toDay: day };
    case 'week':
      return {
        granularity,
        fromDay: getDay(startOfWeek(date, { weekStartsOn })),
        toDay: getDay(endOfWeek(date, { weekStartsOn })),
      };
    case 'month':
      return { granularity, fromDay: getDay(startOfMonth(date)), toDay: getDay(endOfMonth(date)) };
  }
}

export function getPeriodId({ granularity, fromDay }: Period): string {
  return `${granularity}:${fromDay}`;
}
