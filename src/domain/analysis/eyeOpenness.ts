import { getDistance, type Point } from '../geometry';

import { scaleToUnit } from './statistics';

/** Height-to-width ratios of a shut and of a fully open eye. */
const CLOSED_ASPECT_RATIO = 0.08;
const OPEN_ASPECT_RATIO = 0.26;
/** The area between two parabolic lids, as a fraction of their bounding box. */
const EYE_AREA_FRACTION = 2 / 3;
/** On a narrower eye, the error of a landmark exceeds the gap between the lids. */
const MIN_EYE_WIDTH_PIXELS = 12;

function computePolygonArea(points: readonly Point[]): number {
  let doubleArea = 0;
  points.forEach((point, index) => {
    const next = points[(index + 1) % points.length] ?? point;
    doubleArea += point.x * next.y - next.x * point.y;
  });
  return Math.abs(doubleArea) / 2;
}

/**
 * Estimates from an eye's outline, in pixels, what ML Kit reports directly. The height is derived
 * from the area, so that a tilted head changes nothing. Null when the eye is too small to judge.
 */
export function estimateEyeOpenProbability(contour: readonly Point[]): number | null {
  const width = Math.max(...contour.flatMap((from) => contour.map((to) => getDistance(from, to))));
  if (width < MIN_EYE_WIDTH_PIXELS) return null;
  const height = computePolygonArea(contour) / (EYE_AREA_FRACTION * width);
  return scaleToUnit(height / width, CLOSED_ASPECT_RATIO, OPEN_ASPECT_RATIO);
}
