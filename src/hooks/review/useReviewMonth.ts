import { useEffect, useMemo, useState } from 'react';

import type { Month } from '@/domain/day';
import {
  findUnfinishedMonth,
  getReviewMonths,
  type ReviewMonth,
} from '@/domain/review/reviewDecision';

import { useMonthTotals } from '../useAssetTotals';
import { useStoredValue } from '../useStoredValue';

interface ReviewMonthState {
  /** Undefined while they load. */
  months: readonly ReviewMonth[] | undefined;
  /** Null while it loads, and for an empty library. */
  month: Month | null;
  setMonth(month: Month): void;
  isError: boolean;
  reloadMonths(): void;
}

/** Starts at the month that was open last time, or the next unfinished one. */
export function useReviewMonth(): ReviewMonthState {
  const { data: totals, isStale, isError, refetch } = useMonthTotals();
  const [storedMonth, setStoredMonth] = useStoredValue<Month | null>('reviewMonth', null);
  const [month, setMonth] = useState<Month | null>(null);
  const months = useMemo(() => totals && getReviewMonths(totals), [totals]);

  if (month === null && months?.[0] && !isStale && storedMonth !== undefined) {
    setMonth(findUnfinishedMonth(months, storedMonth) ?? months[0].month);
  }

  useEffect(() => {
    if (month !== null) setStoredMonth(month);
  }, [month, setStoredMonth]);

  return { months, month, setMonth, isError, reloadMonths: () => void refetch() };
}
