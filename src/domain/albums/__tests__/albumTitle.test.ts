import { canAddToAlbum, findTitleError, normalizeTitle } from '../albumTitle';

it.each([
  ['夏日旅行 2026', null],
  ['Días_en-Cádiz', null],
  ['', 'empty'],
  ['a'.repeat(61), 'tooLong'],
  ['Mum’s', 'invalidCharacters'],
  ['Trips/Oslo', 'invalidCharacters'],
  ['🎉', 'invalidCharacters'],
  ['PETS', 'duplicate'],
  ['screenshots', 'duplicate'],
])('gives the directory title "%s" the error %s', (title, expectedError) => {
  expect(findTitleError(title, 'directory', ['Pets'])).toBe(expectedError);
});

it('accepts punctuation and emoji in the title of a collection', () => {
  expect(findTitleError('Mum’s 60th! 🎉', 'collection', [])).toBeNull();
});

it('replaces ideographic and repeated spaces', () => {
  expect(normalizeTitle(' 北京\u3000之旅  2026 ')).toBe('北京 之旅 2026');
});

it('offers no directory whose name the media library rejects', () => {
  const contents = { assetCount: 1, coverAssetId: null, coverModifiedAt: null };

  expect(canAddToAlbum({ id: '1', title: 'v1.2', origin: 'user', ...contents }, 'directory')).toBe(
    false,
  );
});
