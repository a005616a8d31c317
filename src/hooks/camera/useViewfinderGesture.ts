import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point, Size } from '@/domain/geometry';
import type { LensCapabilities } from '@/platform/CameraServices';

import type { CameraControls } from './useCameraControls';

const LOCK_DURATION_MS = 500;
const DRAG_ACTIVATION_DISTANCE = 8;
const DRAG_DISTANCE_PER_EV = 60;
const BIAS_STEPS_PER_EV = 10;

interface ViewfinderGesture {
  gesture: ComposedGesture;
  /** The unrounded bias under the finger, or null between drags. */
  draggedBias: SharedValue<number | null>;
}

/** Tap to focus or unlock, long-press to lock, and drag vertically while the sun is shown. */
export function useViewfinderGesture(
  size: Size,
  capabilities: LensCapabilities | undefined,
  { focus, bias, biasRange, setBias, focusAt, lockAt, releaseFocus }: CameraControls,
): ViewfinderGesture {
  const draggedBias = useSharedValue<number | null>(null);
  const { min, max } = biasRange ?? { min: 0, max: 0 };
  const handleTap: (point: Point) => void = focus?.isLocked ? releaseFocus : focusAt;

  const normalizePoint = ({ x, y }: Point): Point => {
    'worklet';
    return { x: x / size.width, y: y / size.height };
  };

  const tap = Gesture.Tap()
    .withTestId('camera-tap')
    .maxDistance(DRAG_ACTIVATION_DISTANCE)
    .onEnd((event, isCompleted) => {
      if (isCompleted) scheduleOnRN(handleTap, normalizePoint(event));
    });

  const longPress = Gesture.LongPress()
    .withTestId('camera-lock')
    .enabled(capabilities?.canLock ?? false)
    .minDuration(LOCK_DURATION_MS)
    .onStart((event) => scheduleOnRN(lockAt, normalizePoint(event)));

  const drag = Gesture.Pan()
    .withTestId('camera-exposure')
    .enabled(focus !== null && biasRange !== null)
    .activeOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onChange(({ changeY }) => {
      const previous = draggedBias.get() ?? bias;
      const next = Math.min(max, Math.max(min, previous - changeY / DRAG_DISTANCE_PER_EV));
      draggedBias.set(next);
      const step = Math.round(next * BIAS_STEPS_PER_EV);
      if (step !== Math.round(previous * BIAS_STEPS_PER_EV)) {
        scheduleOnRN(setBias, step / BIAS_STEPS_PER_EV);
      }
    })
    .onFinalize(() => draggedBias.set(null));

  return { gesture: Gesture.Race(drag, longPress, tap), draggedBias };
}
