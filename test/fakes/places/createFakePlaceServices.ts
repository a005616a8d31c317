import type { PlaceServices } from '@/platform/PlaceServices';

import { FakeNetworkState } from './FakeNetworkState';
import { FakePlaceLookup } from './FakePlaceLookup';

export interface FakePlaceServices extends PlaceServices {
  placeLookup: FakePlaceLookup;
  network: FakeNetworkState;
}

export function createFakePlaceServices(): FakePlaceServices {
  return { placeLookup: new FakePlaceLookup(), network: new FakeNetworkState(), mapProvider: null };
}
