import type { CameraServices } from '@/platform/CameraServices';

import { FakeCamera } from './FakeCamera';
import { FakeCaptureFiles } from './FakeCaptureFiles';

export interface FakeCameraServices extends CameraServices {
  camera: FakeCamera;
  captureFiles: FakeCaptureFiles;
}

export function createFakeCameraServices(): FakeCameraServices {
  const captureFiles = new FakeCaptureFiles();
  return { camera: new FakeCamera(captureFiles), captureFiles };
}
