import { getAlbums } from '@/database/albums/albumSummaryRepository';
import { sql } from '@/database/sql';
import { buildAsset } from '@test/builders';
import { buildAlbum } from '@test/fakes/albums/buildAlbum';

import { openAlbumContext } from './openAlbumContext';

it('lists albums newest first, each with its count and its newest member as cover', async () => {
  const { database } = await openAlbumContext();

  expect(await getAlbums(database)).toMatchObject([
    { title: 'Trips', assetCount: 1, coverAssetId: 'c' },
    { title: 'Pets', assetCount: 2, coverAssetId: 'b' },
  ]);
});

it('follows albums that another app renamed, created or deleted', async () => {
  const { services, syncAll, getCountsByTitle } = await openAlbumContext();
  const renamedAlbum = { ...buildAlbum('Pets', ['a', 'b']), title: 'Cats' };
  services.photoLibrary.albums.splice(0, 2, renamedAlbum, buildAlbum('Work', ['a']));

  await syncAll();

  expect(await getCountsByTitle()).toEqual({ Cats: 2, Work: 1 });
});

it('follows a file that another app moved between directories', async () => {
  const { services, syncAll, getCountsByTitle } = await openAlbumContext('android');
  await services.photoLibrary.addToAlbum('trips', ['a']);

  await syncAll();

  expect(await getCountsByTitle()).toEqual({ Pets: 1, Trips: 2 });
});

it('replaces a cover that was deleted', async () => {
  const { services, database, syncAll } = await openAlbumContext();
  services.photoLibrary.removeAssets(['b']);

  await syncAll();

  expect((await getAlbums(database))[1]).toMatchObject({ assetCount: 1, coverAssetId: 'a' });
});

it('includes a member that is indexed after its album was listed', async () => {
  const { services, albumSync, syncAll, getCountsByTitle } = await openAlbumContext();
  services.photoLibrary.putAssets([buildAsset({ id: 'd' })]);
  await services.photoLibrary.addToAlbum('trips', ['d']);
  await albumSync.requestSync();

  await syncAll();

  expect(await getCountsByTitle()).toEqual({ Pets: 2, Trips: 2 });
});

it('lists no members when the library is unchanged', async () => {
  const { services, albumSync } = await openAlbumContext();
  const listMembers = jest.spyOn(services.photoLibrary, 'listAlbumAssetIds');

  await albumSync.requestSync();

  expect(listMembers).not.toHaveBeenCalled();
});

it('writes no rows when the library is unchanged', async () => {
  const { database, albumSync } = await openAlbumContext();
  const totalChangesQuery = sql`SELECT total_changes()`;
  const totalChanges = await database.getFirst(totalChangesQuery);

  await albumSync.requestSync();

  expect(await database.getFirst(totalChangesQuery)).toEqual(totalChanges);
});

it('keeps the stored albums when the listing is rejected', async () => {
  const { services, albumSync, getCountsByTitle } = await openAlbumContext();
  jest.spyOn(services.photoLibrary, 'listAlbums').mockRejectedValue(new Error('Unavailable'));

  await albumSync.requestSync();

  expect(albumSync.status.getState()).toBe('failed');
  expect(await getCountsByTitle()).toEqual({ Pets: 2, Trips: 1 });
});

it('lists the members on the next run when their listing was rejected', async () => {
  const { services, albumSync, getCountsByTitle } = await openAlbumContext();
  services.photoLibrary.albums.push(buildAlbum('Work', ['a']));
  jest
    .spyOn(services.photoLibrary, 'listAlbumAssetIds')
    .mockRejectedValueOnce(new Error('Unavailable'));
  await albumSync.requestSync();

  await albumSync.requestSync();

  expect(await getCountsByTitle()).toEqual({ Pets: 2, Trips: 1, Work: 1 });
});

describe.each(['ios', 'android'] as const)('limited access on %s', (platform) => {
  it('counts only the selected members', async () => {
    const { services, syncAll, getCountsByTitle } = await openAlbumContext(platform);
    services.photoLibrary.setAccess('limited', ['a']);

    await syncAll();

    expect(await getCountsByTitle()).toEqual({ Pets: 1, Trips: 0 });
  });

  it('has every member again once full access returns', async () => {
    const { services, syncAll, getCountsByTitle } = await openAlbumContext(platform);
    services.photoLibrary.setAccess('limited', ['a']);
    await syncAll();
    services.photoLibrary.setAccess('all');

    await syncAll();

    expect(await getCountsByTitle()).toEqual({ Pets: 2, Trips: 1 });
  });
});
