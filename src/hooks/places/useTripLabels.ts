import type { Trip } from '@/domain/places/trips';
import { useLocale } from '@/i18n/LocaleProvider';

import { joinPlaceNames } from './joinPlaceNames';

export function useTripLabels({ fromDay, toDay, placeNames }: Trip): {
  name: string;
  dates: string;
} {
  const { t, formatDate, formatDayRange } = useLocale();
  return {
    name:
      joinPlaceNames(t, placeNames) ??
      t('places.trip.unnamed', { month: formatDate(fromDay, 'longMonth') }),
    dates: formatDayRange({ fromDay, toDay }),
  };
}
