import fc from 'fast-check';

import {
  openSearchLibrary,
  type QueryCase,
  type SearchLibrary,
} from '@test/search/openSearchLibrary';

describe('recognised text', () => {
  let library: SearchLibrary;
  beforeAll(async () => {
    library = await openSearchLibrary({
      address: { text: '中关村延庆' },
      meeting: { text: '视频会议\n和平饭店' },
      traditional: { text: '臺灣鐵路' },
      cafe: { text: 'Café Müller’s Specials' },
      sale: { text: 'SALE 100% off' },
      price: { text: 'Salesman price 100' },
      code: { text: 'user_name = "Ann"' },
      emoji: { text: 'Well done 👍🏽' },
      russian: { text: 'Выход' },
      labelOnly: { labels: ['adult_cat'] },
    });
  });

  it.each(['中关', '关村', '中关村延庆', '延', '延庆 中关村'])(
    'finds %s inside unspaced Chinese text',
    async (query) => expect(await library.search(query)).toEqual(['address']),
  );

  it('does not match Chinese characters that are apart in the text', async () => {
    expect(await library.search('中村')).toEqual([]);
  });

  it.each(['视频会议', '和平饭店'])(
    'finds %s although it contains a kind or a filler',
    async (query) => {
      expect(await library.search(query)).toEqual(['meeting']);
    },
  );

  it.each<QueryCase>([
    ['台湾', ['traditional']],
    ['cafe', ['cafe']],
    ["muller's special", ['cafe']],
    ['ВЫХОД', ['russian']],
    ['👍', ['emoji']],
  ])('normalises the text as it does the query %s', async (query, expectedIds) => {
    expect(await library.search(query)).toEqual(expectedIds);
  });

  it('reads two letters as the beginning of a word', async () => {
    expect(await library.search('вы')).toEqual(['russian']);
  });

  it('does not read one letter as the beginning of a word', async () => {
    expect(await library.search('в')).toEqual([]);
  });

  it('requires every character pair of a term that is not the first', async () => {
    expect(await library.search('延庆 中关延')).toEqual([]);
  });

  it('does not read a word that the library contains as a prefix', async () => {
    expect(await library.search('sale')).toEqual(['sale']);
  });

  it.each<QueryCase>([
    ['%', ['sale']],
    ['100%', ['sale']],
    ['ca%', []],
    ['_', ['code']],
    ['user_name', ['code']],
    ['c_t', []],
    ['"', ['code']],
    ['“Ann”', ['code']],
    ["' OR 1=1 --", []],
    ['*', []],
    ['', []],
  ])('reads %s as text', async (query, expectedIds) => {
    expect(await library.search(query)).toEqual(expectedIds);
  });

  it('accepts any query of up to 200 characters', async () => {
    const queries = fc.string({ unit: 'binary', maxLength: 200, size: 'max' });
    await fc.assert(
      fc.asyncProperty(queries, async (query) => {
        expect(await library.search(query)).toBeInstanceOf(Array);
      }),
      { seed: 4, numRuns: 50 },
    );
  });

  it.each<QueryCase>([
    ['🐱', ['labelOnly']],
    ['龘', []],
    ['㍿', []],
    ['ﷺ', []],
  ])('accepts %s repeated 200 times', async (character, expectedIds) => {
    expect(await library.search(character.repeat(200))).toEqual(expectedIds);
  });

  it('refuses a query of 201 characters', async () => {
    await expect(library.search('a'.repeat(201))).rejects.toThrow(RangeError);
  });
});

describe('hyphenated words', () => {
  let library: SearchLibrary;
  beforeAll(async () => {
    library = await openSearchLibrary({
      closed: { text: 'Guest WiFi' },
      hyphenated: { text: 'Free Wi-Fi' },
      phone: { text: 'Call 555-867-5309' },
      pet: { text: 'Milo', labels: ['cat'] },
    });
  });

  it.each(['wifi', 'wi-fi', 'Wi‑Fi'])('finds both spellings for %s', async (query) => {
    expect((await library.search(query)).sort()).toEqual(['closed', 'hyphenated']);
  });

  it.each(['5558675309', '555-867-5309', '555-86', '867'])(
    'finds a phone number for %s',
    async (query) => expect(await library.search(query)).toEqual(['phone']),
  );

  it('still reads a subject after a hyphen', async () => {
    expect(await library.search('milo-cat')).toEqual(['pet']);
  });
});
