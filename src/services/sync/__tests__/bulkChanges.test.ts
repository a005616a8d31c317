import { getLibraryTotals } from '@/database/assetTotalsRepository';
import { sql } from '@/database/sql';
import { findDriftedTables } from '@test/faults/findDriftedTables';
import { buildHourlyAssets, getIndexedIds } from '@test/indexQueries';
import { openSyncedContext, type SyncedContext } from '@test/openSyncedContext';

import { queueAssets, setAssetsReviewed } from '../../assetDecisions';

const ASSETS = buildHourlyAssets(1100);
const ASSET_IDS = ASSETS.map(({ id }) => id);

async function limitAccess(context: SyncedContext, selectedIds: string[]): Promise<void> {
  context.services.photoLibrary.setAccess('limited', selectedIds);
  await context.librarySync.requestSync();
}

describe('limited access to a few of over 1,000 assets', () => {
  it('lists only the selection as soon as it is applied', async () => {
    const context = await openSyncedContext({ assets: ASSETS });
    jest.spyOn(context.services.photoLibrary, 'getAssets').mockRejectedValue(new Error());

    await limitAccess(context, ['photo-1', 'photo-500']);

    expect(await getIndexedIds(context)).toEqual(['photo-1', 'photo-500']);
  });

  it('counts only the selection in every derived table', async () => {
    const context = await openSyncedContext({ assets: ASSETS });

    await limitAccess(context, ['photo-1', 'photo-500']);

    expect(await findDriftedTables(context.database)).toEqual([]);
  });

  it('has pending and reviewed marks intact once full access is restored', async () => {
    const context = await openSyncedContext({ assets: ASSETS });
    await queueAssets(context, ['photo-50'], 'manual');
    await setAssetsReviewed(context, ['photo-60'], true);
    await limitAccess(context, ['photo-1']);
    context.services.photoLibrary.setAccess('all');

    await context.librarySync.requestSync();

    expect(await getIndexedIds(context, { isPending: true })).toEqual(['photo-50']);
    expect(await getIndexedIds(context, { isReviewed: true })).toEqual(['photo-60']);
  });
});

describe.each(['ios', 'android'] as const)('a deletion of 600 assets on %s', (platform) => {
  it('removes them all', async () => {
    const context = await openSyncedContext({ platform, assets: ASSETS });
    context.services.photoLibrary.removeAssets(ASSET_IDS.slice(0, 600));

    await context.librarySync.requestSync();

    expect(await context.database.getAll(sql`SELECT 1 FROM assets`)).toHaveLength(500);
  });

  it('lets screens read between two batches', async () => {
    const context = await openSyncedContext({ platform, assets: ASSETS });
    const assetCounts: number[] = [];
    jest.spyOn(context.scheduler, 'waitForIdle').mockImplementation(async () => {
      assetCounts.push((await getLibraryTotals(context.database)).assetCount);
    });
    context.services.photoLibrary.removeAssets(ASSET_IDS.slice(0, 600));

    await context.librarySync.requestSync();

    expect(assetCounts).toEqual([850, 600]);
  });

  it('keeps the review mark of an asset that is restored before its batch', async () => {
    const context = await openSyncedContext({ platform, assets: ASSETS });
    const { photoLibrary } = context.services;
    await setAssetsReviewed(context, ['photo-599'], true);
    jest
      .spyOn(context.scheduler, 'waitForIdle')
      .mockImplementationOnce(async () => photoLibrary.putAssets(ASSETS.slice(599, 600)));
    photoLibrary.removeAssets(ASSET_IDS.slice(0, 600));

    await context.librarySync.requestSync();

    expect(await getIndexedIds(context, { isReviewed: true })).toEqual(['photo-599']);
  });
});
