import { noop } from 'es-toolkit/function/noop';

import {
  readCameraMetadata,
  UPRIGHT_ORIENTATION,
  writeCaptureExif,
  type CameraMetadata,
  type CaptureSettings,
} from '@/domain/camera/captureExif';
import { mapPreviewToPhoto, type PreviewPose } from '@/domain/camera/previewGeometry';
import type { ShootingStyle } from '@/domain/camera/shootingStyle';
import { getThirdsCrop } from '@/domain/camera/thirdsCrop';
import type { Point, Rect } from '@/domain/geometry';
import type { CapturedPhoto, CaptureFiles } from '@/platform/CameraServices';

/** A photo and the state of the viewfinder when the shutter was pressed. */
export interface Capture extends CapturedPhoto, CaptureSettings, PreviewPose {
  style: ShootingStyle;
  /** Normalised to the preview. Null when the shot was aligned or had no target. */
  unalignedTarget: Point | null;
}

export interface PreparedPhoto {
  fileUri: string;
  isCropped: boolean;
}

/** Writes the photo as the library gets it to a new temporary file. A failed crop is skipped. */
export async function preparePhoto(files: CaptureFiles, capture: Capture): Promise<PreparedPhoto> {
  const original = await files.readBytes(capture.fileUri);
  const metadata = readCameraMetadata(original);
  const rect = getCropRect(capture, metadata);
  const cropped = rect && (await readCrop(files, capture.fileUri, rect).catch(() => null));
  // Cropping applies the orientation to the pixels.
  const bytes = cropped
    ? writeCaptureExif(cropped, { ...metadata, orientation: UPRIGHT_ORIENTATION }, capture)
    : writeCaptureExif(original, metadata, capture);
  return { fileUri: await files.writeTemporary(bytes), isCropped: cropped !== null };
}

function getCropRect(capture: Capture, { uprightSize }: CameraMetadata): Rect | null {
  if (!capture.unalignedTarget) return null;
  const target = mapPreviewToPhoto(capture.unalignedTarget, capture, uprightSize);
  if (!target) return null;
  const rect = getThirdsCrop(uprightSize, target, capture.style);
  return rect.width < uprightSize.width ? rect : null;
}

async function readCrop(files: CaptureFiles, fileUri: string, rect: Rect): Promise<Uint8Array> {
  const croppedUri = await files.cropImage(fileUri, rect);
  try {
    return await files.readBytes(croppedUri);
  } finally {
    await files.deleteFile(croppedUri).catch(noop);
  }
}
