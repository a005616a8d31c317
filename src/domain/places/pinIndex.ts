import Supercluster from 'supercluster';

import { parseGeoKey, type Coordinates } from './geoKey';
import { getEnclosingBounds } from './mapCamera';
import { TILE_SIZE, wrapLongitude } from './mercator';
import type { GeoTotal } from './place';
import { coverWithRectangles, type Bounds, type PlaceFilter } from './placeFilter';

export interface MapPin extends Coordinates {
  /** The pin's `geoKey` with the most assets. No other pin at the same zoom has it. */
  coverGeoKey: string;
  count: number;
  /** Null when the pin is a single `geoKey`. */
  clusterId: number | null;
}

export interface PinIndex {
  getPins(bounds: Bounds, zoom: number): MapPin[];
  /** Selects exactly the assets that `pin` counts. */
  getPinFilter(pin: MapPin): PlaceFilter;
}

interface PinProperties {
  count: number;
  cover: GeoTotal;
}

/** In points. A little more than a pin's width. */
const CLUSTER_RADIUS = 64;
/** Above this zoom, neighbouring keys are further apart than `CLUSTER_RADIUS`. */
const MAX_CLUSTER_ZOOM = 13;

export function createPinIndex(totals: readonly GeoTotal[]): PinIndex {
  // Supercluster never merges across ±180°, so that seam is rotated into the widest empty gap.
  const [west, , east] = getEnclosingBounds(totals);
  const centerLon = totals.length > 0 ? (west + east) / 2 : 0;

  const clusters = new Supercluster<PinProperties, PinProperties>({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    maxZoom: MAX_CLUSTER_ZOOM,
    reduce: mergeProperties,
  }).load(
    // Clusters grow around the points that come first.
    [...totals]
      .sort((first, second) => second.count - first.count)
      .map((total) => ({
        type: 'Feature',
        properties: { count: total.count, cover: total },
        geometry: { type: 'Point', coordinates: [wrapLongitude(total.lon - centerLon), total.lat] },
      })),
  );

  function getGeoKeys({ clusterId, coverGeoKey }: MapPin): string[] {
    if (clusterId === null) return [coverGeoKey];
    return clusters.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.cover.geoKey);
  }

  return {
    getPins: (bounds, zoom) =>
      clusters
        .getClusters(
          [bounds[0] - centerLon, bounds[1], bounds[2] - centerLon, bounds[3]],
          Math.floor(zoom),
        )
        .map(({ properties }) => ({
          // A centroid can lie at sea, so the pin stands where its cover was captured.
          lat: properties.cover.lat,
          lon: properties.cover.lon,
          coverGeoKey: properties.cover.geoKey,
          count: properties.count,
          clusterId: 'cluster_id' in properties ? properties.cluster_id : null,
        })),

    getPinFilter(pin) {
      const geoKeys = new Set(getGeoKeys(pin));
      const otherTotals = totals.filter(({ geoKey }) => !geoKeys.has(geoKey));
      const rectangles = coverWithRectangles(
        [...geoKeys].map(parseGeoKey),
        otherTotals.map(({ geoKey }) => parseGeoKey(geoKey)),
      );
      return { kind: 'area', rectangles };
    },
  };
}

function mergeProperties(cluster: PinProperties, member: PinProperties): void {
  cluster.count += member.count;
  if (member.cover.count > cluster.cover.count) cluster.cover = member.cover;
}
