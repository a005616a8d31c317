import { removeAlbumsExcept, upsertAlbums } from '@/database/albums/albumRepository';
import { getStoredValue, setStoredValue } from '@/database/storedValueRepository';
import type { LibraryAccess, PhotoLibrary } from '@/platform/PhotoLibrary';

import type { WorkflowContext } from '../workflow';
import { mirrorMembers } from './mirrorMembers';

export type AlbumContext = WorkflowContext<'photoLibrary'>;

/** The library's change token at the last complete comparison of members under full access. */
const CHANGE_TOKEN_KEY = 'albumSync.changeToken';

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
  const storedToken = await getStoredValue<string>(database, CHANGE_TOKEN_KEY);
  const isCurrent = await database.runTransaction(async (transaction) => {
    const changedCount =
      (await upsertAlbums(transaction, albums)) + (await removeAlbumsExcept(transaction, albumIds));
    if (changedCount > 0) changes.publishThrottled('albums');
    if (changedCount === 0 && access === 'all' && storedToken === changeToken) return true;
    await setStoredValue(transaction, CHANGE_TOKEN_KEY, null);
    return false;
  });
  if (isCurrent) return;

  const libraryChanges = storedToken === null ? null : await photoLibrary.getChanges(storedToken);
  await mirrorMembers(
    { ...context, signal, changeToken },
    albumIds,
    libraryChanges?.changedIds ?? [],
  );
  if (access === 'all') await setStoredValue(database, CHANGE_TOKEN_KEY, changeToken);
}
