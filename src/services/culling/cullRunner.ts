import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  getNextCullRun,
  queueCullRun,
  updateActiveCullRun,
} from '@/database/culling/cullRunRepository';
import { getPeriodPhotoIds } from '@/database/culling/periodRepository';
import type { CullRun, CullRunStatus } from '@/domain/culling/cullRun';
import { getPeriodId, type Period } from '@/domain/culling/period';

import type { AnalysisQueue } from '../analysis/analysisQueue';
import { createBackgroundTask, type TaskState } from '../backgroundTask';
import type { GroupUpdater } from '../groups/groupUpdater';
import type { Workflow, WorkflowContext } from '../workflow';

/** Runs one period at a time. `start` resumes the runs that a kill or a stop interrupted. */
export interface CullRunner extends Workflow {
  /** Holds an error when a run's status could not be saved, not even as `failed`. */
  state: StoreApi<TaskState>;
  /** The latest run's progress after each photo. The database has it only per change of status. */
  liveProgress: StoreApi<Pick<CullRun, 'id' | 'progress'> | null>;
  /** Resolves once the run is queued. Photos that are already analysed are not analysed again. */
  requestRun(period: Period): Promise<void>;
  cancelRun(period: Period): Promise<void>;
  /** Resolves when no run is queued or running, or when `state` holds an error. */
  runUntilIdle(): Promise<void>;
}

export function createCullRunner(
  { database, changes }: WorkflowContext,
  analysisQueue: AnalysisQueue,
  groupUpdater: GroupUpdater,
): CullRunner {
  const liveProgress: CullRunner['liveProgress'] = createStore(() => null);
  const task = createBackgroundTask(async (signal) => {
    let run = await getNextCullRun(database);
    while (run && !signal.aborted) {
      await executeRun(run, signal);
      run = await getNextCullRun(database);
    }
  });

  async function saveStatus(runId: string, status: CullRunStatus): Promise<void> {
    const latestRun = liveProgress.getState();
    const progress = latestRun?.id === runId ? latestRun.progress : 0;
    await updateActiveCullRun(database, runId, status, status === 'done' ? 1 : progress);
    changes.publish('culling');
  }

  /** Repeats until the period has no photo that arrived during the analysis. */
  async function analyzePeriod(run: CullRun, signal: AbortSignal): Promise<void> {
    const range = { fromDay: run.periodStart, toDay: run.periodEnd };
    let requestedIds = new Set<string>();
    let assetIds = await getPeriodPhotoIds(database, range);
    while (assetIds.some((id) => !requestedIds.has(id))) {
      requestedIds = new Set(assetIds);
      await analysisQueue.analyzeFirst(assetIds, signal, (finishedCount) =>
        liveProgress.setState({ id: run.id, progress: finishedCount / requestedIds.size }),
      );
      assetIds = await getPeriodPhotoIds(database, range);
    }
  }

  /** An abort saves nothing: `cancelRun` has saved its status, and a stopped run stays `running`. */
  async function executeRun(run: CullRun, signal: AbortSignal): Promise<void> {
    liveProgress.setState({ id: run.id, progress: run.progress });
    try {
      await saveStatus(run.id, 'running');
      await analyzePeriod(run, signal);
      if (signal.aborted) return;
      await groupUpdater.runUntilIdle();
      changes.publish('groups');
      if (!signal.aborted) await saveStatus(run.id, 'done');
    } catch {
      if (!signal.aborted) await saveStatus(run.id, 'failed');
    }
  }

  return {
    state: task.state,
    liveProgress,
    runUntilIdle: task.requestRun,
    start: () => void task.requestRun(),
    stop: task.cancel,
    async requestRun(period) {
      await queueCullRun(database, period);
      changes.publish('culling');
      void task.requestRun();
    },
    async cancelRun(period) {
      await saveStatus(getPeriodId(period), 'cancelled');
      // The restart drops the cancelled run and resumes any other.
      void task.cancel();
      void task.requestRun();
    },
  };
}
