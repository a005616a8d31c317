import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { EmptyLibraryState } from '@/components/assets/EmptyLibraryState';
import { Card, ProgressBar, RetryBanner, Skeleton, Text } from '@/components/ui';
import { getReviewedPercent } from '@/domain/asset';
import { useFreedSpace } from '@/hooks/deletion/useFreedSpace';
import { usePlaceCounts } from '@/hooks/places/usePlaceCounts';
import { useLibraryTotals } from '@/hooks/useAssetTotals';
import { useLocale } from '@/i18n/LocaleProvider';
import { ROW_LABEL_MAX_SCALE } from '@/theme/typography';

export function SummaryCard(): ReactNode {
  const { t, formatCount, formatBytes, formatTotalSize } = useLocale();
  const queries = [useLibraryTotals(), usePlaceCounts(), useFreedSpace()] as const;
  const [{ data: totals }, { data: places }, { data: freed }] = queries;
  if (queries.some(({ isError }) => isError)) {
    return (
      <RetryBanner
        message={t('discover.summaryError')}
        onRetry={() => queries.forEach(({ refetch }) => void refetch())}
      />
    );
  }
  if (!totals) return <Skeleton height={232} borderRadius="$hero" />;
  if (totals.assetCount === 0) return <EmptyLibraryState />;

  const percent = getReviewedPercent(totals);
  return (
    <Card borderRadius="$hero" padding="$xl" gap="$lg">
      <YStack>
        <Text variant="label" color="$textHint">
          {t('discover.libraryTitle')}
        </Text>
        <XStack alignItems="baseline" flexWrap="wrap" columnGap="$sm">
          <Text variant="display">{t('common.itemCount', { count: totals.assetCount })}</Text>
          <Text color="$textHint">{formatTotalSize(totals)}</Text>
        </XStack>
      </YStack>
      <YStack gap="$sm">
        <XStack justifyContent="space-between" gap="$sm">
          <Text variant="label" color="$textSecondary" flex={1}>
            {t('cleanup.reviewedCount', {
              reviewed: totals.reviewedCount,
              total: totals.assetCount,
            })}
          </Text>
          <Text variant="label" weight={700}>
            {percent}%
          </Text>
        </XStack>
        <ProgressBar value={percent / 100} label={t('discover.progress')} height={8} />
      </YStack>
      <View height={1} backgroundColor="$fill" />
      <XStack gap="$sm">
        <Figure
          value={places && formatCount(places.countryCount)}
          title={t('discover.countries', { count: places?.countryCount ?? 0 })}
        />
        <Figure
          value={places && formatCount(places.cityCount)}
          title={t('discover.cities', { count: places?.cityCount ?? 0 })}
        />
        <Figure value={freed && formatBytes(freed.byteCount)} title={t('discover.freed')} />
      </XStack>
    </Card>
  );
}

function Figure({ value, title }: { value: string | undefined; title: string }): ReactNode {
  return (
    <YStack flex={1} flexBasis={0}>
      {value === undefined ? (
        <Skeleton width={40} height={20} marginVertical={3} />
      ) : (
        <Text variant="subtitle" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
      )}
      <Text variant="caption" color="$textHint" maxFontSizeMultiplier={ROW_LABEL_MAX_SCALE}>
        {title}
      </Text>
    </YStack>
  );
}
