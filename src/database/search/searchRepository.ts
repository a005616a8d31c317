import { parseEntityTerm, type IndexedEntity } from '@/domain/search/entity';
import type { SearchFilter } from '@/domain/search/searchFilter';

import type { SqlExecutor } from '../Database';
import { sql } from '../sql';
import { buildMatchQuery } from './buildSearchCondition';

/** The entities of `type` that have assets, those with the most first. */
export async function getLibraryEntities(
  executor: SqlExecutor,
  type: IndexedEntity['type'],
): Promise<IndexedEntity[]> {
  const row = await executor.getFirst<{ json: string }>(sql`
    SELECT json_group_array(term ORDER BY asset_count DESC, term) AS json FROM search_term_counts
    WHERE term > ${`${type}:`} AND term < ${`${type};`} AND asset_count > 0`);
  return (JSON.parse(row?.json ?? '[]') as string[]).map(parseEntityTerm);
}

export async function hasMatches(executor: SqlExecutor, search: SearchFilter): Promise<boolean> {
  return (await executor.getFirst(sql`${buildMatchQuery(search, {})} LIMIT 1`)) !== null;
}
