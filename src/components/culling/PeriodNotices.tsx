import { YStack } from '@tamagui/stacks';
import { useState, type ReactNode } from 'react';

import { SkippedAssetsSheet } from '@/components/analysis/SkippedAssetsSheet';
import { Banner } from '@/components/ui';
import type { PeriodSummary } from '@/domain/culling/cullRun';
import type { Period } from '@/domain/culling/period';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocale } from '@/i18n/LocaleProvider';
import { SCREEN_GUTTER } from '@/theme/metrics';

/** What a finished run does not cover. */
export function PeriodNotices({
  period,
  summary,
}: {
  period: Period;
  summary: PeriodSummary;
}): ReactNode {
  const { t } = useLocale();
  const { cullRunner } = useRuntime();
  const runAction = useAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const skippedCount = summary.failedCount + summary.cloudOnlyCount;
  return (
    <YStack paddingHorizontal={SCREEN_GUTTER}>
      {summary.changedCount > 0 && (
        <Banner
          icon="sparkles-outline"
          message={t('culling.changedCount', { count: summary.changedCount })}
          action={{
            title: t('culling.update'),
            onPress: () => runAction(() => cullRunner.requestRun(period)),
          }}
          marginBottom="$md"
        />
      )}
      {skippedCount > 0 && (
        <Banner
          icon="alert-circle-outline"
          message={t('culling.skippedCount', { count: skippedCount })}
          action={{ title: t('culling.skippedDetails'), onPress: () => setIsSheetOpen(true) }}
          marginBottom="$md"
        />
      )}
      <SkippedAssetsSheet
        progress={summary}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </YStack>
  );
}
