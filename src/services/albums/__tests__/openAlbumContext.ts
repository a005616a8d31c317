import { getAlbums } from '@/database/albums/albumSummaryRepository';
import { buildAsset, parseLocalTime } from '@test/builders';
import { buildAlbum } from '@test/fakes/albums/buildAlbum';
import { openSyncedContext, type SyncedContext } from '@test/openSyncedContext';

import { createAlbumSync, type AlbumSync } from '../albumSync';

export interface SyncedAlbumContext extends SyncedContext {
  albumSync: AlbumSync;
  /** Runs the library sync, then the album sync. */
  syncAll(): Promise<void>;
  getCountsByTitle(): Promise<Record<string, number>>;
}

/** Assets a, b and c, oldest first. Pets holds a and b, and Trips holds c. */
export async function openAlbumContext(
  platform: 'ios' | 'android' = 'ios',
): Promise<SyncedAlbumContext> {
  const context = await openSyncedContext({
    platform,
    assets: ['a', 'b', 'c'].map((id, index) =>
      buildAsset({ id, capturedAt: parseLocalTime(`2026-05-0${index + 1}T10:00`) }),
    ),
    albums: [buildAlbum('Pets', ['a', 'b']), buildAlbum('Trips', ['c'])],
  });
  const albumSync = createAlbumSync(context);
  await albumSync.requestSync();
  return {
    ...context,
    albumSync,
    async syncAll() {
      await context.librarySync.requestSync();
      await albumSync.requestSync();
    },
    async getCountsByTitle() {
      const albums = await getAlbums(context.database);
      return Object.fromEntries(albums.map(({ title, assetCount }) => [title, assetCount]));
    },
  };
}
