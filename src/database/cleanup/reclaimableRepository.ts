import {
  DEFAULT_LARGE_FILE_THRESHOLD_MB,
  getLargeFileFilter,
} from '@/domain/cleanup/cleanupFilters';

import { buildAssetCondition } from '../buildAssetCondition';
import type { SqlExecutor } from '../Database';
import { REDUNDANT_ASSET_IDS } from '../groups/suggestionRepository';
import { sql } from '../sql';

/**
 * The size of everything that Cleanup lists, with each asset counted once: pending items, redundant
 * group members, and the large files and screenshots that are not favourites.
 */
export async function getReclaimableBytes(executor: SqlExecutor): Promise<number> {
  const selectSizes = sql`SELECT row_id, file_size FROM assets`;
  const largeFiles = buildAssetCondition(getLargeFileFilter(DEFAULT_LARGE_FILE_THRESHOLD_MB));
  const row = await executor.getFirst<{ byteCount: number }>(sql`
    SELECT total(file_size) AS byteCount FROM (
      ${selectSizes} WHERE ${buildAssetCondition({ isPending: true })}
      UNION ${selectSizes} WHERE id IN ${REDUNDANT_ASSET_IDS}
      UNION ${selectSizes} WHERE ${largeFiles} AND NOT is_favorite
      UNION ${selectSizes} WHERE ${buildAssetCondition({ kind: 'screenshot' })} AND NOT is_favorite)`);
  return row?.byteCount ?? 0;
}
