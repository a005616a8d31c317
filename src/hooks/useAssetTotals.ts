import type { UseQueryResult } from '@tanstack/react-query';

import { getAssetTotals, getLibraryTotals, getMonthTotals } from '@/database/assetTotalsRepository';
import type { AssetTotals, MonthTotals } from '@/domain/asset';
import type { AssetFilter } from '@/domain/assetFilter';
import type { ChangeTopic } from '@/services/changeBus';

import { getFilterTopics } from './getFilterTopics';
import { useDatabaseQuery } from './useDatabaseQuery';

const TOTALS_TOPICS: ChangeTopic[] = ['assets', 'assetDetails', 'reviewed'];

export function useLibraryTotals(): UseQueryResult<AssetTotals> {
  return useDatabaseQuery({
    queryKey: ['libraryTotals'],
    topics: TOTALS_TOPICS,
    load: getLibraryTotals,
    isPersisted: true,
  });
}

export function useMonthTotals(): UseQueryResult<MonthTotals[]> {
  return useDatabaseQuery({
    queryKey: ['monthTotals'],
    topics: TOTALS_TOPICS,
    load: getMonthTotals,
  });
}

/** Visits every matching asset; for the whole library use `useLibraryTotals`. */
export function useAssetTotals(filter: AssetFilter): UseQueryResult<AssetTotals> {
  return useDatabaseQuery({
    queryKey: ['assetTotals', filter],
    topics: [...getFilterTopics(filter), ...TOTALS_TOPICS],
    load: (database) => getAssetTotals(database, filter),
  });
}
