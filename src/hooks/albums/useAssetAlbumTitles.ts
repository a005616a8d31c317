import { uniq } from 'es-toolkit';

import { useContainingAlbums } from './useAlbums';

export function useAssetAlbumTitles(assetId: string): readonly string[] {
  return uniq(useContainingAlbums([assetId]).map(({ title }) => title));
}
