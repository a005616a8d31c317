import { once } from 'es-toolkit/function/once';
import { clamp } from 'es-toolkit/math/clamp';
import type { Feature, Polygon, Position } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { getVisibleCorners, type MapCamera, type MapFrame } from '@/domain/places/mapCamera';
import { wrapLongitude } from '@/domain/places/mercator';

/** `column` is not wrapped, so each repeat of the world has its own tiles. */
export interface TileAddress {
  level: number;
  column: number;
  row: number;
}

/** A coast's `path` is SVG path data in units of `TILE_EXTENT`, filled by the even-odd rule. */
export type TileContent = { kind: 'water' } | { kind: 'land' } | { kind: 'coast'; path: string };

type LandTopology = Topology<{ land: GeometryCollection }>;

export const TILE_EXTENT = 4096;
export const MAX_TILE_LEVEL = 14;

const FIRST_DETAILED_LEVEL = 3;
/** Points beyond the frame that stay covered between two updates during a pan. */
const OVERSCAN = 64;

// require() defers parsing each outline until a tile needs it.
const getCoarseIndex = once(() => buildTileIndex(require('world-atlas/land-110m.json')));
const getDetailedIndex = once(() => buildTileIndex(require('world-atlas/land-50m.json')));

export function getVisibleTiles(camera: MapCamera, frame: MapFrame): TileAddress[] {
  const level = clamp(Math.round(camera.zoom), 0, MAX_TILE_LEVEL);
  const tileCount = 2 ** level;
  const [topLeft, bottomRight] = getVisibleCorners(camera, frame, OVERSCAN);
  const tiles: TileAddress[] = [];
  for (let row = Math.floor(topLeft.y * tileCount); row < bottomRight.y * tileCount; row++) {
    const firstColumn = Math.floor(topLeft.x * tileCount);
    for (let column = firstColumn; column < bottomRight.x * tileCount; column++) {
      tiles.push({ level, column, row });
    }
  }
  return tiles;
}

export function getTileContent({ level, column, row }: TileAddress): TileContent {
  // The projection ends in the Arctic Ocean at the top and in Antarctica at the bottom.
  if (row < 0) return { kind: 'water' };
  if (row >= 2 ** level) return { kind: 'land' };

  const index = level < FIRST_DETAILED_LEVEL ? getCoarseIndex() : getDetailedIndex();
  const features = index.getTile(level, column, row)?.features ?? [];
  const rings = features.flatMap((shape) => (shape.type === 3 ? shape.geometry : []));
  if (rings.every(isAroundTile)) return { kind: rings.length % 2 === 1 ? 'land' : 'water' };
  return { kind: 'coast', path: rings.map((ring) => `M${ring.join(' ')}Z`).join('') };
}

/** True for the clipped remains of an outline that encloses the whole tile. */
function isAroundTile(ring: readonly [number, number][]): boolean {
  const isOutside = (value: number): boolean => value < 0 || value > TILE_EXTENT;
  if (!ring.every(([x, y]) => isOutside(x) && isOutside(y))) return false;
  return new Set(ring.map(([x, y]) => `${x < 0} ${y < 0}`)).size === 4;
}

function buildTileIndex(topology: LandTopology): GeoJSONVT {
  const rings = feature(topology, topology.objects.land).features.flatMap(({ geometry }) =>
    geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : [],
  );
  const features = rings.map((ring): Feature<Polygon> => ({
    type: 'Feature',
    properties: null,
    geometry: { type: 'Polygon', coordinates: [unwrapRing(ring)] },
  }));
  return new GeoJSONVT(
    { type: 'FeatureCollection', features },
    { extent: TILE_EXTENT, maxZoom: MAX_TILE_LEVEL, indexMaxZoom: 0, tolerance: 6 },
  );
}

/** world-atlas rings are spherical: they jump at the antimeridian, and one circles the pole. */
function unwrapRing(ring: readonly Position[]): Position[] {
  const firstLon = ring[0]?.[0] ?? 0;
  let lon = firstLon;
  const unwrapped = ring.map(([nextLon = 0, lat = 0]) => {
    lon += wrapLongitude(nextLon - lon);
    return [lon, lat];
  });
  const circlesPole = Math.abs(lon - firstLon) > 180;
  return circlesPole
    ? [...unwrapped, [lon, -90], [firstLon, -90], ...unwrapped.slice(0, 1)]
    : unwrapped;
}
