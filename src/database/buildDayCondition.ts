import type { DayRange } from '@/domain/day';

import { sql, type SqlQuery } from './sql';

/** A condition on a `day` column. A missing bound leaves that side open. */
export function buildDayCondition({
  fromDay = '',
  toDay = '9999-12-31',
}: Partial<DayRange>): SqlQuery {
  return sql`day BETWEEN ${fromDay} AND ${toDay}`;
}
