import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Size } from '@/domain/geometry';
import { useServices } from '@/hooks/useServices';

interface FullImageProps {
  assetId: string;
  /** The asset's `modifiedAt`, so that an edit replaces the cached picture. */
  version?: number;
  onLoad?(size: Size): void;
  onError?(): void;
}

/**
 * Fills its parent with a photo or a poster frame, uncropped. It has no `placeholder`, because on
 * iOS expo-image loads a library placeholder at full size and copies it to its disk cache.
 */
export function FullImage({ assetId, version, onLoad, onError }: FullImageProps): ReactNode {
  const { photoLibrary } = useServices();
  const [isLoading, setIsLoading] = useState(true);
  return (
    <>
      {isLoading && <ActivityIndicator color="white" style={styles.layer} />}
      <Image
        source={{ uri: photoLibrary.getImageUri(assetId, 'full', version) }}
        contentFit="contain"
        cachePolicy="memory"
        priority="high"
        accessible={false}
        alt=""
        testID={`full-image-${assetId}`}
        style={styles.layer}
        onLoad={({ source }) => onLoad?.(source)}
        onLoadEnd={() => setIsLoading(false)}
        onError={onError}
      />
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
