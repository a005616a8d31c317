import { Zoomable, type ZoomableRef } from '@likashefqet/react-native-image-zoom';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Rect, Size } from '@/domain/geometry';
import { getImageFrame } from '@/domain/viewer/imageGeometry';

const DOUBLE_TAP_ZOOM_FACTOR = 3;
const MAX_SCALE = 8;
const ZOOMED_SCALE_THRESHOLD = 1.02;
/** expo-image decodes at the size of its view, so a zoomed image is laid out this much larger. */
const ZOOMED_RESOLUTION_FACTOR = 3;

export interface ZoomableImageHandle {
  toggleZoom(): void;
  /** Where the image is now, in viewport coordinates. */
  getFrame(): Rect;
}

interface ZoomableImageProps {
  ref?: Ref<ZoomableImageHandle>;
  imageSize: Size;
  viewport: Size;
  onTap(): void;
  onZoomChange(isZoomed: boolean): void;
  /** Draws the image, and anything that zooms with it, into a view of `canvasSize`. */
  children(canvasSize: Size): ReactNode;
}

export function ZoomableImage({
  ref,
  imageSize,
  viewport,
  onTap,
  onZoomChange,
  children,
}: ZoomableImageProps): ReactNode {
  const zoomableRef = useRef<ZoomableRef>(null);
  const scale = useSharedValue(1);
  const [resolutionFactor, setResolutionFactor] = useState(1);
  const frame = getImageFrame(imageSize, viewport);
  const canvasSize = {
    width: frame.width * resolutionFactor,
    height: frame.height * resolutionFactor,
  };
  // Panning is limited by this area. At the viewport's height, a wide image could leave the screen.
  const zoomArea = { width: viewport.width, height: Math.max(frame.height, viewport.height / 2) };
  // Applied as a transform, because `Zoomable` adds its layout position to every focal point.
  const zoomAreaTop = (viewport.height - zoomArea.height) / 2;

  function reportZoomChange(isZoomed: boolean): void {
    if (isZoomed) setResolutionFactor(ZOOMED_RESOLUTION_FACTOR);
    onZoomChange(isZoomed);
  }

  useAnimatedReaction(
    () => scale.get() > ZOOMED_SCALE_THRESHOLD,
    (isZoomed, wasZoomed) => {
      if (isZoomed !== (wasZoomed ?? false)) scheduleOnRN(reportZoomChange, isZoomed);
    },
  );

  useImperativeHandle(ref, () => ({
    toggleZoom() {
      const targetScale = scale.get() > ZOOMED_SCALE_THRESHOLD ? 1 : DOUBLE_TAP_ZOOM_FACTOR;
      zoomableRef.current?.zoom({
        scale: targetScale,
        x: zoomArea.width / 2,
        y: zoomArea.height / 2,
      });
    },
    getFrame: () =>
      getImageFrame(imageSize, viewport, zoomableRef.current?.getInfo().transformations),
  }));

  return (
    <View style={viewport}>
      <GestureDetector gesture={Gesture.Tap().runOnJS(true).onStart(onTap)}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
      <View collapsable={false} style={[zoomArea, { transform: [{ translateY: zoomAreaTop }] }]}>
        <Zoomable
          ref={zoomableRef}
          scale={scale}
          maxScale={MAX_SCALE}
          doubleTapScale={DOUBLE_TAP_ZOOM_FACTOR}
          isSingleTapEnabled
          isDoubleTapEnabled
          onSingleTap={onTap}
          style={styles.centered}
        >
          <View style={[canvasSize, { transform: [{ scale: 1 / resolutionFactor }] }]}>
            {children(canvasSize)}
          </View>
        </Zoomable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
