import { openSearchLibrary, type SearchLibrary } from '@test/search/openSearchLibrary';

import { resolveSearchQuery } from '../resolveSearchQuery';
import { suggestCompletions, suggestNearQueries } from '../searchSuggestions';
import { getSearchTiles } from '../searchTiles';

let library: SearchLibrary;

beforeAll(async () => {
  library = await openSearchLibrary({
    beachDog: { labels: ['Beach', 'Dog'], aestheticsScore: 0.9 },
    beach: { labels: ['Beach', 'outdoor'], aestheticsScore: 0.1 },
    secondBeach: { labels: ['Beach'], aestheticsScore: -0.5 },
    dog: { labels: ['Dog'] },
    bear: { labels: ['Bear'] },
    cat: { labels: ['Cat'], lat: 52.52, lon: 13.4 },
  });
  await library.setPlace('cat', 'Berlin', 'Germany', 'DE');
  await library.searchIndexer.runUntilIdle();
});

async function getQueries(
  getSuggestions: typeof suggestCompletions,
  query: string,
  language: 'en' | 'zh' = 'en',
): Promise<string[]> {
  const { terms } = await resolveSearchQuery(library.database, query);
  return (await getSuggestions(library.database, terms, language)).map(
    (suggestion) => suggestion.query,
  );
}

describe('suggestCompletions', () => {
  it('offers the subjects and places of the library, the most common first', async () => {
    expect(await getQueries(suggestCompletions, 'be')).toEqual(['Beach', 'Bear', 'Berlin']);
  });

  it('offers only what matches together with the earlier terms', async () => {
    expect(await getQueries(suggestCompletions, 'dog be')).toEqual(['dog Beach']);
  });

  it('does not offer the term that is already typed', async () => {
    expect(await getQueries(suggestCompletions, 'dog')).toEqual([]);
  });

  it('names a subject in the given language', async () => {
    expect(await getQueries(suggestCompletions, 'beac', 'zh')).toEqual(['海滩']);
  });
});

describe('suggestNearQueries', () => {
  it('corrects a misspelling', async () => {
    expect(await getQueries(suggestNearQueries, 'berlni')).toEqual(['Berlin']);
  });

  it('offers a subject that an unknown Chinese word contains', async () => {
    expect(await getQueries(suggestNearQueries, '黑猫', 'zh')).toEqual(['猫']);
  });

  it('offers the query with one term fewer', async () => {
    expect(await getQueries(suggestNearQueries, 'cat 1999')).toEqual(['cat']);
  });

  it('offers the query without its quotes', async () => {
    expect(await getQueries(suggestNearQueries, '"cat"')).toEqual(['cat']);
  });

  it('offers broader subjects', async () => {
    expect(await getQueries(suggestNearQueries, 'corgi')).toEqual(['Dog', 'Pet', 'Animal']);
  });
});

describe('getSearchTiles', () => {
  it('lists specific subjects, the most common first', async () => {
    const { subjects } = await getSearchTiles(library.database, 'en');
    expect(subjects.map(({ name }) => name)).toEqual(['Beach', 'Dog', 'Bear', 'Cat']);
  });

  it('gives each subject its best cover that no earlier tile uses', async () => {
    const { subjects } = await getSearchTiles(library.database, 'en');
    expect(subjects.map(({ cover }) => cover.id)).toEqual(['beachDog', 'dog', 'bear', 'cat']);
  });

  it('lists cities', async () => {
    const { places } = await getSearchTiles(library.database, 'en');
    expect(places).toMatchObject([{ name: 'Berlin', cover: { id: 'cat' } }]);
  });
});
