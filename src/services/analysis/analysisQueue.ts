import type { StoreApi } from 'zustand/vanilla';

import {
  isAnalysisPaused,
  listNextAssets,
  listWaitingAssets,
  setAnalysisPaused,
} from '@/database/analysis/analysisBacklogRepository';
import {
  deleteAllAnalyses,
  deleteOutdatedAnalyses,
  deleteSkippedAnalyses,
  type DeleteAnalyses,
} from '@/database/analysis/assetAnalysisRepository';

import { createBackgroundTask, type TaskState } from '../backgroundTask';
import { createTaskWorkflow, type Workflow, type WorkflowContext } from '../workflow';

import { runHashPass, runRecognitionPass } from './analysisPasses';
import { BATCH_SIZE, createBatchRunner, type Batch } from './batchRunner';

const DELETION_BATCH_SIZE = 500;

/** Group members come first, so that the newest groups get verdicts while hashing goes on. */
const SECTIONS_IN_ORDER = [
  { state: 'hashed', isPrioritized: true, runPass: runRecognitionPass },
  { state: 'unhashed', isPrioritized: false, runPass: runHashPass },
  { state: 'hashed', isPrioritized: false, runPass: runRecognitionPass },
] as const;

export interface AnalysisQueue extends Workflow {
  state: StoreApi<TaskState>;
  /**
   * Moves `assetIds` to the front, also while paused. Resolves when each is analysed or skipped;
   * rejects on abort. `onProgress` receives the number of `assetIds` that are finished.
   */
  analyzeFirst(
    assetIds: readonly string[],
    signal: AbortSignal,
    onProgress?: (finishedCount: number) => void,
  ): Promise<void>;
  /** Resolves when nothing is left or the queue is paused. Rejects if the database fails. */
  runUntilIdle(): Promise<void>;
  /** Survives a relaunch. */
  setPaused(isPaused: boolean): Promise<void>;
  /** Queues the failed and cloud-only assets again, and resumes. */
  retrySkipped(): Promise<void>;
  /** Discards every result, and resumes. */
  reanalyzeAll(): Promise<void>;
}

export function createAnalysisQueue(context: WorkflowContext<'analyzer'>): AnalysisQueue {
  const { database, changes } = context;
  const { runBatch, interruptBatch } = createBatchRunner(context);
  /** The running `analyzeFirst` calls. The background passes wait for all of them. */
  const priorityRequests = new Map<AbortController, Promise<void>>();
  const task = createBackgroundTask(processBacklog);
  const backlogWorkflow = createTaskWorkflow(task, changes, ['assets']);

  async function deleteInBatches(deleteAnalyses: DeleteAnalyses): Promise<void> {
    let deletedCount: number;
    do {
      deletedCount = await deleteAnalyses(database, DELETION_BATCH_SIZE);
      if (deletedCount > 0) changes.publishThrottled('analysis');
    } while (deletedCount === DELETION_BATCH_SIZE);
  }

  async function loadBacklogBatch(): Promise<Batch> {
    for (const section of SECTIONS_IN_ORDER) {
      const assets = await listNextAssets(database, section, BATCH_SIZE);
      if (assets.length > 0) return { assets, runPass: section.runPass };
    }
    return { assets: [], runPass: runRecognitionPass };
  }

  async function processBacklog(signal: AbortSignal): Promise<void> {
    await deleteInBatches(deleteOutdatedAnalyses);
    let hasWork = true;
    while (hasWork && !(await isAnalysisPaused(database))) {
      while (priorityRequests.size > 0) await Promise.allSettled(priorityRequests.values());
      hasWork = await runBatch(loadBacklogBatch, signal);
    }
  }

  const processRequest: AnalysisQueue['analyzeFirst'] = async (assetIds, signal, onProgress) => {
    async function loadBatch(): Promise<Batch> {
      const assets = await listWaitingAssets(database, assetIds);
      return {
        assets,
        runPass: runRecognitionPass,
        onProgress: (count) => onProgress?.(assetIds.length - assets.length + count),
      };
    }

    interruptBatch();
    while (await runBatch(loadBatch, signal)) changes.publish('analysis');
  };

  async function setPaused(isPaused: boolean): Promise<void> {
    await setAnalysisPaused(database, isPaused);
    changes.publish('analysis');
    // Not awaited: a run lasts until the backlog is empty, and a cancellation awaits the analyser.
    void (isPaused ? task.cancel() : task.requestRun());
  }

  return {
    state: task.state,
    setPaused,
    start: backlogWorkflow.start,
    async stop() {
      priorityRequests.forEach((_request, controller) => controller.abort());
      await Promise.allSettled([backlogWorkflow.stop(), ...priorityRequests.values()]);
    },
    analyzeFirst(assetIds, signal, onProgress) {
      const controller = new AbortController();
      const abortRequest = (): void => controller.abort();
      if (signal.aborted) abortRequest();
      signal.addEventListener('abort', abortRequest);
      const request = processRequest(assetIds, controller.signal, onProgress).finally(() => {
        signal.removeEventListener('abort', abortRequest);
        priorityRequests.delete(controller);
      });
      priorityRequests.set(controller, request);
      return request;
    },
    runUntilIdle: task.runUntilIdle,
    async retrySkipped() {
      await deleteInBatches(deleteSkippedAnalyses);
      await setPaused(false);
    },
    async reanalyzeAll() {
      await deleteInBatches(deleteAllAnalyses);
      await setPaused(false);
    },
  };
}
