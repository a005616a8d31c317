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
  isError: boolean;
  refetch(): void;
}

export function useCanAccessAlbums(): boolean {
  const { services, libraryAccess } = useRuntime();
  return canAccessAlbums(services.photoLibrary, useStore(libraryAccess));
}

export function useAlbums(): AlbumsResult {
  const { t } = useLocale();
  const { albumModel } = useRuntime().services.photoLibrary;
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
    // Only a collection that the user made is worth showing while it is empty.
    const libraryAlbums = data.libraryAlbums.filter(
      ({ assetCount, origin }) =>
        canAccess && (assetCount > 0 || (origin === 'user' && albumModel === 'collection')),
    );
    return [...derivedAlbums, ...libraryAlbums];
  }, [albumModel, canAccess, data, t]);

  return { albums, isError, refetch: () => void refetch() };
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
