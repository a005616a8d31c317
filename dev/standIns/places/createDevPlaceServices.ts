import type { PlaceServices } from '@/platform/PlaceServices';

import type { DevContext } from '../../DevContext';

export function createDevPlaceServices(_context: DevContext): PlaceServices {
  return {};
}
