import type { PlaceServices } from '@/platform/PlaceServices';

import type { FakePhotoLibrary } from '../FakePhotoLibrary';
import { FakeNetworkState } from './FakeNetworkState';
import { FakePlaceLookup } from './FakePlaceLookup';

export interface FakePlaceServices extends PlaceServices {
  placeLookup: FakePlaceLookup;
  network: FakeNetworkState;
}

export function createFakePlaceServices(_photoLibrary: FakePhotoLibrary): FakePlaceServices {
  return { placeLookup: new FakePlaceLookup(), network: new FakeNetworkState(), mapProvider: null };
}
