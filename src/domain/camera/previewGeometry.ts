import type { Point, Size } from '../geometry';

/** Degrees by which the phone is turned clockwise from portrait. The screen does not rotate. */
export type PhoneRotation = 0 | 90 | 180 | 270;

/** Width over height: the whole sensor, in portrait. */
export const PREVIEW_ASPECT_RATIO = 3 / 4;

export const FRAME_CENTER: Point = { x: 0.5, y: 0.5 };

export interface PreviewPose {
  rotation: PhoneRotation;
  isMirrored: boolean;
}

const INVERSE_ROTATIONS = { 0: 0, 90: 270, 180: 180, 270: 90 } as const;

/** The largest preview that fits in `bounds`. */
export function fitPreview(bounds: Size): Size {
  const width = Math.min(bounds.width, bounds.height * PREVIEW_ASPECT_RATIO);
  return { width, height: width / PREVIEW_ASPECT_RATIO };
}

/** Maps a normalised point of the upright frame to the preview. */
export function mapUprightToPreview(point: Point, rotation: PhoneRotation): Point {
  return rotateClockwise(point, INVERSE_ROTATIONS[rotation]);
}

/**
 * Maps a normalised point of the preview to the upright photo, of which the preview shows the
 * centre. Null when the photo's shape contradicts `rotation`: the phone turned during the capture.
 */
export function mapPreviewToPhoto(point: Point, pose: PreviewPose, photo: Size): Point | null {
  const isSideways = pose.rotation % 180 !== 0;
  if (isSideways ? photo.width < photo.height : photo.width > photo.height) return null;

  const upright = rotateClockwise(point, pose.rotation);
  const x = pose.isMirrored ? 1 - upright.x : upright.x;
  const previewRatio = isSideways ? 1 / PREVIEW_ASPECT_RATIO : PREVIEW_ASPECT_RATIO;
  const photoRatio = photo.width / photo.height;
  return {
    x: 0.5 + (x - 0.5) * Math.min(1, previewRatio / photoRatio),
    y: 0.5 + (upright.y - 0.5) * Math.min(1, photoRatio / previewRatio),
  };
}

function rotateClockwise({ x, y }: Point, rotation: PhoneRotation): Point {
  switch (rotation) {
    case 0:
      return { x, y };
    case 90:
      return { x: 1 - y, y: x };
    case 180:
      return { x: 1 - x, y: 1 - y };
    case 270:
      return { x: y, y: 1 - x };
  }
}
