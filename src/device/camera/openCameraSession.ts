import type { CameraView } from 'expo-camera';

import { getCompensationIndex, type ExposureRange } from '@/domain/camera/exposure';
import type { CameraSession } from '@/platform/CameraServices';
import { CameraControls, type CapabilitiesRecord } from '@modules/camera-controls';

export const JPEG_QUALITY = 0.95;

/**
 * iOS keeps the camera's metadata only with `exif`. `skipProcessing`, which only Android reads,
 * stores the camera's JPEG without decoding and re-encoding it.
 */
const PICTURE_OPTIONS = { exif: true, quality: JPEG_QUALITY, skipProcessing: true };

export async function openCameraSession(
  view: Pick<CameraView, 'takePictureAsync'>,
  viewTag: number,
): Promise<CameraSession> {
  const record = await CameraControls.prepareSession(viewTag);
  const { hasFlash, canFocusAtPoint, canLock, minExposure, maxExposure, exposureStep } = record;
  let appliedBias = 0;

  /** CameraX resolves only once the exposure has settled, and the shutter does not wait for that. */
  async function trackBias(bias: number, request: Promise<void>): Promise<void> {
    const previousBias = appliedBias;
    appliedBias = bias;
    try {
      await request;
    } catch (error) {
      if (appliedBias === bias) appliedBias = previousBias;
      throw error;
    }
  }

  return {
    capabilities: { hasFlash, canFocusAtPoint, canLock, exposureRange: getExposureRange(record) },
    setExposureBias(bias) {
      if (exposureStep === undefined) {
        return trackBias(bias, CameraControls.setExposureBias(viewTag, bias));
      }
      const scale = { minIndex: minExposure, maxIndex: maxExposure, step: exposureStep };
      const index = getCompensationIndex(bias, scale);
      return trackBias(index * exposureStep, CameraControls.setCompensationIndex(viewTag, index));
    },
    focusAt: ({ x, y }, isLocked) => CameraControls.focusAt(viewTag, x, y, isLocked),
    resetFocus: () => CameraControls.resetFocus(viewTag),
    async detectSubjects(rotation, includesFaces) {
      const detection = await CameraControls.detectSubjects(viewTag, rotation, includesFaces);
      return { faces: detection.faces, salientBox: detection.salientBox ?? null };
    },
    async takePhoto() {
      const exposureBias = appliedBias;
      const { uri } = await view.takePictureAsync({ ...PICTURE_OPTIONS });
      // iOS resolves without a URI when it cannot write the file.
      if (!uri) throw new Error('takePictureAsync returned no file URI');
      return { fileUri: uri, exposureBias };
    },
  };
}

function getExposureRange(record: CapabilitiesRecord): ExposureRange | null {
  const { minExposure, maxExposure, exposureStep = 1 } = record;
  if (minExposure === maxExposure) return null;
  return { min: minExposure * exposureStep, max: maxExposure * exposureStep };
}
