import type { SqlValue } from '@/platform/SqlConnection';

import { setReviewedFlags } from '../assetDecisionRepository';
import type { SqlExecutor } from '../Database';
import { joinSql, sql, sqlList, SqlQuery } from '../sql';

/** Tables keyed by `asset_id` whose rows are dropped when an asset appears edited or removed. */
const STATE_TABLES = ['asset_analyses', 'pending_items', 'photo_decisions'].map(
  (name) => new SqlQuery(name),
);

type StateRow = Record<string, SqlValue> & { asset_id: string };

/** What the app knows about some assets beyond the library's own metadata. */
export interface AssetState {
  reviewedIds: string[];
  tables: { table: SqlQuery; rows: StateRow[] }[];
}

export async function getAssetState(
  executor: SqlExecutor,
  assetIds: readonly string[],
): Promise<AssetState> {
  const idList = sqlList(assetIds);
  const reviewedRows = await executor.getAll<{ id: string }>(
    sql`SELECT id FROM assets WHERE id IN ${idList} AND is_reviewed`,
  );
  const tables = await Promise.all(
    STATE_TABLES.map(async (table) => ({
      table,
      rows: await executor.getAll<StateRow>(
        sql`SELECT * FROM ${table} WHERE asset_id IN ${idList}`,
      ),
    })),
  );
  return { reviewedIds: reviewedRows.map(({ id }) => id), tables };
}

/**
 * Writes back the rows of `state` that have since been dropped. `currentIds` maps each asset's id
 * in `state` to the id under which it is now indexed; an asset without an entry is skipped.
 */
export async function restoreAssetState(
  executor: SqlExecutor,
  state: AssetState,
  currentIds: ReadonlyMap<string, string>,
): Promise<void> {
  const idList = sqlList([...currentIds.values()]);
  for (const { table, rows } of state.tables) {
    const intactRows = await executor.getAll<StateRow>(
      sql`SELECT asset_id FROM ${table} WHERE asset_id IN ${idList}`,
    );
    const intactIds = new Set(intactRows.map((row) => row.asset_id));
    for (const row of rows) {
      const assetId = currentIds.get(row.asset_id);
      if (assetId === undefined || intactIds.has(assetId)) continue;
      await insertRow(executor, table, { ...row, asset_id: assetId });
    }
  }
  // An asset without a capture time is dated by its file times, which a move can change.
  await executor.run(sql`
    UPDATE pending_items SET asset_created_at = created_at FROM assets
    WHERE assets.id = asset_id AND asset_id IN ${idList} AND asset_created_at <> created_at`);
  const reviewedIds = state.reviewedIds.flatMap((id) => currentIds.get(id) ?? []);
  await setReviewedFlags(executor, reviewedIds, true);
}

async function insertRow(executor: SqlExecutor, table: SqlQuery, row: StateRow): Promise<void> {
  const columns = new SqlQuery(Object.keys(row).join(', '));
  const values = Object.values(row).map((value) => sql`${value}`);
  await executor.run(sql`INSERT INTO ${table} (${columns}) VALUES (${joinSql(values, ', ')})`);
}
