import { uniq } from 'es-toolkit/array/uniq';

import { useContainingAlbums } from './useAlbums';

export function useAssetAlbumTitles(assetId: string): readonly string[] {
  return uniq(useContainingAlbums([assetId]).map(({ title }) => title));
}
