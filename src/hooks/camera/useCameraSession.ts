import { useRef, useState } from 'react';

import type { PhoneRotation } from '@/domain/camera/previewGeometry';
import { INITIAL_STEADINESS, updateSteadiness } from '@/domain/camera/steadiness';
import type { CameraPreviewProps, CameraSession, Lens } from '@/platform/CameraServices';

export interface CameraSessionState {
  /** Null while the camera is stopped, starting or failed. */
  session: CameraSession | null;
  hasFailed: boolean;
  isSteady: boolean;
  rotation: PhoneRotation;
  previewListeners: Omit<CameraPreviewProps, 'lens' | 'flashMode'>;
  restart(): void;
}

/** Collects what the preview reports. `isRunning` tells whether the preview is mounted. */
export function useCameraSession(lens: Lens, isRunning: boolean): CameraSessionState {
  const [session, setSession] = useState<CameraSession | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [isSteady, setIsSteady] = useState(false);
  const [rotation, setRotation] = useState<PhoneRotation>(0);
  const steadiness = useRef(INITIAL_STEADINESS);

  const [previous, setPrevious] = useState({ lens, isRunning });
  if (previous.lens !== lens || previous.isRunning !== isRunning) {
    setPrevious({ lens, isRunning });
    setSession(null);
    setHasFailed(false);
    if (!isRunning) setRotation(0);
  }

  return {
    session,
    hasFailed,
    isSteady,
    rotation,
    restart: () => setHasFailed(false),
    previewListeners: {
      onReady(readySession) {
        steadiness.current = INITIAL_STEADINESS;
        setIsSteady(false);
        setSession(readySession);
      },
      onError() {
        setSession(null);
        setRotation(0);
        setHasFailed(true);
      },
      onAcceleration(sample) {
        steadiness.current = updateSteadiness(steadiness.current, sample);
        setIsSteady(steadiness.current.isSteady);
      },
      onRotationChange: setRotation,
    },
  };
}
