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
