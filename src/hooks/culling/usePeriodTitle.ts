import type { Period } from '@/domain/culling/period';
import { getYear } from '@/domain/day';
import { useLocale } from '@/i18n/LocaleProvider';

import { useToday } from '../useToday';

/** "Sat, Jan 9", "Jan 3 – Jan 9" or "Jan 2027". A day or week of another year names it. */
export function usePeriodTitle({ granularity, fromDay, toDay }: Period): string {
  const { t, formatDate, formatRelativeDay } = useLocale();
  const currentYear = getYear(useToday());
  if (granularity === 'day') return formatRelativeDay(fromDay);
  if (granularity === 'month') return formatDate(fromDay, 'shortMonth');

  const [fromYear, toYear] = [getYear(fromDay), getYear(toDay)];
  const style = fromYear === toYear ? 'monthDay' : 'shortDate';
  const dates = `${formatDate(fromDay, style)} – ${formatDate(toDay, style)}`;
  const needsYear = fromYear === toYear && toYear !== currentYear;
  return needsYear ? t('culling.weekOfYear', { dates, year: toYear }) : dates;
}
