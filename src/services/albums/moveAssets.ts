import { chunk } from 'es-toolkit/array/chunk';

import { getAssetState, restoreAssetState } from '@/database/albums/assetStateRepository';
import { upsertAssets } from '@/database/sync/assetIndexRepository';
import type { LibraryAsset, PhotoLibrary } from '@/platform/PhotoLibrary';

import type { AlbumContext } from './mirrorAlbums';

/** Assets per transaction. Each may need one insert per state table. */
const RESTORE_BATCH_SIZE = 100;

/**
 * Runs `moveFiles`, which resolves to the target album's id, and carries the assets' state over: to
 * the library sync a moved file can look edited, or removed and added. Returns the current ids.
 */
export async function moveAssets(
  { services, database, changes }: AlbumContext,
  assetIds: readonly string[],
  moveFiles: () => Promise<string>,
): Promise<{ albumId: string; assetIds: string[] }> {
  const { photoLibrary } = services;
  const originals = await photoLibrary.getAssets(assetIds);
  const state = await getAssetState(database, assetIds);

  async function restoreState(albumId: string | null): Promise<string[]> {
    const movedAssets = await findMovedAssets(photoLibrary, originals, albumId);
    for (const batch of chunk(movedAssets, RESTORE_BATCH_SIZE)) {
      const assets = batch.map(({ asset }) => asset);
      const currentIds = new Map(batch.map(({ originalId, asset }) => [originalId, asset.id]));
      await database.runTransaction(async (transaction) => {
        // With the new modification time indexed, the next library sync sees no edit.
        await upsertAssets(transaction, assets);
        await restoreAssetState(transaction, state, currentIds);
      });
    }
    changes.publish('assets', 'pending', 'reviewed', 'analysis');
    return movedAssets.map(({ asset }) => asset.id);
  }

  const albumId = await moveFiles().catch(async (error: unknown) => {
    // Files move one by one, so some may have moved before the failure.
    await restoreState(null);
    throw error;
  });
  return { albumId, assetIds: await restoreState(albumId) };
}

/** Finds each original under its own id, or else among the album's members by its metadata. */
async function findMovedAssets(
  photoLibrary: PhotoLibrary,
  originals: readonly LibraryAsset[],
  albumId: string | null,
): Promise<{ originalId: string; asset: LibraryAsset }[]> {
  const assets = await photoLibrary.getAssets(originals.map(({ id }) => id));
  const assetsById = new Map(assets.map((asset) => [asset.id, asset]));
  const members =
    albumId !== null && assets.length < originals.length
      ? await photoLibrary.getAssets(await photoLibrary.listAlbumAssetIds(albumId))
      : [];
  const membersByKey = new Map(members.map((asset) => [getFileKey(asset), asset]));
  return originals.flatMap((original) => {
    const asset = assetsById.get(original.id) ?? membersByKey.get(getFileKey(original));
    return asset ? [{ originalId: original.id, asset }] : [];
  });
}

function getFileKey({ filename, capturedAt, width, height }: LibraryAsset): string {
  return JSON.stringify([filename, capturedAt, width, height]);
}
