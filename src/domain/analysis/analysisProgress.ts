export type SkipReason = 'failed' | 'cloudOnly';

/** Counts of accessible assets. Done, remaining, failed and cloud-only add up to the total. */
export interface AnalysisProgress {
  totalCount: number;
  doneCount: number;
  remainingCount: number;
  /** The part of `remainingCount` that the hash pass has not reached. */
  unhashedCount: number;
  failedCount: number;
  cloudOnlyCount: number;
  isPaused: boolean;
}

interface PassProgress {
  name: 'hashing' | 'recognizing';
  step: 1 | 2;
  /** The assets, out of `totalCount`, that this pass no longer has to visit. */
  finishedCount: number;
}

export function getCurrentPass(progress: AnalysisProgress): PassProgress {
  const { totalCount, unhashedCount, remainingCount } = progress;
  return unhashedCount > 0
    ? { name: 'hashing', step: 1, finishedCount: totalCount - unhashedCount }
    : { name: 'recognizing', step: 2, finishedCount: totalCount - remainingCount };
}
