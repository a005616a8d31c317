import type { CameraOrientation } from 'expo-camera';

import type { PhoneRotation } from '@/domain/camera/previewGeometry';
import type { Acceleration } from '@/domain/camera/steadiness';

/** The names are UIDeviceOrientation's: in `landscapeLeft` the top of the phone points left. */
export const IOS_ROTATIONS: Record<CameraOrientation, PhoneRotation> = {
  portrait: 0,
  landscapeRight: 90,
  portraitUpsideDown: 180,
  landscapeLeft: 270,
};

/**
 * On Android expo-camera rotates photos by an OrientationEventListener and emits no event, so this
 * applies that listener's rule. Null while the phone lies flat, when the last rotation stays.
 */
export function getAndroidRotation({ x, y, z }: Acceleration): PhoneRotation | null {
  if (4 * (x * x + y * y) < z * z) return null;
  if (Math.abs(x) > Math.abs(y)) return x < 0 ? 90 : 270;
  return y > 0 ? 0 : 180;
}
