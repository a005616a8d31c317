import { useMemo } from 'react';

import { createAlbumSearch, type Album } from '@/domain/albums/album';

export function useAlbumSearch(albums: Album[] | undefined, query: string): readonly Album[] {
  const searchAlbums = useMemo(() => createAlbumSearch(albums ?? []), [albums]);
  return useMemo(() => searchAlbums(query), [query, searchAlbums]);
}
