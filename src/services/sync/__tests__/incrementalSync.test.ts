import fc from 'fast-check';

import { getLibraryTotals } from '@/database/assetTotalsRepository';
import { buildAsset, parseLocalTime } from '@test/builders';
import {
  buildHourlyAssets,
  countAssetWrites,
  getIndexedAssets,
  getIndexedIds,
} from '@test/indexQueries';
import { openSyncedContext, type SyncedContext } from '@test/openSyncedContext';

import { queueAssets, setAssetsReviewed } from '../../assetDecisions';
import { createLibrarySync } from '../librarySync';

const PHOTO = buildAsset({ id: 'photo' });
const LATER_TIME = parseLocalTime('2026-06-01T12:00');

function waitForChange({ changes }: SyncedContext): Promise<unknown> {
  return new Promise((resolve) =>
    changes.subscribe((topics) => topics.includes('assets') && resolve(topics)),
  );
}

describe.each(['ios', 'android'] as const)('a later sync on %s', (platform) => {
  it('lists nothing on a launch with no change', async () => {
    const context = await openSyncedContext({ platform, assets: [PHOTO] });
    const listAssets = jest.spyOn(context.services.photoLibrary, 'listAssets');
    const listAssetIds = jest.spyOn(context.services.photoLibrary, 'listAssetIds');

    await createLibrarySync(context).requestSync();

    expect(listAssets).not.toHaveBeenCalled();
    expect(listAssetIds).not.toHaveBeenCalled();
  });

  it('writes no unchanged row when an expired history forces a full scan', async () => {
    const undatedAsset = buildAsset({ capturedAt: 0, modifiedAt: null, addedAt: null });
    const context = await openSyncedContext({ platform, assets: [PHOTO, undatedAsset] });
    jest.spyOn(context.services.photoLibrary, 'getChanges').mockResolvedValue(null);

    expect(await countAssetWrites(context, context.librarySync.requestSync)).toBe(0);
  });

  it('follows a deletion and an insertion that leave the count unchanged', async () => {
    const context = await openSyncedContext({ platform, assets: [PHOTO] });
    context.services.photoLibrary.removeAssets(['photo']);
    context.services.photoLibrary.putAssets([buildAsset({ id: 'new' })]);

    await context.librarySync.requestSync();

    expect(await getIndexedIds(context)).toEqual(['new']);
  });

  it('runs on a change event once started', async () => {
    const context = await openSyncedContext({ platform });
    context.librarySync.start();
    await context.librarySync.requestSync();

    context.services.photoLibrary.putAssets([PHOTO]);
    await waitForChange(context);
    await context.librarySync.stop();

    expect(await getIndexedIds(context)).toEqual(['photo']);
  });

  it('ignores change events once stopped', async () => {
    const { librarySync, services } = await openSyncedContext({ platform });
    librarySync.start();
    await librarySync.stop();
    const getAccess = jest.spyOn(services.photoLibrary, 'getAccess');

    services.photoLibrary.putAssets([PHOTO]);

    expect(getAccess).not.toHaveBeenCalled();
  });

  it('reads the size again and keeps the pending entry after an edit', async () => {
    const context = await openSyncedContext({ platform, assets: [PHOTO] });
    await queueAssets(context, ['photo'], 'manual');
    context.services.photoLibrary.putAssets([{ ...PHOTO, modifiedAt: LATER_TIME, fileSize: 5 }]);

    await context.librarySync.requestSync();

    expect(await getIndexedAssets(context)).toMatchObject([{ fileSize: 5, isPending: true }]);
  });

  it('reads a location that changed without a new modification time', async () => {
    const context = await openSyncedContext({ platform, assets: [PHOTO] });
    context.services.photoLibrary.putAssets([{ ...PHOTO, lat: 35, lon: 135 }]);

    await context.librarySync.requestSync();

    expect(await getIndexedAssets(context)).toMatchObject([{ lat: 35, lon: 135 }]);
  });

  it('keeps the review mark of a photo whose date was corrected', async () => {
    const context = await openSyncedContext({ platform, assets: [PHOTO] });
    await setAssetsReviewed(context, ['photo'], true);
    context.services.photoLibrary.putAssets([{ ...PHOTO, capturedAt: LATER_TIME }]);

    await context.librarySync.requestSync();

    expect(await getIndexedIds(context, { isReviewed: true })).toEqual(['photo']);
  });

  it('drops the pending entry of an id that now has another capture time', async () => {
    const context = await openSyncedContext({ platform, assets: [PHOTO] });
    await queueAssets(context, ['photo'], 'manual');
    context.services.photoLibrary.putAssets([{ ...PHOTO, capturedAt: LATER_TIME }]);

    await context.librarySync.requestSync();

    expect(await getIndexedAssets(context)).toMatchObject([{ isPending: false }]);
  });

  it('removes nothing when a full scan is interrupted', async () => {
    const context = await openSyncedContext({ platform, assets: buildHourlyAssets(150) });
    const { photoLibrary } = context.services;
    const firstPage = await photoLibrary.listAssets(null, 100);
    jest.spyOn(photoLibrary, 'getChanges').mockResolvedValue(null);
    jest
      .spyOn(photoLibrary, 'listAssets')
      .mockResolvedValueOnce(firstPage)
      .mockRejectedValue(new Error());

    await context.librarySync.requestSync();

    expect(await getIndexedIds(context)).toHaveLength(150);
  });

  it('matches the library after any sequence of edits and access changes', async () => {
    const id = fc.constantFrom('a', 'b', 'c', 'd', 'e');
    const step = fc.record({
      putIds: fc.uniqueArray(id),
      removedIds: fc.uniqueArray(id),
      selectedIds: fc.option(fc.uniqueArray(id), { freq: 2 }),
    });
    const property = fc.asyncProperty(fc.array(step, { maxLength: 6 }), async (steps) => {
      const context = await openSyncedContext({ platform });
      const { photoLibrary } = context.services;
      for (const { putIds, removedIds, selectedIds } of steps) {
        photoLibrary.putAssets(putIds.map((putId) => buildAsset({ id: putId, fileSize: 10 })));
        photoLibrary.removeAssets(removedIds);
        photoLibrary.setAccess(selectedIds ? 'limited' : 'all', selectedIds ?? []);
        await context.librarySync.requestSync();

        const expectedIds = (await photoLibrary.listAssetIds()).sort();
        expect((await getIndexedIds(context)).sort()).toEqual(expectedIds);
        expect((await getLibraryTotals(context.database)).byteCount).toBe(expectedIds.length * 10);
      }
    });
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });
});
