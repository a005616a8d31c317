import { minBy } from 'es-toolkit/array/minBy';
import { clamp } from 'es-toolkit/math/clamp';

import { getArea, getCenter, getDistance, type Point, type Rect } from '../geometry';
import { FRAME_CENTER, mapUprightToPreview, type PhoneRotation } from './previewGeometry';

/** Boxes are normalised to the upright frame, and can extend past its edges. */
export interface Detection {
  faces: Rect[];
  salientBox: Rect | null;
}

/** A face with this share of the largest one's area is an equal candidate. */
const MIN_RELATIVE_FACE_AREA = 0.6;

/**
 * The point of the preview to guide to: a main face, or else the salient subject. Among equal
 * faces it stays with the one nearest to `previous`, so that the target does not jump in a group.
 */
export function selectTarget(
  { faces, salientBox }: Detection,
  rotation: PhoneRotation,
  previous: Point | null,
): Point | null {
  const minFaceArea = MIN_RELATIVE_FACE_AREA * Math.max(0, ...faces.map(getArea));
  const mainFaces = faces.filter((face) => getArea(face) >= minFaceArea);
  const boxes = mainFaces.length === 0 && salientBox ? [salientBox] : mainFaces;
  const centers = boxes.map((box) => mapUprightToPreview(clampToFrame(getCenter(box)), rotation));
  const anchor = previous ?? FRAME_CENTER;
  return minBy(centers, (center) => getDistance(center, anchor)) ?? null;
}

function clampToFrame({ x, y }: Point): Point {
  return { x: clamp(x, 0, 1), y: clamp(y, 0, 1) };
}
