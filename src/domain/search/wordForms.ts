/** The regular English plural endings, each with the singular ending that it replaces. */
const PLURAL_RULES: readonly { stem: RegExp; singular: string; plural: string }[] = [
  { stem: /[a-z][a-rt-z]$/, singular: '', plural: 's' },
  { stem: /[a-z]([sxzo]|[cs]h)$/, singular: '', plural: 'es' },
  { stem: /[a-z][^aeiou]$/, singular: 'y', plural: 'ies' },
  { stem: /([aeo]l|ea|oa|ar)$/, singular: 'f', plural: 'ves' },
  { stem: /(kn|w|l)i$/, singular: 'fe', plural: 'ves' },
];

/**
 * `phrase` itself, then each singular and plural that its last word can have. Spelling alone cannot
 * tell `cookies` from `puppies`, so some results are not words; those match nothing.
 */
export function getWordForms(phrase: string): string[] {
  const forms = new Set([phrase]);
  for (const { stem, singular, plural } of PLURAL_RULES) {
    for (const [ending, replacement] of [
      [plural, singular],
      [singular, plural],
    ] as const) {
      const base = phrase.slice(0, phrase.length - ending.length);
      if (phrase.endsWith(ending) && stem.test(base)) forms.add(base + replacement);
    }
  }
  return [...forms];
}
