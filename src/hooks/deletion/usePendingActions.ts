import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { getPendingAssets } from '@/database/deletion/deletionRepository';
import { summarizeDeletion, type DeletionSummary } from '@/domain/deletion/deletionSummary';
import { useLocale } from '@/i18n/LocaleProvider';
import { deletePendingAssets, type DeletionResult } from '@/services/deletion/assetDeletion';

import { useAction } from '../useAction';
import { useAssetActions } from '../useAssetActions';
import { useGoBack } from '../useGoBack';
import { useRuntime } from '../useRuntime';
import { useToast } from '../useToast';

interface PendingActions {
  isDeleting: boolean;
  loadSummary(onLoad: (summary: DeletionSummary) => void): void;
  /** For the in-app confirmation only. Leaves the screen once every asset is deleted. */
  deleteAssets(confirmedIds: readonly string[]): void;
  restoreAll(): void;
}

/** The actions on the whole pending list. Each reports its outcome in a toast. */
export function usePendingActions(): PendingActions {
  const runtime = useRuntime();
  const { t } = useLocale();
  const { restoreWithUndo } = useAssetActions();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const runAction = useAction();
  const showToast = useToast();
  const [isDeleting, setIsDeleting] = useState(false);

  async function getSummary(): Promise<DeletionSummary> {
    return summarizeDeletion(await getPendingAssets(runtime.database));
  }

  function reportDeletion({ isComplete, deleted, saveError }: DeletionResult): void {
    const count = deleted.assetIds.length;
    if (!isComplete) {
      const message = count > 0 ? t('pending.partlyDeleted', { count }) : t('pending.notDeleted');
      showToast(message, { icon: 'alert-circle-outline' });
    } else if (saveError) {
      showToast(t('pending.deletedButListed'), { icon: 'alert-circle-outline' });
    } else if (count > 0) {
      showToast(t('pending.deleted', { count }), { icon: 'checkmark-circle-outline' });
      if (navigation.isFocused()) goBack();
    }
  }

  return {
    isDeleting,
    loadSummary: (onLoad) =>
      runAction(() => getSummary().then(onLoad), t('common.loadErrorMessage')),
    deleteAssets: (confirmedIds) =>
      runAction(async () => {
        setIsDeleting(true);
        const result = await deletePendingAssets(runtime, confirmedIds);
        setIsDeleting(false);
        if (result) reportDeletion(result);
      }),
    restoreAll: () => runAction(async () => restoreWithUndo((await getSummary()).assetIds)),
  };
}
