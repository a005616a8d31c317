import type { PlaceServices } from '@/platform/PlaceServices';

export function createPlaceServices(): PlaceServices {
  return {};
}
