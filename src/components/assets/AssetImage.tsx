import { Image, type ImageProps } from 'expo-image';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import type { ImageSize } from '@/platform/PhotoLibrary';
import { useColors } from '@/theme/useColors';

interface AssetImageProps extends Pick<
  ImageProps,
  'contentFit' | 'blurRadius' | 'onLoad' | 'onDisplay'
> {
  /** Undefined while the asset loads. */
  assetId: string | undefined;
  size?: ImageSize;
  /** The asset's `modifiedAt`, so that an edit replaces the cached picture. */
  version?: number;
  style?: StyleProp<ViewStyle>;
}

/** A photo or a video's poster frame, with a placeholder when it cannot be decoded. */
export const AssetImage = memo(function AssetImage({
  assetId,
  size = 'thumbnail',
  version,
  style,
  ...imageProps
}: AssetImageProps): ReactNode {
  const { photoLibrary } = useServices();
  const colors = useColors();
  const [failedKey, setFailedKey] = useState<string | null>(null);
  const imageKey = `${assetId}@${version ?? 0}`;
  return (
    <View style={[styles.frame, { backgroundColor: colors.fill }, style]}>
      {failedKey === imageKey && <Icon name="image-outline" size={26} color="$textHint" />}
      {assetId !== undefined && failedKey !== imageKey && (
        <Image
          source={{ uri: photoLibrary.getImageUri(assetId, size, version) }}
          recyclingKey={imageKey}
          // The library already holds the file: a disk cache would copy private photos.
          cachePolicy="memory"
          accessible={false}
          alt=""
          onError={() => setFailedKey(imageKey)}
          style={StyleSheet.absoluteFill}
          {...imageProps}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
