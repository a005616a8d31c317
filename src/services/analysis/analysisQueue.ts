import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand/vanilla';

import {
  isAnalysisPaused,
  listNextAssetIds,
  listWaitingAssets,
  setAnalysisPaused,
} from '@/database/analysis/analysisBacklogRepository';
import {
  deleteAllAnalyses,
  deleteOutdatedAnalyses,
  deleteSkippedAnalyses,
  saveAnalysisResult,
  type AnalysisResult,
  type DeleteAnalyses,
} from '@/database/analysis/assetAnalysisRepository';

import { createBackgroundTask, type TaskState } from '../backgroundTask';
import type { Workflow, WorkflowContext } from '../workflow';

import { runHashPass, runRecognitionPass, type AnalysisPass } from './analysisPasses';

const BATCH_SIZE = 50;
const DELETION_BATCH_SIZE = 500;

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
  const { services, database, changes, scheduler } = context;
  const analyzerMutex = new Mutex();
  /** The running `analyzeFirst` calls. The background passes wait for all of them. */
  const priorityRequests = new Map<AbortController, Promise<void>>();
  const task = createBackgroundTask(processBacklog);
  let unsubscribe: (() => void) | undefined;

  function processAsset(assetId: string, runPass: AnalysisPass): Promise<void> {
    return analyzerMutex.runExclusive(async () => {
      // Another request may have finished the asset since it was listed.
      const [asset] = await listWaitingAssets(database, [assetId]);
      if (!asset) return;
      const result = await runPass(services.analyzer, assetId).catch((): AnalysisResult => ({
        status: 'failed',
      }));
      await saveAnalysisResult(database, asset, result);
      changes.publishThrottled('analysis');
    });
  }

  async function deleteInBatches(deleteAnalyses: DeleteAnalyses): Promise<void> {
    let deletedCount: number;
    do {
      deletedCount = await deleteAnalyses(database, DELETION_BATCH_SIZE);
      if (deletedCount > 0) changes.publishThrottled('analysis');
    } while (deletedCount === DELETION_BATCH_SIZE);
  }

  async function getNextBatch(): Promise<{ assetIds: string[]; runPass: AnalysisPass }> {
    const unhashedIds = await listNextAssetIds(database, 'unhashed', BATCH_SIZE);
    if (unhashedIds.length > 0) return { assetIds: unhashedIds, runPass: runHashPass };
    const hashedIds = await listNextAssetIds(database, 'hashed', BATCH_SIZE);
    return { assetIds: hashedIds, runPass: runRecognitionPass };
  }

  async function processBacklog(signal: AbortSignal): Promise<void> {
    await deleteInBatches(deleteOutdatedAnalyses);
    while (!(await isAnalysisPaused(database))) {
      const { assetIds, runPass } = await getNextBatch();
      if (assetIds.length === 0) return;
      for (const assetId of assetIds) {
        await Promise.allSettled(priorityRequests.values());
        await scheduler.waitForIdle(signal);
        await processAsset(assetId, runPass);
      }
    }
  }

  const processRequest: AnalysisQueue['analyzeFirst'] = async (assetIds, signal, onProgress) => {
    const waitingAssets = await listWaitingAssets(database, assetIds);
    if (waitingAssets.length === 0) return;
    let finishedCount = assetIds.length - waitingAssets.length;
    for (const { id } of waitingAssets) {
      await scheduler.waitForIdle(signal);
      await processAsset(id, runRecognitionPass);
      finishedCount += 1;
      onProgress?.(finishedCount);
    }
    changes.publish('analysis');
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
    start() {
      unsubscribe = changes.subscribe((topics) => {
        if (topics.includes('assets')) void task.requestRun();
      });
      void task.requestRun();
    },
    async stop() {
      unsubscribe?.();
      priorityRequests.forEach((_request, controller) => controller.abort());
      await Promise.allSettled([task.cancel(), ...priorityRequests.values()]);
    },
    analyzeFirst(assetIds, signal, onProgress) {
      const controller = new AbortController();
      const abort = (): void => controller.abort();
      if (signal.aborted) abort();
      signal.addEventListener('abort', abort);
      const request = processRequest(assetIds, controller.signal, onProgress).finally(() => {
        signal.removeEventListener('abort', abort);
        priorityRequests.delete(controller);
      });
      priorityRequests.set(controller, request);
      return request;
    },
    async runUntilIdle() {
      await task.requestRun();
      const { error } = task.state.getState();
      if (error) throw error;
    },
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
