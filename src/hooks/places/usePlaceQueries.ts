import type { UseQueryResult } from '@tanstack/react-query';

import {
  getCoverAssets,
  getGeoTotals,
  getPlaceSummaries,
  type PlaceLevel,
} from '@/database/places/geoTotalsRepository';
import {
  getTripDetails,
  getTrips,
  type CountedTrip,
  type TripDetails,
} from '@/database/places/tripRepository';
import type { AssetRef } from '@/domain/asset';
import type { DayRange } from '@/domain/day';
import type { GeoTotal, PlaceSummary } from '@/domain/places/place';

import { createBatchLoader } from '../createBatchLoader';
import { useDatabaseQuery } from '../useDatabaseQuery';

const LOCATION_TOPICS = ['assets', 'assetDetails'] as const;
const NAME_TOPICS = [...LOCATION_TOPICS, 'places'] as const;

const loadCoverAsset = createBatchLoader(getCoverAssets);

export function useGeoTotals(range?: DayRange): UseQueryResult<GeoTotal[]> {
  return useDatabaseQuery({
    queryKey: ['geoTotals', range],
    topics: LOCATION_TOPICS,
    load: (database) => getGeoTotals(database, range),
  });
}

export function usePlaceSummaries(level: PlaceLevel): UseQueryResult<PlaceSummary[]> {
  return useDatabaseQuery({
    queryKey: ['placeSummaries', level],
    topics: NAME_TOPICS,
    load: (database) => getPlaceSummaries(database, level),
  });
}

export function useTrips(): UseQueryResult<CountedTrip[]> {
  return useDatabaseQuery({ queryKey: ['trips'], topics: NAME_TOPICS, load: getTrips });
}

export function useTripDetails(range: DayRange): UseQueryResult<TripDetails | null> {
  return useDatabaseQuery({
    queryKey: ['tripDetails', range],
    topics: NAME_TOPICS,
    load: (database) => getTripDetails(database, range),
  });
}

/** Null while loading. */
export function useCoverAsset(geoKey: string, range?: DayRange): AssetRef | null {
  const { data } = useDatabaseQuery({
    queryKey: ['coverAsset', geoKey, range],
    topics: [...LOCATION_TOPICS, 'favorites', 'pending'],
    load: (database) => loadCoverAsset(database, { geoKey, range }),
    keepsPreviousData: true,
  });
  return data ?? null;
}
