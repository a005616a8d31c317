import type { AssetFilter } from '@/domain/assetFilter';
import type { Day, DayRange } from '@/domain/day';
import { getTitleNames, type Place, type PlaceCache } from '@/domain/places/place';
import type { PlaceFilter } from '@/domain/places/placeFilter';

import { buildAssetCondition } from '../buildAssetCondition';
import type { SqlExecutor } from '../Database';
import { sql, sqlList } from '../sql';
import { buildGeoKeyQuery } from './buildPlaceCondition';
import { buildGeoCountQuery } from './geoTotalsRepository';

export function getCachedPlace(executor: SqlExecutor, geoKey: string): Promise<PlaceCache | null> {
  return executor.getFirst(sql`
    SELECT geo_key AS geoKey, city, country, country_code AS countryCode, fetched_at AS fetchedAt
    FROM place_cache WHERE geo_key = ${geoKey}`);
}

export async function saveCachedPlace(
  executor: SqlExecutor,
  geoKey: string,
  { city, country, countryCode }: Place,
): Promise<void> {
  await executor.run(
    sql`INSERT INTO place_cache VALUES (${geoKey}, ${city}, ${country}, ${countryCode}, ${Date.now()})
      ON CONFLICT DO NOTHING`,
  );
}

/** Keys without a cached name, those with the most assets first. */
export async function getUnnamedGeoKeys(
  executor: SqlExecutor,
  excludedKeys: readonly string[],
  limit: number,
): Promise<string[]> {
  const rows = await executor.getAll<{ geoKey: string }>(
    sql`SELECT geo_key AS geoKey FROM geo_totals
      WHERE geo_key NOT IN (SELECT geo_key FROM place_cache) AND geo_key NOT IN ${sqlList(excludedKeys)}
      ORDER BY asset_count DESC LIMIT ${limit}`,
  );
  return rows.map(({ geoKey }) => geoKey);
}

/** The city with the most of the list's assets on `day`. */
export async function getDayCity(
  executor: SqlExecutor,
  filter: AssetFilter,
  day: Day,
): Promise<string | null> {
  const row = await executor.getFirst<{ city: string }>(
    sql`SELECT city FROM assets CROSS JOIN place_cache USING (geo_key)
      WHERE ${buildAssetCondition({ ...filter, fromDay: day, toDay: day })}
      GROUP BY country_code, city ORDER BY count(*) DESC, max(created_at) DESC LIMIT 1`,
  );
  return row?.city ?? null;
}

/** The countries that `filter` selects, or its cities when there is one country; largest first. */
export async function getPlaceNames(
  executor: SqlExecutor,
  filter: PlaceFilter,
  range?: DayRange,
): Promise<string[]> {
  const cities = await executor.getAll<Place>(
    sql`SELECT city, country, country_code AS countryCode
      FROM (${buildGeoCountQuery(range)}) JOIN place_cache USING (geo_key)
      WHERE geo_key IN (${buildGeoKeyQuery(filter)})
      GROUP BY country_code, city ORDER BY sum(count) DESC`,
  );
  return getTitleNames(cities);
}
