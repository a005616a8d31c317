import { XStack, YStack } from '@tamagui/stacks';
import { useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, Card, ProgressRing, RetryBanner, Skeleton, Text } from '@/components/ui';
import { getReviewedPercent, type AssetTotals } from '@/domain/asset';
import { useReclaimableBytes } from '@/hooks/cleanup/useReclaimableBytes';
import { useLocale } from '@/i18n/LocaleProvider';

export function ReclaimCard({ totals }: { totals: AssetTotals }): ReactNode {
  const { t, formatBytes } = useLocale();
  const router = useRouter();
  const queryClient = useQueryClient();
  const { data: byteCount, isError } = useReclaimableBytes();
  if (isError) {
    // The hub's other cards have no retry of their own.
    const refetchHub = (): void => void queryClient.refetchQueries({ type: 'active' });
    return <RetryBanner message={t('discover.summaryError')} onRetry={refetchHub} />;
  }

  const isCounting = totals.unsizedCount > 0;
  return (
    <Card gap="$md">
      <XStack gap="$lg" alignItems="center">
        <ProgressRing percent={getReviewedPercent(totals)} size={72} />
        <YStack flex={1}>
          <Text variant="label" color="$textHint">
            {t(isCounting ? 'cleanup.reclaimableSoFar' : 'cleanup.reclaimable')}
          </Text>
          {byteCount === undefined || (byteCount === 0 && isCounting) ? (
            <Skeleton width={110} height={28} marginVertical="$xs" />
          ) : (
            <Text variant="display">{formatBytes(byteCount)}</Text>
          )}
          <Text variant="label" color="$textHint">
            {t('cleanup.reviewedCount', {
              reviewed: totals.reviewedCount,
              total: totals.assetCount,
            })}
          </Text>
        </YStack>
      </XStack>
      <Button
        title={t(
          totals.reviewedCount === 0 ? 'cleanup.startReviewing' : 'cleanup.continueReviewing',
        )}
        minHeight={46}
        onPress={() => router.navigate('/review')}
      />
    </Card>
  );
}
