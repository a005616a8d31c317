import type { PlaceFilter } from '@/domain/places/placeFilter';

import { sql, sqlList, type SqlQuery } from '../sql';

export function buildPlaceCondition(place: PlaceFilter): SqlQuery {
  return sql`assets.geo_key IN ${sqlList(place.geoKeys)}`;
}
