import type { ReactNode } from 'react';

import { ErrorState, ScreenScrollView, Skeleton } from '@/components/ui';
import type { AssetTotals } from '@/domain/asset';
import { useLibraryTotals } from '@/hooks/useAssetTotals';

import { EmptyLibraryState } from './EmptyLibraryState';

/** A column of cards about the whole library, with its loading, error and empty states. */
export function LibraryScrollView({
  children,
}: {
  children(totals: AssetTotals): ReactNode;
}): ReactNode {
  const { data: totals, isError, refetch } = useLibraryTotals();

  function renderContent(): ReactNode {
    if (totals) return totals.assetCount === 0 ? <EmptyLibraryState /> : children(totals);
    if (isError) return <ErrorState onRetry={() => void refetch()} />;
    return [166, 276, 152].map((height) => (
      <Skeleton key={height} height={height} borderRadius="$card" />
    ));
  }

  return <ScreenScrollView>{renderContent()}</ScreenScrollView>;
}
