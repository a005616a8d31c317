import type { LibraryAlbum, PhotoLibrary } from '@/platform/PhotoLibrary';
import type { AlbumRecord } from '@modules/media-index';

/** The part of `PhotoLibrary` that differs between PhotoKit and MediaStore. */
export interface PlatformLibrary extends Pick<
  PhotoLibrary,
  | 'deletionEffect'
  | 'maxDeletionBatchSize'
  | 'albumModel'
  | 'getChangeToken'
  | 'getChanges'
  | 'getVideoUri'
> {
  /** Null for an album that the app does not show. */
  getAlbumOrigin(album: AlbumRecord): LibraryAlbum['origin'] | null;
}
