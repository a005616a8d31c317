import { clamp } from 'es-toolkit/math/clamp';

import type { Point, Rect, Size } from '../geometry';
import { getThirdsPoint, type ShootingStyle } from './shootingStyle';

const MIN_AREA_FRACTION = 0.7;
const MIN_SCALE = Math.sqrt(MIN_AREA_FRACTION);

/**
 * The largest crop, in whole pixels and of the photo's aspect ratio, that puts the normalised
 * `target` on the style's thirds point, or as near to it as the minimum area allows.
 */
export function getThirdsCrop(photo: Size, target: Point, style: ShootingStyle): Rect {
  const thirds = getThirdsPoint(style, target);
  // Each ratio is the scale at which one edge of the crop meets the edge of the photo.
  const exactScale = Math.min(
    target.x / thirds.x,
    target.y / thirds.y,
    (1 - target.x) / (1 - thirds.x),
    (1 - target.y) / (1 - thirds.y),
  );
  const scale = clamp(exactScale, MIN_SCALE, 1);
  const width = Math.ceil(photo.width * scale);
  const height = Math.ceil(photo.height * scale);
  return {
    x: Math.round(clamp(target.x * photo.width - thirds.x * width, 0, photo.width - width)),
    y: Math.round(clamp(target.y * photo.height - thirds.y * height, 0, photo.height - height)),
    width,
    height,
  };
}
