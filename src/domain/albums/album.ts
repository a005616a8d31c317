import type { AssetFilter } from '../assetFilter';
import { getNameKey } from '../search/tokens';

export type AlbumOrigin = 'system' | 'user';

export const DISPLAY_MODES = ['grid', 'list', 'journal'] as const;
export type DisplayMode = (typeof DISPLAY_MODES)[number];

export interface AlbumPref {
  albumId: string;
  displayMode: DisplayMode;
}

export interface AlbumContents {
  assetCount: number;
  /** The newest accessible member. */
  coverAssetId: string | null;
  coverModifiedAt: number | null;
}

export interface Album extends AlbumContents {
  id: string;
  title: string;
  origin: AlbumOrigin;
}

/** System albums that the index answers by itself, on both platforms and under limited access. */
export const DERIVED_ALBUMS = [
  { id: 'recents', filter: {} },
  { id: 'favorites', filter: { isFavorite: true } },
  { id: 'videos', filter: { kind: 'video' } },
  { id: 'screenshots', filter: { kind: 'screenshot' } },
  { id: 'livePhotos', filter: { kind: 'live' } },
] as const satisfies { id: string; filter: AssetFilter }[];

export type DerivedAlbumId = (typeof DERIVED_ALBUMS)[number]['id'];

export function getAlbumFilter(albumId: string): AssetFilter {
  return DERIVED_ALBUMS.find(({ id }) => id === albumId)?.filter ?? { albumId };
}

/** Returns a search by title that ignores case, width and accents. Titles are folded only once. */
export function createAlbumSearch<Item extends { title: string }>(
  albums: readonly Item[],
): (query: string) => readonly Item[] {
  let entries: { album: Item; titleKey: string }[] | undefined;
  return (query) => {
    if (query.trim() === '') return albums;
    entries ??= albums.map((album) => ({ album, titleKey: getNameKey(album.title) }));
    // A query of punctuation alone folds to nothing, which every title would contain.
    const queryKey = getNameKey(query);
    const terms = queryKey.split(' ');
    return entries
      .filter(({ album, titleKey }) =>
        queryKey === ''
          ? album.title.includes(query.trim())
          : terms.every((term) => titleKey.includes(term)),
      )
      .map(({ album }) => album);
  };
}
