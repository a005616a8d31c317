import type { DayRange } from '@/domain/day';
import type { SearchFilter } from '@/domain/search/searchFilter';

import { buildDayCondition } from '../buildDayCondition';
import { joinSql, sql, sqlList, type SqlQuery } from '../sql';

/** Sorts after every character that a term can hold. */
const LAST_CODE_POINT = '\u{10ffff}';
/** The postings of one term are in order, so a few terms are merged. More are sorted together. */
const MAX_MERGED_TERM_COUNT = 6;
const IS_CANDIDATE = sql`day = candidate.day AND asset_row_id = candidate.asset_row_id`;

/** `bounds` repeats the day range of the enclosing query, so that a page reads only its own postings. */
export function buildSearchCondition(search: SearchFilter, bounds: Partial<DayRange>): SqlQuery {
  const matches = buildMatchQuery(search, buildDayCondition(bounds));
  // The unary plus keeps SQLite on the day index, which also supplies the order.
  return sql`assets.day IN (SELECT day FROM (${matches}))
    AND +assets.row_id IN (SELECT asset_row_id FROM (${matches}))`;
}

/** Selects `day` and `asset_count` from the index alone. */
export function buildSearchDayCountQuery(
  search: SearchFilter,
  bounds: Partial<DayRange>,
): SqlQuery {
  const queries = listMatchQueries(search, buildDayCondition(bounds));
  const union = joinSql(queries, ' UNION ');
  const matches = queries.length > 1 ? union : sql`SELECT DISTINCT * FROM (${union})`;
  return sql`SELECT day, count(*) AS asset_count
    FROM (${matches} ORDER BY day, asset_row_id) GROUP BY day`;
}

/**
 * Selects `day` and `asset_row_id` of each accessible asset that matches, possibly more than once.
 * `scope` is a condition on those two columns.
 */
export function buildMatchQuery(search: SearchFilter, scope = buildDayCondition({})): SqlQuery {
  return joinSql(listMatchQueries(search, scope), ' UNION ALL ');
}

/** A condition on the `term` column. */
export function buildPrefixCondition(prefix: string): SqlQuery {
  return sql`term BETWEEN ${prefix} AND ${prefix + LAST_CODE_POINT}`;
}

/** Queries whose union is the matches. Each may repeat a row. */
function listMatchQueries(search: SearchFilter, scope: SqlQuery): SqlQuery[] {
  const postings = sql`day, asset_row_id FROM search_postings WHERE ${scope}`;
  const selectAssets = sql`SELECT day, row_id AS asset_row_id`;
  switch (search.type) {
    case 'any':
      return search.operands.flatMap((operand) => listMatchQueries(operand, scope));
    case 'all': {
      // Only the first operand is read in full; each of its matches is looked up in the others.
      const [first, ...others] = search.operands;
      const lookups = others.map((other) => sql`EXISTS (${buildMatchQuery(other, IS_CANDIDATE)})`);
      return [
        sql`SELECT * FROM (${buildMatchQuery(first, scope)}) AS candidate
          WHERE ${joinSql(lookups, ' AND ')}`,
      ];
    }
    case 'indexTerms':
      return search.terms.length > 0 && search.terms.length <= MAX_MERGED_TERM_COUNT
        ? search.terms.map((term) => sql`SELECT ${postings} AND term = ${term}`)
        : [sql`SELECT ${postings} AND term IN ${sqlList(search.terms)}`];
    case 'indexPrefix':
      // One text can hold many such words, and dropping the repeats early shortens the sort.
      return [sql`SELECT DISTINCT ${postings} AND ${buildPrefixCondition(search.prefix)}`];
    case 'documentPrefix': {
      // How a term with this prefix begins in the document's JSON array.
      const termStart = JSON.stringify(search.prefix).slice(0, -1);
      return [
        sql`${selectAssets} FROM assets WHERE is_accessible AND ${scope} AND EXISTS (
          SELECT 1 FROM search_documents WHERE asset_row_id = row_id AND instr(terms, ${termStart}))`,
      ];
    }
    case 'kind': {
      const isKind = search.kind === 'favorite' ? sql`is_favorite` : sql`kind = ${search.kind}`;
      return [sql`${selectAssets} FROM assets WHERE is_accessible AND ${scope} AND ${isKind}`];
    }
    case 'days':
    case 'dayRange': {
      const isMatchingDay =
        search.type === 'days' ? sql`day GLOB ${search.pattern}` : buildDayCondition(search);
      return [
        sql`${selectAssets} FROM day_counts CROSS JOIN assets USING (day)
          WHERE is_accessible AND ${scope} AND ${isMatchingDay}`,
      ];
    }
  }
}
