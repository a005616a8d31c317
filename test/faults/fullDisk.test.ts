import { classifyFailure } from '@/database/classifyFailure';
import { sql } from '@/database/sql';
import { queueAssets } from '@/services/assetDecisions';
import { deletePendingAssets } from '@/services/deletion/assetDeletion';
import type { Runtime } from '@/services/runtime';

import { buildAsset } from '../builders';
import { createTestServices, type TestServices } from '../createTestServices';
import { buildHourlyAssets, getIndexedIds } from '../indexQueries';
import { syncLibrary } from '../syncLibrary';
import { findDriftedTables } from './findDriftedTables';
import { launchRuntime } from './launchRuntime';

/** SQLite raises the limit to the current size, so the file cannot grow. */
const FORBID_GROWTH = 'PRAGMA max_page_count = 1';
const LIMIT_TO_PART_OF_SCHEMA = 'PRAGMA max_page_count = 20';
const ALLOW_GROWTH = 'PRAGMA max_page_count = 1000000';
const PENDING_IDS = ['photo-0', 'photo-1'];

async function launchWithPendingAssets(
  assetCount: number,
): Promise<Runtime & { services: TestServices }> {
  const services = createTestServices({ assets: buildHourlyAssets(assetCount) });
  const runtime = await launchRuntime(services);
  await syncLibrary(runtime);
  await queueAssets(runtime, PENDING_IDS, 'manual');
  return { ...runtime, services };
}

/** When even the write-ahead log cannot grow, every change fails, which no page limit reproduces. */
async function forbidWrites({ database }: Runtime): Promise<void> {
  for (const table of ['assets', 'pending_items', 'stored_values']) {
    for (const event of ['INSERT', 'UPDATE', 'DELETE']) {
      await database.executeScript(`CREATE TEMP TRIGGER forbid_${event}_${table} AFTER ${event} ON ${table}
        BEGIN SELECT RAISE(ROLLBACK, 'database or disk is full'); END`);
    }
  }
}

describe('when the database cannot grow', () => {
  it('a first launch fails as a full disk', async () => {
    const services = createTestServices();
    await (await services.openDatabase()).execAsync(LIMIT_TO_PART_OF_SCHEMA);

    expect(await launchRuntime(services).catch(classifyFailure)).toBe('diskFull');
  });

  it('a failed first launch succeeds once there is space', async () => {
    const services = createTestServices();
    const connection = await services.openDatabase();
    await connection.execAsync(LIMIT_TO_PART_OF_SCHEMA);
    await expect(launchRuntime(services)).rejects.toThrow('disk is full');

    await connection.execAsync(ALLOW_GROWTH);

    expect(await getIndexedIds(await launchRuntime(services))).toEqual([]);
  });

  it('a sync reports a full disk and leaves the index unchanged', async () => {
    const runtime = await launchWithPendingAssets(3);
    await runtime.database.executeScript(FORBID_GROWTH);
    runtime.services.photoLibrary.putAssets(buildHourlyAssets(500));

    expect(await syncLibrary(runtime).catch(classifyFailure)).toBe('diskFull');
    expect(await getIndexedIds(runtime)).toHaveLength(3);
  });

  it('a failed sync completes once there is space', async () => {
    const runtime = await launchWithPendingAssets(3);
    await runtime.database.executeScript(FORBID_GROWTH);
    runtime.services.photoLibrary.putAssets(buildHourlyAssets(500));
    await expect(syncLibrary(runtime)).rejects.toThrow('disk is full');

    await runtime.database.executeScript(ALLOW_GROWTH);
    await syncLibrary(runtime);

    expect(await getIndexedIds(runtime)).toHaveLength(500);
    expect(await findDriftedTables(runtime.database)).toEqual([]);
  });

  it('a failed save reports a full disk and keeps earlier decisions', async () => {
    const runtime = await launchWithPendingAssets(500);
    await runtime.database.executeScript(FORBID_GROWTH);

    const saving = queueAssets(runtime, await getIndexedIds(runtime), 'manual');

    expect(await saving.catch(classifyFailure)).toBe('diskFull');
    expect(await getIndexedIds(runtime, { isPending: true })).toEqual(PENDING_IDS);
  });

  it('analysis stops without marking any photo as failed', async () => {
    const runtime = await launchWithPendingAssets(60);
    await runtime.database.executeScript(FORBID_GROWTH);

    expect(await runtime.analysisQueue.runUntilIdle().catch(classifyFailure)).toBe('diskFull');

    expect(
      await runtime.database.getAll(sql`SELECT 1 FROM asset_analyses WHERE status = 'failed'`),
    ).toEqual([]);
  });
});

describe('when no change can be saved', () => {
  it('the app still launches and lists what is pending', async () => {
    const runtime = await launchWithPendingAssets(3);
    await forbidWrites(runtime);

    const relaunched = await launchRuntime(runtime.services);
    await syncLibrary(relaunched);

    expect(await getIndexedIds(relaunched, { isPending: true })).toEqual(PENDING_IDS);
  });

  it('an unchanged limited selection still passes the permission gate', async () => {
    const runtime = await launchWithPendingAssets(3);
    runtime.services.photoLibrary.setAccess('limited', PENDING_IDS);
    await syncLibrary(runtime);
    await forbidWrites(runtime);

    const relaunched = await launchRuntime(runtime.services);
    await syncLibrary(relaunched);

    expect(relaunched.librarySync.status.getState().isSelectionApplied).toBe(true);
  });

  it('pending assets are still deleted, and the result says so', async () => {
    const runtime = await launchWithPendingAssets(3);
    await forbidWrites(runtime);

    const result = await deletePendingAssets(runtime, PENDING_IDS);

    expect(await runtime.services.photoLibrary.listAssetIds()).toEqual(['photo-2']);
    expect(result).toMatchObject({ isComplete: true, deleted: { assetIds: PENDING_IDS } });
    expect(classifyFailure(result?.saveError)).toBe('diskFull');
  });

  it('a reused id is still not deleted', async () => {
    const runtime = await launchWithPendingAssets(3);
    await forbidWrites(runtime);
    runtime.services.photoLibrary.putAssets([buildAsset({ id: 'photo-0', capturedAt: 1e12 })]);

    await deletePendingAssets(runtime, PENDING_IDS);

    expect(runtime.services.photoLibrary.deletionRequests).toEqual([['photo-1']]);
  });
});
