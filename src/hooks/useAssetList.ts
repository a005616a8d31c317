import { queryOptions, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { getAssetListOutline, getAssetRange, getFirstAssets } from '@/database/assetListRepository';
import type { Database } from '@/database/Database';
import type { AssetRef } from '@/domain/asset';
import type { AssetFilter } from '@/domain/assetFilter';
import type { AssetListOutline } from '@/domain/assetListOutline';

import { getAssetTopics, getFilterTopics } from './getFilterTopics';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useScreenFocusGetter } from './useIsScreenFocused';
import { useRuntime } from './useRuntime';

const ASSET_PAGE_SIZE = 60;

/** How long a page stays in memory after its last tile has left the screen. */
const PAGE_RETENTION_MS = 10_000;

type OutlineOptions = ReturnType<typeof queryOptions<AssetListOutline>>;

function getOutlineOptions(database: Database, filter: AssetFilter): OutlineOptions {
  return queryOptions<AssetListOutline>({
    queryKey: ['assetOutline', filter],
    queryFn: () => getAssetListOutline(database, filter),
    meta: { topics: getFilterTopics(filter) },
  });
}

export function useAssetOutline(filter: AssetFilter): UseQueryResult<AssetListOutline> {
  const { database } = useRuntime();
  return useQuery({ ...getOutlineOptions(database, filter), enabled: useScreenFocusGetter() });
}

/**
 * The asset at `index` of a list, or undefined while its page loads. Callers share pages, and each
 * renders again only when its own asset changes.
 */
export function useAssetAt(filter: AssetFilter, index: number): AssetRef | undefined {
  const { database } = useRuntime();
  const queryClient = useQueryClient();
  const offsetInPage = index % ASSET_PAGE_SIZE;
  const startIndex = index - offsetInPage;
  return useQuery({
    queryKey: ['assetPage', filter, startIndex],
    queryFn: async () => {
      const outline = await queryClient.fetchQuery(getOutlineOptions(database, filter));
      return getAssetRange(database, filter, outline, { startIndex, count: ASSET_PAGE_SIZE });
    },
    select: useCallback((page: AssetRef[]) => page[offsetInPage], [offsetInPage]),
    meta: { topics: getAssetTopics(filter) },
    gcTime: PAGE_RETENTION_MS,
    enabled: useScreenFocusGetter(),
  }).data;
}

/** The first `limit` assets of a list, for covers and short lists. */
export function useFirstAssets(filter: AssetFilter, limit: number): UseQueryResult<AssetRef[]> {
  return useDatabaseQuery({
    queryKey: ['firstAssets', filter, limit],
    topics: getAssetTopics(filter),
    load: (database) => getFirstAssets(database, filter, limit),
  });
}
