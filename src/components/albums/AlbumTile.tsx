import { XStack, YStack } from '@tamagui/stacks';
import { memo, type ReactNode } from 'react';

import { Skeleton, Text, Touchable } from '@/components/ui';
import type { Album } from '@/domain/albums/album';
import { useAlbumNavigation } from '@/hooks/albums/useAlbumNavigation';
import { useLocale } from '@/i18n/LocaleProvider';
import { RADIUS } from '@/theme/metrics';
import { ROW_LABEL_MAX_SCALE } from '@/theme/typography';

import { AlbumCover } from './AlbumCover';

export const AlbumTile = memo(function AlbumTile({
  album,
  size,
}: {
  album: Album;
  size: number;
}): ReactNode {
  const { t, formatCount } = useLocale();
  const { openAlbum } = useAlbumNavigation();
  const { id, title, assetCount } = album;
  const items = t('common.itemCount', { count: assetCount });
  return (
    <Touchable
      label={t('albums.albumLabel', { title, items })}
      onPress={() => openAlbum(id)}
      width={size}
      gap={6}
    >
      <AlbumCover album={album} size={size} borderRadius={RADIUS.card} />
      <XStack gap={6} paddingHorizontal={2}>
        <Text
          weight={600}
          numberOfLines={1}
          flexShrink={1}
          maxFontSizeMultiplier={ROW_LABEL_MAX_SCALE}
        >
          {title}
        </Text>
        <Text color="$textHint" flexShrink={0} maxFontSizeMultiplier={ROW_LABEL_MAX_SCALE}>
          {formatCount(assetCount)}
        </Text>
      </XStack>
    </Touchable>
  );
});

export function AlbumTileSkeleton({ size }: { size: number }): ReactNode {
  return (
    <YStack gap={10}>
      <Skeleton width={size} height={size} borderRadius="$card" />
      <Skeleton width={size * 0.6} height={14} />
    </YStack>
  );
}
