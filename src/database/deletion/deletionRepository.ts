import type { FreedSpace, PendingAsset } from '@/domain/deletion/deletionSummary';

import type { SqlExecutor } from '../Database';
import { sql } from '../sql';
import { getStoredValue, setStoredValue } from '../storedValueRepository';

const FREED_SPACE_KEY = 'deletion.freedSpace';

/** The accessible pending assets, newest first. */
export async function getPendingAssets(executor: SqlExecutor): Promise<PendingAsset[]> {
  // CROSS JOIN fixes the join order, so that the query visits only pending rows.
  const rows = await executor.getAll<Omit<PendingAsset, 'isFavorite'> & { isFavorite: number }>(sql`
    SELECT id, media_type AS mediaType, file_size AS fileSize, is_favorite AS isFavorite
    FROM pending_items CROSS JOIN assets ON id = asset_id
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
