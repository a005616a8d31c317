import { getPendingAssets } from '@/database/deletion/deletionRepository';
import { sql } from '@/database/sql';
import type { Services } from '@/platform/Services';
import { queueAssets, setAssetsReviewed } from '@/services/assetDecisions';
import { deletePendingAssets } from '@/services/deletion/assetDeletion';
import type { Runtime } from '@/services/runtime';

import { createTestServices, type TestServices } from '../createTestServices';
import { buildHourlyAssets } from '../indexQueries';
import { findDriftedTables } from './findDriftedTables';
import { analyzeLibrary, launchRuntime, readIndex, syncLibrary } from './launchRuntime';
import { LibraryModel } from './LibraryModel';
import { runWithKill } from './runWithKill';

interface Scenario {
  arrange(): Promise<TestServices>;
  act(runtime: Runtime): Promise<unknown>;
  /** What the relaunched app does; by default `act` again. */
  recover?(runtime: Runtime): Promise<unknown>;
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

/** Kills `act` before each of its writes in turn, and compares the recovery with a whole run. */
async function expectRecoveryAtEachWrite({ arrange, act, recover = act }: Scenario): Promise<void> {
  const launchAndAct = async (services: Services): Promise<unknown> =>
    act(await launchRuntime(services));
  async function relaunchAndRecover(services: TestServices): Promise<unknown> {
    const runtime = await launchRuntime(services);
    expect(await findDriftedTables(runtime.database)).toEqual([]);
    await recover(runtime);
    return readOutcome(runtime, services);
  }

  const outcomes: unknown[] = [];
  for (let wasKilled = true; wasKilled;) {
    const services = await arrange();
    wasKilled = await runWithKill(services, outcomes.length, launchAndAct);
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

describe('a kill at any write', () => {
  it('of the migrations or a first sync of two pages changes no outcome', async () => {
    await expectRecoveryAtEachWrite({
      arrange: async () => createTestServices({ assets: buildHourlyAssets(101) }),
      act: syncLibrary,
    });
  });

  it('of analysis, grouping or search indexing changes no outcome', async () => {
    await expectRecoveryAtEachWrite({
      arrange: async () => (await createUsedLibrary('ios')).services,
      act: analyzeLibrary,
    });
  });

  describe.each(['ios', 'android'] as const)('on %s', (platform) => {
    it('of a sync of outside changes changes no outcome', async () => {
      await expectRecoveryAtEachWrite({
        async arrange() {
          const model = await createUsedLibrary(platform);
          model.removePhotos(['a']);
          model.editPhoto('b');
          model.createPhoto('c');
          model.createPhoto('f');
          return model.services;
        },
        act: syncLibrary,
      });
    });

    it('of syncs that narrow and restore access changes no outcome', async () => {
      let model: LibraryModel;
      async function syncUnderFullAccess(runtime: Runtime): Promise<void> {
        model.setSelection(null);
        await syncLibrary(runtime);
      }

      await expectRecoveryAtEachWrite({
        arrange: async () => (model = await createUsedLibrary(platform)).services,
        async act(runtime) {
          model.setSelection(['a']);
          await syncLibrary(runtime);
          await syncUnderFullAccess(runtime);
        },
        recover: syncUnderFullAccess,
      });
    });

    it('of a deletion leaves the rest pending until it is confirmed again', async () => {
      await expectRecoveryAtEachWrite({
        arrange: async () => (await createUsedLibrary(platform)).services,
        act: deleteAllPending,
        async recover(runtime) {
          const deleteAssets = jest.spyOn(runtime.services.photoLibrary, 'deleteAssets');
          await syncLibrary(runtime);
          expect(deleteAssets).not.toHaveBeenCalled();
          await deleteAllPending(runtime);
        },
      });
    });
  });
});
