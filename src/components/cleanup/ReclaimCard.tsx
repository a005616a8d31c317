import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { Button, Card, ProgressRing, Skeleton, Text } from '@/components/ui';
import { getReviewedPercent, type AssetTotals } from '@/domain/asset';
import { useReclaimableBytes } from '@/hooks/cleanup/useReclaimableBytes';
import { useLocale } from '@/i18n/LocaleProvider';

export function ReclaimCard({ totals }: { totals: AssetTotals }): ReactNode {
  const { t, formatBytes } = useLocale();
  const router = useRouter();
  const { data: byteCount } = useReclaimableBytes();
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
