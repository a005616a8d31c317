import { useEffect } from 'react';

import type { AssetRef } from '@/domain/asset';

import { useRuntime } from '../useRuntime';

/** Puts the open photo at the front of the analysis queue, so that its text becomes selectable. */
export function useAnalyzeOnOpen({ id, mediaType }: AssetRef): void {
  const { analysisQueue } = useRuntime();
  useEffect(() => {
    if (mediaType === 'video') return;
    const controller = new AbortController();
    // Rejects when the user moves on. The queue records an asset's own failure.
    analysisQueue.analyzeFirst([id], controller.signal).catch(() => undefined);
    return () => controller.abort();
  }, [analysisQueue, id, mediaType]);
}
