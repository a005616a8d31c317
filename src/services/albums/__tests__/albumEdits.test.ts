import { getAllAssetIds } from '@/database/assetListRepository';
import { sql } from '@/database/sql';
import { queueAssets, setAssetsReviewed } from '@/services/assetDecisions';
import { buildAsset } from '@test/builders';
import type { FakeAsset } from '@test/fakes/FakePhotoLibrary';

import { addToAlbum, createAlbum } from '../albumEdits';
import { openAlbumContext, type SyncedAlbumContext } from './openAlbumContext';

const TRIPS = { id: 'trips', title: 'Trips' };

it('creates an album with a Chinese title and its members', async () => {
  const context = await openAlbumContext();

  await createAlbum(context, '夏日旅行', ['a', 'c']);

  expect(await context.getCountsByTitle()).toEqual({ Pets: 2, Trips: 1, 夏日旅行: 2 });
});

it('rejects an empty directory album', async () => {
  const context = await openAlbumContext('android');

  await expect(createAlbum(context, 'Work', [])).rejects.toThrow('assetIds must not be empty');
});

it('counts only the assets that the album lacked', async () => {
  const context = await openAlbumContext();

  expect(await addToAlbum(context, TRIPS, ['a', 'c'])).toBe(1);
});

it.each([
  ['ios', { Pets: 2, Trips: 2 }],
  ['android', { Pets: 1, Trips: 2 }],
] as const)('updates the counts after adding on %s', async (platform, expectedCounts) => {
  const context = await openAlbumContext(platform);

  await addToAlbum(context, TRIPS, ['a']);

  expect(await context.getCountsByTitle()).toEqual(expectedCounts);
});

it('changes no album when the system request is declined', async () => {
  const context = await openAlbumContext('android');
  jest.spyOn(context.services.photoLibrary, 'addToAlbum').mockRejectedValue(new Error('Declined'));

  await expect(addToAlbum(context, TRIPS, ['a'])).rejects.toThrow('Declined');

  expect(await context.getCountsByTitle()).toEqual({ Pets: 2, Trips: 1 });
});

describe('moving a file', () => {
  /** Asset a is analysed, reviewed and pending. Moving it applies `changes`, and a sync sees them. */
  async function prepareMove(changes: Partial<FakeAsset>): Promise<SyncedAlbumContext> {
    const context = await openAlbumContext('android');
    const { photoLibrary } = context.services;
    await context.database.run(sql`
      INSERT INTO asset_analyses (asset_id, status, version, analyzed_at, signature)
      VALUES ('a', 'done', 1, 0, ${new Uint8Array([7])})`);
    await setAssetsReviewed(context, ['a'], true);
    await queueAssets(context, ['a'], 'manual');

    const movedAsset = buildAsset({ ...photoLibrary.findAsset('a'), ...changes });
    const addToLibraryAlbum = photoLibrary.addToAlbum.bind(photoLibrary);
    jest.spyOn(photoLibrary, 'addToAlbum').mockImplementation(async (albumId) => {
      photoLibrary.removeAssets(['a']);
      photoLibrary.putAssets([movedAsset]);
      await addToLibraryAlbum(albumId, [movedAsset.id]);
      await context.librarySync.requestSync();
    });
    return context;
  }

  it.each([
    ['modification time', { modifiedAt: Date.UTC(2026, 11, 1) }, 'a'],
    ['fallback date', { capturedAt: null, addedAt: Date.UTC(2020, 0, 1) }, 'a'],
    ['id', { id: 'moved' }, 'moved'],
  ])('keeps its state when its %s changes', async (_name, changes, expectedId) => {
    const context = await prepareMove(changes);

    await addToAlbum(context, TRIPS, ['a']);
    await context.syncAll();

    const filter = { albumId: 'trips', isPending: true, isReviewed: true };
    expect(await getAllAssetIds(context.database, filter)).toEqual([expectedId]);
    expect(
      await context.database.getAll(
        sql`SELECT asset_id, hex(signature) AS hex FROM asset_analyses`,
      ),
    ).toEqual([{ asset_id: expectedId, hex: '07' }]);
  });
});
