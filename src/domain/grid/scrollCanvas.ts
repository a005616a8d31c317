import { clamp } from 'es-toolkit/math/clamp';

/**
 * Native layout stores pixel positions as 32-bit floats, which lose whole pixels above 2^24. A
 * taller list therefore scrolls over a canvas of this height, whose origin moves along the list.
 */
export const MAX_CANVAS_HEIGHT = 2_000_000;

/** An origin that keeps `offset` in the canvas's middle half, except near the ends of the list. */
export function getCanvasOrigin(offset: number, contentHeight: number): number {
  const step = MAX_CANVAS_HEIGHT / 2;
  return clamp(
    (Math.round(offset / step) - 1) * step,
    0,
    Math.max(0, contentHeight - MAX_CANVAS_HEIGHT),
  );
}
