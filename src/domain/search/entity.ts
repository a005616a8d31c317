import type { SearchPeriod } from './dates/searchPeriod';
import type { SearchKind } from './searchFilter';

/** The entities that assets are indexed under. `id` is a concept id, a country code or a name. */
export interface IndexedEntity {
  type: 'subject' | 'city' | 'country' | 'album';
  id: string;
}

/** Something that a phrase of a query can name. A date's `id` is its phrase. */
export type Entity =
  | IndexedEntity
  | { type: 'kind'; id: SearchKind }
  | { type: 'date'; id: string; period: SearchPeriod };

/** One way of writing an entity. */
export interface EntityName {
  entity: Entity;
  name: string;
  /** `name` as `getNameKey` normalises it. */
  key: string;
}

export function getEntityTerm({ type, id }: Entity): string {
  return `${type}:${id}`;
}

export function parseEntityTerm(term: string): IndexedEntity {
  const separatorIndex = term.indexOf(':');
  const type = term.slice(0, separatorIndex) as IndexedEntity['type'];
  return { type, id: term.slice(separatorIndex + 1) };
}

export function getWordTerm(word: string): string {
  return `w:${word}`;
}
