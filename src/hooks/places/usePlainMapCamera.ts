import { throttle } from 'es-toolkit/function/throttle';
import { useEffect, useMemo, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  ReduceMotion,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  getWorldPoint,
  zoomAround,
  type MapCamera,
  type MapFrame,
  type ZoomLimits,
} from '@/domain/places/mapCamera';
import { getWorldSize } from '@/domain/places/mercator';
import type { MapViewProps } from '@/platform/PlaceServices';

export interface MapViewport {
  camera: MapCamera;
  frame: MapFrame;
}

interface PlainMapCamera {
  /** Changes on the UI thread, every frame of a gesture or an animation. */
  viewport: DerivedValue<MapViewport>;
  /** Follows `viewport` at most once per `REPORT_INTERVAL_MS`. */
  reportedCamera: MapCamera;
  gesture: ComposedGesture;
  /** True from the start of a pan until just after its release. */
  isPanning(): boolean;
}

/** How often a moving camera is reported to React, which replaces tiles and pins. */
const REPORT_INTERVAL_MS = 120;
const PAN_RELEASE_MS = 150;
const FLING_DECELERATION = 0.995;

export function usePlainMapCamera(
  { frame, targetCamera, onCameraChange, isMovable }: MapViewProps,
  { minZoom, maxZoom }: ZoomLimits,
): PlainMapCamera {
  const x = useSharedValue(targetCamera.x);
  const y = useSharedValue(targetCamera.y);
  const zoom = useSharedValue(targetCamera.zoom);
  /** Points travelled since a pan was released. withDecay stops too early in world units. */
  const flingX = useSharedValue(0);
  const flingY = useSharedValue(0);
  const panActivity = useSharedValue(0);
  const isUserMove = useSharedValue(false);
  const bottomInset = useDerivedValue(() => withTiming(frame.bottomInset));
  const viewport = useDerivedValue(() => ({
    camera: { x: x.get(), y: y.get(), zoom: zoom.get() },
    frame: { ...frame, bottomInset: bottomInset.get() },
  }));

  useEffect(() => {
    isUserMove.set(false);
    cancelAnimation(flingX);
    cancelAnimation(flingY);
    // Takes the short way round, as the world repeats.
    x.set(withTiming(targetCamera.x + Math.round(x.get() - targetCamera.x)));
    y.set(withTiming(targetCamera.y));
    zoom.set(withTiming(targetCamera.zoom));
  }, [targetCamera, x, y, zoom, flingX, flingY, isUserMove]);

  const [reportedCamera, setReportedCamera] = useState(targetCamera);
  const reportCamera = useMemo(
    () =>
      throttle((camera: MapCamera) => {
        setReportedCamera(camera);
        if (isUserMove.get()) onCameraChange(camera);
      }, REPORT_INTERVAL_MS),
    [onCameraChange, isUserMove],
  );
  useEffect(() => reportCamera.cancel, [reportCamera]);
  useAnimatedReaction(
    () => viewport.get().camera,
    (current) => scheduleOnRN(reportCamera, current),
  );

  function panBy(changeX: number, changeY: number): void {
    'worklet';
    isUserMove.set(true);
    const worldSize = getWorldSize(zoom.get());
    x.set(x.get() - changeX / worldSize);
    y.set(clamp(y.get() - changeY / worldSize, 0, 1));
  }

  useAnimatedReaction(
    () => ({ x: flingX.get(), y: flingY.get() }),
    (current, previous) => {
      const hasMoved = previous && (current.x !== previous.x || current.y !== previous.y);
      if (hasMoved) panBy(current.x - previous.x, current.y - previous.y);
    },
  );

  const pan = Gesture.Pan()
    .enabled(isMovable)
    .averageTouches(true)
    .onBegin(() => {
      cancelAnimation(flingX);
      cancelAnimation(flingY);
    })
    .onStart(() => panActivity.set(1))
    .onChange(({ changeX, changeY }) => panBy(changeX, changeY))
    .onEnd(({ velocityX, velocityY }) => {
      panActivity.set(
        withTiming(0, { duration: PAN_RELEASE_MS, reduceMotion: ReduceMotion.Never }),
      );
      flingX.set(withDecay({ velocity: velocityX, deceleration: FLING_DECELERATION }));
      flingY.set(withDecay({ velocity: velocityY, deceleration: FLING_DECELERATION }));
    });

  const pinch = Gesture.Pinch()
    .enabled(isMovable)
    .onChange(({ scaleChange, focalX, focalY }) => {
      const before = { x: x.get(), y: y.get(), zoom: zoom.get() };
      const nextZoom = clamp(before.zoom + Math.log2(scaleChange), minZoom, maxZoom);
      const anchor = getWorldPoint({ x: focalX, y: focalY }, before, frame);
      const after = zoomAround(before, anchor, nextZoom);
      x.set(after.x);
      y.set(clamp(after.y, 0, 1));
      zoom.set(after.zoom);
      isUserMove.set(true);
    });

  return {
    viewport,
    reportedCamera,
    isPanning: () => panActivity.get() > 0,
    gesture: Gesture.Simultaneous(pan, pinch),
  };
}
