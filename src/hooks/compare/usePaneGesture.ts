import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { withTiming, type SharedValue } from 'react-native-reanimated';

import {
  FIT_ZOOM,
  panZoom,
  scaleZoom,
  type PaneLayout,
  type SharedZoom,
} from '@/domain/culling/sharedZoom';

const DOUBLE_TAP_ZOOM_FACTOR = 3;

/** Pinch, drag and double tap in one pane. They write the zoom of both, on the UI thread. */
export function usePaneGesture(zoom: SharedValue<SharedZoom>, pane: PaneLayout): ComposedGesture {
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(scaleZoom(zoom.get(), pane, scaleChange, { x: focalX, y: focalY }));
  });
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(panZoom(zoom.get(), pane, { x: changeX, y: changeY }));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const isZoomed = zoom.get().scale > 1;
      zoom.set(
        withTiming(
          isZoomed ? FIT_ZOOM : scaleZoom(FIT_ZOOM, pane, DOUBLE_TAP_ZOOM_FACTOR, { x, y }),
        ),
      );
    });
  return Gesture.Race(Gesture.Simultaneous(pinch, drag), doubleTap);
}
