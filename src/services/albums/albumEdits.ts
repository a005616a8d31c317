import {
  addMembers,
  findNonMemberIds,
  removeFromOtherAlbums,
  upsertAlbums,
} from '@/database/albums/albumRepository';

import { runMetadataEdit } from '../analysis/runMetadataEdit';
import type { AlbumContext } from './mirrorAlbums';
import { moveAssets } from './moveAssets';

/** Returns the new album's id. A directory album needs at least one asset. */
export async function createAlbum(
  context: AlbumContext,
  title: string,
  assetIds: readonly string[],
): Promise<string> {
  const { photoLibrary } = context.services;
  if (photoLibrary.albumModel === 'directory' && assetIds.length === 0) {
    throw new Error(`assetIds must not be empty for the directory album "${title}"`);
  }
  return writeMembers(context, title, assetIds, () => photoLibrary.createAlbum(title, assetIds));
}

/** Skips the assets that the album already has. Returns the number added. */
export async function addToAlbum(
  context: AlbumContext,
  album: { id: string; title: string },
  assetIds: readonly string[],
): Promise<number> {
  const addedIds = await findNonMemberIds(context.database, album.id, assetIds);
  if (addedIds.length === 0) return 0;
  await writeMembers(context, album.title, addedIds, async () => {
    await context.services.photoLibrary.addToAlbum(album.id, addedIds);
    return album.id;
  });
  return addedIds.length;
}

/**
 * `writeToLibrary` runs first, so that a refusal leaves the index unchanged. The index is then
 * updated directly, because the album sync is slow to reach one album of many.
 */
async function writeMembers(
  context: AlbumContext,
  title: string,
  requestedIds: readonly string[],
  writeToLibrary: () => Promise<string>,
): Promise<string> {
  const { services, database, changes } = context;
  const isMove = services.photoLibrary.albumModel === 'directory';
  const { albumId, assetIds } = isMove
    ? await moveAssets(context, requestedIds, writeToLibrary)
    : {
        albumId: await runMetadataEdit(context, requestedIds, writeToLibrary),
        assetIds: requestedIds,
      };

  await database.runTransaction(async (transaction) => {
    await upsertAlbums(transaction, [{ id: albumId, title, origin: 'user' }]);
    await addMembers(transaction, albumId, assetIds);
    if (isMove) await removeFromOtherAlbums(transaction, albumId, assetIds);
  });
  changes.publish('albums');
  return albumId;
}
