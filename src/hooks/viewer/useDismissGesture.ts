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
  chromeStyle: AnimatedStyle<ViewStyle>;
}

/** Swipe down to close: the content follows the finger and shrinks while the chrome fades. */
export function useDismissGesture(isEnabled: boolean, onDismiss: () => void): DismissGesture {
  const offsetY = useSharedValue(0);

  const gesture = Gesture.Pan()
    .withTestId('viewer-dismiss')
    .enabled(isEnabled)
    .maxPointers(1)
    .activeOffsetY(ACTIVATION_DISTANCE)
    .failOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const projectedY = translationY + velocityY * FLICK_PROJECTION_SECONDS;
      if (isCompleted && projectedY > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else offsetY.set(withTiming(0));
    });

  const contentStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: offsetY.get() }, { scale: 1 - offsetY.get() * SHRINK_PER_POINT }],
  }));
  const chromeStyle = useAnimatedStyle<ViewStyle>(() => ({
    opacity: Math.max(0, 1 - offsetY.get() / DISMISS_DISTANCE),
  }));

  return { gesture, contentStyle, chromeStyle };
}
