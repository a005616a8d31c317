import { openSearchLibrary, type SearchLibrary } from '@test/search/openSearchLibrary';

import { resolveSearchQuery } from '../resolveSearchQuery';

describe('a prefix with more postings than the library has assets', () => {
  let library: SearchLibrary;
  beforeAll(async () => {
    library = await openSearchLibrary({
      many: { text: 'zorbit zorble zorbing zorbed zorbs' },
      dog: { text: 'zorbal', labels: ['dog'] },
      inside: { text: 'razorbill' },
    });
  });

  it('is read from the documents', async () => {
    const { filter } = await resolveSearchQuery(library.database, 'zor');

    expect(filter.search).toEqual({ type: 'documentPrefix', prefix: 'w:zor' });
  });

  it('finds each asset once, and no word that only contains the prefix', async () => {
    expect(await library.search('zor')).toEqual(['dog', 'many']);
  });

  it('combines with another term', async () => {
    expect(await library.search('dog zor')).toEqual(['dog']);
  });
});
