/**
 * A cubic ease-out. After a slow frame, Reanimated can pass a negative `timeFraction`: the next
 * frame's timestamp precedes the animation's start. `Easing.out` would then jump backwards.
 */
export function easeOut(timeFraction: number): number {
  'worklet';
  return 1 - (1 - Math.max(0, timeFraction)) ** 3;
}
