import { useCallback, useState } from 'react';

import { getAssetWindow } from '@/database/viewer/assetWindowRepository';
import type { AssetRef } from '@/domain/asset';
import type { AssetFilter } from '@/domain/assetFilter';
import {
  applyAssetWindow,
  movePosition,
  type AssetWindow,
  type ViewerPosition,
} from '@/domain/viewer/assetWindow';

import { getAssetTopics } from '../getFilterTopics';
import { useDatabaseQuery } from '../useDatabaseQuery';

/** Enough to fill the filmstrip while the next window loads. */
const WINDOW_RADIUS = 20;

export interface ViewerSequence {
  /** The window of the list around the open asset. */
  assets: readonly AssetRef[];
  /** Index into `assets`; -1 until the first window loads. */
  openIndex: number;
  isEmpty: boolean;
  isError: boolean;
  openAsset(assetId: string): void;
  /** Opens the asset `offset` positions from the open one, or the last one in that direction. */
  moveBy(offset: number): void;
  reload(): void;
}

/** Tracks the open asset by id, so that inserts and removals elsewhere in the list never move it. */
export function useViewerSequence(filter: AssetFilter, initialAssetId: string): ViewerSequence {
  const [position, setPosition] = useState<ViewerPosition>({
    assets: [],
    openAssetId: initialAssetId,
  });
  const [appliedResult, setAppliedResult] = useState<{ window: AssetWindow | null }>();
  const { assets, openAssetId } = position;

  const query = useDatabaseQuery({
    queryKey: ['assetWindow', filter, openAssetId],
    topics: getAssetTopics(filter),
    load: async (database) => ({
      window:
        openAssetId === null
          ? null
          : await getAssetWindow(database, filter, openAssetId, WINDOW_RADIUS),
    }),
  });

  // A stale window predates a change, so it waits for its reload. The first one cannot wait,
  // because a running sync can outdate every reload too.
  const isUsable = !query.isStale || (assets.length === 0 && query.isFetchedAfterMount);
  if (query.isSuccess && isUsable && query.data !== appliedResult) {
    setAppliedResult(query.data);
    setPosition(applyAssetWindow(position, query.data.window));
  }

  const openAsset = useCallback(
    (assetId: string) => setPosition((current) => ({ ...current, openAssetId: assetId })),
    [],
  );

  const moveBy = useCallback(
    (offset: number) => setPosition((current) => movePosition(current, offset)),
    [],
  );

  return {
    assets,
    openIndex: assets.findIndex(({ id }) => id === openAssetId),
    isEmpty: openAssetId === null,
    isError: query.isError,
    openAsset,
    moveBy,
    reload: () => void query.refetch(),
  };
}
