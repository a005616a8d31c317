import { getDay, type Day } from '@/domain/day';
import { getCreationTime, toValidTime } from '@/domain/sync/creationTime';
import type { LibraryAsset } from '@/platform/PhotoLibrary';

import type { SqlExecutor } from '../Database';
import { getIds } from '../queryResults';
import { sql, sqlList } from '../sql';

/** Assets per call of `removeAssets`, whose triggers would otherwise hold the connection for seconds. */
export const REMOVAL_BATCH_SIZE = 250;

function toListingRow(asset: LibraryAsset): unknown[] {
  const createdAt = getCreationTime(asset);
  return [
    asset.id,
    asset.filename,
    asset.mediaType,
    asset.isScreenshot,
    createdAt,
    createdAt === null ? null : getDay(createdAt),
    toValidTime(asset.capturedAt) !== null,
    toValidTime(asset.modifiedAt) ?? 0,
    asset.width > 0 ? asset.width : 0,
    asset.height > 0 ? asset.height : 0,
    asset.duration,
    asset.isFavorite,
  ];
}

/**
 * Inserts new assets and updates changed ones in place, so that dependent rows survive. An asset
 * with no time at all keeps the time of its first indexing. An id with both another time and
 * another filename names another asset, which is not reviewed. Returns the number of rows written.
 */
export function upsertAssets(
  executor: SqlExecutor,
  assets: readonly LibraryAsset[],
): Promise<number> {
  const now = Date.now();
  return executor.run(sql`
    INSERT INTO assets (id, filename, media_type, is_screenshot, created_at, day,
      has_capture_time, modified_at, width, height, duration, is_favorite)
    SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3,
      coalesce(value ->> 4, (SELECT created_at FROM assets WHERE id = value ->> 0), ${now}),
      coalesce(value ->> 5, (SELECT day FROM assets WHERE id = value ->> 0), ${getDay(now)}),
      value ->> 6, value ->> 7, value ->> 8, value ->> 9, value ->> 10, value ->> 11
    FROM json_each(${JSON.stringify(assets.map(toListingRow))}) WHERE true
    ON CONFLICT (id) DO UPDATE SET
      has_details = has_details AND modified_at = excluded.modified_at AND created_at = excluded.created_at,
      is_reviewed = is_reviewed AND (created_at = excluded.created_at OR filename = excluded.filename),
      (filename, media_type, is_screenshot, created_at, day, has_capture_time, modified_at,
        width, height, duration, is_favorite, is_accessible) = ${LISTED_VALUES}
    WHERE (filename, media_type, is_screenshot, created_at, day, has_capture_time, modified_at,
        width, height, duration, is_favorite, is_accessible) IS NOT ${LISTED_VALUES}`);
}

const LISTED_VALUES = sql`(excluded.filename, excluded.media_type, excluded.is_screenshot,
  excluded.created_at, excluded.day, excluded.has_capture_time, excluded.modified_at,
  excluded.width, excluded.height, excluded.duration, excluded.is_favorite, 1)`;

/** Removes index rows and everything that references them. The system library is not touched. */
export function removeAssets(executor: SqlExecutor, ids: readonly string[]): Promise<number> {
  return executor.run(sql`DELETE FROM assets WHERE id IN ${sqlList(ids)}`);
}

/** The indexed assets, hidden ones included, that are not in `ids`. Newest first. */
export function findUnlistedIds(executor: SqlExecutor, ids: readonly string[]): Promise<string[]> {
  return getIds(
    executor,
    sql`SELECT id FROM assets WHERE id NOT IN ${sqlList(ids)} ORDER BY created_at DESC`,
  );
}

/** The members of `ids` that have no accessible row. */
export function findUnindexedIds(executor: SqlExecutor, ids: readonly string[]): Promise<string[]> {
  return getIds(
    executor,
    sql`SELECT value AS id FROM ${sqlList(ids)}
      WHERE NOT EXISTS (SELECT 1 FROM assets WHERE assets.id = value AND is_accessible)`,
  );
}

export interface AssetDay {
  rowId: number;
  createdAt: number;
  day: Day;
}

/** Includes hidden assets. */
export function getAssetDays(
  executor: SqlExecutor,
  afterRowId: number,
  limit: number,
): Promise<AssetDay[]> {
  return executor.getAll<AssetDay>(sql`
    SELECT row_id AS rowId, created_at AS createdAt, day FROM assets
    WHERE row_id > ${afterRowId} ORDER BY row_id LIMIT ${limit}`);
}

export function setAssetDays(executor: SqlExecutor, days: readonly AssetDay[]): Promise<number> {
  return executor.run(sql`
    UPDATE assets SET day = value ->> 'day'
    FROM json_each(${JSON.stringify(days)}) WHERE row_id = value ->> 'rowId'`);
}
