import { clamp, minBy } from 'es-toolkit';

import type { Point, Rect } from '../geometry';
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
  const centers = boxes.map((box) => mapUprightToPreview(getCenter(box), rotation));
  const anchor = previous ?? FRAME_CENTER;
  return minBy(centers, ({ x, y }) => Math.hypot(x - anchor.x, y - anchor.y)) ?? null;
}

function getArea({ width, height }: Rect): number {
  return width * height;
}

function getCenter({ x, y, width, height }: Rect): Point {
  return { x: clamp(x + width / 2, 0, 1), y: clamp(y + height / 2, 0, 1) };
}
