import { useLocales } from 'expo-localization';
import { useMemo } from 'react';

import {
  getFieldOrder,
  getHemisphere,
  type DateConventions,
} from '@/domain/search/dates/dateConventions';
import { useLocale } from '@/i18n/LocaleProvider';

/** These follow the phone's region, whichever language the app is set to. */
export function useDateConventions(): DateConventions {
  const { weekStartsOn } = useLocale();
  const [{ languageCode, regionCode }] = useLocales();
  return useMemo(
    () => ({
      // Built from its parts, since the language tag can name another region than the phone's.
      fieldOrder: getFieldOrder([languageCode ?? 'en', regionCode].filter(Boolean).join('-')),
      weekStartsOn,
      hemisphere: getHemisphere(regionCode),
    }),
    [languageCode, regionCode, weekStartsOn],
  );
}
