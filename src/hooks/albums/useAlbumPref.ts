import type { AlbumPref, DisplayMode } from '@/domain/albums/album';

import { useStoredValue } from '../useStoredValue';

/** The preference is undefined while it loads. */
export function useAlbumPref(
  albumId: string,
): [AlbumPref | undefined, (displayMode: DisplayMode) => void] {
  // Stored apart from the mirrored albums, so that it outlives any listing that omits the album.
  const [displayMode, setDisplayMode] = useStoredValue<DisplayMode>(
    `albumPref.${albumId}.displayMode`,
    'grid',
  );
  return [displayMode && { albumId, displayMode }, setDisplayMode];
}
