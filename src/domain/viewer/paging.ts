/** The pages that hold an asset, inclusive. */
export interface PageRange {
  first: number;
  last: number;
}

const OVERSCROLL_RESISTANCE = 0.3;
/** In pages per second. */
const FLICK_VELOCITY = 0.6;

/** Slows a drag that goes past either end. `position` is in pages. */
export function resistOverscroll(position: number, { first, last }: PageRange): number {
  'worklet';
  const bounded = Math.min(last, Math.max(first, position));
  return bounded + (position - bounded) * OVERSCROLL_RESISTANCE;
}

/** A flick ends on the next page in its direction, and a slow drag on the nearest page. */
export function getRestingPage(
  position: number,
  velocity: number,
  { first, last }: PageRange,
): number {
  'worklet';
  let page = Math.round(position);
  if (velocity > FLICK_VELOCITY) page = Math.ceil(position);
  if (velocity < -FLICK_VELOCITY) page = Math.floor(position);
  return Math.min(last, Math.max(first, page));
}
