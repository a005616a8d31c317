import { useEffect, useState } from 'react';

export type CameraOutcome = 'saved' | 'savedCropped' | 'captureFailed' | 'controlFailed';

const OUTCOME_DURATION_MS = 3000;

/** The latest outcome, for a few seconds. The viewfinder shows it, since a toast would cover the shutter. */
export function useCameraOutcome(): [
  CameraOutcome | null,
  (outcome: CameraOutcome | null) => void,
] {
  // An object, so that an equal outcome restarts the timeout.
  const [notice, setNotice] = useState<{ outcome: CameraOutcome } | null>(null);

  useEffect(() => {
    if (!notice) return;
    const timeout = setTimeout(() => setNotice(null), OUTCOME_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [notice]);

  return [notice?.outcome ?? null, (outcome) => setNotice(outcome && { outcome })];
}
