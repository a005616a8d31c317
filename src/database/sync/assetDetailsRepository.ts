import { getGeoKey, toValidCoordinates } from '@/domain/places/geoKey';
import type { AssetDetails } from '@/platform/PhotoLibrary';

import type { SqlExecutor } from '../Database';
import { getCount, getIds } from '../queryResults';
import { sql, sqlList } from '../sql';

const LACKS_DETAILS = sql`is_accessible AND NOT has_details`;

export function countAssetsWithoutDetails(executor: SqlExecutor): Promise<number> {
  return getCount(executor, sql`SELECT count(*) AS count FROM assets WHERE ${LACKS_DETAILS}`);
}

/** Newest first. */
export function getIdsWithoutDetails(executor: SqlExecutor, limit: number): Promise<string[]> {
  return getIds(
    executor,
    sql`SELECT id FROM assets WHERE ${LACKS_DETAILS} ORDER BY created_at DESC LIMIT ${limit}`,
  );
}

/** The stored size and location stay in use until they are read again. */
export async function invalidateAssetDetails(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<void> {
  await executor.run(
    sql`UPDATE assets SET has_details = 0 WHERE id IN ${sqlList(ids)} AND has_details`,
  );
}

function toDetailsRow({ id, fileSize, lat, lon }: AssetDetails): unknown[] {
  const knownSize = fileSize !== null && fileSize > 0 ? fileSize : null;
  const coordinates = toValidCoordinates(lat, lon);
  return coordinates ? [id, knownSize, lat, lon, getGeoKey(coordinates)] : [id, knownSize];
}

/** Stores a size of 0 as unknown and invalid coordinates as no location. Returns the row count. */
export function setAssetDetails(
  executor: SqlExecutor,
  details: readonly AssetDetails[],
): Promise<number> {
  return executor.run(sql`
    UPDATE assets SET has_details = 1,
      file_size = value ->> 1, lat = value ->> 2, lon = value ->> 3, geo_key = value ->> 4
    FROM json_each(${JSON.stringify(details.map(toDetailsRow))}) WHERE assets.id = value ->> 0`);
}
