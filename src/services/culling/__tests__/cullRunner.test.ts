import { getCullRun } from '@/database/culling/cullRunRepository';
import { getPeriodSummary, getPhotoDayCounts } from '@/database/culling/periodRepository';
import { getPeriod } from '@/domain/culling/period';
import { openRuntime, type Runtime } from '@/services/runtime';
import type { TestServices } from '@test/createTestServices';
import { FakeAnalyzer } from '@test/fakes/analysis/FakeAnalyzer';
import {
  buildShotAsset,
  createShotServices,
  type Shot,
} from '@test/fakes/culling/createShotServices';

const FIRST_DAY = getPeriod('day', '2026-05-01', 0);
const SECOND_DAY = getPeriod('day', '2026-05-02', 0);

const SHOTS: Shot[] = [
  { id: 'morning', time: '2026-05-01T09:00' },
  { id: 'evening', time: '2026-05-01T19:00' },
  { id: 'screenshot', time: '2026-05-01T20:00', asset: { isScreenshot: true } },
  { id: 'nextDay', time: '2026-05-02T09:00' },
  { id: 'video', time: '2026-05-03T09:00', asset: { mediaType: 'video', duration: 5 } },
];

let services: TestServices;
let runtime: Runtime;

beforeEach(async () => {
  services = createShotServices(SHOTS);
  runtime = await openRuntime(services);
  await runtime.librarySync.requestSync();
});

afterEach(() => runtime.close());

async function cullFirstDay(): Promise<void> {
  await runtime.cullRunner.requestRun(FIRST_DAY);
  await runtime.cullRunner.runUntilIdle();
}

function runDuringAnalysis(assetId: string, action: () => unknown): void {
  const analyze = FakeAnalyzer.prototype.analyze.bind(services.analyzer);
  const spy = jest.spyOn(services.analyzer, 'analyze').mockImplementation(async (id) => {
    if (id === assetId) {
      spy.mockRestore();
      await action();
    }
    return analyze(id);
  });
}

describe('cullRunner', () => {
  it('analyses only the photos of the period', async () => {
    await cullFirstDay();

    expect(services.analyzer.analyzedIds).toEqual(['morning', 'evening']);
  });

  it('ends as done although a photo cannot be decoded', async () => {
    services.analyzer.setAsset('morning', { failure: 'undecodable' });

    await cullFirstDay();

    expect(await getPeriodSummary(runtime.database, FIRST_DAY)).toMatchObject({
      run: { status: 'done', progress: 1 },
      failedCount: 1,
      changedCount: 0,
    });
  });

  it('keeps a second period queued while the first one runs', async () => {
    const statuses: unknown[] = [];
    runDuringAnalysis('morning', async () => {
      await runtime.cullRunner.requestRun(SECOND_DAY);
      statuses.push((await getCullRun(runtime.database, FIRST_DAY))?.status);
      statuses.push((await getCullRun(runtime.database, SECOND_DAY))?.status);
    });

    await cullFirstDay();

    expect(statuses).toEqual(['running', 'queued']);
  });

  it('saves the progress of a cancelled run', async () => {
    runDuringAnalysis('evening', () => runtime.cullRunner.cancelRun(FIRST_DAY));

    await cullFirstDay();

    expect(await getCullRun(runtime.database, FIRST_DAY)).toMatchObject({
      status: 'cancelled',
      progress: 0.5,
    });
  });

  it('runs a queued period after a cancellation', async () => {
    runDuringAnalysis('morning', async () => {
      await runtime.cullRunner.requestRun(SECOND_DAY);
      await runtime.cullRunner.cancelRun(FIRST_DAY);
    });

    await cullFirstDay();

    expect(services.analyzer.analyzedIds).toEqual(['morning', 'nextDay']);
  });

  it('marks a run failed when its results cannot be saved', async () => {
    await runtime.database.executeScript(`CREATE TRIGGER fail_insert BEFORE INSERT ON asset_analyses
      BEGIN SELECT raise(ABORT, 'disk is full'); END`);

    await cullFirstDay();

    expect(await getCullRun(runtime.database, FIRST_DAY)).toMatchObject({ status: 'failed' });
  });

  it('finishes an interrupted run at the next launch, without repeating work', async () => {
    runDuringAnalysis('morning', () => void runtime.stopWorkflows());
    await cullFirstDay();
    await runtime.close();
    runtime = await openRuntime(services);
    expect(await getCullRun(runtime.database, FIRST_DAY)).toMatchObject({ status: 'running' });

    await runtime.cullRunner.runUntilIdle();

    expect(await getCullRun(runtime.database, FIRST_DAY)).toMatchObject({ status: 'done' });
    expect(services.analyzer.analyzedIds).toEqual(['morning', 'evening']);
  });

  it('includes a photo that arrives during the run', async () => {
    runDuringAnalysis('morning', () => {
      services.photoLibrary.putAssets([buildShotAsset({ id: 'new', time: '2026-05-01T12:00' })]);
      return runtime.librarySync.requestSync();
    });

    await cullFirstDay();

    expect(services.analyzer.analyzedIds).toEqual(['morning', 'evening', 'new']);
  });
});

describe('getPhotoDayCounts', () => {
  it('leaves out videos and screenshots', async () => {
    expect(await getPhotoDayCounts(runtime.database)).toEqual([
      { day: '2026-05-02', count: 1 },
      { day: '2026-05-01', count: 2 },
    ]);
  });
});
