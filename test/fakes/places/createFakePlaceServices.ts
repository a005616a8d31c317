import type { PlaceServices } from '@/platform/PlaceServices';

import type { FakePhotoLibrary } from '../FakePhotoLibrary';

export type FakePlaceServices = PlaceServices;

export function createFakePlaceServices(_photoLibrary: FakePhotoLibrary): FakePlaceServices {
  return {};
}
