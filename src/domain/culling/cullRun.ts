import type { Day } from '../day';
import type { Granularity } from './period';

export type CullRunStatus = 'queued' | 'running' | 'done' | 'cancelled' | 'failed';

export interface CullRun {
  /** The id of its period. */
  id: string;
  granularity: Granularity;
  periodStart: Day;
  periodEnd: Day;
  status: CullRunStatus;
  /** 0–1, as of the last change of status. */
  progress: number;
  /** When the status last changed, in epoch milliseconds. */
  updatedAt: number;
}

/** Counts cover photos and Live Photos; videos and screenshots are never culled. */
export interface PeriodCounts {
  photoCount: number;
  failedCount: number;
  cloudOnlyCount: number;
  /** Photos that are unanalysed, or were analysed after the run's last change of status. */
  changedCount: number;
}

export interface PeriodSummary extends PeriodCounts {
  run: CullRun | null;
  /** The nearest days outside the period that have photos. */
  previousDay: Day | null;
  nextDay: Day | null;
  coverIds: string[];
}

export function isRunActive({ status }: CullRun): boolean {
  return status === 'queued' || status === 'running';
}
