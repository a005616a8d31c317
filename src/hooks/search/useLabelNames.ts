import { useMemo } from 'react';

import { getLabelNames } from '@/domain/search/synonymMap';
import { useLocale } from '@/i18n/LocaleProvider';

/** Distinct display names, in the user's language, for a recogniser's label identifiers. */
export function useLabelNames(labels: readonly string[]): readonly string[] {
  const { language } = useLocale();
  return useMemo(() => getLabelNames(labels, language), [labels, language]);
}
