import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { Button, Icon, Sheet, Text, type IconName } from '@/components/ui';
import type { AnalysisProgress, SkipReason } from '@/domain/analysis/analysisProgress';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocale } from '@/i18n/LocaleProvider';

const REASON_ICONS: Record<SkipReason, IconName> = {
  cloudOnly: 'cloud-outline',
  failed: 'alert-circle-outline',
};

interface SkippedAssetsSheetProps {
  progress: Pick<AnalysisProgress, 'failedCount' | 'cloudOnlyCount'>;
  isOpen: boolean;
  onClose(): void;
}

export function SkippedAssetsSheet({
  progress,
  isOpen,
  onClose,
}: SkippedAssetsSheetProps): ReactNode {
  const { t } = useLocale();
  const { analysisQueue } = useRuntime();
  const runAction = useAction();

  function retrySkipped(): void {
    onClose();
    runAction(() => analysisQueue.retrySkipped());
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('analysis.skippedTitle')}
      footer={
        <>
          <Button title={t('common.retry')} onPress={retrySkipped} />
          <Button title={t('common.notNow')} variant="plain" onPress={onClose} />
        </>
      }
    >
      <Text color="$textSecondary">{t('analysis.skippedMessage')}</Text>
      <SkipReasonRow reason="cloudOnly" count={progress.cloudOnlyCount} />
      <SkipReasonRow reason="failed" count={progress.failedCount} />
    </Sheet>
  );
}

function SkipReasonRow({ reason, count }: { reason: SkipReason; count: number }): ReactNode {
  const { t } = useLocale();
  if (count === 0) return null;
  return (
    <XStack gap="$md" padding="$md" borderRadius="$card" backgroundColor="$background">
      <Icon name={REASON_ICONS[reason]} color="$textSecondary" />
      <YStack flex={1}>
        <Text weight={600}>{t(`analysis.${reason}Count`, { count })}</Text>
        <Text variant="label" color="$textSecondary">
          {t(`analysis.${reason}Hint`)}
        </Text>
      </YStack>
    </XStack>
  );
}
