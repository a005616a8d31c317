import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getContainingAlbums } from '@/database/albums/albumRepository';
import { getAlbums, getDerivedAlbums } from '@/database/albums/albumSummaryRepository';
import type { Album } from '@/domain/albums/album';
import { useLocale } from '@/i18n/LocaleProvider';
import type { LibraryAlbum } from '@/platform/PhotoLibrary';
import { canAccessAlbums } from '@/services/albums/mirrorAlbums';

import { useDatabaseQuery } from '../useDatabaseQuery';
import { useRuntime } from '../useRuntime';

interface AlbumsResult {
  /** The derived albums, then the library's own. Undefined while they load. */
  albums: Album[] | undefined;
  /** True until this launch's first album sync ends: `albums` may still lack some. */
  isSyncing: boolean;
  isError: boolean;
  refetch(): void;
}

export function useCanAccessAlbums(): boolean {
  const { services, libraryAccess } = useRuntime();
  return canAccessAlbums(services.photoLibrary, useStore(libraryAccess));
}

export function useAlbums(): AlbumsResult {
  const { t } = useLocale();
  const { services, albumSync } = useRuntime();
  const isSyncing = useStore(albumSync.status, (status) => status === 'loading');
  // During the first sync an album may be empty only because its members are still to be listed.
  const showsEmptyAlbums = services.photoLibrary.albumModel === 'collection' && !isSyncing;
  const canAccess = useCanAccessAlbums();
  const { data, isError, refetch } = useDatabaseQuery({
    queryKey: ['albums'],
    topics: ['albums', 'assets', 'favorites'],
    load: async (database) => ({
      derivedAlbums: await getDerivedAlbums(database),
      libraryAlbums: await getAlbums(database),
    }),
  });

  const albums = useMemo(() => {
    if (!data) return undefined;
    const derivedAlbums = data.derivedAlbums.map((album): Album => ({
      ...album,
      title: t(`albums.derived.${album.id}`),
      origin: 'system',
    }));
    const libraryAlbums = data.libraryAlbums.filter(
      ({ assetCount, origin }) =>
        canAccess && (assetCount > 0 || (showsEmptyAlbums && origin === 'user')),
    );
    return [...derivedAlbums, ...libraryAlbums];
  }, [canAccess, data, showsEmptyAlbums, t]);

  return { albums, isSyncing, isError, refetch: () => void refetch() };
}

/** The albums that contain every one of `assetIds`. */
export function useContainingAlbums(assetIds: readonly string[]): LibraryAlbum[] {
  const { data = [] } = useDatabaseQuery({
    queryKey: ['containingAlbums', assetIds],
    topics: ['albums'],
    load: (database) => getContainingAlbums(database, assetIds),
    isEnabled: useCanAccessAlbums(),
  });
  return data;
}
