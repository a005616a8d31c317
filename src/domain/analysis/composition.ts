import { maxBy } from 'es-toolkit/array/maxBy';

import { getArea, getCenter, type Rect } from '../geometry';

import type { Observations } from './observations';
import { scaleToUnit } from './statistics';

/** A landscape or texture has no subject to place, which is neither a merit nor a fault. */
const NO_SUBJECT_SCORE = 0.7;
/** The thirds lines and the centre line, on either axis. */
const GUIDE_POSITIONS = [1 / 3, 1 / 2, 2 / 3];
/** The offset from the nearest guide at which placement scores 0. */
const MAX_GUIDE_OFFSET = 0.3;
const EDGE_MARGIN = 0.005;
const CROPPED_FACE_FACTOR = 0.6;

function getGuideOffset(position: number): number {
  return Math.min(...GUIDE_POSITIONS.map((guide) => Math.abs(position - guide)));
}

function touchesEdge({ x, y, width, height }: Rect): boolean {
  return Math.min(x, y, 1 - x - width, 1 - y - height) < EDGE_MARGIN;
}

/** The subject is the largest face, or else the salient box. */
export function scoreComposition({
  faces,
  salientBox,
}: Pick<Observations, 'faces' | 'salientBox'>): number {
  const faceBox = maxBy(faces, ({ box }) => getArea(box))?.box;
  const subject = faceBox ?? salientBox;
  if (!subject) return NO_SUBJECT_SCORE;
  const center = getCenter(subject);
  const offset = Math.hypot(getGuideOffset(center.x), getGuideOffset(center.y));
  const placement = scaleToUnit(offset, MAX_GUIDE_OFFSET, 0);
  return faceBox && touchesEdge(faceBox) ? placement * CROPPED_FACE_FACTOR : placement;
}
