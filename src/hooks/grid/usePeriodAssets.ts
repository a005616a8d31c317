import type { AssetRef } from '@/domain/asset';
import { narrowToPeriod } from '@/domain/assetFilter';
import { useFirstAssets } from '@/hooks/useAssetList';

import { useGridContext } from './useGridContext';

const COVER_CANDIDATE_COUNT = 40;

/** The newest assets that the enclosing grid has in a year or on a day; empty while they load. */
export function usePeriodAssets(period: string): readonly AssetRef[] {
  const { filter } = useGridContext();
  return useFirstAssets(narrowToPeriod(filter, period), COVER_CANDIDATE_COUNT).data ?? [];
}
