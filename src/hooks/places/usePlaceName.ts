import { getCachedPlace, getDayCity } from '@/database/places/placeCacheRepository';
import type { AssetFilter } from '@/domain/assetFilter';
import type { Day } from '@/domain/day';
import type { Place } from '@/domain/places/place';

import { useDatabaseQuery } from '../useDatabaseQuery';

/** Null while the place is unknown. */
export function usePlaceName(geoKey: string | null): Place | null {
  const { data } = useDatabaseQuery({
    queryKey: ['placeName', geoKey],
    topics: ['places'],
    load: async (database) => (geoKey === null ? null : getCachedPlace(database, geoKey)),
    isEnabled: geoKey !== null,
  });
  return data ?? null;
}

/** The city with the most of the list's assets on `day`, or null when none is known. */
export function useDayCity(filter: AssetFilter, day: Day): string | null {
  const { data } = useDatabaseQuery({
    queryKey: ['dayCity', filter, day],
    topics: ['assets', 'assetDetails', 'places'],
    load: (database) => getDayCity(database, filter, day),
  });
  return data ?? null;
}
