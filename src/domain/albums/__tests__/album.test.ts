import { createAlbumSearch } from '../album';

const TITLES = ['Café Días', 'ＩＣＥＬＡＮＤ 2024', '北京之旅', '100% fun', 'Really?'];

it.each([
  ['cafe dias', ['Café Días']],
  ['iceland', ['ＩＣＥＬＡＮＤ 2024']],
  ['ＣＡＦ', ['Café Días']],
  ['2024 ice', ['ＩＣＥＬＡＮＤ 2024']],
  ['京', ['北京之旅']],
  ['%', ['100% fun']],
  ['?', ['Really?']],
  ['oslo', []],
  ['  ', TITLES],
])('finds the albums whose title matches "%s"', (query, expectedTitles) => {
  const searchAlbums = createAlbumSearch(TITLES.map((title) => ({ title })));

  expect(searchAlbums(query).map(({ title }) => title)).toEqual(expectedTitles);
});
