import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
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
const DEPTH_OFFSET = 20;
const DEPTH_SCALE = 0.04;

interface CardMotionOptions {
  /** 0 for the top card. */
  depth: number;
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
  decision,
  isEnabled,
  onSwipe,
}: CardMotionOptions): CardMotion {
  const { width, height } = useWindowDimensions();
  const exitX = decision === 'keep' ? 1.5 * width : decision === 'queue' ? -1.5 * width : 0;
  const exitY = decision === 'favorite' ? -height : 0;
  const translation = useSharedValue<Point>({ x: exitX, y: exitY });
  const animatedDepth = useSharedValue(depth);

  useEffect(
    () => translation.set(withTiming({ x: exitX, y: exitY }, TIMING)),
    [exitX, exitY, translation],
  );
  useEffect(() => animatedDepth.set(withTiming(depth, TIMING)), [animatedDepth, depth]);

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
      else translation.set(withTiming({ x: 0, y: 0 }, TIMING));
    });

  const style = useAnimatedStyle(() => {
    const { x, y } = translation.get();
    return {
      transform: [
        { translateX: x },
        { translateY: y + animatedDepth.get() * DEPTH_OFFSET },
        { rotate: `${(x / width) * 12}deg` },
        { scale: 1 - animatedDepth.get() * DEPTH_SCALE },
      ],
    };
  });

  return { gesture, translation, style };
}
