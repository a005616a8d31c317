import { getAnalysisProgress } from '@/database/analysis/analysisBacklogRepository';
import type { AnalysisProgress } from '@/domain/analysis/analysisProgress';

import { useDatabaseQuery } from '../useDatabaseQuery';

/** Null until it has loaded. */
export function useAnalysisProgress(): AnalysisProgress | null {
  const { data } = useDatabaseQuery({
    queryKey: ['analysisProgress'],
    topics: ['analysis', 'assets'],
    load: getAnalysisProgress,
  });
  return data ?? null;
}
