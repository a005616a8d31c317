import type { AssetRef } from '@/domain/asset';
import type { DayRange } from '@/domain/day';
import type { GeoTotal, Place, PlaceCounts, PlaceSummary } from '@/domain/places/place';
import type { PlaceFilter } from '@/domain/places/placeFilter';

import { ASSET_COLUMNS, toAssetRef, type AssetRow } from '../assetRow';
import type { SqlExecutor } from '../Database';
import { getJsonArray } from '../queryResults';
import { sql, type SqlQuery } from '../sql';

export type PlaceLevel = 'country' | 'city';

export interface CoverRequest {
  geoKey: string;
  range?: DayRange;
}

export const ALL_DAYS: DayRange = { fromDay: '0000-01-01', toDay: '9999-12-31' };

const COVER_CANDIDATE_COUNT = 50;

/** Selects `geo_key` and `count`, of the whole library or of the days in `range`. */
export function buildGeoCountQuery(range?: DayRange): SqlQuery {
  return range
    ? sql`SELECT geo_key, sum(asset_count) AS count FROM geo_day_totals
        WHERE day BETWEEN ${range.fromDay} AND ${range.toDay} GROUP BY geo_key`
    : sql`SELECT geo_key, asset_count AS count FROM geo_totals`;
}

/** One entry per `geoKey`, of the whole library or of the days in `range`. */
export function getGeoTotals(executor: SqlExecutor, range?: DayRange): Promise<GeoTotal[]> {
  return getJsonArray<GeoTotal>(
    executor,
    sql`SELECT json_group_array(json_object('geoKey', geo_key, 'count', count,
        'lat', round(lat_sum / asset_count, 5), 'lon', round(lon_sum / asset_count, 5))) AS json
      FROM (${buildGeoCountQuery(range)}) JOIN geo_totals USING (geo_key)`,
  );
}

/** Largest first, with the assets of unknown places as one last entry. */
export async function getPlaceSummaries(
  executor: SqlExecutor,
  level: PlaceLevel,
): Promise<PlaceSummary[]> {
  type Row = Omit<PlaceSummary, 'place' | 'filter'> & (Place | Record<keyof Place, null>);
  // With max(), SQLite takes the bare columns from the group's largest row.
  const rows = await executor.getAll<Row>(
    sql`SELECT city, country, country_code AS countryCode, geo_key AS coverGeoKey, max(asset_count),
        sum(asset_count) AS count, count(DISTINCT city) AS cityCount
      FROM geo_totals LEFT JOIN place_cache USING (geo_key)
      GROUP BY ${level === 'city' ? sql`country_code, city` : sql`country_code`}
      ORDER BY country_code IS NULL, count DESC, country, city`,
  );
  return rows.map(({ city, country, countryCode, count, cityCount, coverGeoKey }) => {
    const place = countryCode === null ? null : { city, country, countryCode };
    return { place, filter: toPlaceFilter(place, level), count, cityCount, coverGeoKey };
  });
}

function toPlaceFilter(place: Place | null, level: PlaceLevel): PlaceFilter {
  if (!place) return { kind: 'unknown' };
  const { countryCode, city } = place;
  return level === 'city' ? { kind: 'city', countryCode, city } : { kind: 'country', countryCode };
}

export async function getPlaceCounts(executor: SqlExecutor): Promise<PlaceCounts> {
  const counts = await executor.getFirst<PlaceCounts>(
    sql`SELECT count(DISTINCT country_code) AS countryCount, count(*) AS cityCount
      FROM (SELECT DISTINCT country_code, city FROM place_cache JOIN geo_totals USING (geo_key))`,
  );
  return counts ?? { countryCount: 0, cityCount: 0 };
}

/**
 * One cover per request, in the order of `requests`. Of the newest assets at its `geoKey`, that is
 * one that is not pending if possible, then a favourite, then a photo.
 */
export async function getCoverAssets(
  executor: SqlExecutor,
  requests: readonly CoverRequest[],
): Promise<(AssetRef | null)[]> {
  const bounds = requests.map(({ geoKey, range }) => ({ geoKey, ...(range ?? ALL_DAYS) }));
  const rows = await executor.getAll<AssetRow & { requestIndex: number }>(sql`
    SELECT request.key AS requestIndex, ${ASSET_COLUMNS}
    FROM json_each(${JSON.stringify(bounds)}) AS request
    CROSS JOIN assets ON assets.row_id = (
      SELECT row_id FROM (
        SELECT row_id, id, is_favorite, kind, created_at FROM assets
        WHERE is_accessible AND geo_key = request.value ->> 'geoKey'
          AND day BETWEEN request.value ->> 'fromDay' AND request.value ->> 'toDay'
        ORDER BY day DESC, created_at DESC LIMIT ${COVER_CANDIDATE_COUNT})
      ORDER BY id IN (SELECT asset_id FROM pending_items), is_favorite DESC,
        kind IN ('screenshot', 'video'), created_at DESC LIMIT 1)`);
  const coverByIndex = new Map(
    rows.map(({ requestIndex, ...row }) => [requestIndex, toAssetRef(row)]),
  );
  return requests.map((_request, index) => coverByIndex.get(index) ?? null);
}
