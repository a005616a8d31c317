import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 14;
const DISMISS_DISTANCE = 120;
/** How far ahead, in seconds, a flick's velocity is projected. */
const FLICK_PROJECTION_SECONDS = 0.15;
const SHRINK_PER_POINT = 0.0006;

interface DismissGesture {
  gesture: PanGesture;
  contentStyle: AnimatedStyle<ViewStyle>;
  isDragging: boolean;
}

/** Swipe down to close: the content follows the finger and shrinks. */
export function useDismissGesture(isEnabled: boolean, onDismiss: () => void): DismissGesture {
  const [isDragging, setIsDragging] = useState(false);
  const offsetY = useSharedValue(0);

  const gesture = Gesture.Pan()
    .withTestId('viewer-dismiss')
    .enabled(isEnabled)
    .maxPointers(1)
    .activeOffsetY(ACTIVATION_DISTANCE)
    .failOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsDragging, true))
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const projectedY = translationY + velocityY * FLICK_PROJECTION_SECONDS;
      if (isCompleted && projectedY > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      } else {
        offsetY.set(withTiming(0));
        scheduleOnRN(setIsDragging, false);
      }
    });

  const contentStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: offsetY.get() }, { scale: 1 - offsetY.get() * SHRINK_PER_POINT }],
  }));

  return { gesture, contentStyle, isDragging };
}
