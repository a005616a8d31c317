import { range } from 'es-toolkit';
import { Platform } from 'react-native';

import {
  addAlbumAssets,
  buildAssetRecord,
  buildPermissionResponse,
  mediaIndex,
  mediaLibrary,
  sharing,
  toAssetId,
} from '@test/fakes/library/nativeLibraryModules';

import { createPhotoLibrary } from '../createPhotoLibrary';

const library = createPhotoLibrary();
const MISSING_ID = toAssetId(999_999);

function setAccess(accessPrivileges: 'all' | 'limited'): void {
  const response = buildPermissionResponse('granted', accessPrivileges);
  mediaLibrary.getPermissionsAsync.mockResolvedValue(response);
}

beforeEach(() => {
  jest.clearAllMocks();
  mediaIndex.getAssets.mockImplementation(async (ids: string[]) =>
    ids.filter((id) => id !== MISSING_ID).map((id) => buildAssetRecord({ id })),
  );
});

describe('access', () => {
  it.each([
    ['all', buildPermissionResponse('granted', 'all')],
    ['limited', buildPermissionResponse('granted', 'limited')],
    ['denied', buildPermissionResponse('denied', 'none')],
    ['undetermined', buildPermissionResponse('undetermined', 'none')],
  ])('reports %s', async (expectedAccess, response) => {
    mediaLibrary.getPermissionsAsync.mockResolvedValue(response);
    expect(await library.getAccess()).toBe(expectedAccess);
  });

  it('reports denied when the status is mixed and the system will not ask again', async () => {
    const response = buildPermissionResponse('undetermined', 'none', false);
    mediaLibrary.getPermissionsAsync.mockResolvedValue(response);
    expect(await library.getAccess()).toBe('denied');
  });

  it('requests read access to photos and videos but not audio', async () => {
    const response = buildPermissionResponse('granted', 'all');
    mediaLibrary.requestPermissionsAsync.mockResolvedValue(response);
    await library.requestAccess();
    expect(mediaLibrary.requestPermissionsAsync.mock.calls).toEqual([
      Platform.select<unknown[]>({ ios: [false], android: [false, ['photo', 'video']] }),
    ]);
  });
});

it('lists a page with its cursor and the size of the whole library', async () => {
  mediaIndex.listAssets.mockResolvedValue({ assets: [buildAssetRecord()], nextCursor: 'next' });
  mediaIndex.countAssets.mockResolvedValue(250);
  expect(await library.listAssets(null, 1)).toMatchObject({
    assets: [{ id: toAssetId(1), mediaType: 'photo', duration: null, isScreenshot: false }],
    nextCursor: 'next',
    totalCount: 250,
  });
});

describe('changes', () => {
  it('has no history while access is limited', async () => {
    setAccess('limited');
    expect(await library.getChanges('[]')).toBeNull();
  });

  it('has no history since a token that was taken under limited access', async () => {
    setAccess('limited');
    const token = await library.getChangeToken();
    setAccess('all');
    expect(await library.getChanges(token)).toBeNull();
  });

  it('calls the listener on a library event', () => {
    const listener = jest.fn();
    library.addChangeListener(listener);
    const [, emitEvent] = mediaLibrary.addListener.mock.calls[0];
    emitEvent({ hasIncrementalChanges: false });
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('removes the native subscription with the listener', () => {
    const subscription = { remove: jest.fn() };
    mediaLibrary.addListener.mockReturnValueOnce(subscription);
    const removeListener = library.addChangeListener(jest.fn());
    removeListener();
    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});

describe('deletion', () => {
  it('requests the existing assets and leaves out a missing one', async () => {
    await library.deleteAssets([toAssetId(1), MISSING_ID, toAssetId(2)]);
    expect(mediaLibrary.Asset.delete.mock.calls).toEqual([
      [[{ id: toAssetId(1) }, { id: toAssetId(2) }]],
    ]);
  });

  it('makes no request for an empty list', async () => {
    await library.deleteAssets([]);
    expect(mediaLibrary.Asset.delete).not.toHaveBeenCalled();
  });

  it('rejects when the system dialog is declined', async () => {
    mediaLibrary.Asset.delete.mockRejectedValueOnce(new Error('ERR_PERMISSIONS'));
    await expect(library.deleteAssets([toAssetId(1)])).rejects.toThrow('ERR_PERMISSIONS');
  });

  it('is recoverable on iOS and permanent on Android', () => {
    expect(library.deletionEffect).toBe(Platform.OS === 'ios' ? 'recoverable' : 'permanent');
  });
});

it('marks 4,500 favourites in one request on iOS and three on Android', async () => {
  await library.setFavorite(range(4500).map(toAssetId), true);
  const requestSizes = mediaIndex.setFavorite.mock.calls.map(([ids]) => ids.length);
  expect(requestSizes).toEqual(Platform.OS === 'ios' ? [4500] : [2000, 2000, 500]);
});

it('returns the id of a saved photo', async () => {
  mediaLibrary.Asset.create.mockResolvedValue(new mediaLibrary.Asset(toAssetId(7)));
  expect(await library.savePhoto('file:///cache/capture.jpg')).toBe(toAssetId(7));
});

it('shares the exported file, since expo-sharing accepts no asset id', async () => {
  mediaIndex.exportAsset.mockResolvedValue('file:///cache/export/IMG_0001.JPG');
  await library.shareAsset(toAssetId(1));
  expect(sharing.shareAsync).toHaveBeenCalledWith('file:///cache/export/IMG_0001.JPG', {});
});

it('puts the version into an image URI, since expo-image caches by URI', () => {
  expect(library.getImageUri(toAssetId(1), 'full', 1700)).toBe(`${toAssetId(1)}?version=1700`);
});

describe('albums', () => {
  beforeEach(() => mediaLibrary.Album.create.mockResolvedValue(new mediaLibrary.Album('album')));

  it('returns the id of a new album', async () => {
    expect(await library.createAlbum('Iceland', [toAssetId(1)])).toBe('album');
  });

  it('puts every asset into a new album that exceeds one request', async () => {
    await library.createAlbum('Iceland', range(2500).map(toAssetId));
    const calls = [...mediaLibrary.Album.create.mock.calls, ...addAlbumAssets.mock.calls];
    expect(calls.flatMap(([, assets]) => assets)).toHaveLength(2500);
  });

  it('adds the existing assets and leaves out a missing one', async () => {
    await library.addToAlbum('album', [MISSING_ID, toAssetId(1)]);
    expect(addAlbumAssets.mock.calls).toEqual([['album', [{ id: toAssetId(1) }]]]);
  });

  it('lists the albums that the app shows, with their origin', async () => {
    mediaIndex.listAlbums.mockResolvedValue(
      Platform.select<unknown[]>({
        ios: [
          { id: '1', title: 'Iceland', subtype: 2, isEmpty: false },
          { id: '2', title: 'Screenshots', subtype: 211, isEmpty: false },
        ],
        android: [
          { id: '1', title: 'Iceland', relativePath: 'Pictures/Iceland/' },
          { id: '2', title: 'Screenshots', relativePath: 'Pictures/Screenshots/' },
        ],
      }),
    );
    expect(await library.listAlbums()).toEqual([{ id: '1', title: 'Iceland', origin: 'user' }]);
  });
});
