import { useEffect, useEffectEvent, useState } from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getFaceZoom, type FacePair } from '@/domain/culling/facePairs';
import {
  FIT_ZOOM,
  panZoom,
  scaleZoom,
  type PaneLayout,
  type SharedZoom,
} from '@/domain/culling/sharedZoom';
import type { Point } from '@/domain/geometry';

/** The share of the pane by which one press pans. */
const PAN_STEP_RATIO = 0.4;

export interface ZoomControls {
  zoom: SharedValue<SharedZoom>;
  isZoomed: boolean;
  scaleBy(factor: number): void;
  /** Reveals more of the images in `direction`, a unit vector. */
  panToward(direction: Point): void;
  /** The index in `facePairs` of the last jump. Null once the whole images show. */
  faceIndex: number | null;
  /** After the last face it shows the whole images. */
  showNextFace(): void;
}

/** The zoom of both panes, with the button equivalents of the gestures. Memoise `facePairs`. */
export function useSharedZoom(firstPane: PaneLayout, facePairs: readonly FacePair[]): ZoomControls {
  const zoom = useSharedValue(FIT_ZOOM);
  const [isZoomed, setIsZoomed] = useState(false);
  const [faceIndex, setFaceIndex] = useState<number | null>(null);
  const facePair = faceIndex === null ? undefined : facePairs[faceIndex];
  const { width, height } = firstPane.viewport;

  const animateTo = (target: SharedZoom): void => zoom.set(withTiming(target));

  function updateIsZoomed(isZoomedNow: boolean): void {
    setIsZoomed(isZoomedNow);
    if (!isZoomedNow) setFaceIndex(null);
  }

  useAnimatedReaction(
    () => zoom.get().scale > 1,
    (isZoomedNow, wasZoomed) => {
      if (isZoomedNow !== wasZoomed) scheduleOnRN(updateIsZoomed, isZoomedNow);
    },
  );

  // An effect, so that the panes align again when one of them shows another photo.
  const showFace = useEffectEvent((pair: FacePair) => animateTo(getFaceZoom(pair, firstPane)));
  useEffect(() => {
    if (facePair) showFace(facePair);
  }, [facePair]);

  return {
    zoom,
    isZoomed,
    scaleBy: (factor) =>
      animateTo(scaleZoom(zoom.get(), firstPane, factor, { x: width / 2, y: height / 2 })),
    panToward: ({ x, y }) =>
      animateTo(
        panZoom(zoom.get(), firstPane, {
          x: -x * width * PAN_STEP_RATIO,
          y: -y * height * PAN_STEP_RATIO,
        }),
      ),
    faceIndex: facePair ? faceIndex : null,
    showNextFace() {
      const nextIndex = faceIndex === null ? 0 : faceIndex + 1;
      const hasNextFace = nextIndex < facePairs.length;
      setFaceIndex(hasNextFace ? nextIndex : null);
      if (!hasNextFace) animateTo(FIT_ZOOM);
    },
  };
}
