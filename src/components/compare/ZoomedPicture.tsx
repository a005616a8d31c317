import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Text } from '@/components/ui';
import { FullImage } from '@/components/viewer/FullImage';
import type { AssetRef } from '@/domain/asset';
import { getTranslation, type PaneLayout, type SharedZoom } from '@/domain/culling/sharedZoom';
import type { Size } from '@/domain/geometry';
import { usePaneGesture } from '@/hooks/compare/usePaneGesture';
import { useAssetLabel } from '@/hooks/useAssetLabel';
import { useLocale } from '@/i18n/LocaleProvider';

/** expo-image decodes at the size of its view, so the image is laid out this much larger. */
const RESOLUTION_FACTOR = 3;

interface ZoomedPictureProps {
  asset: AssetRef;
  zoom: SharedValue<SharedZoom>;
  pane: PaneLayout;
  onResize(viewport: Size): void;
}

/** Fills its parent. */
export function ZoomedPicture({ asset, zoom, pane, onResize }: ZoomedPictureProps): ReactNode {
  const { t } = useLocale();
  const label = useAssetLabel(asset);
  const gesture = usePaneGesture(zoom, pane);
  const [failedId, setFailedId] = useState<string | null>(null);
  const canvasSize = {
    width: pane.frame.width * RESOLUTION_FACTOR,
    height: pane.frame.height * RESOLUTION_FACTOR,
  };
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = getTranslation(zoom.get(), pane);
    const scale = zoom.get().scale / RESOLUTION_FACTOR;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={styles.viewport}
        onLayout={({ nativeEvent: { layout } }) =>
          onResize({ width: layout.width, height: layout.height })
        }
      >
        {failedId === asset.id ? (
          <Text variant="label" color="$white">
            {t('culling.compare.imageError')}
          </Text>
        ) : (
          <Animated.View testID="compare-canvas" style={[canvasSize, zoomStyle]}>
            <FullImage
              key={asset.id}
              assetId={asset.id}
              version={asset.modifiedAt}
              onError={() => setFailedId(asset.id)}
            />
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
