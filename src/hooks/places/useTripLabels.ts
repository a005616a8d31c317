import { getYear } from '@/domain/day';
import type { Trip } from '@/domain/places/trips';
import { useLocale } from '@/i18n/LocaleProvider';

import { joinPlaceNames } from './joinPlaceNames';

export function useTripLabels({ fromDay, toDay, placeNames }: Trip): {
  name: string;
  dates: string;
} {
  const { t, formatDate, language } = useLocale();
  const isOneYear = getYear(fromDay) === getYear(toDay);
  // A shared year is written once: last in English, first in Chinese.
  const from = formatDate(fromDay, isOneYear && language === 'en' ? 'monthDay' : 'shortDate');
  const to = formatDate(toDay, isOneYear && language === 'zh' ? 'monthDay' : 'shortDate');
  return {
    name:
      joinPlaceNames(t, placeNames) ??
      t('places.trip.unnamed', { month: formatDate(fromDay, 'longMonth') }),
    dates: t('places.trip.dates', { from, to }),
  };
}
