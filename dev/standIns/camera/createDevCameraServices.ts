import type { CameraServices } from '@/platform/CameraServices';

import type { DevContext } from '../../DevContext';

export function createDevCameraServices(_context: DevContext): CameraServices {
  return {};
}
