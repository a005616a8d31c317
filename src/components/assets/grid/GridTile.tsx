import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useGridContext } from '@/hooks/grid/useGridContext';
import { useGridItem } from '@/hooks/grid/useGridItem';
import { RADIUS } from '@/theme/metrics';

import { AssetBadges } from '../AssetBadges';
import { AssetImage } from '../AssetImage';
import { SelectionMark } from './SelectionMark';

export const GridTile = memo(function GridTile({
  index,
  width,
}: {
  index: number;
  width: number;
}): ReactNode {
  const { TileOverlay } = useGridContext();
  const { asset, isSelected, pressableProps } = useGridItem(index);
  return (
    <View style={[{ width }, isSelected && styles.selected]}>
      <Pressable
        {...pressableProps}
        style={({ pressed }) => [styles.fill, pressed && styles.pressed]}
      >
        <AssetImage assetId={asset?.id} version={asset?.modifiedAt} style={styles.fill} />
        {asset && !TileOverlay && <AssetBadges asset={asset} />}
      </Pressable>
      {/* Outside the pressable, so that a screen reader reaches a button in the overlay. */}
      {asset && TileOverlay && <TileOverlay asset={asset} />}
      {isSelected !== undefined && (
        <SelectionMark isSelected={isSelected} isOverPhoto style={styles.mark} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pressed: { opacity: 0.7 },
  selected: { transform: [{ scale: 0.88 }], borderRadius: RADIUS.md, overflow: 'hidden' },
  mark: { position: 'absolute', top: 5, left: 5 },
});
