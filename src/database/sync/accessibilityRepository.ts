import { difference } from 'es-toolkit/array/difference';

import { getLibraryTotals } from '../assetTotalsRepository';
import type { SqlExecutor } from '../Database';
import { sql, sqlList } from '../sql';
import { findUnindexedIds } from './assetIndexRepository';

/** Up to this many assets are hidden row by row in about 0.2 s, however few remain. */
const MAX_ROW_BY_ROW_COUNT = 1000;

/** The trigger-kept tables that need no row while no asset is accessible. */
const DERIVED_TABLES = [
  'day_counts',
  'month_totals',
  'album_day_counts',
  'geo_totals',
  'geo_day_totals',
  'analysis_backlog',
  'group_candidates',
  'group_members',
  'photo_groups',
  'search_documents',
  'search_postings',
  'search_term_counts',
  'search_dirty_assets',
];

export function hideAssets(executor: SqlExecutor, ids: readonly string[]): Promise<number> {
  return executor.run(
    sql`UPDATE assets SET is_accessible = 0 WHERE id IN ${sqlList(ids)} AND is_accessible`,
  );
}

/**
 * Returns the number of assets hidden. The triggers take far longer than the update itself, so they
 * run for the smaller set: the assets that are hidden, or the ones that remain.
 */
export async function hideAssetsExcept(
  transaction: SqlExecutor,
  ids: readonly string[],
): Promise<number> {
  const remainingIds = difference(ids, await findUnindexedIds(transaction, ids));
  const hiddenCount = (await getLibraryTotals(transaction)).assetCount - remainingIds.length;
  if (hiddenCount > Math.max(remainingIds.length, MAX_ROW_BY_ROW_COUNT)) {
    await hideAllAssets(transaction);
    await transaction.run(
      sql`UPDATE assets SET is_accessible = 1 WHERE id IN ${sqlList(remainingIds)}`,
    );
  } else {
    await transaction.run(
      sql`UPDATE assets SET is_accessible = 0 WHERE is_accessible AND id NOT IN ${sqlList(ids)}`,
    );
  }
  return hiddenCount;
}

/**
 * SQLite can neither disable a trigger nor truncate a table that has a foreign key. So the triggers,
 * the derived tables and the indexes of `assets` are dropped, and created again in `transaction`.
 */
export async function hideAllAssets(transaction: SqlExecutor): Promise<void> {
  const entries = await transaction.getAll<{ type: string; name: string; definition: string }>(sql`
    SELECT type, name, sql AS definition FROM sqlite_schema
    WHERE sql IS NOT NULL AND (type = 'trigger' OR tbl_name IN ${sqlList(DERIVED_TABLES)}
      OR (type = 'index' AND tbl_name = 'assets'))
    ORDER BY rowid`);
  const statements = [
    ...entries.map(({ type, name }) => `DROP ${type} ${name}`).reverse(),
    'UPDATE assets SET is_accessible = 0 WHERE is_accessible',
    'UPDATE analysis_backlog_counts SET asset_count = 0',
    ...entries.map(({ definition }) => definition),
  ];
  await transaction.executeScript(statements.join(';\n'));
}
