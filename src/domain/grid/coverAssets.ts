import { sortBy } from 'es-toolkit/array/sortBy';

import type { AssetRef } from '../asset';

const SAME_SCENE_INTERVAL_MS = 10 * 60_000;

/** Up to `count` assets that represent a list: favourites first, then photos of different scenes. */
export function pickCoverAssets(assets: readonly AssetRef[], count: number): AssetRef[] {
  const candidates = sortBy(assets, [
    (asset) => Number(asset.isPending || asset.isScreenshot),
    (asset) => Number(!asset.isFavorite),
  ]);
  const covers: AssetRef[] = [];
  while (covers.length < count && candidates.length > 0) {
    const distinctIndex = candidates.findIndex(
      (candidate) =>
        !candidate.isPending &&
        !candidate.isScreenshot &&
        covers.every(
          ({ createdAt }) => Math.abs(createdAt - candidate.createdAt) > SAME_SCENE_INTERVAL_MS,
        ),
    );
    covers.push(...candidates.splice(Math.max(distinctIndex, 0), 1));
  }
  return covers;
}
