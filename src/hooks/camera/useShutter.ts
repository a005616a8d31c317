import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { CameraSession, CapturedPhoto } from '@/platform/CameraServices';
import { saveCapture } from '@/services/camera/photoSaving';
import type { Capture } from '@/services/camera/preparePhoto';

import { useRuntime } from '../useRuntime';
import { useStoredValue } from '../useStoredValue';
import { UNSAVED_PHOTOS_QUERY } from './useUnsavedPhotos';

export type ShotOutcome = 'saved' | 'savedCropped' | 'captureFailed';

type ViewfinderState = Omit<Capture, keyof CapturedPhoto | 'capturedAt'>;

export interface Shutter {
  /** From the press until the camera delivers the file. Saving does not block the next shot. */
  isCapturing: boolean;
  isSaving: boolean;
  /** The latest shot's outcome, for a few seconds. */
  outcome: ShotOutcome | null;
  lastShotId: string | null;
  shoot(session: CameraSession, viewfinder: ViewfinderState): Promise<void>;
}

const OUTCOME_DURATION_MS = 3000;
const SAVE_MUTATION = { mutationKey: ['saveCapture'] };

export function useShutter(): Shutter {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const [lastShotId = null, setLastShotId] = useStoredValue<string | null>('lastShotId', null);
  const [isCapturing, setIsCapturing] = useState(false);
  // An object, so that an equal outcome restarts the timeout.
  const [notice, setNotice] = useState<{ outcome: ShotOutcome } | null>(null);

  useEffect(() => {
    if (!notice) return;
    const timeout = setTimeout(() => setNotice(null), OUTCOME_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [notice]);

  const { mutate: save } = useMutation({
    ...SAVE_MUTATION,
    networkMode: 'always',
    mutationFn: (capture: Capture) => saveCapture(runtime, capture),
    onSuccess({ assetId, isCropped }) {
      if (assetId === null) {
        void queryClient.invalidateQueries(UNSAVED_PHOTOS_QUERY);
        return;
      }
      setLastShotId(assetId);
      setNotice({ outcome: isCropped ? 'savedCropped' : 'saved' });
    },
    onError: () => setNotice({ outcome: 'captureFailed' }),
  });

  async function shoot(session: CameraSession, viewfinder: ViewfinderState): Promise<void> {
    if (isCapturing) return;
    const capturedAt = Date.now();
    setIsCapturing(true);
    setNotice(null);
    try {
      save({ ...viewfinder, ...(await session.takePhoto()), capturedAt });
    } catch {
      setNotice({ outcome: 'captureFailed' });
    }
    setIsCapturing(false);
  }

  const isSaving = useIsMutating(SAVE_MUTATION) > 0;
  return { isCapturing, isSaving, outcome: notice?.outcome ?? null, lastShotId, shoot };
}
