import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { AssetRef } from '@/domain/asset';
import { useServices } from '@/hooks/useServices';

interface FullImageProps extends Pick<ImageProps, 'onLoad' | 'onError'> {
  asset: AssetRef;
}

/** Fills its parent with a photo or a poster frame, uncropped. The thumbnail shows while it loads. */
export function FullImage({ asset, ...handlers }: FullImageProps): ReactNode {
  const { photoLibrary } = useServices();
  return (
    <Image
      source={{ uri: photoLibrary.getImageUri(asset.id, 'full') }}
      placeholder={{ uri: photoLibrary.getImageUri(asset.id, 'thumbnail') }}
      contentFit="contain"
      placeholderContentFit="contain"
      cachePolicy="memory"
      priority="high"
      accessible={false}
      alt=""
      testID={`full-image-${asset.id}`}
      style={styles.image}
      {...handlers}
    />
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
