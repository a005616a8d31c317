import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { IconButton, Text } from '@/components/ui';
import type { AssetRef } from '@/domain/asset';
import { useLocationText } from '@/hooks/viewer/useLocationText';
import { useLocale } from '@/i18n/LocaleProvider';
import { HEADER_HEIGHT } from '@/theme/metrics';
import { ROW_LABEL_MAX_SCALE } from '@/theme/typography';

interface ViewerHeaderProps {
  asset: AssetRef;
  onBack(): void;
  onMore(): void;
}

export function ViewerHeader({ asset, onBack, onMore }: ViewerHeaderProps): ReactNode {
  const { t, formatDate, formatTime, formatBytes } = useLocale();
  const { placeName, coordinates } = useLocationText(asset);
  const location = placeName ?? coordinates;
  const details = [
    location ? formatDate(asset.day, 'shortDate') : formatDate(asset.day, 'weekday'),
    formatTime(asset.createdAt),
    ...(asset.fileSize === null ? [] : [formatBytes(asset.fileSize)]),
  ];
  return (
    <XStack minHeight={HEADER_HEIGHT} paddingHorizontal="$xs" alignItems="center">
      <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
      <YStack flex={1} alignItems="center">
        <Text
          role="heading"
          weight={600}
          numberOfLines={1}
          maxFontSizeMultiplier={ROW_LABEL_MAX_SCALE}
        >
          {location ?? formatDate(asset.day, 'longDate')}
        </Text>
        <Text
          variant="caption"
          color="$textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={ROW_LABEL_MAX_SCALE}
        >
          {details.join(' · ')}
        </Text>
      </YStack>
      <IconButton icon="ellipsis-horizontal" label={t('viewer.more')} onPress={onMore} />
    </XStack>
  );
}
