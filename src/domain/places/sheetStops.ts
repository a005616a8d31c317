export type SheetStop = 'full' | 'half' | 'collapsed';

/** Points from the top of the screen to the sheet at each stop. */
export type SheetTops = Record<SheetStop, number>;

/** The header: grabber, title row and tabs. */
const HEADER_HEIGHT = 100;
const ROW_HEIGHT = 69;
const HALF_TOP_FRACTION = 0.54;
/** How far ahead a flick is projected. */
const PROJECTION_SECONDS = 0.15;

/** The header always clears `bottomClearance`, and so does one row at the `half` stop. */
export function getSheetTops(
  screenHeight: number,
  topClearance: number,
  bottomClearance: number,
): SheetTops {
  const collapsed = screenHeight - bottomClearance - HEADER_HEIGHT;
  const half = Math.min(Math.round(screenHeight * HALF_TOP_FRACTION), collapsed - ROW_HEIGHT);
  return { full: topClearance, half, collapsed };
}

/** The stop nearest to where a sheet released at `top` is heading. `velocity` is points a second. */
export function findRestingStop(tops: SheetTops, top: number, velocity: number): SheetStop {
  'worklet';
  const projectedTop = top + velocity * PROJECTION_SECONDS;
  if (projectedTop < (tops.full + tops.half) / 2) return 'full';
  return projectedTop < (tops.half + tops.collapsed) / 2 ? 'half' : 'collapsed';
}
