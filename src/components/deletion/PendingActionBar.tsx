import { XStack } from '@tamagui/stacks';
import { useState, type ReactNode } from 'react';

import { ActionBar, Button } from '@/components/ui';
import type { DeletionSummary } from '@/domain/deletion/deletionSummary';
import { usePendingActions } from '@/hooks/deletion/usePendingActions';
import { useLocale } from '@/i18n/LocaleProvider';

import { DeletionConfirmSheet } from './DeletionConfirmSheet';

/** Stays mounted while hidden, because the list empties before a deletion reports its result. */
export function PendingActionBar({ isVisible }: { isVisible: boolean }): ReactNode {
  const { t } = useLocale();
  const { isDeleting, loadSummary, deleteAssets, restoreAll } = usePendingActions();
  // A snapshot: the ids that are deleted are the ones that the sheet described.
  const [summary, setSummary] = useState<DeletionSummary | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation(loadedSummary: DeletionSummary): void {
    setSummary(loadedSummary);
    setIsConfirming(loadedSummary.assetIds.length > 0);
  }

  return (
    <>
      {isVisible && (
        <ActionBar>
          <XStack gap="$md">
            <Button
              variant="secondary"
              title={t('pending.restoreAll')}
              isDisabled={isDeleting}
              onPress={restoreAll}
              flex={1}
              paddingHorizontal="$md"
            />
            <Button
              variant="destructive"
              title={t('pending.deleteAll')}
              isLoading={isDeleting}
              onPress={() => loadSummary(openConfirmation)}
              flex={1}
              paddingHorizontal="$md"
            />
          </XStack>
        </ActionBar>
      )}
      {summary && (
        <DeletionConfirmSheet
          summary={summary}
          isOpen={isConfirming}
          onClose={() => setIsConfirming(false)}
          onConfirm={() => {
            if (!isConfirming) return;
            setIsConfirming(false);
            deleteAssets(summary.assetIds);
          }}
        />
      )}
    </>
  );
}
