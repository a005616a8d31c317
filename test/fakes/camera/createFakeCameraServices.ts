import type { CameraServices } from '@/platform/CameraServices';

import type { FakePhotoLibrary } from '../FakePhotoLibrary';
import { FakeCamera } from './FakeCamera';
import { FakeCaptureFiles } from './FakeCaptureFiles';

export interface FakeCameraServices extends CameraServices {
  camera: FakeCamera;
  captureFiles: FakeCaptureFiles;
}

export function createFakeCameraServices(_photoLibrary: FakePhotoLibrary): FakeCameraServices {
  const captureFiles = new FakeCaptureFiles();
  return { camera: new FakeCamera(captureFiles), captureFiles };
}
