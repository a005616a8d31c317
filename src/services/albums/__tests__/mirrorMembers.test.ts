import fc from 'fast-check';

import { getAllAssetIds } from '@/database/assetListRepository';
import { buildAsset } from '@test/builders';

import { openAlbumContext, type SyncedAlbumContext } from './openAlbumContext';

/** Runs both syncs, and returns the ids of the albums whose members were listed. */
async function syncAndGetListedAlbums({
  services,
  syncAll,
}: SyncedAlbumContext): Promise<string[]> {
  const listMembers = jest.spyOn(services.photoLibrary, 'listAlbumAssetIds');
  await syncAll();
  return listMembers.mock.calls.map(([albumId]) => albumId);
}

describe.each(['ios', 'android'] as const)('a later album sync on %s', (platform) => {
  it('adds a new photo without listing its album', async () => {
    const context = await openAlbumContext(platform);
    context.services.photoLibrary.putAssets([buildAsset({ id: 'd' })]);
    await context.services.photoLibrary.addToAlbum('pets', ['d']);

    expect(await syncAndGetListedAlbums(context)).toEqual([]);
    expect(await context.getCountsByTitle()).toEqual({ Pets: 3, Trips: 1 });
  });

  it('lists no album after a member is favorited', async () => {
    const context = await openAlbumContext(platform);
    await context.services.photoLibrary.setFavorite(['a'], true);

    expect(await syncAndGetListedAlbums(context)).toEqual([]);
  });

  it('lists only the album that lost a member', async () => {
    const context = await openAlbumContext(platform);
    context.services.photoLibrary.removeAssets(['c']);

    expect(await syncAndGetListedAlbums(context)).toEqual(['trips']);
  });

  it('follows an exchange of members that the change history omits', async () => {
    const { services, database, syncAll } = await openAlbumContext(platform);
    Object.assign(services.photoLibrary.albums[1] ?? {}, { assetIds: ['a'] });
    await services.photoLibrary.setFavorite(['b'], true);

    await syncAll();

    expect(await getAllAssetIds(database, { albumId: 'trips' })).toEqual(['a']);
  });

  it('adds again a member that was deleted and restored since its last run', async () => {
    const { services, librarySync, syncAll, getCountsByTitle } = await openAlbumContext(platform);
    services.photoLibrary.removeAssets(['a']);
    await librarySync.requestSync();
    services.photoLibrary.putAssets([buildAsset({ id: 'a' })]);

    await syncAll();

    expect(await getCountsByTitle()).toEqual({ Pets: 2, Trips: 1 });
  });

  it('matches the library after any sequence of edits and syncs', async () => {
    const ids = fc.uniqueArray(fc.constantFrom('a', 'b', 'c', 'd', 'e'), { maxLength: 2 });
    const albumId = fc.constantFrom('pets', 'trips');
    const syncName = fc.constantFrom('librarySync' as const, 'albumSync' as const);
    const step = fc.record({ putIds: ids, removedIds: ids, addedIds: ids, albumId, syncName });
    const property = fc.asyncProperty(fc.array(step, { maxLength: 6 }), async (steps) => {
      const context = await openAlbumContext(platform);
      const { photoLibrary } = context.services;
      for (const { putIds, removedIds, addedIds, albumId, syncName } of steps) {
        photoLibrary.putAssets(putIds.map((id) => buildAsset({ id })));
        photoLibrary.removeAssets(removedIds);
        await photoLibrary.addToAlbum(albumId, addedIds);
        await context[syncName].requestSync();
      }
      await context.syncAll();

      for (const { id } of photoLibrary.albums) {
        const storedIds = await getAllAssetIds(context.database, { albumId: id });
        expect(storedIds.sort()).toEqual((await photoLibrary.listAlbumAssetIds(id)).sort());
      }
    });
    await fc.assert(property, { seed: 1, numRuns: 30 });
  });
});
