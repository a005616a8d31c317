import { minBy } from 'es-toolkit/array/minBy';

import type { TextBlock } from '../analysis/assetAnalysis';
import { getFitScale, type Point, type Rect, type Size } from '../geometry';

/** A scale about the viewport's centre, followed by a translation in points. */
export interface ZoomTransform {
  scale: number;
  translateX: number;
  translateY: number;
}

const NO_ZOOM: ZoomTransform = { scale: 1, translateX: 0, translateY: 0 };

/** How far outside a text box, in screen points, a finger still counts as on it. */
const TEXT_HIT_SLOP = 8;

/** Where a letterboxed image appears in the viewport. An image of unknown size fills it. */
export function getImageFrame(image: Size, viewport: Size, zoom: ZoomTransform = NO_ZOOM): Rect {
  const content = image.width > 0 && image.height > 0 ? image : viewport;
  const fitScale = getFitScale(content, viewport);
  const width = content.width * fitScale * zoom.scale;
  const height = content.height * fitScale * zoom.scale;
  return {
    x: (viewport.width - width) / 2 + zoom.translateX,
    y: (viewport.height - height) / 2 + zoom.translateY,
    width,
    height,
  };
}

/** Converts a box normalised to 0–1 into points from the top left of an image of `size`. */
export function scaleBox(box: Rect, size: Size): Rect {
  return {
    x: box.x * size.width,
    y: box.y * size.height,
    width: box.width * size.width,
    height: box.height * size.height,
  };
}

/** The nearest block under `point`. `point` and `imageFrame` are in viewport coordinates. */
export function findTextBlockAt(
  point: Point,
  imageFrame: Rect,
  textBlocks: readonly TextBlock[],
): TextBlock | undefined {
  const imagePoint = { x: point.x - imageFrame.x, y: point.y - imageFrame.y };
  const getBlockDistance = ({ box }: TextBlock): number =>
    getDistanceToRect(imagePoint, scaleBox(box, imageFrame));
  return minBy(
    textBlocks.filter((block) => getBlockDistance(block) <= TEXT_HIT_SLOP),
    getBlockDistance,
  );
}

/** 0 for a point inside `rect`. */
function getDistanceToRect(point: Point, rect: Rect): number {
  return Math.hypot(
    Math.max(rect.x - point.x, 0, point.x - rect.x - rect.width),
    Math.max(rect.y - point.y, 0, point.y - rect.y - rect.height),
  );
}
