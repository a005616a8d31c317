import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useGridItem } from '@/hooks/grid/useGridItem';
import { SCREEN_GUTTER, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { AssetSummary } from '../AssetSummary';
import { SelectionMark } from './SelectionMark';

export function ListItem({ index }: { index: number }): ReactNode {
  const { fill } = useColors();
  const { asset, isSelected, pressableProps } = useGridItem(index);
  return (
    <Pressable
      {...pressableProps}
      style={({ pressed }) => [styles.row, { borderColor: fill }, pressed && styles.pressed]}
    >
      {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
      <AssetSummary asset={asset} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginHorizontal: SCREEN_GUTTER,
    borderBottomWidth: 1,
  },
  pressed: { opacity: 0.6 },
});
