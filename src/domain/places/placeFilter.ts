import type { Coordinates } from './geoKey';

/** Inclusive degrees, in GeoJSON order. */
export type Bounds = [west: number, south: number, east: number, north: number];

/** Selects located assets. It stays small because it travels in route parameters. */
export type PlaceFilter =
  | { kind: 'country'; countryCode: string }
  | { kind: 'city'; countryCode: string; city: string }
  /** The `geoKey` has no cached name. */
  | { kind: 'unknown' }
  /** The `geoKey` lies in one of the rectangles, none of which crosses the antimeridian. */
  | { kind: 'area'; rectangles: Bounds[] };

/** A few rectangles that together contain every `included` point and no `excluded` one. */
export function coverWithRectangles(
  included: readonly Coordinates[],
  excluded: readonly Coordinates[],
): Bounds[] {
  const bounds = getBounds(included);
  const [west, south, east, north] = bounds;
  const enclosed = excluded.filter(
    ({ lat, lon }) => lat >= south && lat <= north && lon >= west && lon <= east,
  );
  if (enclosed.length === 0 || included.length === 1) return [bounds];

  const axis = east - west > north - south ? 'lon' : 'lat';
  const sorted = [...included].sort((first, second) => first[axis] - second[axis]);
  const middleIndex = Math.floor(sorted.length / 2);
  return [
    ...coverWithRectangles(sorted.slice(0, middleIndex), enclosed),
    ...coverWithRectangles(sorted.slice(middleIndex), enclosed),
  ];
}

export function getBounds(points: readonly Coordinates[]): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lon } of points) {
    west = Math.min(west, lon);
    south = Math.min(south, lat);
    east = Math.max(east, lon);
    north = Math.max(north, lat);
  }
  return [west, south, east, north];
}
