import type { PendingSource } from '@/domain/asset';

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

export async function removePendingItems(
  executor: SqlExecutor,
  assetIds: readonly string[],
): Promise<void> {
  await executor.run(sql`DELETE FROM pending_items WHERE asset_id IN ${sqlList(assetIds)}`);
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
