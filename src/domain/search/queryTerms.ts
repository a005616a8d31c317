import { isFillerWord, type Dictionary } from './dictionary';
import type { EntityName } from './entity';
import { areAdjacentCharacters, areHyphenatedWords, getPhraseKey, type Token } from './tokens';

export const MAX_QUERY_LENGTH = 200;

/** Enough for the longest date, `2025年十二月二十五日`, and for any name in common use. */
const MAX_PHRASE_TOKEN_COUNT = 9;

/** One condition of a query. It matches the entities that it names, and its own text. */
export interface QueryTerm {
  tokens: readonly Token[];
  names: readonly EntityName[];
  /** True when the term is unfinished: `names` then holds its completions. */
  isPrefix: boolean;
}

/** Counts code points, so that an emoji is one character. */
export function isQueryTooLong(query: string): boolean {
  return [...query.trim()].length > MAX_QUERY_LENGTH;
}

/** `isLastWordIndexed` says whether the query ends in a whole word that occurs in the library. */
export function parseQueryTerms(
  tokens: readonly Token[],
  dictionary: Dictionary,
  isLastWordIndexed: boolean,
): QueryTerm[] {
  const phrases = completeLastPhrase(
    dropPostpositions(splitIntoPhrases(tokens, dictionary)),
    dictionary,
    isLastWordIndexed,
  );
  const terms = [areAttachedUnknownPhrases, arePartsOfUnknownWord, arePartsOfCompound].reduce(
    mergeAdjacent,
    phrases,
  );
  const contentTerms = terms.filter((term) => !isFiller(term));
  return contentTerms.length > 0 ? contentTerms : terms;
}

/** Takes the longest known phrase at each position, or else one token. */
function splitIntoPhrases(tokens: readonly Token[], dictionary: Dictionary): QueryTerm[] {
  const phrases: QueryTerm[] = [];
  let startIndex = 0;
  while (startIndex < tokens.length) {
    const phrase = findLongestPhrase(
      tokens.slice(startIndex, startIndex + MAX_PHRASE_TOKEN_COUNT),
      dictionary,
    );
    phrases.push(phrase);
    startIndex += phrase.tokens.length;
  }
  return phrases;
}

function findLongestPhrase(tokens: readonly Token[], dictionary: Dictionary): QueryTerm {
  const phrase = { tokens, names: dictionary.findNames(getPhraseKey(tokens)), isPrefix: false };
  return tokens.length === 1 || !isUnknown(phrase)
    ? phrase
    : findLongestPhrase(tokens.slice(0, -1), dictionary);
}

/** Drops the 上 of 沙发上 (on the sofa). It is no filler word, because it also begins 上海. */
function dropPostpositions(phrases: readonly QueryTerm[]): QueryTerm[] {
  return phrases.filter((phrase, index) => {
    const isPostposition = /^[上下中边旁]$/.test(getPhraseKey(phrase.tokens));
    const followsName = (phrases[index - 1]?.names.length ?? 0) > 0;
    const endsWord = !phrases[index + 1]?.tokens[0]?.isAttached;
    return !(isPostposition && followsName && endsWord);
  });
}

/** Reads an unknown ending as a prefix, with the phrases before it if they begin a name ("ice cr"). */
function completeLastPhrase(
  phrases: QueryTerm[],
  dictionary: Dictionary,
  isLastWordIndexed: boolean,
): QueryTerm[] {
  const lastPhrase = phrases.at(-1);
  if (!lastPhrase || !isUnknown(lastPhrase) || isLastWordIndexed) return phrases;
  const isWord = lastPhrase.tokens[0]?.type === 'word';
  for (let index = 0; index < phrases.length; index++) {
    const tokens = phrases.slice(index).flatMap((phrase) => phrase.tokens);
    if (tokens.length > MAX_PHRASE_TOKEN_COUNT) continue;
    const isLastPhrase = index === phrases.length - 1;
    // A lone character after others, such as the 关 of 中关, ends a word and does not begin one.
    if (isLastPhrase && !isWord && lastPhrase.tokens[0]?.isAttached) break;
    const names = dictionary.findCompletions(getPhraseKey(tokens));
    if (names.length > 0 || (isLastPhrase && isWord)) {
      return [...phrases.slice(0, index), { tokens, names, isPrefix: true }];
    }
  }
  return phrases;
}

function mergeAdjacent(
  phrases: readonly QueryTerm[],
  shouldMerge: (first: QueryTerm, second: QueryTerm) => boolean,
): QueryTerm[] {
  const merged: QueryTerm[] = [];
  for (const phrase of phrases) {
    const previous = merged.at(-1);
    if (previous && shouldMerge(previous, phrase)) {
      const tokens = [...previous.tokens, ...phrase.tokens];
      merged[merged.length - 1] = { tokens, names: [], isPrefix: phrase.isPrefix };
    } else {
      merged.push(phrase);
    }
  }
  return merged;
}

/** Keeps unspaced text that names nothing, such as 中关村 or `100%`, as one term. */
function areAttachedUnknownPhrases(first: QueryTerm, second: QueryTerm): boolean {
  return isUnknown(first) && isUnknown(second) && second.tokens[0]?.isAttached === true;
}

/** A lone unknown character forms a word with a one-character neighbour: 上海 is not 上 and 海 (sea). */
function arePartsOfUnknownWord(first: QueryTerm, second: QueryTerm): boolean {
  const [firstToken] = first.tokens;
  return (
    firstToken !== undefined &&
    first.tokens.length + second.tokens.length === 2 &&
    areAdjacentCharacters(firstToken, second.tokens[0]) &&
    (isUnknown(first) || isUnknown(second))
  );
}

/** Keeps a hyphenated word whose parts name nothing, such as Wi-Fi, as one term. */
function arePartsOfCompound(first: QueryTerm, second: QueryTerm): boolean {
  return (
    areHyphenatedWords(first.tokens.at(-1), second.tokens[0]) &&
    first.names.length === 0 &&
    (second.names.length === 0 || second.isPrefix)
  );
}

function isFiller(term: QueryTerm): boolean {
  return isFillerWord(getPhraseKey(term.tokens));
}

function isUnknown(term: QueryTerm): boolean {
  return term.names.length === 0 && !term.isPrefix && !isFiller(term);
}
