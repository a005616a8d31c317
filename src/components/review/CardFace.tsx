import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AssetImage } from '@/components/assets/AssetImage';
import { Badge, Icon } from '@/components/ui';
import type { AssetRef } from '@/domain/asset';
import type { Size } from '@/domain/geometry';
import { useLocale } from '@/i18n/LocaleProvider';
import { FLOATING_SHADOW, RADIUS } from '@/theme/metrics';

export function CardFace({ asset, size }: { asset: AssetRef | undefined; size: Size }): ReactNode {
  const { t, formatDuration } = useLocale();
  return (
    <View
      {...size}
      position="relative"
      alignItems="center"
      justifyContent="center"
      borderRadius="$hero"
      boxShadow={FLOATING_SHADOW}
      pointerEvents="none"
    >
      <AssetImage
        assetId={asset?.id}
        version={asset?.modifiedAt}
        size="full"
        style={styles.photo}
      />
      <XStack position="absolute" top="$md" left="$md" right="$md" gap={6} flexWrap="wrap">
        {asset?.isPending && <Badge tone="danger" icon="trash" title={t('grid.pendingMark')} />}
        {asset?.isFavorite && <Badge icon="heart" title={t('grid.favorite')} />}
        {asset?.mediaType === 'video' && (
          <Badge icon="videocam" title={formatDuration(asset.duration ?? 0)} />
        )}
      </XStack>
      {asset?.mediaType === 'video' && (
        <View position="relative" padding="$lg" borderRadius="$full" backgroundColor="$overlay">
          <Icon name="play" size={28} color="$white" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { position: 'absolute', inset: 0, borderRadius: RADIUS.hero },
});
