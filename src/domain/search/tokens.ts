import { once } from 'es-toolkit/function/once';
import { deburr } from 'es-toolkit/string/deburr';
import { Converter } from 'opencc-js/t2cn';

export interface Token {
  text: string;
  /** A `character` is one Chinese or Japanese character: those scripts do not mark word breaks. */
  type: 'word' | 'character' | 'symbol';
  /** True when no space or punctuation separates the token from the previous one. */
  isAttached: boolean;
  /** True when only a hyphen separates the token from the previous one. */
  followsHyphen: boolean;
}

const HAN_PATTERN = /\p{Script=Han}/u;
/** Captures a Han or kana character, or a word in any other script; or else matches a symbol. */
const TOKEN_PATTERN =
  /([\p{Script=Han}ぁ-ヺー])|((?:(?![\p{Script=Han}ぁ-ヺー])[\p{L}\p{N}\p{M}])+)|[\p{S}%_"'#@]/gu;
/** Variation selectors and skin tones, which do not change what an emoji depicts. */
const EMOJI_MODIFIER_PATTERN = /\ufe0e|\ufe0f|[\u{1f3fb}-\u{1f3ff}]/gu;
const HYPHEN_PATTERN = /^[-‐–]$/;
const ASCII_PATTERN = /^[ -~]*$/;

const getSimplifier = once(() => Converter({ from: 't', to: 'cn' }));

/** Folds case, full-width forms, accents, curly quotes and traditional Chinese characters. */
function normalizeText(text: string): string {
  const foldedText = ASCII_PATTERN.test(text) ? text : foldUnicode(text);
  return foldedText.toLowerCase().replace(/([a-z])'(?=[a-z])/g, '$1');
}

function foldUnicode(text: string): string {
  const foldedText = deburr(text.normalize('NFKC'))
    .normalize('NFC')
    .replace(EMOJI_MODIFIER_PATTERN, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
  return HAN_PATTERN.test(foldedText) ? getSimplifier()(foldedText) : foldedText;
}

/** Spaces and sentence punctuation separate tokens. `%`, `_`, quotes and emoji are tokens. */
export function tokenizeText(text: string): Token[] {
  const normalizedText = normalizeText(text);
  let previousEnd: number | null = null;
  return Array.from(normalizedText.matchAll(TOKEN_PATTERN), (match) => {
    const [tokenText, character, word] = match;
    const separator = previousEnd === null ? ' ' : normalizedText.slice(previousEnd, match.index);
    previousEnd = match.index + tokenText.length;
    const type = character ? 'character' : word ? 'word' : 'symbol';
    return {
      text: tokenText,
      type,
      isAttached: separator === '',
      followsHyphen: HYPHEN_PATTERN.test(separator),
    };
  });
}

export function joinTokens(tokens: readonly Token[]): string {
  return tokens
    .map(({ text, isAttached }, index) => (index === 0 || isAttached ? text : ` ${text}`))
    .join('');
}

/** The form in which a name is looked up. `Adult cat` and `adult_cat` have the same key. */
export function getPhraseKey(tokens: readonly Token[]): string {
  return joinTokens(tokens).replace(/([a-z])_(?=[a-z])/g, '$1 ');
}

export function getNameKey(name: string): string {
  return getPhraseKey(tokenizeText(name));
}

/** Each pair of adjacent characters: `中关村` gives `中关` and `关村`. */
export function getCharacterPairs(tokens: readonly Token[]): string[] {
  return tokens.flatMap((token, index) => {
    const previousToken = tokens[index - 1];
    return previousToken && areAdjacentCharacters(previousToken, token)
      ? [previousToken.text + token.text]
      : [];
  });
}

/** Each hyphenated compound as one word: `Wi-Fi` gives `wifi`, and `555-0123` gives `5550123`. */
export function getClosedCompounds(tokens: readonly Token[]): Token[] {
  const compounds: Token[] = [];
  let compound: Token | undefined;
  for (const [index, token] of tokens.entries()) {
    compound = compound ? { ...compound, text: compound.text + token.text } : token;
    if (areHyphenatedWords(token, tokens[index + 1])) continue;
    if (compound !== token) compounds.push(compound);
    compound = undefined;
  }
  return compounds;
}

export function areHyphenatedWords(
  token: Token | undefined,
  nextToken: Token | undefined,
): boolean {
  return token?.type === 'word' && nextToken?.type === 'word' && nextToken.followsHyphen;
}

export function areAdjacentCharacters(token: Token, nextToken: Token | undefined): boolean {
  return token.type === 'character' && nextToken?.type === 'character' && nextToken.isAttached;
}
