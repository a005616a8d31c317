import type { PendingItem, PendingSource } from '@/domain/asset';

import type { SqlExecutor } from './Database';
import { sql, sqlList } from './sql';

/** Returns the ids that were not pending before, which are the ones an undo must restore. */
export async function addPendingItems(
  executor: SqlExecutor,
  assetIds: readonly string[],
  source: PendingSource,
): Promise<string[]> {
  const rows = await executor.getAll<{ id: string }>(sql`
    INSERT OR IGNORE INTO pending_items (asset_id, asset_created_at, added_at, source)
    SELECT id, created_at, ${Date.now()}, ${source} FROM assets
    WHERE id IN ${sqlList(assetIds)} AND is_accessible
    RETURNING asset_id AS id`);
  return rows.map(({ id }) => id);
}

/** Returns the removed entries, which `reinsertPendingItems` can put back. */
export function removePendingItems(
  executor: SqlExecutor,
  assetIds: readonly string[],
): Promise<PendingItem[]> {
  return executor.getAll(sql`
    DELETE FROM pending_items WHERE asset_id IN ${sqlList(assetIds)}
    RETURNING asset_id AS assetId, asset_created_at AS assetCreatedAt, added_at AS addedAt, source`);
}

/** Skips an entry whose asset is gone, or whose id now names an asset with another capture time. */
export async function reinsertPendingItems(
  executor: SqlExecutor,
  items: readonly PendingItem[],
): Promise<void> {
  await executor.run(sql`
    INSERT OR IGNORE INTO pending_items (asset_id, asset_created_at, added_at, source)
    SELECT assets.id, created_at, value ->> 'addedAt', value ->> 'source'
    FROM json_each(${JSON.stringify(items)}) CROSS JOIN assets ON assets.id = value ->> 'assetId'
    WHERE created_at = value ->> 'assetCreatedAt'`);
}

/** Returns the number of assets whose flag changed. */
export function setReviewedFlags(
  executor: SqlExecutor,
  assetIds: readonly string[],
  isReviewed: boolean,
): Promise<number> {
  return executor.run(sql`
    UPDATE assets SET is_reviewed = ${isReviewed}
    WHERE id IN ${sqlList(assetIds)} AND is_reviewed <> ${isReviewed}`);
}

export async function setFavoriteFlags(
  executor: SqlExecutor,
  assetIds: readonly string[],
  isFavorite: boolean,
): Promise<void> {
  await executor.run(
    sql`UPDATE assets SET is_favorite = ${isFavorite} WHERE id IN ${sqlList(assetIds)}`,
  );
}
