import { chunk } from 'es-toolkit/array/chunk';
import { partition } from 'es-toolkit/array/partition';

import {
  addMembers,
  countStoredMembers,
  findUnlistedMemberIds,
  removeMembers,
} from '@/database/albums/albumRepository';
import {
  findIdsInNoAlbum,
  getMemberCounts,
  getStoredDigests,
  setStoredDigests,
  type StoredDigests,
} from '@/database/albums/memberDigestRepository';
import type { AlbumDigest } from '@/platform/PhotoLibrary';

import type { WorkflowContext } from '../workflow';

interface AlbumRun extends WorkflowContext<'photoLibrary'> {
  signal: AbortSignal;
  /** The library's change token at the start of the run. */
  changeToken: string;
}

const MEMBER_BATCH_SIZE = 1000;

/**
 * Lists an album's members only when its digest shows more than the addition of new assets.
 * `changedIds` suggests the new assets. An incomplete list costs a listing, never a member.
 */
export async function mirrorMembers(
  run: AlbumRun,
  albumIds: readonly string[],
  changedIds: readonly string[],
): Promise<void> {
  const { database, services, changeToken } = run;
  const newIds = await findIdsInNoAlbum(database, changedIds);
  const albums = await services.photoLibrary.getAlbumDigests(albumIds, newIds);
  const storedDigests = await getStoredDigests(database);
  const memberCounts = await getMemberCounts(database);
  // The count reveals a member that left with its asset, which the library has since restored.
  const [currentAlbums, staleAlbums] = partition(
    albums,
    ({ albumId, otherDigest, otherCount }) =>
      otherDigest === storedDigests[albumId] && otherCount === memberCounts[albumId],
  );

  for (const album of currentAlbums) await storeMembers(run, album.albumId, album.newMemberIds);
  await setStoredDigests(database, toStoredDigests(currentAlbums));
  if (staleAlbums.length === 0) return;

  for (const { albumId } of staleAlbums) await replaceMembers(run, albumId);
  // After a change in the library, a listing may not be the one that its digest describes.
  if ((await services.photoLibrary.getChangeToken()) === changeToken) {
    await setStoredDigests(database, toStoredDigests(albums));
  }
}

function toStoredDigests(albums: readonly AlbumDigest[]): StoredDigests {
  return Object.fromEntries(albums.map(({ albumId, digest }) => [albumId, digest]));
}

async function storeMembers(
  { database, changes, scheduler, signal }: AlbumRun,
  albumId: string,
  assetIds: readonly string[],
): Promise<void> {
  for (const ids of chunk(assetIds, MEMBER_BATCH_SIZE)) {
    await scheduler.waitForIdle(signal);
    const addedCount = await database.runTransaction((transaction) =>
      addMembers(transaction, albumId, ids),
    );
    if (addedCount > 0) changes.publishThrottled('albums');
  }
}

async function replaceMembers(run: AlbumRun, albumId: string): Promise<void> {
  const { services, database, changes, scheduler, signal } = run;
  await scheduler.waitForIdle(signal);
  const assetIds = await services.photoLibrary.listAlbumAssetIds(albumId);
  await storeMembers(run, albumId, assetIds);

  // Every listed member is now stored, so a removal shows as a difference in count.
  if ((await countStoredMembers(database, albumId)) === assetIds.length) return;
  const removedIds = await findUnlistedMemberIds(database, albumId, assetIds);
  for (const ids of chunk(removedIds, MEMBER_BATCH_SIZE)) {
    await removeMembers(database, albumId, ids);
    changes.publishThrottled('albums');
    await scheduler.waitForIdle(signal);
  }
}
