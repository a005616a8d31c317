import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { TextSelectionLayerProps } from '@/platform/ViewerServices';

/**
 * iOS Live Text. expo-image analyses a bitmap only when it is set, so the interaction cannot be
 * turned on for the image already shown: this draws the same image again on top of it.
 */
export function LiveTextLayer({ imageUri }: TextSelectionLayerProps): ReactNode {
  return (
    <Image
      source={{ uri: imageUri }}
      contentFit="contain"
      cachePolicy="memory"
      enableLiveTextInteraction
      style={StyleSheet.absoluteFill}
    />
  );
}
