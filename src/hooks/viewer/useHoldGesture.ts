import { useEffect, useEffectEvent, useState } from 'react';
import { Gesture, type LongPressGesture } from 'react-native-gesture-handler';

import type { Point } from '@/domain/geometry';

/** Below the 400 ms at which Android starts selecting text and takes over the touch. */
const HOLD_DURATION_MS = 350;
const MAX_HOLD_DISTANCE = 12;
const UNREACHED_DURATION_MS = 3_600_000;

interface HoldOptions {
  testId: string;
  onHold(point: Point): void;
  /** Also called when a touch ends or moves away before it becomes a hold. */
  onRelease(): void;
}

interface HoldGesture {
  gesture: LongPressGesture;
  /** Whether the latest touch became a hold. A short hold is also reported as a tap. */
  wasHeld: boolean;
}

/**
 * Observes a resting finger without ever activating. An active gesture would cancel the system's
 * text selection and block paging and zooming for the rest of the touch.
 */
export function useHoldGesture({ testId, onHold, onRelease }: HoldOptions): HoldGesture {
  const [touchPoint, setTouchPoint] = useState<Point | null>(null);
  const [wasHeld, setWasHeld] = useState(false);
  const reportHold = useEffectEvent((point: Point) => {
    setWasHeld(true);
    onHold(point);
  });

  useEffect(() => {
    if (!touchPoint) return;
    const timeout = setTimeout(() => reportHold(touchPoint), HOLD_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [touchPoint]);

  const gesture = Gesture.LongPress()
    .withTestId(testId)
    .runOnJS(true)
    .minDuration(UNREACHED_DURATION_MS)
    .maxDistance(MAX_HOLD_DISTANCE)
    .onBegin(({ x, y }) => {
      setWasHeld(false);
      setTouchPoint({ x, y });
    })
    .onFinalize(() => {
      setTouchPoint(null);
      onRelease();
    });

  return { gesture, wasHeld };
}
