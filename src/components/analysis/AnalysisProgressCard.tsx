import { View } from '@tamagui/core';
import { type YStackProps } from '@tamagui/stacks';
import { useState, type ReactNode } from 'react';

import { Card, ListRow } from '@/components/ui';
import { useAnalysisProgress } from '@/hooks/analysis/useAnalysisProgress';
import { useLocale } from '@/i18n/LocaleProvider';

import { AnalysisStatus } from './AnalysisStatus';
import { SkippedAssetsSheet } from './SkippedAssetsSheet';

/** Draws nothing, margins included, once every asset is analysed. */
export function AnalysisProgressCard(cardProps: YStackProps): ReactNode {
  const { t } = useLocale();
  const progress = useAnalysisProgress();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!progress) return null;

  const hasRemaining = progress.remainingCount > 0;
  const skippedCount = progress.failedCount + progress.cloudOnlyCount;
  const hasSkipped = skippedCount > 0;
  return (
    <>
      {(hasRemaining || hasSkipped) && (
        <Card paddingVertical={0} {...cardProps}>
          {hasRemaining && <AnalysisStatus progress={progress} />}
          {hasRemaining && hasSkipped && <View height={1} backgroundColor="$fill" />}
          {hasSkipped && (
            <ListRow
              icon="information-circle-outline"
              title={t('analysis.skippedCount', { count: skippedCount })}
              onPress={() => setIsSheetOpen(true)}
            />
          )}
        </Card>
      )}
      <SkippedAssetsSheet
        progress={progress}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
