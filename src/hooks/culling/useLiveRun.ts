import { useStore } from 'zustand';

import { isRunActive, type CullRun } from '@/domain/culling/cullRun';

import { useRuntime } from '../useRuntime';

/** A stored run, with the progress and any failure that the database does not hold. */
export function useLiveRun(run: CullRun | null): CullRun | null {
  const { cullRunner } = useRuntime();
  const liveProgress = useStore(cullRunner.liveProgress);
  const hasFailed = useStore(cullRunner.state, ({ isRunning, error }) => !isRunning && !!error);
  if (!run || !isRunActive(run)) return run;
  if (hasFailed) return { ...run, status: 'failed' };
  return liveProgress?.id === run.id ? { ...run, ...liveProgress } : run;
}
