import { getLibraryEntities } from '@/database/search/searchRepository';
import { sql } from '@/database/sql';
import { setStoredValue } from '@/database/storedValueRepository';
import { openSearchLibrary } from '@test/search/openSearchLibrary';

const PARIS = { lat: 48.86, lon: 2.35 };

it('indexes more assets than one batch holds', async () => {
  const entries = Array.from({ length: 120 }, (_, index) => [`cat${index}`, { labels: ['Cat'] }]);
  const library = await openSearchLibrary(Object.fromEntries(entries));
  expect(await library.search('cat')).toHaveLength(120);
});

it('publishes searchIndex after a source topic is published', async () => {
  const library = await openSearchLibrary({ photo: {} });
  library.searchIndexer.start();
  await library.searchIndexer.runUntilIdle();
  await library.addToAlbum('photo', 'Holidays');
  await new Promise<void>((resolve) => {
    library.changes.subscribe((topics) => topics.includes('searchIndex') && resolve());
    library.changes.publish('albums');
  });
  await library.searchIndexer.stop();
  expect(await getLibraryEntities(library.database, 'album')).toEqual([
    { type: 'album', id: 'Holidays' },
  ]);
});

it('drops the labels of an asset that was edited', async () => {
  const library = await openSearchLibrary({ photo: { labels: ['Cat'] } });
  await library.database.run(sql`UPDATE assets SET modified_at = modified_at + 1`);
  expect(await library.search('cat')).toEqual([]);
});

it('leaves no postings or subjects behind a deleted asset', async () => {
  const { database } = await openSearchLibrary({ photo: { labels: ['Cat'], text: 'EXIT' } });
  await database.run(sql`DELETE FROM assets`);
  expect(await database.getAll(sql`SELECT * FROM search_postings`)).toEqual([]);
  expect(await getLibraryEntities(database, 'subject')).toEqual([]);
});

it('hides the subjects of an inaccessible asset at once', async () => {
  const { database } = await openSearchLibrary({ photo: { labels: ['Cat'] } });
  await database.run(sql`UPDATE assets SET is_accessible = 0`);
  expect(await getLibraryEntities(database, 'subject')).toEqual([]);
});

it('finds an asset again when access to it returns', async () => {
  const library = await openSearchLibrary({ photo: { labels: ['Cat'] } });
  await library.database.run(sql`UPDATE assets SET is_accessible = 0`);
  await library.searchIndexer.runUntilIdle();
  await library.database.run(sql`UPDATE assets SET is_accessible = 1`);
  expect(await library.search('cat')).toEqual(['photo']);
});

it('finds an asset under its new day', async () => {
  const library = await openSearchLibrary({ photo: { labels: ['Cat'] } });
  await library.database.run(sql`UPDATE assets SET day = '2019-12-31'`);
  expect(await library.search('cat 2019')).toEqual(['photo']);
});

it('indexes an asset that gains the location of a known place', async () => {
  const library = await openSearchLibrary({ first: PARIS, second: {} });
  await library.setPlace('first', 'Paris', 'France', 'FR');
  await library.searchIndexer.runUntilIdle();
  await library.database.run(sql`UPDATE assets SET geo_key = '48.86,2.35'`);
  expect(await library.search('paris')).toEqual(['first', 'second']);
});

it('replaces the terms of a renamed album', async () => {
  const library = await openSearchLibrary({ photo: {} });
  await library.addToAlbum('photo', 'Drafts');
  await library.searchIndexer.runUntilIdle();
  await library.database.run(sql`UPDATE albums SET title = 'Portfolio'`);
  expect(await library.search('drafts')).toEqual([]);
  expect(await library.search('portfolio')).toEqual(['photo']);
});

it('removes the terms of a deleted album', async () => {
  const library = await openSearchLibrary({ photo: {} });
  await library.addToAlbum('photo', 'Drafts');
  await library.searchIndexer.runUntilIdle();
  await library.database.run(sql`DELETE FROM albums`);
  expect(await library.search('drafts')).toEqual([]);
});

it('indexes every asset again when the stored version differs', async () => {
  const library = await openSearchLibrary({ photo: { labels: ['Cat'] } });
  await library.database.run(sql`UPDATE search_documents SET terms = '["subject:dog"]'`);
  await setStoredValue(library.database, 'searchIndexVersion', 'older');
  expect(await library.search('dog')).toEqual([]);
  expect(await library.search('cat')).toEqual(['photo']);
});
