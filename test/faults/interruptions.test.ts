import { getPendingAssets } from '@/database/deletion/deletionRepository';
import { sql } from '@/database/sql';
import type { Services } from '@/platform/Services';
import { queueAssets, setAssetsReviewed } from '@/services/assetDecisions';
import { deletePendingAssets } from '@/services/deletion/assetDeletion';
import type { Runtime } from '@/services/runtime';

import { createTestServices, type TestServices } from '../createTestServices';
import { buildHourlyAssets } from '../indexQueries';
import { syncLibrary } from '../syncLibrary';
import { findDriftedTables } from './findDriftedTables';
import { analyzeLibrary, launchRuntime, readIndex } from './launchRuntime';
import { LibraryModel } from './LibraryModel';
import { runWithKill } from './runWithKill';

interface Scenario {
  createServices(): Promise<TestServices>;
  runOperation(runtime: Runtime): Promise<unknown>;
  /** What the relaunched app does; by default `runOperation` again. */
  runRecovery?(runtime: Runtime): Promise<unknown>;
}

async function readOutcome(runtime: Runtime, { photoLibrary }: TestServices): Promise<unknown> {
  return {
    index: await readIndex(runtime),
    libraryIds: await photoLibrary.listAssetIds(),
    schema: await runtime.database.getAll(sql`SELECT name FROM sqlite_schema`),
    searchTerms: await runtime.database.getAll(sql`SELECT * FROM search_postings`),
    driftedTables: await findDriftedTables(runtime.database),
  };
}

/** Kills `runOperation` before each of its writes in turn, and compares the recovery with an uninterrupted run. */
async function expectRecoveryAtEachWrite({
  createServices,
  runOperation,
  runRecovery = runOperation,
}: Scenario): Promise<void> {
  const launchAndRunOperation = async (services: Services): Promise<unknown> =>
    runOperation(await launchRuntime(services));
  async function relaunchAndRecover(services: TestServices): Promise<unknown> {
    const runtime = await launchRuntime(services);
    expect(await findDriftedTables(runtime.database)).toEqual([]);
    await runRecovery(runtime);
    return readOutcome(runtime, services);
  }

  const outcomes: unknown[] = [];
  for (let wasKilled = true; wasKilled;) {
    const services = await createServices();
    wasKilled = await runWithKill(services, outcomes.length, launchAndRunOperation);
    outcomes.push(await relaunchAndRecover(services));
  }

  const uninterruptedOutcome = outcomes.pop();
  expect(outcomes.length).toBeGreaterThan(2);
  expect(outcomes).toEqual(outcomes.map(() => uninterruptedOutcome));
}

/** Five indexed photos, of which a, b and c are pending and c and d are reviewed. */
async function createUsedLibrary(platform: 'ios' | 'android'): Promise<LibraryModel> {
  const model = new LibraryModel(platform, ['a', 'b', 'c', 'd', 'e']);
  const runtime = await launchRuntime(model.services);
  await syncLibrary(runtime);
  await queueAssets(runtime, ['a', 'b', 'c'], 'manual');
  await setAssetsReviewed(runtime, ['c', 'd'], true);
  return model;
}

async function deleteAllPending(runtime: Runtime): Promise<void> {
  const pendingIds = (await getPendingAssets(runtime.database)).map(({ id }) => id);
  await deletePendingAssets(runtime, pendingIds);
}

describe('recovery from a kill at any write', () => {
  it('completes the migrations and a first sync of two pages', async () => {
    await expectRecoveryAtEachWrite({
      createServices: async () => createTestServices({ assets: buildHourlyAssets(101) }),
      runOperation: syncLibrary,
    });
  });

  it('completes analysis, grouping and search indexing', async () => {
    await expectRecoveryAtEachWrite({
      createServices: async () => (await createUsedLibrary('ios')).services,
      runOperation: analyzeLibrary,
    });
  });

  describe.each(['ios', 'android'] as const)('on %s', (platform) => {
    it('completes a sync of changes made by other apps', async () => {
      await expectRecoveryAtEachWrite({
        async createServices() {
          const model = await createUsedLibrary(platform);
          model.removePhotos(['a']);
          model.editPhoto('b');
          model.createPhoto('c');
          model.createPhoto('f');
          return model.services;
        },
        runOperation: syncLibrary,
      });
    });

    it('completes the syncs that narrow and restore access', async () => {
      let model: LibraryModel;
      async function syncUnderFullAccess(runtime: Runtime): Promise<void> {
        model.setSelection(null);
        await syncLibrary(runtime);
      }

      await expectRecoveryAtEachWrite({
        createServices: async () => (model = await createUsedLibrary(platform)).services,
        async runOperation(runtime) {
          model.setSelection(['a']);
          await syncLibrary(runtime);
          await syncUnderFullAccess(runtime);
        },
        runRecovery: syncUnderFullAccess,
      });
    });

    it('leaves the rest of a deletion pending until it is confirmed again', async () => {
      await expectRecoveryAtEachWrite({
        createServices: async () => (await createUsedLibrary(platform)).services,
        runOperation: deleteAllPending,
        async runRecovery(runtime) {
          const deleteAssets = jest.spyOn(runtime.services.photoLibrary, 'deleteAssets');
          await syncLibrary(runtime);
          expect(deleteAssets).not.toHaveBeenCalled();
          await deleteAllPending(runtime);
        },
      });
    });
  });
});
