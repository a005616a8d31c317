import { addRecentSearch } from '../recentSearches';

it('moves a repeated query to the front', () => {
  expect(addRecentSearch(['dog', 'cat'], ' Cat ')).toEqual(['Cat', 'dog']);
});

it('drops the oldest query after eight', () => {
  expect(addRecentSearch([...'87654321'], '9')).toEqual([...'98765432']);
});
