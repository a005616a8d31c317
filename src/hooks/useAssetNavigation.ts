import { useLocalSearchParams, useRouter } from 'expo-router';
import { useMemo } from 'react';

import { decodeAssetFilter, encodeAssetFilter, type AssetFilter } from '@/domain/assetFilter';

interface AssetNavigation {
  /** Opens Detail on `assetId`, with the rest of the list a swipe away. */
  openViewer(filter: AssetFilter, assetId: string): void;
  openAssetList(filter: AssetFilter, title: string): void;
}

export function useAssetNavigation(): AssetNavigation {
  const router = useRouter();
  return useMemo(
    () => ({
      openViewer: (filter, assetId) =>
        router.navigate({
          pathname: '/viewer',
          params: { filter: encodeAssetFilter(filter), assetId },
        }),
      openAssetList: (filter, title) =>
        router.push({ pathname: '/assets', params: { filter: encodeAssetFilter(filter), title } }),
    }),
    [router],
  );
}

/** The current route's `filter` parameter. */
export function useFilterParam(): AssetFilter {
  const { filter } = useLocalSearchParams<{ filter?: string }>();
  return useMemo(() => decodeAssetFilter(filter), [filter]);
}
