import type { AssetRef } from '@/domain/asset';

import { useFirstAssets } from './useAssetList';

/** Undefined while it loads, and for an asset that is gone. */
export function useAsset(assetId: string | undefined): AssetRef | undefined {
  return useFirstAssets({ ids: assetId === undefined ? [] : [assetId] }, 1).data?.[0];
}
