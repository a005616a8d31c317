import type { UseQueryResult } from '@tanstack/react-query';

import {
  getBlurryGroupIds,
  getNewestPhotoDay,
  getPeriodSummary,
  getPhotoDayCounts,
} from '@/database/culling/periodRepository';
import type { PeriodSummary } from '@/domain/culling/cullRun';
import type { Period } from '@/domain/culling/period';
import type { Day, DayCount, DayRange } from '@/domain/day';

import { useDatabaseQuery } from '../useDatabaseQuery';

/** The data is null when the library has no photo to cull. */
export function useNewestPhotoDay(): UseQueryResult<Day | null> {
  return useDatabaseQuery({
    queryKey: ['newestPhotoDay'],
    topics: ['assets'],
    load: getNewestPhotoDay,
  });
}

export function usePhotoDayCounts(): UseQueryResult<DayCount[]> {
  return useDatabaseQuery({
    queryKey: ['photoDayCounts'],
    topics: ['assets'],
    load: getPhotoDayCounts,
  });
}

export function usePeriodSummary(period: Period): UseQueryResult<PeriodSummary> {
  return useDatabaseQuery({
    queryKey: ['periodSummary', period],
    topics: ['assets', 'analysis', 'culling'],
    load: (database) => getPeriodSummary(database, period),
  });
}

export function useBlurryGroupIds(range: DayRange): UseQueryResult<string[]> {
  return useDatabaseQuery({
    queryKey: ['blurryGroupIds', range],
    topics: ['groups', 'assets'],
    load: (database) => getBlurryGroupIds(database, range),
  });
}
