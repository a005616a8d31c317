import { getAssetAnalysis } from '@/database/analysis/assetAnalysisRepository';
import { sql } from '@/database/sql';
import { buildAsset } from '@test/builders';

import { createAnalysisQueue } from '../analysisQueue';

import { buildPhotos, openQueue, runDuringNextAnalysis } from './openQueue';

const PHOTOS = buildPhotos(['a', 'b']);
const EDITED_PHOTO = buildAsset({ ...PHOTOS[0], modifiedAt: 1.8e12 });

describe('stored results', () => {
  it('hold the labels, text and eye state', async () => {
    const { queue, analyzer, database } = await openQueue(PHOTOS);
    analyzer.setAsset('a', { labels: ['Cat'], text: '出口', eyesClosed: true });

    await queue.runUntilIdle();

    expect(await getAssetAnalysis(database, 'a')).toMatchObject({
      labels: ['Cat'],
      hasText: true,
      textBlocks: [{ text: '出口' }],
      eyesClosed: true,
      isUniform: false,
    });
  });

  it('let an interrupted run resume after a relaunch', async () => {
    const context = await openQueue(PHOTOS);
    runDuringNextAnalysis(context.analyzer, () => void context.queue.stop());
    await context.queue.runUntilIdle();
    expect(context.analyzer.analyzedIds).toEqual(['a']);

    await createAnalysisQueue(context).runUntilIdle();

    expect(context.analyzer.analyzedIds).toEqual(['a', 'b']);
  });

  it('are redone when their version is older', async () => {
    const { queue, analyzer, database } = await openQueue(PHOTOS);
    await queue.runUntilIdle();
    await database.run(sql`UPDATE asset_analyses SET version = 0 WHERE asset_id = 'b'`);

    await queue.runUntilIdle();

    expect(analyzer.analyzedIds).toEqual(['a', 'b', 'b']);
  });

  it('are all redone on request, even while paused', async () => {
    const { queue, analyzer } = await openQueue(PHOTOS);
    await queue.runUntilIdle();
    await queue.setPaused(true);

    await queue.reanalyzeAll();
    await queue.runUntilIdle();

    expect(analyzer.analyzedIds).toEqual(['a', 'b', 'a', 'b']);
  });
});

describe('library changes', () => {
  it('start a run for a new photo', async () => {
    const { queue, analyzer, services, librarySync, changes } = await openQueue([]);
    queue.start();
    await queue.runUntilIdle();
    const hasAnalyzed = new Promise<void>((resolve) => runDuringNextAnalysis(analyzer, resolve));

    services.photoLibrary.putAssets([buildAsset({ id: 'new' })]);
    await librarySync.requestSync();
    changes.publish('assets');
    await hasAnalyzed;

    expect(analyzer.hashedIds).toEqual(['new']);
  });

  it('queue an edited photo again', async () => {
    const { queue, analyzer, services, librarySync } = await openQueue(PHOTOS);
    await queue.runUntilIdle();

    services.photoLibrary.putAssets([EDITED_PHOTO]);
    await librarySync.requestSync();
    await queue.runUntilIdle();

    expect(analyzer.analyzedIds).toEqual(['a', 'b', 'a']);
  });

  it('redo a photo that is edited during its analysis', async () => {
    const { queue, analyzer, services, librarySync } = await openQueue(PHOTOS);
    runDuringNextAnalysis(analyzer, () => {
      services.photoLibrary.putAssets([EDITED_PHOTO]);
      return librarySync.requestSync();
    });

    await queue.analyzeFirst(['a'], new AbortController().signal);

    expect(analyzer.analyzedIds).toEqual(['a', 'a']);
  });

  it('take a photo that is removed during its analysis out of the progress', async () => {
    const { queue, analyzer, services, librarySync, getProgress } = await openQueue(PHOTOS);
    runDuringNextAnalysis(analyzer, () => {
      services.photoLibrary.removeAssets(['a']);
      return librarySync.requestSync();
    });

    await queue.runUntilIdle();

    expect(await getProgress()).toMatchObject({ totalCount: 1, doneCount: 1, remainingCount: 0 });
  });
});

describe('limited access', () => {
  it('neither analyses nor counts an inaccessible photo', async () => {
    const { queue, analyzer, services, librarySync, getProgress } = await openQueue(PHOTOS);
    services.photoLibrary.setAccess('limited', ['b']);
    await librarySync.requestSync();

    await queue.runUntilIdle();

    expect(analyzer.analyzedIds).toEqual(['b']);
    expect(await getProgress()).toMatchObject({ totalCount: 1, doneCount: 1, remainingCount: 0 });
  });

  it('keeps all 100 results when access is limited to 5 assets and then restored', async () => {
    const assetIds = Array.from({ length: 100 }, (_, index) => `photo-${index}`);
    const { queue, services, librarySync, getProgress } = await openQueue(buildPhotos(assetIds));
    await queue.runUntilIdle();
    services.photoLibrary.setAccess('limited', assetIds.slice(0, 5));
    await librarySync.requestSync();

    services.photoLibrary.setAccess('all');
    await librarySync.requestSync();

    expect(await getProgress()).toMatchObject({ doneCount: 100, remainingCount: 0 });
  });

  it('keeps results and clears failures when full access returns', async () => {
    const { queue, analyzer, services, librarySync, getProgress } = await openQueue(PHOTOS);
    analyzer.setAsset('b', { failure: 'undecodable' });
    await queue.runUntilIdle();
    services.photoLibrary.setAccess('limited', []);
    await librarySync.requestSync();

    services.photoLibrary.setAccess('all');
    await librarySync.requestSync();

    expect(await getProgress()).toMatchObject({ doneCount: 1, remainingCount: 1, failedCount: 0 });
  });
});
