import { delay, range } from 'es-toolkit';

import { prioritizeRecognition } from '@/database/analysis/analysisBacklogRepository';
import { getAssetAnalysis } from '@/database/analysis/assetAnalysisRepository';
import { buildAsset } from '@test/builders';
import { drawNoise } from '@test/fakes/analysis/drawScene';
import { buildObservations } from '@test/fakes/analysis/FakeAnalyzer';

import { createAnalysisQueue } from '../analysisQueue';

import { buildPhotos, openQueue, runDuringNextAnalysis } from './openQueue';

const PHOTOS = buildPhotos(['a', 'b', 'c']);
const { signal } = new AbortController();

describe('order', () => {
  it('hashes every photo before it recognises any, across batches', async () => {
    const { queue, analyzer } = await openQueue(buildPhotos(range(60).map(String)));
    let hashedCount = 0;
    runDuringNextAnalysis(analyzer, () => (hashedCount = analyzer.hashedIds.length));

    await queue.runUntilIdle();

    expect(hashedCount).toBe(60);
  });

  it('starts with the newest photo', async () => {
    const { queue, analyzer } = await openQueue([...PHOTOS].reverse());

    await queue.runUntilIdle();

    expect(analyzer.analyzedIds).toEqual(['a', 'b', 'c']);
  });

  it('recognises prioritised photos before it hashes more', async () => {
    const { queue, analyzer, database, changes } = await openQueue(
      buildPhotos(range(60).map(String)),
    );
    jest.spyOn(Date, 'now').mockReturnValue(0);
    changes.subscribe(() => void prioritizeRecognition(database, ['7']));
    let hashedCount = 0;
    runDuringNextAnalysis(analyzer, () => (hashedCount = analyzer.hashedIds.length));
    jest.spyOn(changes, 'publishThrottled').mockImplementation(changes.publish);

    await queue.runUntilIdle();

    expect(analyzer.analyzedIds[0]).toBe('7');
    expect(hashedCount).toBe(50);
  });

  it('recognises videos and screenshots without a hash pass', async () => {
    const { queue, analyzer } = await openQueue([
      buildAsset({ id: 'video', mediaType: 'video' }),
      buildAsset({ id: 'screenshot', isScreenshot: true }),
    ]);

    await queue.runUntilIdle();

    expect(analyzer.hashedIds).toEqual([]);
    expect(analyzer.analyzedIds.sort()).toEqual(['screenshot', 'video']);
  });
});

describe('batches', () => {
  it('are saved after 50 assets', async () => {
    const { queue, analyzer, getProgress } = await openQueue(buildPhotos(range(60).map(String)));
    jest.spyOn(Date, 'now').mockReturnValue(0);
    const doneCounts = new Set<number>();
    jest.spyOn(analyzer, 'analyze').mockImplementation(async (assetId) => {
      doneCounts.add((await getProgress()).doneCount);
      return buildObservations(drawNoise(assetId), {});
    });

    await queue.runUntilIdle();

    expect([...doneCounts]).toEqual([0, 50]);
  });

  it('are saved early when the analyser is slow', async () => {
    const { queue, analyzer, getProgress } = await openQueue(PHOTOS);
    const getTime = jest.spyOn(Date, 'now').mockReturnValue(0);
    let doneCount = 0;
    runDuringNextAnalysis(analyzer, () => getTime.mockReturnValue(2000));
    runDuringNextAnalysis(analyzer, async () => ({ doneCount } = await getProgress()));

    await queue.runUntilIdle();

    expect(doneCount).toBe(1);
  });
});

describe('analyzeFirst', () => {
  it('runs before the rest of the running batch', async () => {
    const { queue, analyzer } = await openQueue(buildPhotos(['a', 'b', 'c', 'd']));
    runDuringNextAnalysis(analyzer, () => void queue.analyzeFirst(['d', 'c'], signal));

    await queue.runUntilIdle();

    expect(analyzer.analyzedIds).toEqual(['a', 'd', 'c', 'b']);
  });

  it('works while the queue is paused', async () => {
    const { queue, analyzer } = await openQueue(PHOTOS);
    await queue.setPaused(true);

    await queue.analyzeFirst(['b'], signal);

    expect(analyzer.analyzedIds).toEqual(['b']);
  });

  it('analyses an asset once when two requests name it', async () => {
    const { queue, analyzer } = await openQueue(PHOTOS);

    await Promise.all([queue.analyzeFirst(['b'], signal), queue.analyzeFirst(['b'], signal)]);

    expect(analyzer.analyzedIds).toEqual(['b']);
  });

  it('counts finished and unknown assets in its progress', async () => {
    const { queue } = await openQueue(PHOTOS);
    await queue.analyzeFirst(['a'], signal);
    const onProgress = jest.fn();

    await queue.analyzeFirst(['a', 'b', 'c', 'unknown'], signal, onProgress);

    expect(onProgress.mock.calls).toEqual([[3], [4]]);
  });

  it('rejects and analyses no more once aborted', async () => {
    const { queue, analyzer } = await openQueue(PHOTOS);
    const controller = new AbortController();
    runDuringNextAnalysis(analyzer, () => controller.abort());

    await expect(queue.analyzeFirst(['a', 'b'], controller.signal)).rejects.toThrow('aborted');

    expect(analyzer.analyzedIds).toEqual(['a']);
  });

  it('rejects when the queue stops', async () => {
    const { queue } = await openQueue(PHOTOS);
    const request = queue.analyzeFirst(['a'], signal);

    await queue.stop();

    await expect(request).rejects.toThrow('aborted');
  });
});

describe('pausing', () => {
  it('stops after the current asset', async () => {
    const { queue, analyzer, getProgress } = await openQueue(PHOTOS);
    runDuringNextAnalysis(analyzer, () => queue.setPaused(true));

    await queue.runUntilIdle();

    expect(await getProgress()).toMatchObject({ doneCount: 1, remainingCount: 2, isPaused: true });
  });

  it('survives a relaunch', async () => {
    const context = await openQueue(PHOTOS);
    await context.queue.setPaused(true);

    await createAnalysisQueue(context).runUntilIdle();

    expect(context.analyzer.hashedIds).toEqual([]);
  });

  it('waits while the app is in the background', async () => {
    const { queue, analyzer, scheduler } = await openQueue(PHOTOS);
    scheduler.setPaused('background', true);

    const run = queue.runUntilIdle();
    await delay(20);
    expect(analyzer.hashedIds).toEqual([]);

    scheduler.setPaused('background', false);
    await run;
    expect(analyzer.hashedIds).toEqual(['a', 'b', 'c']);
  });
});

describe('skipped assets', () => {
  it('records one failure among 50 and does not retry it', async () => {
    const { queue, analyzer, getProgress } = await openQueue(buildPhotos(range(50).map(String)));
    analyzer.setAsset('7', { failure: 'undecodable' });

    await queue.runUntilIdle();
    await queue.runUntilIdle();

    expect(await getProgress()).toMatchObject({ doneCount: 49, failedCount: 1, remainingCount: 0 });
    expect(analyzer.hashedIds).toHaveLength(50);
  });

  it('counts a cloud-only photo apart from failures', async () => {
    const { queue, analyzer, getProgress } = await openQueue(PHOTOS);
    analyzer.setAsset('b', { failure: 'cloudOnly' });

    await queue.runUntilIdle();

    expect(await getProgress()).toMatchObject({ doneCount: 2, cloudOnlyCount: 1, failedCount: 0 });
  });

  it('has no analysis for a photo that fails after its hash pass', async () => {
    const { queue, analyzer, database } = await openQueue(PHOTOS);
    runDuringNextAnalysis(analyzer, () => analyzer.setAsset('a', { failure: 'undecodable' }));

    await queue.runUntilIdle();

    expect(await getAssetAnalysis(database, 'a')).toBeNull();
  });

  it('analyses only the skipped photos on a retry', async () => {
    const { queue, analyzer } = await openQueue(PHOTOS);
    analyzer.setAsset('a', { failure: 'cloudOnly' });
    await queue.runUntilIdle();
    analyzer.setAsset('a', {});

    await queue.retrySkipped();
    await queue.runUntilIdle();

    expect(analyzer.analyzedIds).toEqual(['b', 'c', 'a']);
  });
});
