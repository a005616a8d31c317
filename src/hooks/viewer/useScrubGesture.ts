import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 8;
const FLING_DECELERATION = 0.994;

/** Calls `onStep` for every `stepWidth` points of a drag or fling; leftwards is a positive count. */
export function useScrubGesture(
  stepWidth: number,
  onStep: (stepCount: number) => void,
): PanGesture {
  const offsetX = useSharedValue(0);

  useAnimatedReaction(
    () => Math.round(-offsetX.get() / stepWidth),
    (step, previousStep) => {
      if (previousStep !== null && step !== previousStep) scheduleOnRN(onStep, step - previousStep);
    },
  );

  return Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onBegin(() => cancelAnimation(offsetX))
    .onChange(({ changeX }) => offsetX.set(offsetX.get() + changeX))
    .onEnd(({ velocityX }) =>
      offsetX.set(withDecay({ velocity: velocityX, deceleration: FLING_DECELERATION })),
    );
}
