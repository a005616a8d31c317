import { getEntityTerm, getWordTerm } from './entity';
import { findConceptId, getBroaderConceptIds } from './synonymMap';
import { getCharacterPairs, getClosedCompounds, tokenizeText } from './tokens';

/**
 * A digest of the synonym map and of what `getDocumentTerms` produces. A database indexed under
 * another value is indexed again. A test computes the current value.
 */
export const SEARCH_INDEX_VERSION = 'b278115e';

/** Everything that an asset can be found by, apart from its date and kind. */
export interface SearchDocument {
  labels: readonly string[];
  /** Lines of recognised text. */
  texts: readonly string[];
  albumTitles: readonly string[];
  place: { city: string; country: string; countryCode: string } | null;
}

export function getDocumentTerms({ labels, texts, albumTitles, place }: SearchDocument): string[] {
  const terms = [
    ...labels.flatMap(getLabelTerms),
    ...[...texts, ...albumTitles].flatMap(getTextTerms),
    ...albumTitles.map((title) => getEntityTerm({ type: 'album', id: title })),
    ...(place ? getPlaceTerms(place) : []),
  ];
  return [...new Set(terms)];
}

function getLabelTerms(label: string): string[] {
  const conceptId = findConceptId(label);
  if (!conceptId) return getTextTerms(label.replaceAll('_', ' '));
  return [conceptId, ...getBroaderConceptIds(conceptId)].map((id) =>
    getEntityTerm({ type: 'subject', id }),
  );
}

function getTextTerms(text: string): string[] {
  const tokens = tokenizeText(text);
  const words = [...tokens, ...getClosedCompounds(tokens)].map((token) => token.text);
  return [...words, ...getCharacterPairs(tokens)].map(getWordTerm);
}

/** Single characters are left out, so that 海 (sea) does not find every photo from 上海. */
function getPlaceTerms(place: NonNullable<SearchDocument['place']>): string[] {
  const tokens = tokenizeText(`${place.city} ${place.country}`);
  const words = tokens.filter(({ type }) => type === 'word').map(({ text }) => text);
  return [
    ...[...words, ...getCharacterPairs(tokens)].map(getWordTerm),
    ...(place.city ? [getEntityTerm({ type: 'city', id: place.city })] : []),
    ...(place.countryCode ? [getEntityTerm({ type: 'country', id: place.countryCode })] : []),
  ];
}
