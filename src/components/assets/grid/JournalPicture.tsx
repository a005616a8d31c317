import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type ViewStyle } from 'react-native';

import type { AssetRef } from '@/domain/asset';
import { useAssetItem } from '@/hooks/grid/useGridItem';
import type { ImageSize } from '@/platform/PhotoLibrary';

import { AssetBadges } from '../AssetBadges';
import { AssetImage } from '../AssetImage';
import { SelectionMark } from './SelectionMark';

interface JournalPictureProps {
  /** Undefined while the asset loads. */
  asset: AssetRef | undefined;
  size?: ImageSize;
  style: ViewStyle;
  /** Drawn over the picture and under its badges. */
  children?: ReactNode;
}

/** A picture on a journal card, which opens and selects as a tile does. */
export function JournalPicture({ asset, size, style, children }: JournalPictureProps): ReactNode {
  const { isSelected, pressableProps } = useAssetItem(asset);
  return (
    <Pressable
      {...pressableProps}
      style={({ pressed }) => [styles.frame, style, pressed && styles.pressed]}
    >
      <AssetImage
        assetId={asset?.id}
        version={asset?.modifiedAt}
        size={size}
        style={StyleSheet.absoluteFill}
      />
      {children}
      {asset && <AssetBadges asset={asset} />}
      {isSelected !== undefined && (
        <SelectionMark isSelected={isSelected} isOverPhoto style={styles.mark} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  pressed: { opacity: 0.7 },
  mark: { position: 'absolute', top: 5, left: 5 },
});
