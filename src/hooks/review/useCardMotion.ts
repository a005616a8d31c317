import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/domain/geometry';
import {
  getSwipeDecision,
  SWIPE_DISTANCE,
  type ReviewDecision,
} from '@/domain/review/reviewDecision';

const TIMING = { duration: 240 };
/** A flick counts as the distance that it would cover in this time. */
const FLICK_PROJECTION_SECONDS = 0.08;
const DEPTHS = [0, 1, 2];
const TILT_DEGREES_BY_DEPTH = [0, 3, -3];
const MAX_DRAG_TILT_DEGREES = 12;

interface CardMotionOptions {
  /** 0 for the top card. */
  depth: number;
  scale: number;
  /** Set once the card has been decided, which sends it off the screen. */
  decision: ReviewDecision | null;
  isEnabled: boolean;
  onSwipe(decision: ReviewDecision): void;
}

interface CardMotion {
  gesture: PanGesture;
  translation: SharedValue<Point>;
  style: AnimatedStyle<ViewStyle>;
}

export function useCardMotion({
  depth,
  scale,
  decision,
  isEnabled,
  onSwipe,
}: CardMotionOptions): CardMotion {
  const { width, height } = useWindowDimensions();
  const exitX = decision === 'keep' ? 1.5 * width : decision === 'queue' ? -1.5 * width : 0;
  const exitY = decision === 'favorite' ? -height : 0;
  const translation = useSharedValue<Point>({ x: exitX, y: exitY });
  const animatedDepth = useSharedValue(depth);
  const animatedScale = useSharedValue(scale);

  useEffect(
    () => translation.set(withTiming({ x: exitX, y: exitY }, TIMING)),
    [exitX, exitY, translation],
  );
  useEffect(() => animatedDepth.set(withTiming(depth, TIMING)), [animatedDepth, depth]);
  useEffect(() => animatedScale.set(withTiming(scale, TIMING)), [animatedScale, scale]);

  const gesture = Gesture.Pan()
    .withTestId(isEnabled ? 'top-card' : 'other-card')
    .enabled(isEnabled)
    .onUpdate(({ translationX, translationY }) =>
      translation.set({ x: translationX, y: translationY }),
    )
    .onEnd(({ translationX, translationY, velocityX, velocityY }, isCompleted) => {
      const projection = {
        x: translationX + velocityX * FLICK_PROJECTION_SECONDS,
        y: translationY + velocityY * FLICK_PROJECTION_SECONDS,
      };
      const swipeDecision = isCompleted ? getSwipeDecision(projection, SWIPE_DISTANCE) : null;
      if (swipeDecision) scheduleOnRN(onSwipe, swipeDecision);
      // A button can decide the card in the middle of a drag, which cancels the drag.
      else translation.set(withTiming({ x: exitX, y: exitY }, TIMING));
    });

  const style = useAnimatedStyle(() => {
    const { x, y } = translation.get();
    const tilt = interpolate(animatedDepth.get(), DEPTHS, TILT_DEGREES_BY_DEPTH);
    return {
      transform: [
        { translateX: x },
        { translateY: y },
        { rotate: `${tilt + (x / width) * MAX_DRAG_TILT_DEGREES}deg` },
        { scale: animatedScale.get() },
      ],
    };
  });

  return { gesture, translation, style };
}
