import type { DayRange } from '@/domain/day';
import type { PlaceFilter } from '@/domain/places/placeFilter';

import { buildDayCondition } from '../buildDayCondition';
import { sql, type SqlQuery } from '../sql';

/** Far below the 0.01° step between keys; absorbs differences in parsing decimals. */
const TOLERANCE_DEGREES = 0.001;

/** Walks the place's days in list order. The unary plus keeps SQLite on the day index. */
export function buildPlaceCondition(place: PlaceFilter, bounds: Partial<DayRange>): SqlQuery {
  return sql`assets.day IN (SELECT day FROM (${buildPlaceDayCountQuery(place, bounds)}))
    AND +assets.geo_key IN (${buildGeoKeyQuery(place)})`;
}

/** Selects `day` and `asset_count`. */
export function buildPlaceDayCountQuery(place: PlaceFilter, bounds: Partial<DayRange>): SqlQuery {
  // The unary plus reads each day's rows once, rather than seeking every key on every day.
  return sql`SELECT day, sum(asset_count) AS asset_count FROM geo_day_totals
    WHERE ${buildDayCondition(bounds)} AND +geo_key IN (${buildGeoKeyQuery(place)}) GROUP BY day`;
}

export function buildGeoKeyQuery(place: PlaceFilter): SqlQuery {
  switch (place.kind) {
    case 'country':
      return sql`SELECT geo_key FROM place_cache WHERE country_code = ${place.countryCode}`;
    case 'city':
      return sql`SELECT geo_key FROM place_cache
        WHERE country_code = ${place.countryCode} AND city = ${place.city}`;
    case 'unknown':
      return sql`SELECT geo_key FROM geo_totals
        WHERE geo_key NOT IN (SELECT geo_key FROM place_cache)`;
    case 'area':
      return sql`SELECT geo_key FROM json_each(${JSON.stringify(place.rectangles)})
        CROSS JOIN geo_totals
        WHERE key_lon BETWEEN (value ->> 0) - ${TOLERANCE_DEGREES} AND (value ->> 2) + ${TOLERANCE_DEGREES}
          AND key_lat BETWEEN (value ->> 1) - ${TOLERANCE_DEGREES} AND (value ->> 3) + ${TOLERANCE_DEGREES}`;
  }
}
