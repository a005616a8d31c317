import { getAnalysisProgress } from '@/database/analysis/analysisBacklogRepository';
import type { AnalysisProgress } from '@/domain/analysis/analysisProgress';
import { buildAsset } from '@test/builders';
import { FakeAnalyzer } from '@test/fakes/analysis/FakeAnalyzer';
import type { FakeAsset } from '@test/fakes/FakePhotoLibrary';
import { openSyncedContext, type SyncedContext } from '@test/openSyncedContext';

import { createAnalysisQueue, type AnalysisQueue } from '../analysisQueue';

interface QueueFixture extends SyncedContext {
  queue: AnalysisQueue;
  analyzer: FakeAnalyzer;
  getProgress(): Promise<AnalysisProgress>;
}

const fixtures: QueueFixture[] = [];

afterEach(async () => {
  jest.restoreAllMocks();
  for (const { queue, changes } of fixtures.splice(0)) {
    await queue.stop();
    changes.dispose();
  }
});

/** The first id is the newest photo. */
export function buildPhotos(ids: readonly string[]): FakeAsset[] {
  return ids.map((id, index) => buildAsset({ id, capturedAt: 1.7e12 - index * 60_000 }));
}

export async function openQueue(assets: readonly FakeAsset[]): Promise<QueueFixture> {
  const context = await openSyncedContext({ assets });
  const fixture = {
    ...context,
    queue: createAnalysisQueue(context),
    analyzer: context.services.analyzer,
    getProgress: () => getAnalysisProgress(context.database),
  };
  fixtures.push(fixture);
  return fixture;
}

/** Runs `action` once, while `analyzer` is recognising its next asset. */
export function runDuringNextAnalysis(analyzer: FakeAnalyzer, action: () => unknown): void {
  const analyze = FakeAnalyzer.prototype.analyze.bind(analyzer);
  jest.spyOn(analyzer, 'analyze').mockImplementationOnce(async (assetId) => {
    await action();
    return analyze(assetId);
  });
}
