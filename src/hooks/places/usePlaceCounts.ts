import type { UseQueryResult } from '@tanstack/react-query';

import { getPlaceCounts } from '@/database/places/geoTotalsRepository';
import type { PlaceCounts } from '@/domain/places/place';

import { useDatabaseQuery } from '../useDatabaseQuery';

/** How many named countries and cities have at least one accessible asset. */
export function usePlaceCounts(): UseQueryResult<PlaceCounts> {
  return useDatabaseQuery({
    queryKey: ['placeCounts'],
    topics: ['assets', 'assetDetails', 'places'],
    load: getPlaceCounts,
  });
}
