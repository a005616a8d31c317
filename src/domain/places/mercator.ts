import { clamp } from 'es-toolkit/math/clamp';

import type { Coordinates } from './geoKey';

/** Web Mercator, with the world as the unit square. `x` repeats with a period of 1. */
export interface WorldPoint {
  x: number;
  y: number;
}

/** The side of the world at zoom 0, in points. */
export const TILE_SIZE = 256;

const MAX_LATITUDE = 85.051129;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export function projectCoordinates({ lat, lon }: Coordinates): WorldPoint {
  const radians = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: WorldPoint): Coordinates {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: (x - 0.5) * 360,
  };
}

export function getWorldSize(zoom: number): number {
  'worklet';
  return TILE_SIZE * 2 ** zoom;
}

/** The equivalent of `lon` from -180 up to, but not including, 180. */
export function wrapLongitude(lon: number): number {
  return lon - 360 * Math.round(lon / 360);
}
