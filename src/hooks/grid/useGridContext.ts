import { createContext, use, type ComponentType } from 'react';

import type { IndexRange } from '@/database/assetListRepository';
import type { AssetRef } from '@/domain/asset';
import type { AssetFilter } from '@/domain/assetFilter';

export interface GridContextValue {
  filter: AssetFilter;
  /** Replaces a tile's badges. */
  TileOverlay?: ComponentType<{ asset: AssetRef }>;
  openAsset(assetId: string): void;
  /** Shows the month grid from the asset at `assetIndex`. */
  openYear(assetIndex: number): void;
  loadAssetIds(range: IndexRange): Promise<string[]>;
}

export const GridContext = createContext<GridContextValue | null>(null);

export function useGridContext(): GridContextValue {
  const value = use(GridContext);
  if (!value) throw new Error('useGridContext requires an AssetGrid ancestor');
  return value;
}
