import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import type { CameraSession, CapturedPhoto } from '@/platform/CameraServices';
import { saveCapture } from '@/services/camera/photoSaving';
import type { Capture } from '@/services/camera/preparePhoto';

import { useRuntime } from '../useRuntime';
import { useStoredValue } from '../useStoredValue';
import type { CameraOutcome } from './useCameraOutcome';
import { UNSAVED_PHOTOS_QUERY } from './useUnsavedPhotos';

type ViewfinderState = Omit<Capture, keyof CapturedPhoto | 'capturedAt'>;

export interface Shutter {
  /** From the press until the camera delivers the file. Saving does not block the next shot. */
  isCapturing: boolean;
  isSaving: boolean;
  lastShotId: string | null;
  capturePhoto(session: CameraSession, viewfinder: ViewfinderState): Promise<void>;
}

const SAVE_MUTATION = { mutationKey: ['saveCapture'] };

export function useShutter(setOutcome: (outcome: CameraOutcome | null) => void): Shutter {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const [lastShotId = null, setLastShotId] = useStoredValue<string | null>('lastShotId', null);
  const [isCapturing, setIsCapturing] = useState(false);

  const { mutate: saveShot } = useMutation({
    ...SAVE_MUTATION,
    networkMode: 'always',
    mutationFn: (capture: Capture) => saveCapture(runtime, capture),
    onSuccess({ assetId, isCropped }) {
      if (assetId === null) {
        void queryClient.invalidateQueries(UNSAVED_PHOTOS_QUERY);
        return;
      }
      setLastShotId(assetId);
      setOutcome(isCropped ? 'savedCropped' : 'saved');
    },
    onError: () => setOutcome('captureFailed'),
  });

  async function capturePhoto(session: CameraSession, viewfinder: ViewfinderState): Promise<void> {
    if (isCapturing) return;
    const capturedAt = Date.now();
    setIsCapturing(true);
    setOutcome(null);
    try {
      saveShot({ ...viewfinder, ...(await session.takePhoto()), capturedAt });
    } catch {
      setOutcome('captureFailed');
    }
    setIsCapturing(false);
  }

  const isSaving = useIsMutating(SAVE_MUTATION) > 0;
  return { isCapturing, isSaving, lastShotId, capturePhoto };
}
