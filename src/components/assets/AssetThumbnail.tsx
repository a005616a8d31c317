import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { AssetRef } from '@/domain/asset';
import { useAssetLabel } from '@/hooks/useAssetLabel';
import type { ImageSize } from '@/platform/PhotoLibrary';

import { AssetBadges } from './AssetBadges';
import { AssetImage } from './AssetImage';

interface AssetThumbnailProps {
  /** Undefined while the asset loads. */
  asset: AssetRef | undefined;
  onPress(asset: AssetRef): void;
  size?: ImageSize;
  label?: string;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the picture and its badges. */
  children?: ReactNode;
}

/** A pressable picture with its badges, for use outside the grid. */
export function AssetThumbnail({
  asset,
  onPress,
  size,
  label,
  style,
  children,
}: AssetThumbnailProps): ReactNode {
  const assetLabel = useAssetLabel(asset);
  return (
    <Pressable
      role="button"
      aria-label={label ?? assetLabel}
      disabled={!asset}
      onPress={() => asset && onPress(asset)}
      style={({ pressed }) => [styles.frame, style, pressed && styles.pressed]}
    >
      <AssetImage
        assetId={asset?.id}
        version={asset?.modifiedAt}
        size={size}
        style={StyleSheet.absoluteFill}
      />
      {asset && <AssetBadges asset={asset} />}
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' }, pressed: { opacity: 0.7 } });
