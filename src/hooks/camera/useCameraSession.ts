import { useEffect, useRef, useState } from 'react';

import type { PhoneRotation } from '@/domain/camera/previewGeometry';
import { INITIAL_STEADINESS, updateSteadiness } from '@/domain/camera/steadiness';
import type { CameraPreviewProps, CameraSession, Lens } from '@/platform/CameraServices';

import { useRuntime } from '../useRuntime';

/** While another app holds the camera, Android waits for it and reports no error. */
const START_TIMEOUT_MS = 10_000;

export interface CameraSessionState {
  /** Null while the camera is stopped, starting or failed. */
  session: CameraSession | null;
  hasFailed: boolean;
  isSteady: boolean;
  rotation: PhoneRotation;
  previewListeners: Omit<CameraPreviewProps, 'lens' | 'flashMode'>;
  restartCamera(): void;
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

  function reportFailure(): void {
    setSession(null);
    setRotation(0);
    setHasFailed(true);
  }

  // Background analysis would compete with the preview and with subject detection.
  const { scheduler } = useRuntime();
  useEffect(() => {
    scheduler.setPaused('camera', isRunning);
    return () => scheduler.setPaused('camera', false);
  }, [scheduler, isRunning]);

  const isStarting = isRunning && !session && !hasFailed;
  useEffect(() => {
    if (!isStarting) return;
    const timeout = setTimeout(reportFailure, START_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [isStarting]);

  return {
    session,
    hasFailed,
    isSteady,
    rotation,
    restartCamera: () => setHasFailed(false),
    previewListeners: {
      onReady(readySession) {
        steadiness.current = INITIAL_STEADINESS;
        setIsSteady(false);
        setSession(readySession);
      },
      onError: reportFailure,
      onAcceleration(sample) {
        steadiness.current = updateSteadiness(steadiness.current, sample);
        setIsSteady(steadiness.current.isSteady);
      },
      onRotationChange: setRotation,
    },
  };
}
