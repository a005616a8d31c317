import { getLibraryTotals } from '@/database/assetTotalsRepository';
import { buildHourlyAssets, getIndexedIds } from '@test/indexQueries';
import { openSyncedContext, type SyncedContext } from '@test/openSyncedContext';

import { queueAssets, setAssetsReviewed } from '../../assetDecisions';

const SELECTED_IDS = ['photo-0', 'photo-1', 'photo-2', 'photo-3', 'photo-4'];

/** 100 assets, of which one is pending and one reviewed, both outside the selection of 5. */
async function openLimitedContext(): Promise<SyncedContext> {
  const context = await openSyncedContext({ assets: buildHourlyAssets(100) });
  await queueAssets(context, ['photo-50'], 'manual');
  await setAssetsReviewed(context, ['photo-60'], true);
  context.services.photoLibrary.setAccess('limited', SELECTED_IDS);
  await context.librarySync.requestSync();
  return context;
}

describe('sync under limited access', () => {
  it('hides the assets outside the selection', async () => {
    expect(await getIndexedIds(await openLimitedContext())).toEqual(SELECTED_IDS);
  });

  it('leaves hidden assets out of the totals', async () => {
    const { database } = await openLimitedContext();

    expect(await getLibraryTotals(database)).toMatchObject({ assetCount: 5, reviewedCount: 0 });
  });

  it('applies the selection when the sync restarts before its stop has settled', async () => {
    const { librarySync } = await openLimitedContext();
    librarySync.start();

    const stopping = librarySync.stop();
    librarySync.start();
    await stopping;

    expect(librarySync.status.getState().isSelectionApplied).toBe(true);
  });

  it('follows a change of the selection', async () => {
    const context = await openLimitedContext();
    context.services.photoLibrary.setAccess('limited', ['photo-4', 'photo-50']);

    await context.librarySync.requestSync();

    expect(await getIndexedIds(context)).toEqual(['photo-4', 'photo-50']);
  });

  it('has pending and reviewed marks intact once full access is restored', async () => {
    const context = await openLimitedContext();
    context.services.photoLibrary.setAccess('all');

    await context.librarySync.requestSync();

    expect(await getIndexedIds(context, { isPending: true })).toEqual(['photo-50']);
    expect(await getIndexedIds(context, { isReviewed: true })).toEqual(['photo-60']);
  });

  it('removes nothing when access is reduced during a full scan', async () => {
    const context = await openLimitedContext();
    const { photoLibrary } = context.services;
    photoLibrary.setAccess('all');
    jest.spyOn(photoLibrary, 'listAssetIds').mockImplementationOnce(async () => {
      photoLibrary.setAccess('limited', SELECTED_IDS);
      return SELECTED_IDS;
    });
    await context.librarySync.requestSync();

    photoLibrary.setAccess('all');
    await context.librarySync.requestSync();

    expect(await getIndexedIds(context, { isPending: true })).toEqual(['photo-50']);
  });
});

it('leaves the index untouched when access is denied', async () => {
  const context = await openSyncedContext({ assets: buildHourlyAssets(2) });
  context.services.photoLibrary.setAccess('denied');

  await context.librarySync.requestSync();

  expect(await getIndexedIds(context)).toEqual(['photo-0', 'photo-1']);
});
