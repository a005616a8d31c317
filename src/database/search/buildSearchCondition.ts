import type { DayRange } from '@/domain/day';
import type { SearchFilter } from '@/domain/search/searchFilter';

import { sql, sqlList, type SqlQuery } from '../sql';

/** Sorts after every character that a term can hold. */
const LAST_CODE_POINT = '\u{10ffff}';

/** `bounds` repeats the day range of the enclosing query, so that a page reads only its own postings. */
export function buildSearchCondition(
  search: SearchFilter,
  bounds: Partial<DayRange> = {},
): SqlQuery {
  return sql`assets.row_id IN (SELECT asset_row_id FROM (${buildMatchQuery(search, bounds)}))`;
}

/** Selects `day` and `asset_count`, newest first, from the index alone. */
export function buildSearchDayCountQuery(
  search: SearchFilter,
  bounds: Partial<DayRange>,
): SqlQuery {
  return sql`SELECT day, count(*) AS asset_count
    FROM (${buildMatchQuery(search, bounds)} ORDER BY day DESC, asset_row_id DESC)
    GROUP BY day ORDER BY day DESC`;
}

/** Selects one row of `day` and `asset_row_id` for each accessible asset that matches. */
export function buildMatchQuery(search: SearchFilter, bounds: Partial<DayRange>): SqlQuery {
  const isInBounds = sql`day BETWEEN ${bounds.fromDay ?? ''} AND ${bounds.toDay ?? '9999-12-31'}`;
  const postings = sql`day, asset_row_id FROM search_postings WHERE ${isInBounds}`;
  const assets = sql`day, row_id AS asset_row_id FROM assets WHERE is_accessible`;
  switch (search.type) {
    case 'all':
    case 'any': {
      const operator = search.type === 'all' ? sql`INTERSECT` : sql`UNION`;
      return search.operands
        .map((operand) => sql`SELECT * FROM (${buildMatchQuery(operand, bounds)})`)
        .reduce((left, right) => sql`${left} ${operator} ${right}`);
    }
    case 'indexTerms':
      // The postings of one term are distinct and in order, so they need no sorting.
      return search.terms.length === 1
        ? sql`SELECT ${postings} AND term = ${search.terms[0] ?? ''}`
        : sql`SELECT DISTINCT ${postings} AND term IN ${sqlList(search.terms)}`;
    case 'indexPrefix':
      return sql`SELECT DISTINCT ${postings}
        AND term BETWEEN ${search.prefix} AND ${search.prefix + LAST_CODE_POINT}`;
    case 'kind':
      return search.kind === 'favorite'
        ? sql`SELECT ${assets} AND ${isInBounds} AND is_favorite`
        : sql`SELECT ${assets} AND ${isInBounds} AND kind = ${search.kind}`;
    case 'days':
      return sql`SELECT ${assets}
        AND day IN (SELECT day FROM day_counts WHERE ${isInBounds} AND day GLOB ${search.pattern})`;
  }
}
