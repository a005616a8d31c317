import { partition } from 'es-toolkit/array/partition';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import { distance } from 'fastest-levenshtein';

import { getEntityNames } from './dictionary';
import { getEntityTerm, type Entity, type EntityName } from './entity';
import type { QueryTerm } from './queryTerms';
import { getBroaderConceptIds, getConceptName, type NameLanguage } from './synonymMap';
import { getPhraseKey, joinTokens } from './tokens';

/** A query that the user can choose in place of the current one. */
export interface Suggestion {
  label: string;
  query: string;
  type: Entity['type'] | 'text';
}

/** The query that is left when `removedTerm` is taken out, or replaced with `replacement`. */
export function replaceTerm(
  terms: readonly QueryTerm[],
  removedTerm: QueryTerm,
  replacement = '',
): string {
  return terms
    .map((term) => (term === removedTerm ? replacement : joinTokens(term.tokens)))
    .filter(Boolean)
    .join(' ');
}

/**
 * The `candidates` with a name that continues the last term. Those whose displayed name does so come
 * first, and otherwise the order of `candidates` is kept.
 */
export function getCompletions(
  terms: readonly QueryTerm[],
  candidates: readonly Entity[],
  language: NameLanguage,
): Suggestion[] {
  const lastTerm = terms.at(-1);
  if (!lastTerm) return [];
  const typedKey = getPhraseKey(lastTerm.tokens);
  const suggestions = candidates.flatMap((entity) => {
    const names = getEntityNames(entity);
    const name = names.find(({ key }) => key.startsWith(typedKey));
    if (!name || names.some(({ key }) => key === typedKey)) return [];
    return [buildSuggestion(terms, lastTerm, entity, formatName(name, language))];
  });
  return partition(suggestions, ({ label }) => label.toLowerCase().startsWith(typedKey)).flat();
}

/** Queries to try after one that matched nothing: other spellings, fewer terms, broader subjects. */
export function getNearQueries(
  terms: readonly QueryTerm[],
  candidates: readonly Entity[],
  language: NameLanguage,
): Suggestion[] {
  const candidateNames = candidates.flatMap(getEntityNames);
  const respellings = terms.flatMap((term) =>
    findSimilarNames(term, candidateNames).map((name) =>
      buildSuggestion(terms, term, name.entity, formatName(name, language)),
    ),
  );
  const queryWithoutSymbols = terms
    .map(({ tokens }) => joinTokens(tokens.filter(({ type }) => type !== 'symbol')))
    .join(' ')
    .trim();
  const shorterQueries = [
    queryWithoutSymbols,
    ...terms.map((term) => replaceTerm(terms, term)),
  ].map((query): Suggestion => ({ label: query, query, type: 'text' }));
  const broaderQueries = terms.flatMap((term) =>
    term.names
      .flatMap(({ entity }) =>
        entity.type === 'subject' && !term.isPrefix ? getBroaderConceptIds(entity.id) : [],
      )
      .map((id) =>
        buildSuggestion(terms, term, { type: 'subject', id }, getConceptName(id, language)),
      ),
  );
  return uniqBy([...respellings, ...shorterQueries, ...broaderQueries], ({ query }) =>
    query.toLowerCase(),
  ).filter(({ query }) => query !== '');
}

/** Names one or two edits from a term that names nothing, or that it contains (猫 in 黑猫). */
function findSimilarNames(term: QueryTerm, names: readonly EntityName[]): EntityName[] {
  if (term.names.length > 0) return [];
  const typedKey = getPhraseKey(term.tokens);
  const isChinese = term.tokens[0]?.type === 'character';
  const maxDistance = typedKey.length < 3 ? 0 : typedKey.length < 5 || isChinese ? 1 : 2;
  const similarNames = names
    .map((name) => ({ name, editCount: distance(typedKey, name.key) }))
    .filter(
      ({ name, editCount }) =>
        editCount <= maxDistance ||
        (typedKey.includes(name.key) && (isChinese || name.key.length >= typedKey.length / 2)),
    )
    .sort((first, second) => first.editCount - second.editCount)
    .map(({ name }) => name);
  return uniqBy(similarNames, ({ entity }) => getEntityTerm(entity));
}

function buildSuggestion(
  terms: readonly QueryTerm[],
  replacedTerm: QueryTerm,
  { type }: Entity,
  label: string,
): Suggestion {
  return { label, query: replaceTerm(terms, replacedTerm, label), type };
}

function formatName({ entity, name }: EntityName, language: NameLanguage): string {
  return entity.type === 'subject' ? getConceptName(entity.id, language) : upperFirst(name);
}
