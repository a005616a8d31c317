import { I18n } from 'i18n-js';

import { en } from './locales/en';
import { zh } from './locales/zh';

export type Language = 'en' | 'zh';

type KeyPaths<Table> = {
  [Key in keyof Table & string]: Table[Key] extends string | { other: string }
    ? Key
    : `${Key}.${KeyPaths<Table[Key]>}`;
}[keyof Table & string];

export type MessageKey = KeyPaths<typeof en>;

/** `count` selects the plural form. Numbers are shown with thousands separators. */
export type Translate = (key: MessageKey, values?: Record<string, string | number>) => string;

export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function createTranslator(language: Language): Translate {
  const i18n = new I18n({ en, zh }, { locale: language });
  // One pass, so that a value such as an album title is never read as a placeholder.
  i18n.interpolate = (_i18n, message, values) =>
    message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => {
      const value: unknown = values[name];
      return typeof value === 'number' ? formatCount(value) : String(value);
    });
  return (key, values) => i18n.t(key, values);
}
