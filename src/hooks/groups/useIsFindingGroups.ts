import { getDirtyIds } from '@/database/groups/groupedPhotoRepository';

import { useAnalysisProgress } from '../analysis/useAnalysisProgress';
import { useDatabaseQuery } from '../useDatabaseQuery';

/** Fewer photos than this are regrouped before a notice could be read. */
const MIN_BACKLOG_SIZE = 100;

/** Whether many analysed photos await grouping, as after full access is restored. */
export function useHasGroupingBacklog(): boolean {
  const { data } = useDatabaseQuery({
    queryKey: ['hasGroupingBacklog'],
    topics: ['assets', 'groups'],
    load: async (database) =>
      (await getDirtyIds(database, MIN_BACKLOG_SIZE)).length === MIN_BACKLOG_SIZE,
  });
  return data ?? false;
}

/** Whether more groups can still appear. */
export function useIsFindingGroups(): boolean {
  const isHashing = useAnalysisProgress()?.unhashedCount !== 0;
  return useHasGroupingBacklog() || isHashing;
}
