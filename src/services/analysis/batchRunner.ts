import { Mutex } from 'async-mutex';

import type { AssetRevision } from '@/database/analysis/analysisBacklogRepository';
import {
  saveAnalysisResult,
  type AnalysisResult,
} from '@/database/analysis/assetAnalysisRepository';

import type { WorkflowContext } from '../workflow';

import type { AnalysisPass } from './analysisPasses';

export const BATCH_SIZE = 50;
/** Bounds how stale the progress display is, and how much work a kill loses. */
const MAX_BATCH_DURATION_MS = 2000;

export interface Batch {
  assets: readonly AssetRevision[];
  runPass: AnalysisPass;
  /** Receives the number of `assets` analysed so far. */
  onProgress?(analyzedCount: number): void;
}

export interface BatchRunner {
  /**
   * Analyses a prefix of the batch and saves it in one transaction, also on abort. Batches run one
   * at a time, and `loadBatch` runs after the previous one is saved. Resolves to false when the
   * batch is empty.
   */
  runBatch(loadBatch: () => Promise<Batch>, signal: AbortSignal): Promise<boolean>;
  /** Ends the running batch after its current asset. */
  interruptBatch(): void;
}

export function createBatchRunner(context: WorkflowContext<'analyzer'>): BatchRunner {
  const { services, database, changes, scheduler } = context;
  const mutex = new Mutex();
  let isInterrupted = false;

  async function saveResults(results: ReadonlyMap<AssetRevision, AnalysisResult>): Promise<void> {
    if (results.size === 0) return;
    await database.runTransaction(async (transaction) => {
      for (const [asset, result] of results) await saveAnalysisResult(transaction, asset, result);
    });
    changes.publishThrottled('analysis');
  }

  async function analyzeBatch(batch: Batch, signal: AbortSignal): Promise<void> {
    const results = new Map<AssetRevision, AnalysisResult>();
    const deadline = Date.now() + MAX_BATCH_DURATION_MS;
    try {
      for (const asset of batch.assets.slice(0, BATCH_SIZE)) {
        await scheduler.waitForIdle(signal);
        if (isInterrupted) return;
        const result = await batch
          .runPass(services.analyzer, asset.id)
          .catch((): AnalysisResult => ({ status: 'failed' }));
        results.set(asset, result);
        batch.onProgress?.(results.size);
        if (Date.now() >= deadline) return;
      }
    } finally {
      await saveResults(results);
    }
  }

  return {
    runBatch: (loadBatch, signal) =>
      mutex.runExclusive(async () => {
        isInterrupted = false;
        const batch = await loadBatch();
        await analyzeBatch(batch, signal);
        return batch.assets.length > 0;
      }),
    interruptBatch() {
      isInterrupted = true;
    },
  };
}
