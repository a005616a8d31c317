import { chunk } from 'es-toolkit/array/chunk';
import { uniq } from 'es-toolkit/array/uniq';

import {
  addMembers,
  countStoredMembers,
  findUnlistedMemberIds,
  removeAlbumsExcept,
  removeMembers,
  upsertAlbums,
} from '@/database/albums/albumRepository';
import { getStoredValue, setStoredValue } from '@/database/storedValueRepository';
import type { LibraryAccess, PhotoLibrary } from '@/platform/PhotoLibrary';

import type { WorkflowContext } from '../workflow';

export type AlbumContext = WorkflowContext<'photoLibrary'>;

/** The library's change token at the last complete comparison of members under full access. */
const CHANGE_TOKEN_KEY = 'albumSync.changeToken';

const MEMBER_BATCH_SIZE = 1000;

/** PhotoKit neither lists nor edits albums under limited access. MediaStore shows the selection's. */
export function canAccessAlbums({ albumModel }: PhotoLibrary, access: LibraryAccess): boolean {
  return access === 'all' || (access === 'limited' && albumModel === 'directory');
}

/** Mirrors the albums and their members. A call that rejects leaves the stored ones as they are. */
export async function mirrorAlbums(context: AlbumContext, signal: AbortSignal): Promise<void> {
  const { database, changes, scheduler } = context;
  const { photoLibrary } = context.services;
  await scheduler.waitForIdle(signal);
  const access = await photoLibrary.getAccess();
  if (!canAccessAlbums(photoLibrary, access)) return;

  // Read first, so that a change during this run causes another comparison.
  const changeToken = await photoLibrary.getChangeToken();
  const albums = await photoLibrary.listAlbums();
  const albumIds = albums.map(({ id }) => id);
  const isCurrent = await database.runTransaction(async (transaction) => {
    const changedCount =
      (await upsertAlbums(transaction, albums)) + (await removeAlbumsExcept(transaction, albumIds));
    if (changedCount > 0) changes.publishThrottled('albums');
    const storedToken = await getStoredValue<string>(transaction, CHANGE_TOKEN_KEY);
    if (changedCount === 0 && access === 'all' && storedToken === changeToken) return true;
    await setStoredValue(transaction, CHANGE_TOKEN_KEY, null);
    return false;
  });
  if (isCurrent) return;

  for (const albumId of albumIds) await mirrorMembers(context, albumId, signal);
  if (access === 'all') await setStoredValue(database, CHANGE_TOKEN_KEY, changeToken);
}

async function mirrorMembers(
  { services, database, changes, scheduler }: AlbumContext,
  albumId: string,
  signal: AbortSignal,
): Promise<void> {
  await scheduler.waitForIdle(signal);
  const assetIds = uniq(await services.photoLibrary.listAlbumAssetIds(albumId));
  for (const ids of chunk(assetIds, MEMBER_BATCH_SIZE)) {
    const addedCount = await database.runTransaction((transaction) =>
      addMembers(transaction, albumId, ids),
    );
    if (addedCount > 0) changes.publishThrottled('albums');
    await scheduler.waitForIdle(signal);
  }

  // Every listed member is now stored, so a removal shows as a difference in count.
  if ((await countStoredMembers(database, albumId)) === assetIds.length) return;
  const removedIds = await findUnlistedMemberIds(database, albumId, assetIds);
  for (const ids of chunk(removedIds, MEMBER_BATCH_SIZE)) {
    await removeMembers(database, albumId, ids);
    changes.publishThrottled('albums');
    await scheduler.waitForIdle(signal);
  }
}
