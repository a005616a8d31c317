import { useMemo } from 'react';

import type { PendingSource } from '@/domain/asset';
import { useLocale } from '@/i18n/LocaleProvider';
import {
  queueAssets,
  restoreAssets,
  setAssetsFavorite,
  undoRestore,
} from '@/services/assetDecisions';

import { useAction } from './useAction';
import { useRuntime } from './useRuntime';
import { useToast } from './useToast';

interface AssetActions {
  /** Queues the assets and offers to undo it. */
  queueWithUndo(assetIds: readonly string[], source: PendingSource): void;
  /** Offers to undo a queueing that the caller has already made. */
  showQueuedToast(queuedIds: readonly string[]): void;
  queueWithoutUndo(assetIds: readonly string[], source: PendingSource): void;
  restorePending(assetIds: readonly string[]): void;
  /** Restores those of the assets that are pending, and offers to undo it. */
  restoreWithUndo(assetIds: readonly string[]): void;
  setFavorite(assetIds: readonly string[], isFavorite: boolean): void;
}

/** Each action reports its own failure in a toast. */
export function useAssetActions(): AssetActions {
  const runtime = useRuntime();
  const { t } = useLocale();
  const runAction = useAction();
  const showToast = useToast();

  return useMemo(() => {
    function restorePending(assetIds: readonly string[]): void {
      runAction(() => restoreAssets(runtime, assetIds));
    }

    function showQueuedToast(queuedIds: readonly string[]): void {
      if (queuedIds.length === 0) return showToast(t('grid.nothingQueued'));
      showToast(t('grid.queued', { count: queuedIds.length }), {
        icon: 'trash-outline',
        action: { title: t('common.undo'), onPress: () => restorePending(queuedIds) },
      });
    }

    async function restoreAndOfferUndo(assetIds: readonly string[]): Promise<void> {
      const restoredItems = await restoreAssets(runtime, assetIds);
      // The second tap of a double tap restores nothing, and must not replace the first one's undo.
      if (restoredItems.length === 0) return;
      const onPress = (): void => runAction(() => undoRestore(runtime, restoredItems));
      showToast(t('grid.restored', { count: restoredItems.length }), {
        icon: 'arrow-undo-outline',
        action: { title: t('common.undo'), onPress },
      });
    }

    return {
      restorePending,
      showQueuedToast,
      queueWithoutUndo: (assetIds, source) =>
        runAction(() => queueAssets(runtime, assetIds, source)),
      queueWithUndo: (assetIds, source) =>
        runAction(async () => showQueuedToast(await queueAssets(runtime, assetIds, source))),
      restoreWithUndo: (assetIds) => runAction(() => restoreAndOfferUndo(assetIds)),
      setFavorite: (assetIds, isFavorite) =>
        runAction(() => setAssetsFavorite(runtime, assetIds, isFavorite)),
    };
  }, [runAction, runtime, showToast, t]);
}
