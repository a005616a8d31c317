import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { ConfirmSheet, Icon, Text } from '@/components/ui';
import type { DeletionSummary } from '@/domain/deletion/deletionSummary';
import { useServices } from '@/hooks/useServices';
import { useLocale } from '@/i18n/LocaleProvider';

interface DeletionConfirmSheetProps {
  summary: DeletionSummary;
  isOpen: boolean;
  onClose(): void;
  onConfirm(): void;
}

export function DeletionConfirmSheet({
  summary,
  ...sheetProps
}: DeletionConfirmSheetProps): ReactNode {
  const { t, formatTotalSize } = useLocale();
  const { deletionEffect, maxDeletionBatchSize } = useServices().photoLibrary;
  const { assetIds, videoCount, favoriteCount } = summary;
  const count = assetIds.length;
  const requestCount = Math.max(1, Math.ceil(count / maxDeletionBatchSize));
  const effect = t(`pending.effect.${deletionEffect}`, { count });

  function describeContents(): string {
    const photos = t('common.photoCount', { count: count - videoCount });
    const videos = t('common.videoCount', { count: videoCount });
    if (videoCount === 0) return photos;
    return videoCount === count ? videos : t('pending.photosAndVideos', { photos, videos });
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      title={t('pending.confirmTitle', { count })}
      message={t('pending.confirmMessage', { effect, count: requestCount })}
      confirmTitle={t('pending.deleteAll')}
    >
      <YStack gap="$sm" padding="$md" borderRadius="$md" backgroundColor="$background">
        <XStack columnGap="$md" flexWrap="wrap" justifyContent="space-between">
          <Text color="$textSecondary">{describeContents()}</Text>
          <Text weight={700}>{formatTotalSize(summary)}</Text>
        </XStack>
        {favoriteCount > 0 && (
          <XStack gap={6} alignItems="center">
            <Icon name="heart" size={16} color="$dangerText" />
            <Text weight={600} color="$dangerText" flex={1}>
              {t('pending.favoriteCount', { count: favoriteCount })}
            </Text>
          </XStack>
        )}
      </YStack>
    </ConfirmSheet>
  );
}
