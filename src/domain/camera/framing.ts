import type { Point } from '../geometry';
import { FRAME_CENTER, PREVIEW_ASPECT_RATIO } from './previewGeometry';

/** `target` is smoothed, and normalised to the preview. */
export type FramingState =
  | { phase: 'unsteady' | 'searching'; target: null }
  | { phase: 'guiding' | 'aligned'; target: Point; missCount: number };

export type FramingEvent =
  { type: 'steadiness'; isSteady: boolean } | { type: 'detection'; target: Point | null };

/** Distances from the centre, in frame widths. The gap between the two is the hysteresis. */
const SNAP_DISTANCE = 0.04;
const RELEASE_DISTANCE = 0.07;
/** The weight of a new detection in the smoothed target. */
const SMOOTHING_FACTOR = 0.6;
/** Consecutive empty detections that the target survives. */
const MAX_MISS_COUNT = 2;

export const INITIAL_FRAMING: FramingState = { phase: 'unsteady', target: null };
const SEARCHING: FramingState = { phase: 'searching', target: null };

export function updateFraming(state: FramingState, event: FramingEvent): FramingState {
  if (event.type === 'steadiness') {
    if (!event.isSteady) return INITIAL_FRAMING;
    return state.phase === 'unsteady' ? SEARCHING : state;
  }
  if (state.phase === 'unsteady') return state;
  if (event.target) return trackTarget(state, event.target);
  if (!state.target || state.missCount >= MAX_MISS_COUNT) return SEARCHING;
  return { ...state, missCount: state.missCount + 1 };
}

function trackTarget(state: FramingState, detected: Point): FramingState {
  const previous = state.target ?? detected;
  const target = {
    x: previous.x + (detected.x - previous.x) * SMOOTHING_FACTOR,
    y: previous.y + (detected.y - previous.y) * SMOOTHING_FACTOR,
  };
  const distance = Math.hypot(
    target.x - FRAME_CENTER.x,
    (target.y - FRAME_CENTER.y) / PREVIEW_ASPECT_RATIO,
  );
  const maxDistance = state.phase === 'aligned' ? RELEASE_DISTANCE : SNAP_DISTANCE;
  return { phase: distance <= maxDistance ? 'aligned' : 'guiding', target, missCount: 0 };
}
