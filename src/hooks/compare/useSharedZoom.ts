import { useState } from 'react';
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
  /** Shows the whole images when `facePair` is undefined. */
  showFace(facePair: FacePair | undefined): void;
}

/** The zoom of both panes, with the button equivalents of the gestures. */
export function useSharedZoom(firstPane: PaneLayout): ZoomControls {
  const zoom = useSharedValue(FIT_ZOOM);
  const [isZoomed, setIsZoomed] = useState(false);
  const { width, height } = firstPane.viewport;

  useAnimatedReaction(
    () => zoom.get().scale > 1,
    (isZoomedNow, wasZoomed) => {
      if (isZoomedNow !== wasZoomed) scheduleOnRN(setIsZoomed, isZoomedNow);
    },
  );

  const animateTo = (target: SharedZoom): void => zoom.set(withTiming(target));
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
    showFace: (facePair) => animateTo(facePair ? getFaceZoom(facePair, firstPane) : FIT_ZOOM),
  };
}
