import { chunk } from 'es-toolkit/array/chunk';
import { addListener, Album, Asset } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { PhotoLibrary } from '@/platform/PhotoLibrary';
import { MediaIndex } from '@modules/media-index';

import { androidLibrary } from './androidLibrary';
import { toAssetDetails, toLibraryAsset } from './assetMapping';
import { iosLibrary } from './iosLibrary';
import { getAccess, presentLimitedPicker, requestAccess } from './libraryAccess';

/** Neither platform's history records a change of the limited selection, so it has no token. */
const NO_HISTORY_TOKEN = 'no-history';

export function createPhotoLibrary(): PhotoLibrary {
  const platform = Platform.OS === 'ios' ? iosLibrary : androidLibrary;

  /** Splits the ids that still exist into system requests. One missing id can fail a request. */
  async function listRequestBatches(ids: readonly string[]): Promise<string[][]> {
    const records = await MediaIndex.getAssets(ids);
    const existingIds = records.map(({ id }) => id);
    return chunk(existingIds, platform.maxDeletionBatchSize);
  }

  async function addBatches(album: Album, batches: string[][]): Promise<void> {
    for (const batch of batches) await album.add(toAssets(batch));
  }

  return {
    deletionEffect: platform.deletionEffect,
    maxDeletionBatchSize: platform.maxDeletionBatchSize,
    albumModel: platform.albumModel,

    getAccess,
    requestAccess,
    presentLimitedPicker,

    async listAssets(cursor, limit) {
      const [{ assets, nextCursor }, totalCount] = await Promise.all([
        MediaIndex.listAssets(cursor, limit),
        MediaIndex.countAssets(),
      ]);
      return { assets: assets.map(toLibraryAsset), nextCursor, totalCount };
    },
    listAssetIds: () => MediaIndex.listAssetIds(),
    countAssets: () => MediaIndex.countAssets(),
    getAssets: async (ids) => (await MediaIndex.getAssets(ids)).map(toLibraryAsset),
    getAssetDetails: async (ids) => (await MediaIndex.getAssetDetails(ids)).map(toAssetDetails),

    async getChangeToken() {
      return (await getAccess()) === 'all' ? platform.getChangeToken() : NO_HISTORY_TOKEN;
    },
    async getChanges(token) {
      const hasHistory = token !== NO_HISTORY_TOKEN && (await getAccess()) === 'all';
      return hasHistory ? platform.getChanges(token) : null;
    },
    addChangeListener(listener) {
      const subscription = addListener(() => listener());
      return () => subscription.remove();
    },

    async deleteAssets(ids) {
      for (const batch of await listRequestBatches(ids)) await Asset.delete(toAssets(batch));
    },
    async setFavorite(ids, isFavorite) {
      for (const batch of await listRequestBatches(ids)) {
        await MediaIndex.setFavorite(batch, isFavorite);
      }
    },
    savePhoto: async (fileUri) => (await Asset.create(fileUri)).id,
    shareAsset: async (id) => shareAsync(await MediaIndex.exportAsset(id)),

    async listAlbums() {
      return (await MediaIndex.listAlbums()).flatMap((album) => {
        const origin = platform.getAlbumOrigin(album);
        return origin ? [{ id: album.id, title: album.title, origin }] : [];
      });
    },
    listAlbumAssetIds: (albumId) => MediaIndex.listAlbumAssetIds(albumId),
    getAlbumDigests: (albumIds, newIds) => MediaIndex.getAlbumDigests(albumIds, newIds),
    async createAlbum(title, assetIds) {
      const [firstBatch = [], ...otherBatches] = await listRequestBatches(assetIds);
      const album = await Album.create(title, toAssets(firstBatch));
      await addBatches(album, otherBatches);
      return album.id;
    },
    async addToAlbum(albumId, assetIds) {
      await addBatches(new Album(albumId), await listRequestBatches(assetIds));
    },

    // expo-image loads an id at the size of the view and caches it by URI: Android ignores its
    // `cacheKey` for `content://`. PhotoKit's loader and MediaStore both ignore the query.
    getImageUri: (id, _size, version) => (version ? `${id}?version=${version}` : id),
    getVideoUri: platform.getVideoUri,
  };
}

function toAssets(ids: readonly string[]): Asset[] {
  return ids.map((id) => new Asset(id));
}
