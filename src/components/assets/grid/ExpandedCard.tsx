import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import type { AssetRef } from '@/domain/asset';
import { CARD_MARGIN } from '@/domain/grid/gridMetrics';
import { useGridItem } from '@/hooks/grid/useGridItem';
import { usePlaceName } from '@/hooks/places/usePlaceName';
import { useLocale } from '@/i18n/LocaleProvider';
import { RADIUS, SPACE } from '@/theme/metrics';

import { AssetBadges } from '../AssetBadges';
import { UncroppedImage } from '../UncroppedImage';
import { SelectionMark } from './SelectionMark';

interface ExpandedCardProps {
  index: number;
  captionHeight: number;
}

export function ExpandedCard({ index, captionHeight }: ExpandedCardProps): ReactNode {
  const { asset, isSelected, pressableProps } = useGridItem(index);
  return (
    <Pressable
      {...pressableProps}
      style={({ pressed }) => [styles.card, pressed && styles.pressed]}
    >
      <View style={styles.picture}>
        <UncroppedImage asset={asset} />
        {asset && <AssetBadges asset={asset} inset={SPACE.md} />}
        {isSelected !== undefined && (
          <SelectionMark isSelected={isSelected} isOverPhoto style={styles.mark} />
        )}
      </View>
      <View style={[styles.caption, { height: captionHeight }]}>
        {asset && <Caption asset={asset} />}
      </View>
    </Pressable>
  );
}

function Caption({ asset }: { asset: AssetRef }): ReactNode {
  const { formatRelativeDay, formatTime, formatBytes } = useLocale();
  const place = usePlaceName(asset.geoKey);
  return (
    <>
      <Text weight={600} numberOfLines={1}>
        {formatRelativeDay(asset.day)} · {formatTime(asset.createdAt)}
      </Text>
      <Text variant="label" color="$textHint" numberOfLines={1}>
        {[place?.city, formatBytes(asset.fileSize)].filter(Boolean).join(' · ')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, marginHorizontal: CARD_MARGIN },
  pressed: { opacity: 0.7 },
  picture: { flex: 1, borderRadius: RADIUS.hero, overflow: 'hidden' },
  mark: { position: 'absolute', top: SPACE.md, left: SPACE.md },
  caption: { paddingTop: SPACE.sm, paddingHorizontal: SPACE.sm },
});
