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
