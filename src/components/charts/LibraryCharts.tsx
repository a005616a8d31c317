import type { ReactNode } from 'react';

import { RetryBanner, Skeleton } from '@/components/ui';
import { getTotalsByKind, getTotalsByYear, type Measure } from '@/domain/totalsBreakdown';
import { useMonthTotals } from '@/hooks/useAssetTotals';

import { KindChart } from './KindChart';
import { YearChart } from './YearChart';

/** The library by kind and by year. Both charts come from the same rows, so their totals agree. */
export function LibraryCharts({ measure }: { measure: Measure }): ReactNode {
  const { data: months, isError, refetch } = useMonthTotals();
  if (isError) return <RetryBanner onRetry={() => void refetch()} />;
  if (!months) {
    return (
      <>
        <Skeleton height={186} borderRadius="$card" />
        <Skeleton height={238} borderRadius="$card" />
      </>
    );
  }
  if (months.length === 0) return null;
  return (
    <>
      <KindChart kinds={getTotalsByKind(months)} measure={measure} />
      <YearChart years={getTotalsByYear(months)} measure={measure} />
    </>
  );
}
