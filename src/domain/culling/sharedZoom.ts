import type { Point, Size } from '../geometry';

export const MAX_SCALE = 8;

/** One zoom for both panes of Compare. Positions are normalised to 0–1 of the image. */
export type SharedZoom = {
  /** 1 fits the image in its pane. */
  scale: number;
  /** The point of the first image that is at the centre of its pane. */
  centerX: number;
  centerY: number;
  /** Added to the centre in the second pane, to align a face that moved between the shots. */
  offsetX: number;
  offsetY: number;
};

export interface PaneLayout {
  viewport: Size;
  /** The image's size at scale 1. */
  frame: Size;
  isSecond: boolean;
}

export const FIT_ZOOM: SharedZoom = {
  scale: 1,
  centerX: 0.5,
  centerY: 0.5,
  offsetX: 0,
  offsetY: 0,
};

// A worklet captures its helpers when it is defined, so each helper precedes its callers.

/** Keeps the image's edges outside the viewport, or centres an image that is smaller than it. */
function clampCenter(center: number, viewportLength: number, imageLength: number): number {
  'worklet';
  const margin = Math.min(0.5, viewportLength / imageLength / 2);
  return Math.min(Math.max(center, margin), 1 - margin);
}

function getOffset(zoom: SharedZoom, pane: PaneLayout): Point {
  'worklet';
  return pane.isSecond ? { x: zoom.offsetX, y: zoom.offsetY } : { x: 0, y: 0 };
}

/** The translation in points that follows the scale about the pane's centre. */
export function getTranslation(zoom: SharedZoom, pane: PaneLayout): Point {
  'worklet';
  const offset = getOffset(zoom, pane);
  const width = pane.frame.width * zoom.scale;
  const height = pane.frame.height * zoom.scale;
  return {
    x: (0.5 - clampCenter(zoom.centerX + offset.x, pane.viewport.width, width)) * width,
    y: (0.5 - clampCenter(zoom.centerY + offset.y, pane.viewport.height, height)) * height,
  };
}

function applyTranslation(zoom: SharedZoom, pane: PaneLayout, translation: Point): SharedZoom {
  'worklet';
  const offset = getOffset(zoom, pane);
  const width = pane.frame.width * zoom.scale;
  const height = pane.frame.height * zoom.scale;
  return {
    ...zoom,
    centerX: clampCenter(0.5 - translation.x / width, pane.viewport.width, width) - offset.x,
    centerY: clampCenter(0.5 - translation.y / height, pane.viewport.height, height) - offset.y,
  };
}

/** Moves the image of `pane` by `distance` points. */
export function panZoom(zoom: SharedZoom, pane: PaneLayout, distance: Point): SharedZoom {
  'worklet';
  const { x, y } = getTranslation(zoom, pane);
  return applyTranslation(zoom, pane, { x: x + distance.x, y: y + distance.y });
}

/** Multiplies the scale by `factor` around `focalPoint`, in points from the pane's top left. */
export function scaleZoom(
  zoom: SharedZoom,
  pane: PaneLayout,
  factor: number,
  focalPoint: Point,
): SharedZoom {
  'worklet';
  const scale = Math.min(zoom.scale * factor, MAX_SCALE);
  if (scale <= 1) return FIT_ZOOM;
  const { x, y } = getTranslation(zoom, pane);
  const focalX = focalPoint.x - pane.viewport.width / 2;
  const focalY = focalPoint.y - pane.viewport.height / 2;
  return applyTranslation({ ...zoom, scale }, pane, {
    x: focalX + ((x - focalX) * scale) / zoom.scale,
    y: focalY + ((y - focalY) * scale) / zoom.scale,
  });
}
