import type { Coordinates } from '@/domain/places/geoKey';

import { buildAsset, parseLocalTime } from '../../builders';
import type { FakeAsset } from '../FakePhotoLibrary';

/** An asset captured at the given coordinates at noon on `day`. */
export function buildAssetAt({ lat, lon }: Coordinates, day = '2026-05-01'): FakeAsset {
  return buildAsset({ lat, lon, capturedAt: parseLocalTime(`${day}T12:00`) });
}
