import type { AssetRef } from '@/domain/asset';
import { getEntityTerm, parseEntityTerm, type IndexedEntity } from '@/domain/search/entity';
import type { SearchFilter } from '@/domain/search/searchFilter';

import { ASSET_COLUMNS, toAssetRef, type AssetRow } from '../assetRow';
import type { SqlExecutor } from '../Database';
import { getJsonArray } from '../queryResults';
import { sql } from '../sql';
import { buildMatchQuery, buildPrefixCondition } from './buildSearchCondition';

/** The entities of `type` that have assets, those with the most first. */
export async function getLibraryEntities(
  executor: SqlExecutor,
  type: IndexedEntity['type'],
): Promise<IndexedEntity[]> {
  const terms = await getJsonArray<string>(
    executor,
    sql`
    SELECT json_group_array(term ORDER BY asset_count DESC, term) AS json FROM search_term_counts
    WHERE term > ${`${type}:`} AND term < ${`${type};`} AND asset_count > 0`,
  );
  return terms.map(parseEntityTerm);
}

export async function hasMatches(executor: SqlExecutor, search: SearchFilter): Promise<boolean> {
  return (await executor.getFirst(sql`${buildMatchQuery(search)} LIMIT 1`)) !== null;
}

/** Whether the terms that begin with `prefix` have more postings than the library has assets. */
export async function isPrefixBroad(executor: SqlExecutor, prefix: string): Promise<boolean> {
  const row = await executor.getFirst(sql`
    SELECT 1 FROM search_postings WHERE ${buildPrefixCondition(prefix)}
    LIMIT 1 OFFSET (SELECT total(asset_count) FROM month_totals)`);
  return row !== null;
}

/** The entity's newest assets, the best-looking first, with pending items and screenshots last. */
export async function getCoverCandidates(
  executor: SqlExecutor,
  entity: IndexedEntity,
  limit: number,
): Promise<AssetRef[]> {
  const rows = await executor.getAll<AssetRow>(sql`
    SELECT ${ASSET_COLUMNS} FROM (
      SELECT asset_row_id FROM search_postings WHERE term = ${getEntityTerm(entity)}
      ORDER BY day DESC LIMIT ${limit}
    ) CROSS JOIN assets ON row_id = asset_row_id
    LEFT JOIN asset_analyses ON asset_id = assets.id
    ORDER BY isPending, isScreenshot, aesthetics DESC`);
  return rows.map(toAssetRef);
}
