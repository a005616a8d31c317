import { Platform } from 'react-native';

import { assetMethods } from '@test/fakes/library/nativeLibraryModules';

import { iosLibrary } from '../iosLibrary';

describe('getAlbumOrigin', () => {
  it.each([
    ['Iceland', 2, 'user'],
    ['Selfies', 210, 'system'],
    ['Shared', 101, null],
    ['Favorites', 203, null],
    ['Hidden', 205, null],
    ['Recents', 209, null],
    ['Recently Deleted', 1000000201, null],
  ])('classifies %s (subtype %i) as %s', (title, subtype, origin) => {
    expect(iosLibrary.getAlbumOrigin({ id: '1', title, subtype, isEmpty: false })).toBe(origin);
  });

  it('omits an empty smart album', () => {
    const album = { id: '1', title: 'Panoramas', subtype: 201, isEmpty: true };
    expect(iosLibrary.getAlbumOrigin(album)).toBeNull();
  });

  it('keeps an empty user album', () => {
    const album = { id: '1', title: 'Iceland', subtype: 2, isEmpty: true };
    expect(iosLibrary.getAlbumOrigin(album)).toBe('user');
  });
});

describe('getVideoUri', () => {
  // expo-media-library throws from `getMediaSubtypes` on any other platform.
  beforeAll(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  it('plays an ordinary video through its id', async () => {
    assetMethods.getMediaSubtypes.mockResolvedValue([]);
    expect(await iosLibrary.getVideoUri('ph://1/L0/001')).toBe('ph://1/L0/001');
  });

  it('plays slow motion through its file', async () => {
    assetMethods.getMediaSubtypes.mockResolvedValue(['highFrameRate']);
    assetMethods.getUri.mockResolvedValue('file:///DCIM/IMG_0001.MOV');
    expect(await iosLibrary.getVideoUri('ph://1/L0/001')).toBe('file:///DCIM/IMG_0001.MOV');
  });
});
