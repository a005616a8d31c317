import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { IconButton, ProgressBar, Text } from '@/components/ui';
import { getCurrentPass, type AnalysisProgress } from '@/domain/analysis/analysisProgress';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocale } from '@/i18n/LocaleProvider';

export function AnalysisStatus({ progress }: { progress: AnalysisProgress }): ReactNode {
  const { t } = useLocale();
  const { analysisQueue } = useRuntime();
  const runAction = useAction();
  const hasStopped = useStore(analysisQueue.state, (task) => !!task.error && !task.isRunning);

  const pass = getCurrentPass(progress);
  const isActive = !hasStopped && !progress.isPaused;
  const inactiveStatus = hasStopped ? 'stopped' : 'paused';
  const title = t(`analysis.title.${isActive ? pass.name : inactiveStatus}`);
  const counts = { step: pass.step, finished: pass.finishedCount, total: progress.totalCount };
  return (
    <YStack gap="$md" paddingTop="$md" paddingBottom="$lg">
      <XStack gap="$md" alignItems="center">
        <YStack flex={1}>
          <Text weight={600}>{title}</Text>
          <Text variant="label" color="$textHint" style={{ fontVariant: ['tabular-nums'] }}>
            {hasStopped ? t('analysis.stoppedHint') : t('analysis.progress', counts)}
          </Text>
        </YStack>
        <IconButton
          icon={isActive ? 'pause' : 'play'}
          iconSize={18}
          label={t(isActive ? 'analysis.pause' : 'analysis.resume')}
          color={isActive ? '$text' : '$onAccent'}
          backgroundColor={isActive ? '$fill' : '$accent'}
          onPress={() => runAction(() => analysisQueue.setPaused(isActive))}
        />
      </XStack>
      <ProgressBar
        value={pass.finishedCount / progress.totalCount}
        label={title}
        color={isActive ? '$accent' : '$textHint'}
      />
    </YStack>
  );
}
