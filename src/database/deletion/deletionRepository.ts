import type { FreedSpace, PendingAsset } from '@/domain/deletion/deletionSummary';
import { getCreationTime } from '@/domain/sync/creationTime';
import type { LibraryAsset } from '@/platform/PhotoLibrary';

import type { SqlExecutor } from '../Database';
import { sql, type SqlQuery } from '../sql';
import { getStoredValue, setStoredValue } from '../storedValueRepository';

const FREED_SPACE_KEY = 'deletion.freedSpace';

/** The accessible pending assets, newest first. */
export function getPendingAssets(executor: SqlExecutor): Promise<PendingAsset[]> {
  return selectPendingAssets(executor, sql`pending_items`);
}

/**
 * The members of `libraryAssets` that are pending and have the creation time that they were queued
 * with. The answer holds even when the index could not be refreshed.
 */
export function getUnchangedPendingAssets(
  executor: SqlExecutor,
  libraryAssets: readonly LibraryAsset[],
): Promise<PendingAsset[]> {
  const rows = libraryAssets.map((asset) => [asset.id, getCreationTime(asset)]);
  return selectPendingAssets(
    executor,
    sql`(SELECT pending_items.* FROM json_each(${JSON.stringify(rows)})
      CROSS JOIN pending_items ON asset_id = value ->> 0
      WHERE asset_created_at = ifnull(value ->> 1, asset_created_at))`,
  );
}

async function selectPendingAssets(
  executor: SqlExecutor,
  pendingItems: SqlQuery,
): Promise<PendingAsset[]> {
  // CROSS JOIN fixes the join order, so that the query visits only pending rows.
  const rows = await executor.getAll<Omit<PendingAsset, 'isFavorite'> & { isFavorite: number }>(sql`
    SELECT id, media_type AS mediaType, file_size AS fileSize, is_favorite AS isFavorite
    FROM ${pendingItems} CROSS JOIN assets ON id = asset_id
    WHERE is_accessible AND created_at = asset_created_at
    ORDER BY created_at DESC, row_id DESC`);
  return rows.map((row) => ({ ...row, isFavorite: row.isFavorite === 1 }));
}

export async function getFreedSpace(executor: SqlExecutor): Promise<FreedSpace> {
  const freedSpace = await getStoredValue<FreedSpace>(executor, FREED_SPACE_KEY);
  return freedSpace ?? { assetCount: 0, byteCount: 0 };
}

export async function addFreedSpace(transaction: SqlExecutor, added: FreedSpace): Promise<void> {
  const { assetCount, byteCount } = await getFreedSpace(transaction);
  await setStoredValue(transaction, FREED_SPACE_KEY, {
    assetCount: assetCount + added.assetCount,
    byteCount: byteCount + added.byteCount,
  });
}
