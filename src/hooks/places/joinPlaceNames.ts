import type { Translate } from '@/i18n/translator';

/** A title from the first two names. Null when there are none. */
export function joinPlaceNames(t: Translate, names: readonly string[]): string | null {
  const [first, second] = names;
  if (first === undefined || second === undefined) return first ?? null;
  return t(names.length === 2 ? 'places.twoNames' : 'places.moreNames', { first, second });
}
