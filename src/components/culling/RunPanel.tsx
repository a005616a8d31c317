import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AssetImage } from '@/components/assets/AssetImage';
import {
  ActionBar,
  Button,
  Card,
  DoubleTapGuard,
  ProgressBar,
  ScreenScrollView,
  Text,
} from '@/components/ui';
import { isRunActive, type PeriodSummary } from '@/domain/culling/cullRun';
import type { Period } from '@/domain/culling/period';
import { useLiveRun } from '@/hooks/culling/useLiveRun';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocale } from '@/i18n/LocaleProvider';
import { RADIUS } from '@/theme/metrics';

import { VerdictLegend } from './VerdictLegend';

/** A period whose run has not started, is under way, or ended without results. */
export function RunPanel({
  period,
  summary,
}: {
  period: Period;
  summary: PeriodSummary;
}): ReactNode {
  const { t } = useLocale();
  const { cullRunner } = useRuntime();
  const runAction = useAction();
  const run = useLiveRun(summary.run);
  const state = !run || run.status === 'done' ? 'idle' : run.status;
  const title = t(`culling.run.${state}.title`);
  const { photoCount, coverIds } = summary;
  // A failed run's progress includes photos whose results were not saved.
  const hasProgress = run && state !== 'failed';

  function getStartTitle(): string {
    if (state === 'failed') return t('common.retry');
    return state === 'cancelled' ? t('culling.resume') : t('culling.start', { count: photoCount });
  }

  return (
    <>
      <ScreenScrollView>
        <Card padding="$md">
          <CoverMosaic assetIds={coverIds} />
          <YStack padding="$xs" paddingTop="$lg" gap="$sm">
            <XStack gap="$sm" alignItems="center">
              <Text
                role="heading"
                variant="subtitle"
                color={state === 'failed' ? '$dangerText' : '$text'}
                flex={1}
              >
                {title}
              </Text>
              {hasProgress && (
                <Text variant="label" color="$textHint">
                  {t('culling.progress', {
                    finished: Math.round(run.progress * photoCount),
                    total: photoCount,
                  })}
                </Text>
              )}
            </XStack>
            {hasProgress && (
              <ProgressBar
                value={run.progress}
                label={title}
                color={isRunActive(run) ? '$accent' : '$textHint'}
              />
            )}
            <Text color="$textHint">{t(`culling.run.${state}.message`)}</Text>
          </YStack>
        </Card>
        <VerdictLegend />
      </ScreenScrollView>
      <ActionBar>
        {run && isRunActive(run) ? (
          <YStack>
            <Button
              variant="secondary"
              title={t('common.cancel')}
              onPress={() => runAction(() => cullRunner.cancelRun(period))}
            />
            <DoubleTapGuard />
          </YStack>
        ) : (
          <Button
            title={getStartTitle()}
            onPress={() => runAction(() => cullRunner.requestRun(period))}
          />
        )}
      </ActionBar>
    </>
  );
}

function CoverMosaic({ assetIds: [firstId, ...otherIds] }: { assetIds: string[] }): ReactNode {
  return (
    <XStack aspectRatio={5 / 3} gap="$xs">
      <AssetImage assetId={firstId} size="full" style={[styles.cover, styles.firstCover]} />
      {otherIds.length > 0 && (
        <YStack flex={1} gap="$xs">
          {otherIds.map((assetId) => (
            <AssetImage key={assetId} assetId={assetId} style={styles.cover} />
          ))}
        </YStack>
      )}
    </XStack>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, borderRadius: RADIUS.md },
  firstCover: { flex: 2 },
});
