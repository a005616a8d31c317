export function useAssetAlbumTitles(_assetId: string): readonly string[] {
  return [];
}
