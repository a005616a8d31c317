import fc from 'fast-check';

import { getFreedSpace } from '@/database/deletion/deletionRepository';
import { buildAsset } from '@test/builders';
import { buildHourlyAssets, getIndexedIds } from '@test/indexQueries';
import { openSyncedContext, type SyncedContext } from '@test/openSyncedContext';

import { queueAssets, restoreAssets } from '../../assetDecisions';
import { deletePendingAssets } from '../assetDeletion';

const PENDING_IDS = ['photo-0', 'photo-1'];

/** Three assets of 3 MB, of which the first two are pending. */
async function openPendingContext(): Promise<SyncedContext> {
  const context = await openSyncedContext({ assets: buildHourlyAssets(3) });
  await queueAssets(context, PENDING_IDS, 'manual');
  return context;
}

function getPendingIds(context: SyncedContext): Promise<string[]> {
  return getIndexedIds(context, { isPending: true });
}

describe('deletePendingAssets', () => {
  it('removes approved assets from the library and the index', async () => {
    const context = await openPendingContext();

    const result = await deletePendingAssets(context, PENDING_IDS);

    expect(result).toMatchObject({ isComplete: true, deleted: { assetIds: PENDING_IDS } });
    expect(await context.services.photoLibrary.listAssetIds()).toEqual(['photo-2']);
    expect(await getIndexedIds(context)).toEqual(['photo-2']);
  });

  it('keeps items pending when the system dialog is declined', async () => {
    const context = await openPendingContext();
    context.services.photoLibrary.answerDeletionRequest = async () => false;

    const result = await deletePendingAssets(context, PENDING_IDS);

    expect(result?.isComplete).toBe(false);
    expect(await getPendingIds(context)).toEqual(PENDING_IDS);
  });

  it('keeps an item pending when the call resolves but the asset still exists', async () => {
    const context = await openPendingContext();
    const { photoLibrary } = context.services;
    jest
      .spyOn(photoLibrary, 'deleteAssets')
      .mockImplementation(async () => photoLibrary.removeAssets(['photo-0']));

    const result = await deletePendingAssets(context, PENDING_IDS);

    expect(result).toMatchObject({ isComplete: false, deleted: { assetIds: ['photo-0'] } });
    expect(await getPendingIds(context)).toEqual(['photo-1']);
  });

  it('makes one request for a double tap', async () => {
    const context = await openPendingContext();

    await Promise.all([
      deletePendingAssets(context, PENDING_IDS),
      deletePendingAssets(context, PENDING_IDS),
    ]);

    expect(context.services.photoLibrary.deletionRequests).toEqual([PENDING_IDS]);
  });

  it('makes no request for an empty list', async () => {
    const context = await openPendingContext();

    await deletePendingAssets(context, []);

    expect(context.services.photoLibrary.deletionRequests).toEqual([]);
  });

  it('does not delete an asset that was queued after the confirmation opened', async () => {
    const context = await openPendingContext();
    await queueAssets(context, ['photo-2'], 'manual');

    await deletePendingAssets(context, PENDING_IDS);

    expect(await getPendingIds(context)).toEqual(['photo-2']);
  });

  it('does not delete an asset that was restored after the confirmation opened', async () => {
    const context = await openPendingContext();
    await restoreAssets(context, ['photo-0']);

    await deletePendingAssets(context, PENDING_IDS);

    expect(context.services.photoLibrary.deletionRequests).toEqual([['photo-1']]);
  });

  it('silently drops an asset that has already left the library', async () => {
    const context = await openPendingContext();
    context.services.photoLibrary.removeAssets(['photo-0']);

    const result = await deletePendingAssets(context, PENDING_IDS);

    expect(result?.isComplete).toBe(true);
    expect(context.services.photoLibrary.deletionRequests).toEqual([['photo-1']]);
    expect(await getPendingIds(context)).toEqual([]);
  });

  it('drops an id that now names an asset with another capture time', async () => {
    const context = await openPendingContext();
    context.services.photoLibrary.putAssets([buildAsset({ id: 'photo-0', capturedAt: 1e12 })]);

    await deletePendingAssets(context, PENDING_IDS);

    expect(context.services.photoLibrary.deletionRequests).toEqual([['photo-1']]);
    expect(await getPendingIds(context)).toEqual([]);
  });

  it('keeps the pending entry of an asset outside a limited selection', async () => {
    const context = await openPendingContext();
    context.services.photoLibrary.setAccess('limited', ['photo-1']);

    await deletePendingAssets(context, PENDING_IDS);
    context.services.photoLibrary.setAccess('all');
    await context.librarySync.requestSync();

    expect(await getPendingIds(context)).toEqual(['photo-0']);
  });

  it('keeps items pending when access is revoked during the system dialog', async () => {
    const context = await openPendingContext();
    context.services.photoLibrary.answerDeletionRequest = async () => {
      context.services.photoLibrary.setAccess('denied');
      return true;
    };

    await deletePendingAssets(context, PENDING_IDS);

    expect(await getPendingIds(context)).toEqual(PENDING_IDS);
  });

  it('makes no request when the library cannot be queried first', async () => {
    const context = await openPendingContext();
    jest.spyOn(context.services.photoLibrary, 'getAssets').mockRejectedValue(new Error());

    const result = await deletePendingAssets(context, PENDING_IDS);

    expect(result?.isComplete).toBe(false);
    expect(context.services.photoLibrary.deletionRequests).toEqual([]);
  });

  it('leaves 2,500 of 4,500 pending on Android when the second request is declined', async () => {
    const assets = buildHourlyAssets(4500);
    const ids = assets.map(({ id }) => id);
    const context = await openSyncedContext({ platform: 'android', assets });
    const { photoLibrary } = context.services;
    await queueAssets(context, ids, 'manual');
    photoLibrary.answerDeletionRequest = async () => photoLibrary.deletionRequests.length === 1;

    await deletePendingAssets(context, ids);

    expect(photoLibrary.deletionRequests.map(({ length }) => length)).toEqual([2000, 2000]);
    expect(await getPendingIds(context)).toHaveLength(2500);
  });

  it('does not delete an id that is reused while an earlier system dialog is open', async () => {
    const context = await openPendingContext();
    const { photoLibrary } = context.services;
    Object.assign(photoLibrary, { maxDeletionBatchSize: 1 });
    photoLibrary.answerDeletionRequest = async () => {
      photoLibrary.putAssets([buildAsset({ id: 'photo-1', capturedAt: 1e12 })]);
      return true;
    };

    await deletePendingAssets(context, PENDING_IDS);

    expect(photoLibrary.deletionRequests).toEqual([['photo-0']]);
  });

  it('accumulates the freed space over several deletions', async () => {
    const context = await openPendingContext();

    await deletePendingAssets(context, ['photo-0']);
    await deletePendingAssets(context, ['photo-1']);

    expect(await getFreedSpace(context.database)).toEqual({ assetCount: 2, byteCount: 6_000_000 });
  });

  it('deletes exactly the assets that are confirmed, pending, accessible and approved', async () => {
    const assets = buildHourlyAssets(6);
    const allIds = assets.map(({ id }) => id);
    const scenario = fc.record({
      platform: fc.constantFrom('ios', 'android'),
      pendingIds: fc.subarray(allIds),
      confirmedIds: fc.subarray(allIds),
      selectedIds: fc.option(fc.subarray(allIds), { freq: 2 }),
      isApproved: fc.boolean(),
    });
    const property = fc.asyncProperty(scenario, async (inputs) => {
      const context = await openSyncedContext({ platform: inputs.platform, assets });
      const { photoLibrary } = context.services;
      await queueAssets(context, inputs.pendingIds, 'manual');
      if (inputs.selectedIds) photoLibrary.setAccess('limited', inputs.selectedIds);
      photoLibrary.answerDeletionRequest = async () => inputs.isApproved;

      await deletePendingAssets(context, inputs.confirmedIds);
      photoLibrary.setAccess('all');
      await context.librarySync.requestSync();

      const expectedIds = inputs.pendingIds.filter(
        (id) =>
          inputs.isApproved &&
          inputs.confirmedIds.includes(id) &&
          (inputs.selectedIds ?? allIds).includes(id),
      );
      expect(allIds.filter((id) => !photoLibrary.findAsset(id))).toEqual(expectedIds);
      expect(await getPendingIds(context)).toEqual(
        inputs.pendingIds.filter((id) => !expectedIds.includes(id)),
      );
    });
    await fc.assert(property, { seed: 1, numRuns: 80 });
  });
});
