import type { DayRange } from '@/domain/day';
import type { GeoTotal } from '@/domain/places/place';
import { findTrips, summarizeTrip, type DayLocation, type Trip } from '@/domain/places/trips';

import { getAssetListOutline } from '../assetListRepository';
import type { SqlExecutor } from '../Database';
import { getJsonArray } from '../queryResults';
import { sql } from '../sql';
import { ALL_DAYS } from './geoTotalsRepository';

export interface CountedTrip extends Trip {
  /** Every asset of the trip's days, located or not. */
  assetCount: number;
}

export interface TripDetails extends CountedTrip {
  /** Where each day was spent. */
  stops: GeoTotal[];
}

/** Newest first. */
export async function getTrips(executor: SqlExecutor): Promise<CountedTrip[]> {
  const trips = findTrips(await getDayLocations(executor, ALL_DAYS));
  const ranges = trips.map(({ fromDay, toDay }) => ({ fromDay, toDay }));
  const counts = await executor.getAll<{ assetCount: number }>(sql`
    SELECT (SELECT total(asset_count) FROM day_counts
      WHERE day BETWEEN value ->> 'fromDay' AND value ->> 'toDay') AS assetCount
    FROM json_each(${JSON.stringify(ranges)}) ORDER BY key`);
  return trips.map((trip, index) => ({ ...trip, assetCount: counts[index]?.assetCount ?? 0 }));
}

/** Null when no located asset is left in `range`. */
export async function getTripDetails(
  executor: SqlExecutor,
  range: DayRange,
): Promise<TripDetails | null> {
  const [stops, outline] = await Promise.all([
    getDayLocations(executor, range),
    getAssetListOutline(executor, range),
  ]);
  const trip = summarizeTrip(stops);
  return trip && { ...trip, assetCount: outline.count, stops };
}

function getDayLocations(executor: SqlExecutor, range: DayRange): Promise<DayLocation[]> {
  // With max(), SQLite takes geo_key from the day's largest row.
  return getJsonArray<DayLocation>(
    executor,
    sql`SELECT json_group_array(json_object(
        'day', day, 'geoKey', geo_key, 'count', count, 'lat', key_lat, 'lon', key_lon,
        'place', json(iif(city IS NULL, NULL,
          json_object('city', city, 'country', country, 'countryCode', country_code)))
      ) ORDER BY day) AS json
      FROM (SELECT day, geo_key, max(asset_count) AS count FROM geo_day_totals
        WHERE day BETWEEN ${range.fromDay} AND ${range.toDay} GROUP BY day)
      JOIN geo_totals USING (geo_key) LEFT JOIN place_cache USING (geo_key)`,
  );
}
