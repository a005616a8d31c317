import { CameraView } from 'expo-camera';
import { Accelerometer, type AccelerometerMeasurement } from 'expo-sensors';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { findNodeHandle, Platform, StyleSheet } from 'react-native';

import type { CameraPreviewProps } from '@/platform/CameraServices';

import { openCameraSession } from './openCameraSession';
import { getAndroidRotation, IOS_ROTATIONS } from './phoneRotation';

/** Android 12 and later deliver a sample about every 200 ms whatever is requested. */
const SAMPLE_INTERVAL_MS = 50;

export function ExpoCameraPreview(props: CameraPreviewProps): ReactNode {
  const { lens, flashMode, onReady, onError, onAcceleration, onRotationChange } = props;
  const viewRef = useRef<CameraView>(null);
  /** Changes with each bind, lens switch and unmount, so that a late result is dropped. */
  const bindId = useRef(0);

  useEffect(
    () => () => {
      bindId.current += 1;
    },
    [lens],
  );

  const reportSample = useEffectEvent(({ x, y, z, timestamp }: AccelerometerMeasurement) => {
    const sample = { x, y, z, timeMs: timestamp * 1000 };
    onAcceleration(sample);
    const rotation = Platform.OS === 'android' ? getAndroidRotation(sample) : null;
    if (rotation !== null) onRotationChange(rotation);
  });

  useEffect(() => {
    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const subscription = Accelerometer.addListener((sample) => reportSample(sample));
    return () => subscription.remove();
  }, []);

  async function openSession(): Promise<void> {
    const view = viewRef.current;
    const viewTag = findNodeHandle(view);
    if (!view || typeof viewTag !== 'number') return;
    const currentBindId = ++bindId.current;
    const session = await openCameraSession(view, viewTag).catch(() => null);
    if (currentBindId !== bindId.current) return;
    if (session) onReady(session);
    else onError();
  }

  // Without `ratio`, Android fills the view from a 4:3 stream, as iOS does.
  return (
    <CameraView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      facing={lens}
      flash={flashMode}
      animateShutter={false}
      responsiveOrientationWhenOrientationLocked
      onResponsiveOrientationChanged={({ orientation }) =>
        onRotationChange(IOS_ROTATIONS[orientation])
      }
      // Android reports each bind as ready. iOS does so once, and reports a lens switch as below.
      onCameraReady={() => void openSession()}
      onAvailableLensesChanged={() => void openSession()}
      onMountError={onError}
    />
  );
}
