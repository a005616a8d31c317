import { maxBy } from 'es-toolkit/array/maxBy';
import { minBy } from 'es-toolkit/array/minBy';

import { getDistance, type Point, type Size } from '../geometry';
import type { Coordinates } from './geoKey';
import {
  getWorldSize,
  projectCoordinates,
  TILE_SIZE,
  unprojectPoint,
  wrapLongitude,
  type WorldPoint,
} from './mercator';
import { getBounds, type Bounds } from './placeFilter';

/** `x` and `y` are the centre of the part of the map that no inset covers. */
export interface MapCamera extends WorldPoint {
  zoom: number;
}

/** The size of a map view and the strips of it that other views cover, in points. */
export interface MapFrame {
  width: number;
  height: number;
  topInset: number;
  bottomInset: number;
}

export interface ZoomLimits {
  minZoom: number;
  maxZoom: number;
  /** The closest zoom at which the map opens, so that a single pin keeps its surroundings. */
  maxFitZoom: number;
}

type CountedPoint = Coordinates & { count: number };

/** Keeps a pin and its count inside the frame. */
const FIT_PADDING = 52;

/** The narrowest bounds around `points`. `east` exceeds 180 when they cross the antimeridian. */
export function getEnclosingBounds(points: readonly Coordinates[]): Bounds {
  const bounds = getBounds(points);
  let widestGap = bounds[0] + 360 - bounds[2];
  let previousLon = bounds[0];
  for (const lon of Float64Array.from(points, (point) => point.lon).sort()) {
    if (lon - previousLon > widestGap) {
      widestGap = lon - previousLon;
      bounds[0] = lon;
      bounds[2] = previousLon + 360;
    }
    previousLon = lon;
  }
  return bounds;
}

/** Shows all `points`, or those around the largest one when `minZoom` cannot show them all. */
export function fitCamera(
  points: readonly CountedPoint[],
  frame: MapFrame,
  { minZoom, maxFitZoom }: ZoomLimits,
): MapCamera {
  const largest = maxBy(points, ({ count }) => count);
  if (!largest) return { x: 0.5, y: 0.45, zoom: minZoom };

  let camera = fitBounds(getEnclosingBounds(points), frame);
  if (camera.zoom < minZoom) {
    const { width, height } = getFitSize(frame);
    const worldSize = getWorldSize(minZoom);
    const { y } = projectCoordinates(largest);
    const nearbyPoints = points.filter(
      (point) =>
        (Math.abs(wrapLongitude(point.lon - largest.lon)) / 360) * worldSize <= width / 2 &&
        Math.abs(projectCoordinates(point).y - y) * worldSize <= height / 2,
    );
    camera = fitBounds(getEnclosingBounds(nearbyPoints), frame);
  }
  return { ...camera, zoom: Math.min(camera.zoom, maxFitZoom) };
}

function fitBounds([west, south, east, north]: Bounds, frame: MapFrame): MapCamera {
  const topLeft = projectCoordinates({ lat: north, lon: west });
  const bottomRight = projectCoordinates({ lat: south, lon: east });
  const { width, height } = getFitSize(frame);
  const worldSize = Math.min(
    width / (bottomRight.x - topLeft.x),
    height / (bottomRight.y - topLeft.y),
  );
  return {
    x: (topLeft.x + bottomRight.x) / 2,
    y: (topLeft.y + bottomRight.y) / 2,
    zoom: Math.log2(worldSize / TILE_SIZE),
  };
}

function getFitSize(frame: MapFrame): Size {
  return {
    width: Math.max(1, frame.width - 2 * FIT_PADDING),
    height: Math.max(1, frame.height - frame.topInset - frame.bottomInset - 2 * FIT_PADDING),
  };
}

/** Where `point` appears, measured from the frame's top left corner. */
export function getScreenPosition(point: WorldPoint, camera: MapCamera, frame: MapFrame): Point {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: frame.width / 2 + (point.x - camera.x) * worldSize,
    y: (frame.height + frame.topInset - frame.bottomInset) / 2 + (point.y - camera.y) * worldSize,
  };
}

/** The inverse of `getScreenPosition`. */
export function getWorldPoint(position: Point, camera: MapCamera, frame: MapFrame): WorldPoint {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  const center = getScreenPosition(camera, camera, frame);
  return {
    x: camera.x + (position.x - center.x) / worldSize,
    y: camera.y + (position.y - center.y) / worldSize,
  };
}

/** The corners of the frame after growing it by `margin` points on each side. */
export function getVisibleCorners(
  camera: MapCamera,
  frame: MapFrame,
  margin: number,
): [topLeft: WorldPoint, bottomRight: WorldPoint] {
  return [
    getWorldPoint({ x: -margin, y: -margin }, camera, frame),
    getWorldPoint({ x: frame.width + margin, y: frame.height + margin }, camera, frame),
  ];
}

/** Longitudes are not wrapped, so `west` is always less than `east`. */
export function getVisibleBounds(camera: MapCamera, frame: MapFrame, margin: number): Bounds {
  return getBounds(getVisibleCorners(camera, frame, margin).map(unprojectPoint));
}

/** Changes the zoom while `anchor` keeps its position on the screen. */
export function zoomAround(camera: MapCamera, anchor: WorldPoint, zoom: number): MapCamera {
  'worklet';
  const ratio = 2 ** (camera.zoom - zoom);
  return {
    x: anchor.x + (camera.x - anchor.x) * ratio,
    y: anchor.y + (camera.y - anchor.y) * ratio,
    zoom,
  };
}

/** The uncovered pin nearest the centre, else the centre. Zooming around it keeps a pin in view. */
export function findZoomAnchor(
  pins: readonly Coordinates[],
  camera: MapCamera,
  frame: MapFrame,
): WorldPoint {
  const uncoveredPoints = pins
    .map((pin) => getNearestRepeat(projectCoordinates(pin), camera))
    .filter((point) => {
      const { x, y } = getScreenPosition(point, camera, frame);
      return x > 0 && x < frame.width && y > frame.topInset && y < frame.height - frame.bottomInset;
    });
  return minBy(uncoveredPoints, (point) => getDistance(point, camera)) ?? camera;
}

/** The copy of `point` in the repeat of the world that is nearest to `origin`. */
export function getNearestRepeat(point: WorldPoint, origin: WorldPoint): WorldPoint {
  'worklet';
  return { x: point.x + Math.round(origin.x - point.x), y: point.y };
}
