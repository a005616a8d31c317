import { useEffect, useMemo } from 'react';

import { createPausableTimer } from '@/domain/viewer/pausableTimer';
import { setAssetsReviewed } from '@/services/assetDecisions';

import { useRuntime } from '../useRuntime';
import { useIsViewing } from './useIsViewing';

const REVIEW_DURATION_MS = 1000;

export function useReviewAfterViewing(assetId: string): void {
  const runtime = useRuntime();
  const isViewing = useIsViewing();
  const timer = useMemo(
    () =>
      createPausableTimer(REVIEW_DURATION_MS, () => {
        // The user did not ask for this write, so a failure is not shown: the next viewing repeats it.
        setAssetsReviewed(runtime, [assetId], true).catch(() => undefined);
      }),
    [runtime, assetId],
  );

  useEffect(() => {
    if (!isViewing) return;
    timer.resume();
    return timer.pause;
  }, [timer, isViewing]);
}
