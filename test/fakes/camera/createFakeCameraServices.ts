import type { CameraServices } from '@/platform/CameraServices';

import type { FakePhotoLibrary } from '../FakePhotoLibrary';

export type FakeCameraServices = CameraServices;

export function createFakeCameraServices(_photoLibrary: FakePhotoLibrary): FakeCameraServices {
  return {};
}
