export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Top-left origin. Boxes from recognition are normalised to 0–1 of the upright image. */
export type Rect = Point & Size;

export function getArea({ width, height }: Size): number {
  return width * height;
}

export function getCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** The factor that makes `size` as large as it can be inside `bounds`. */
export function getFitScale(size: Size, bounds: Size): number {
  return Math.min(bounds.width / size.width, bounds.height / size.height);
}
