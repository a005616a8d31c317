import { useCalendars, useLocales } from 'expo-localization';
import { createContext, use, useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { useAppSettings } from '@/store/settingsStore';

import { createFormatter, type Formatter } from './formatter';
import { createTranslator, type Language, type Translate } from './translator';

interface LocaleValue extends Formatter {
  t: Translate;
  language: Language;
  /** 0 is Sunday, as in date-fns. */
  weekStartsOn: 0 | 1 | 2 | 3 | 4 | 5 | 6;
}

const LocaleContext = createContext<LocaleValue | null>(null);

export function LocaleProvider({ children }: PropsWithChildren): ReactNode {
  const preference = useAppSettings((settings) => settings.language);
  const systemLanguage = useLocales()
    .map(({ languageCode }) => languageCode)
    .find((code) => code === 'en' || code === 'zh');
  const language = preference === 'system' ? (systemLanguage ?? 'en') : preference;
  const [{ uses24hourClock, firstWeekday }] = useCalendars();

  const value = useMemo<LocaleValue>(() => {
    const t = createTranslator(language);
    return {
      ...createFormatter(language, t, uses24hourClock ?? true),
      t,
      language,
      weekStartsOn: ((firstWeekday ?? 2) - 1) as LocaleValue['weekStartsOn'],
    };
  }, [language, uses24hourClock, firstWeekday]);

  return <LocaleContext value={value}>{children}</LocaleContext>;
}

export function useLocale(): LocaleValue {
  const value = use(LocaleContext);
  if (!value) throw new Error('useLocale requires a LocaleProvider ancestor');
  return value;
}
