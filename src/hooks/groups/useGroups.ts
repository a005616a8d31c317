import type { UseQueryResult } from '@tanstack/react-query';

import {
  getGroupIds,
  getGroupOutline,
  getGroups,
  getGroupSummary,
} from '@/database/groups/groupListRepository';
import { getSuggestionTotals, type SuggestionScope } from '@/database/groups/suggestionRepository';
import type { DayRange } from '@/domain/day';
import type {
  GroupCollection,
  GroupSummary,
  PhotoGroup,
  SuggestionTotals,
} from '@/domain/groups/photoGroup';

import { createBatchLoader } from '../createBatchLoader';
import { useDatabaseQuery } from '../useDatabaseQuery';

const loadGroup = createBatchLoader(getGroups);

export interface GroupListPage {
  openIds: string[];
  /** Empty until every open group is listed. */
  resolvedIds: string[];
}

/** The first `limit` groups of a collection: the open ones, then the resolved ones. */
export function useGroupList(
  collection: GroupCollection,
  limit: number,
): UseQueryResult<GroupListPage> {
  return useDatabaseQuery({
    queryKey: ['groupList', collection, limit],
    topics: ['groups'],
    keepsPreviousData: true,
    async load(database) {
      const openIds = await getGroupIds(database, collection, { isResolved: false, limit });
      const resolvedPage = { isResolved: true, limit: limit - openIds.length };
      return { openIds, resolvedIds: await getGroupIds(database, collection, resolvedPage) };
    },
  });
}

/** The groups and lone photos of a period. Each visible row loads its own with `useGroup`. */
export function useGroupOutline(
  range: DayRange,
): UseQueryResult<Pick<PhotoGroup, 'id' | 'kind'>[]> {
  return useDatabaseQuery({
    queryKey: ['groupOutline', range],
    topics: ['groups', 'assets'],
    load: (database) => getGroupOutline(database, range),
  });
}

/** The data is null once the group no longer exists. */
export function useGroup(groupId: string): UseQueryResult<PhotoGroup | null> {
  return useDatabaseQuery({
    queryKey: ['group', groupId],
    topics: ['groups', 'assets', 'pending', 'favorites'],
    load: (database) => loadGroup(database, groupId),
  });
}

export function useGroupSummary(collection: GroupCollection): UseQueryResult<GroupSummary> {
  return useDatabaseQuery({
    queryKey: ['groupSummary', collection],
    topics: ['groups', 'assets'],
    load: (database) => getGroupSummary(database, collection),
  });
}

/** What `queueSuggestions` would queue. Its cost grows with the number of suggestions in `scope`. */
export function useSuggestionTotals(
  scope: SuggestionScope,
  isEnabled = true,
): UseQueryResult<SuggestionTotals> {
  return useDatabaseQuery({
    queryKey: ['suggestionTotals', scope],
    topics: ['groups', 'assets'],
    load: (database) => getSuggestionTotals(database, scope),
    isEnabled,
  });
}
