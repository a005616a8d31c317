import { difference } from 'es-toolkit/array/difference';

import { getAllAssetIds } from '@/database/assetListRepository';
import { getAssetTotals } from '@/database/assetTotalsRepository';
import type { PendingSource } from '@/domain/asset';
import { useAction } from '@/hooks/useAction';
import { useAssetActions } from '@/hooks/useAssetActions';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useRuntime } from '@/hooks/useRuntime';
import { useToast } from '@/hooks/useToast';
import { useLocale } from '@/i18n/LocaleProvider';
import { setAssetsFavorite } from '@/services/assetDecisions';
import { clearSelection } from '@/store/selectionStore';

interface SelectionActions {
  areAllFavorite: boolean;
  areAllPending: boolean;
  toggleFavorite(): void;
  togglePending(): void;
}

/** Each action ends the selection and offers an undo. */
export function useSelectionActions(
  ids: readonly string[],
  pendingSource: PendingSource,
): SelectionActions {
  const { t } = useLocale();
  const runtime = useRuntime();
  const { queueWithUndo, restoreWithUndo, setFavorite } = useAssetActions();
  const runAction = useAction();
  const showToast = useToast();
  const { data: counts } = useDatabaseQuery({
    queryKey: ['selectionCounts', ids],
    topics: ['assets', 'favorites', 'pending'],
    keepsPreviousData: true,
    load: async (database) => ({
      favoriteCount: (await getAssetTotals(database, { ids, isFavorite: true })).assetCount,
      pendingCount: (await getAssetTotals(database, { ids, isPending: true })).assetCount,
      selectedCount: ids.length,
    }),
  });
  const hasCounts = counts !== undefined && counts.selectedCount > 0;
  const areAllFavorite = hasCounts && counts.favoriteCount === counts.selectedCount;
  const areAllPending = hasCounts && counts.pendingCount === counts.selectedCount;

  async function toggleFavorite(): Promise<void> {
    const favoriteIds = await getAllAssetIds(runtime.database, { ids, isFavorite: true });
    const changedIds = areAllFavorite ? favoriteIds : difference(ids, favoriteIds);
    await setAssetsFavorite(runtime, changedIds, !areAllFavorite);
    const message = t(areAllFavorite ? 'grid.unfavorited' : 'grid.favorited', {
      count: changedIds.length,
    });
    const onPress = (): void => setFavorite(changedIds, areAllFavorite);
    clearSelection();
    showToast(message, { action: { title: t('common.undo'), onPress } });
  }

  function togglePending(): void {
    if (areAllPending) restoreWithUndo(ids);
    else queueWithUndo(ids, pendingSource);
    clearSelection();
  }

  return {
    areAllFavorite,
    areAllPending,
    toggleFavorite: () => runAction(toggleFavorite),
    togglePending,
  };
}
