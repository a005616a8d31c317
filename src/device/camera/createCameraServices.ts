import { Camera, type PermissionResponse } from 'expo-camera';

import type { CameraAccess, CameraServices } from '@/platform/CameraServices';
import { CameraControls } from '@modules/camera-controls';

import { deviceCaptureFiles } from './deviceCaptureFiles';
import { ExpoCameraPreview } from './ExpoCameraPreview';

export function createCameraServices(): CameraServices {
  return {
    camera: {
      Preview: ExpoCameraPreview,
      listLenses: () => CameraControls.listLenses(),
      getAccess: async () => toCameraAccess(await Camera.getCameraPermissionsAsync()),
      requestAccess: async () => toCameraAccess(await Camera.requestCameraPermissionsAsync()),
    },
    captureFiles: deviceCaptureFiles,
  };
}

/** Android reports an expired "Only this time" as denied, and can then ask again. */
function toCameraAccess({ granted, canAskAgain }: PermissionResponse): CameraAccess {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
