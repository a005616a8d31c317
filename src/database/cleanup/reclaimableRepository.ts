import {
  DEFAULT_LARGE_FILE_THRESHOLD_MB,
  getLargeFileFilter,
} from '@/domain/cleanup/cleanupFilters';

import { buildAssetCondition } from '../buildAssetCondition';
import type { SqlExecutor } from '../Database';
import { sql } from '../sql';

const LARGE_FILES = buildAssetCondition(getLargeFileFilter(DEFAULT_LARGE_FILE_THRESHOLD_MB));
const REDUNDANT_IDS = sql`SELECT asset_id FROM group_members WHERE is_redundant`;

const SIMILAR_BYTES = sql`
  SELECT total(redundant_bytes) FROM photo_groups
  WHERE collection = 'similar' AND kind <> 'lone' AND is_resolved = 0`;

const SCREENSHOT_BYTES = sql`
  SELECT (SELECT total(byte_count) FROM month_totals WHERE kind = 'screenshot') - total(file_size)
  FROM assets WHERE ${buildAssetCondition({ isFavorite: true })} AND +kind = 'screenshot'`;

/** The three short lists, less the assets that the two sums above include. */
const OTHER_BYTES = sql`
  SELECT total(file_size) FROM assets
  WHERE row_id IN (
      SELECT row_id FROM assets WHERE ${buildAssetCondition({ isPending: true })}
      UNION ALL SELECT row_id FROM assets WHERE ${LARGE_FILES} AND NOT is_favorite
      UNION ALL SELECT row_id FROM assets WHERE id IN (${REDUNDANT_IDS} AND collection = 'duplicate'))
    AND (kind <> 'screenshot' OR is_favorite)
    AND NOT EXISTS (${REDUNDANT_IDS} AND collection = 'similar' AND asset_id = assets.id)`;

/**
 * The size of everything that Cleanup lists, with each asset counted once: pending items, redundant
 * group members, and the large files and screenshots that are not favourites. The two long lists,
 * similar photos and screenshots, never overlap and are read from stored totals.
 */
export async function getReclaimableBytes(executor: SqlExecutor): Promise<number> {
  const row = await executor.getFirst<{ byteCount: number }>(
    sql`SELECT (${SIMILAR_BYTES}) + (${SCREENSHOT_BYTES}) + (${OTHER_BYTES}) AS byteCount`,
  );
  return row?.byteCount ?? 0;
}
