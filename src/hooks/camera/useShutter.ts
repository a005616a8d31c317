import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useLocale } from '@/i18n/LocaleProvider';
import type { CameraSession, CapturedPhoto } from '@/platform/CameraServices';
import { saveCapture } from '@/services/camera/photoSaving';
import type { Capture } from '@/services/camera/preparePhoto';

import { useRuntime } from '../useRuntime';
import { useStoredValue } from '../useStoredValue';
import { useToast } from '../useToast';
import { UNSAVED_PHOTOS_QUERY, useUnsavedPhotos } from './useUnsavedPhotos';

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
  const { t } = useLocale();
  const showToast = useToast();
  const { retry } = useUnsavedPhotos();
  const [lastShotId = null, setLastShotId] = useStoredValue<string | null>('lastShotId', null);
  const [isCapturing, setIsCapturing] = useState(false);
  // An object, so that an equal outcome restarts the timeout.
  const [notice, setNotice] = useState<{ outcome: ShotOutcome } | null>(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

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
      setLastShotId(assetId);
      setNotice({ outcome: isCropped ? 'savedCropped' : 'saved' });
    },
    onError() {
      void queryClient.invalidateQueries(UNSAVED_PHOTOS_QUERY);
      // The screen has a banner for this, and a toast there would cover the shutter.
      if (isMounted.current) return;
      showToast(t('camera.unsaved', { count: 1 }), {
        icon: 'alert-circle-outline',
        action: { title: t('common.retry'), onPress: retry },
      });
    },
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
