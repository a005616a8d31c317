import { sumBy } from 'es-toolkit/math/sumBy';

import type { AssetRef } from '../asset';

export type PendingAsset = Pick<AssetRef, 'id' | 'mediaType' | 'fileSize' | 'isFavorite'>;

/** What the confirmation shows, together with exactly the ids that it stands for. */
export interface DeletionSummary {
  assetIds: string[];
  byteCount: number;
  unsizedCount: number;
  videoCount: number;
  favoriteCount: number;
}

/** Everything deleted through the app. `byteCount` leaves out files of unknown size. */
export interface FreedSpace {
  assetCount: number;
  byteCount: number;
}

export function summarizeDeletion(assets: readonly PendingAsset[]): DeletionSummary {
  return {
    assetIds: assets.map(({ id }) => id),
    byteCount: sumBy(assets, ({ fileSize }) => fileSize ?? 0),
    unsizedCount: assets.filter(({ fileSize }) => fileSize === null).length,
    videoCount: assets.filter(({ mediaType }) => mediaType === 'video').length,
    favoriteCount: assets.filter(({ isFavorite }) => isFavorite).length,
  };
}
