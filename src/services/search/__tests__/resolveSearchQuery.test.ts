import fc from 'fast-check';

import { parseLocalTime } from '@test/builders';
import { openSearchLibrary, type SearchLibrary } from '@test/search/openSearchLibrary';

type QueryCase = [query: string, expectedIds: string[]];

describe('subjects', () => {
  let library: SearchLibrary;
  beforeAll(async () => {
    library = await openSearchLibrary({
      cat: { labels: ['Cat'] },
      visionCat: { labels: ['adult_cat'] },
      kitten: { labels: ['kitten'] },
      cathedral: { labels: ['Cathedral'], text: 'Cathedral catalogue' },
      dog: { labels: ['Dog'] },
      beach: { labels: ['Beach'] },
      beachDog: { labels: ['beach', 'puppy'] },
      hotDog: { labels: ['Hot dog'] },
      iceCream: { labels: ['ice_cream'] },
      glacier: { labels: ['Glacier'] },
      anvil: { labels: ['anvil'] },
    });
  });
  const CAT_IDS = ['cat', 'kitten', 'visionCat'];

  it.each(['cat', '猫', '猫咪', '小猫', '小猫咪', '貓咪', '🐱', 'adult_cat'])(
    'finds cats and kittens, and no cathedral, for %s',
    async (query) => expect(await library.search(query)).toEqual(CAT_IDS),
  );

  it.each(['CAT', '  cat  ', 'ｃａｔ', 'cát', 'cats'])(
    'ignores case, spaces, width, accents and plurals in "%s"',
    async (query) => expect(await library.search(query)).toEqual(CAT_IDS),
  );

  it.each<QueryCase>([
    ['pet', ['beachDog', 'cat', 'dog', 'kitten', 'visionCat']],
    ['美食', ['hotDog', 'iceCream']],
  ])('finds narrower subjects for %s', async (query, expectedIds) => {
    expect(await library.search(query)).toEqual(expectedIds);
  });

  it('does not find broader subjects', async () => {
    expect(await library.search('kittens')).toEqual(['kitten']);
  });

  it.each([
    'beach dog',
    'beaches puppies',
    '海边的狗',
    '海边狗',
    '狗在沙滩上',
    '海邊的狗',
    'photos of my dog at the beach',
    '帮我找一下在海边拍的小狗照片',
    'beach的狗',
    'show me all dogs near the beach',
    'find photos I took of the dog by the beach',
    '有没有狗去海边的照片呢',
  ])('requires every term and ignores filler words in %s', async (query) =>
    expect(await library.search(query)).toEqual(['beachDog']),
  );

  it.each<QueryCase>([
    ['cath', ['cathedral']],
    ['dog bea', ['beachDog']],
    ['ice cr', ['iceCream']],
    ['冰淇', ['iceCream']],
  ])('matches the unknown last token of %s as a prefix', async (query, expectedIds) => {
    expect(await library.search(query)).toEqual(expectedIds);
  });

  it('matches no other token as a prefix', async () => {
    expect(await library.search('bea dog')).toEqual([]);
  });

  it.each<QueryCase>([
    ['ice cream', ['iceCream']],
    ['hot dogs', ['hotDog']],
    ['dog', ['beachDog', 'dog']],
    ['ice', ['glacier']],
  ])('keeps a multi-word concept apart from its words for %s', async (query, expectedIds) => {
    expect(await library.search(query)).toEqual(expectedIds);
  });

  it('finds a label that is not in the synonym map by its own name', async () => {
    expect(await library.search('anvils')).toEqual(['anvil']);
  });
});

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

  it('reads two letters as the beginning of a word, but not one', async () => {
    expect(await library.search('вы')).toEqual(['russian']);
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

  it.each(['🐱', '龘', '㍿', 'ﷺ'])('accepts %s repeated 200 times', async (character) => {
    await expect(library.search(character.repeat(200))).resolves.toBeInstanceOf(Array);
  });

  it('refuses a query of 201 characters', async () => {
    await expect(library.search('a'.repeat(201))).rejects.toThrow(RangeError);
  });
});

describe('dates, kinds, places and albums', () => {
  let library: SearchLibrary;
  beforeAll(async () => {
    library = await openSearchLibrary({
      beach2024: { labels: ['Beach'], capturedAt: parseLocalTime('2024-05-20T10:00') },
      beach2025: { labels: ['Beach'], capturedAt: parseLocalTime('2025-05-03T10:00') },
      video: { mediaType: 'video', capturedAt: parseLocalTime('2025-12-31T23:30') },
      live: { mediaType: 'live', isFavorite: true, capturedAt: parseLocalTime('2023-01-01T10:00') },
      invoice: {
        isScreenshot: true,
        text: '电子发票',
        capturedAt: parseLocalTime('2023-01-01T10:00'),
      },
      chat: {
        isScreenshot: true,
        text: 'video 视频',
        capturedAt: parseLocalTime('2023-01-01T10:00'),
      },
      receipt: { labels: ['Receipt'], capturedAt: parseLocalTime('2023-01-01T10:00') },
      newYork: { lat: 40.71, lon: -74.01, capturedAt: parseLocalTime('2022-08-01T10:00') },
      shanghai: {
        lat: 31.23,
        lon: 121.47,
        labels: ['Dog'],
        capturedAt: parseLocalTime('2022-08-01T10:00'),
      },
    });
    await library.setPlace('newYork', 'New York', 'United States', 'US');
    await library.setPlace('shanghai', '上海市', '中国', 'CN');
    await library.addToAlbum('video', 'Grandma’s 80th');
    await library.addToAlbum('live', '暑假回忆');
  });

  it.each<QueryCase>([
    ['2025', ['beach2025', 'video']],
    ['beach 2025', ['beach2025']],
    ['May 2025', ['beach2025']],
    ['2025年5月', ['beach2025']],
    ['2025年五月的海边', ['beach2025']],
    ['2025-05', ['beach2025']],
    ['may', ['beach2024', 'beach2025']],
    ['12月', ['video']],
    ['Dec 31, 2025', ['video']],
  ])('finds assets by date for %s', async (query, expectedIds) => {
    expect(await library.search(query)).toEqual(expectedIds);
  });

  it.each<QueryCase>([
    ['videos', ['video']],
    ['视频', ['video']],
    ['live photo', ['live']],
    ['实况照片', ['live']],
    ['favourites', ['live']],
    ['screenshots', ['chat', 'invoice']],
    ['发票', ['invoice', 'receipt']],
    ['发票 截图', ['invoice']],
  ])('finds assets by kind for %s', async (query, expectedIds) => {
    expect(await library.search(query)).toEqual(expectedIds);
  });

  it.each<QueryCase>([
    ['new york', ['newYork']],
    ['new yo', ['newYork']],
    ['USA', ['newYork']],
    ['美国', ['newYork']],
    ['china', ['shanghai']],
    ['上海', ['shanghai']],
    ['上海的狗', ['shanghai']],
  ])('finds assets by place for %s', async (query, expectedIds) => {
    expect(await library.search(query)).toEqual(expectedIds);
  });

  it('does not match one character of a place name', async () => {
    expect(await library.search('海')).toEqual([]);
  });

  it.each<QueryCase>([
    ["grandma's 80th", ['video']],
    ['暑假', ['live']],
  ])('finds assets by album title for %s', async (query, expectedIds) => {
    expect(await library.search(query)).toEqual(expectedIds);
  });
});
