import {
  openSearchLibrary,
  type QueryCase,
  type SearchLibrary,
} from '@test/search/openSearchLibrary';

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
