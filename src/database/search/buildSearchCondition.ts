import type { SearchFilter } from '@/domain/search/searchFilter';

import { sql, sqlList, type SqlQuery } from '../sql';

export function buildSearchCondition(search: SearchFilter): SqlQuery {
  return sql`assets.row_id IN (SELECT asset_row_id FROM search_terms WHERE term IN ${sqlList(search.terms)})`;
}
