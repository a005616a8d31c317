import type { Region } from 'react-native-maps';

import type { MapCamera, MapFrame } from '@/domain/places/mapCamera';
import {
  getWorldSize,
  projectCoordinates,
  TILE_SIZE,
  unprojectPoint,
  wrapLongitude,
} from '@/domain/places/mercator';

/** Both maps zoom until the whole region fits, so a flat region lets its width set the zoom. */
const REGION_ASPECT_RATIO = 50;

export function toRegion(camera: MapCamera, frame: MapFrame): Region {
  const { lat, lon } = unprojectPoint(camera);
  const longitudeDelta = (360 * frame.width) / getWorldSize(camera.zoom);
  return {
    latitude: lat,
    longitude: wrapLongitude(lon),
    latitudeDelta: longitudeDelta / REGION_ASPECT_RATIO,
    longitudeDelta,
  };
}

export function toCamera(region: Region, frame: MapFrame): MapCamera {
  // Google Maps subtracts west from east, which is negative across the antimeridian.
  const longitudeDelta = region.longitudeDelta + (region.longitudeDelta <= 0 ? 360 : 0);
  return {
    ...projectCoordinates({ lat: region.latitude, lon: region.longitude }),
    zoom: Math.log2((360 * frame.width) / longitudeDelta / TILE_SIZE),
  };
}
