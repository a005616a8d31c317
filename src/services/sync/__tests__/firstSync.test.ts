import { getLibraryTotals } from '@/database/assetTotalsRepository';
import { buildAsset } from '@test/builders';
import type { FakeAsset } from '@test/fakes/FakePhotoLibrary';
import { createTestServices } from '@test/createTestServices';
import { buildHourlyAssets, getIndexedAssets, getIndexedIds } from '@test/indexQueries';
import { openSyncedContext, type SyncedContext } from '@test/openSyncedContext';

import { createWorkflowContext } from '../../createWorkflowContext';
import { createLibrarySync } from '../librarySync';

async function openUnsyncedContext(assets: FakeAsset[]): Promise<SyncedContext> {
  const context = await createWorkflowContext(createTestServices({ assets }));
  return { ...context, librarySync: createLibrarySync(context) };
}

/** Resolves once the first page is stored, with the scan held before its second page. */
function syncFirstPage({ librarySync, scheduler }: SyncedContext): Promise<void> {
  scheduler.setPaused('touch', true);
  return new Promise((resolve) => {
    librarySync.status.subscribe(({ isIndexReady }) => isIndexReady && resolve());
    void librarySync.requestSync();
  });
}

describe('the first sync', () => {
  it('stores the newest assets before it lists the rest', async () => {
    const context = await openUnsyncedContext(buildHourlyAssets(250));
    await syncFirstPage(context);

    expect(await getIndexedIds(context)).toEqual(buildHourlyAssets(100).map(({ id }) => id));
  });

  it('reports its progress', async () => {
    const context = await openUnsyncedContext(buildHourlyAssets(250));
    await syncFirstPage(context);

    expect(context.librarySync.status.getState()).toMatchObject({
      phase: 'listing',
      indexedCount: 100,
      totalCount: 250,
    });
  });

  it('stores the first page without waiting for its sizes', async () => {
    const context = await openUnsyncedContext(buildHourlyAssets(250));
    await syncFirstPage(context);

    expect(await getLibraryTotals(context.database)).toMatchObject({
      byteCount: 0,
      unsizedCount: 100,
    });
  });

  it('fills in the first sizes while the listing is still running', async () => {
    const context = await openUnsyncedContext(buildHourlyAssets(250));
    const { photoLibrary } = context.services;
    const firstPage = await photoLibrary.listAssets(null, 100);
    jest
      .spyOn(photoLibrary, 'listAssets')
      .mockResolvedValueOnce(firstPage)
      .mockReturnValue(new Promise(() => undefined));

    await new Promise<void>((resolve) => {
      context.changes.subscribe((topics) => topics.includes('assetDetails') && resolve());
      void context.librarySync.requestSync();
    });

    expect(await getLibraryTotals(context.database)).toMatchObject({
      assetCount: 100,
      unsizedCount: 0,
    });
  });

  it('ends idle and ready for an empty library', async () => {
    const { librarySync } = await openSyncedContext();

    expect(librarySync.status.getState()).toMatchObject({ phase: 'idle', isIndexReady: true });
  });

  it('resumes after the last stored page on the next launch', async () => {
    const context = await openUnsyncedContext(buildHourlyAssets(250));
    await syncFirstPage(context);
    await context.librarySync.stop();
    const listAssets = jest.spyOn(context.services.photoLibrary, 'listAssets');

    await createLibrarySync(await createWorkflowContext(context.services)).requestSync();

    expect(listAssets.mock.calls).toEqual([['100', 1000]]);
    expect(await getIndexedIds(context)).toHaveLength(250);
  });

  it('indexes an asset that paging skipped because another was deleted meanwhile', async () => {
    const context = await openUnsyncedContext(buildHourlyAssets(250));
    await syncFirstPage(context);
    context.services.photoLibrary.removeAssets(['photo-5']);

    context.scheduler.setPaused('touch', false);
    await context.librarySync.requestSync();

    expect(await getIndexedIds(context, { ids: ['photo-5', 'photo-100'] })).toEqual(['photo-100']);
  });

  it('reports a rejected library call', async () => {
    const { services, librarySync } = await openUnsyncedContext(buildHourlyAssets(3));
    const error = new Error('Library is unavailable');
    jest.spyOn(services.photoLibrary, 'listAssets').mockRejectedValueOnce(error);

    await librarySync.requestSync();

    expect(librarySync.status.getState()).toMatchObject({ error, isIndexReady: false });
  });

  it('completes the details and clears the error on retry', async () => {
    const context = await openUnsyncedContext(buildHourlyAssets(3));
    jest.spyOn(context.services.photoLibrary, 'getAssetDetails').mockRejectedValueOnce(new Error());
    await context.librarySync.requestSync();

    await context.librarySync.requestSync();

    expect(context.librarySync.status.getState().error).toBeNull();
    expect(await getLibraryTotals(context.database)).toMatchObject({ byteCount: 9_000_000 });
  });

  it('ends when the library returns no details for an asset', async () => {
    const { services, librarySync } = await openUnsyncedContext(buildHourlyAssets(3));
    const getDetails = jest.spyOn(services.photoLibrary, 'getAssetDetails').mockResolvedValue([]);

    await librarySync.requestSync();

    expect(getDetails).toHaveBeenCalledTimes(1);
  });

  it.each<[string, Partial<FakeAsset>, object]>([
    ['a size of 0 as unknown', { fileSize: 0 }, { fileSize: null }],
    ['(0, 0) as no location', { lat: 0, lon: 0 }, { lat: null, geoKey: null }],
    ['a single zero as a location', { lat: 51.4779, lon: 0 }, { lon: 0, geoKey: '51.48,0.00' }],
    ['invalid dimensions as 0', { width: NaN, height: -1 }, { width: 0, height: 0 }],
    [
      'a zero capture time as the earlier file time',
      { capturedAt: 0, modifiedAt: new Date(2021, 2, 4).getTime(), addedAt: Date.UTC(2025, 0) },
      { day: '2021-03-04', hasCaptureTime: false },
    ],
  ])('stores %s', async (_name, overrides, expected) => {
    const context = await openSyncedContext({ assets: [buildAsset(overrides)] });

    expect(await getIndexedAssets(context)).toMatchObject([expected]);
  });
});
