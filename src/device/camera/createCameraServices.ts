import type { CameraServices } from '@/platform/CameraServices';

export function createCameraServices(): CameraServices {
  return {};
}
