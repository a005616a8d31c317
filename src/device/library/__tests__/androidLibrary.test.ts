import { mediaIndex } from '@test/fakes/library/nativeLibraryModules';

import { androidLibrary } from '../androidLibrary';

const PRIMARY = { name: 'external_primary', version: 'v1', generation: 40 };
const SD_CARD = { name: '1a2b-3c4d', version: 'v7', generation: 5 };

function getTokenAt(volumes: (typeof PRIMARY)[]): Promise<string> {
  mediaIndex.listVolumes.mockResolvedValueOnce(volumes);
  return androidLibrary.getChangeToken();
}

describe('getChanges', () => {
  beforeEach(() => {
    mediaIndex.listChangedAssetIds.mockImplementation(async (name, generation) => [
      `${name} after ${generation}`,
    ]);
  });

  it('lists the changes of each volume since its own generation', async () => {
    const token = await getTokenAt([PRIMARY, SD_CARD]);
    mediaIndex.listVolumes.mockResolvedValue([{ ...PRIMARY, generation: 44 }, SD_CARD]);
    expect(await androidLibrary.getChanges(token)).toMatchObject({
      changedIds: ['1a2b-3c4d after 5', 'external_primary after 40'],
      deletedIds: null,
    });
  });

  it('returns the token of the current generations', async () => {
    const volumes = [{ ...PRIMARY, generation: 44 }];
    const token = await getTokenAt([PRIMARY]);
    mediaIndex.listVolumes.mockResolvedValue(volumes);
    const changes = await androidLibrary.getChanges(token);
    expect(changes?.nextToken).toBe(await getTokenAt(volumes));
  });

  it.each([
    ['MediaStore was rebuilt', [{ ...PRIMARY, version: 'v2' }]],
    ['the generation went backwards', [{ ...PRIMARY, generation: 3 }]],
    ['an SD card was mounted', [PRIMARY, SD_CARD]],
    ['the volume was replaced', [SD_CARD]],
  ])('has no history after %s', async (_condition, volumes) => {
    const token = await getTokenAt([PRIMARY]);
    mediaIndex.listVolumes.mockResolvedValue(volumes);
    expect(await androidLibrary.getChanges(token)).toBeNull();
  });
});

describe('getAlbumOrigin', () => {
  it.each([
    ['DCIM/Camera/', 'system'],
    ['DCIM/100ANDRO/', 'system'],
    ['Download/', 'system'],
    ['Android/media/com.example.chat/Images/', 'system'],
    ['Pictures/冰岛/', 'user'],
    ['DCIM/Family/', 'user'],
    ['Pictures/Screenshots/', null],
  ])('classifies %s as %s', (relativePath, origin) => {
    expect(androidLibrary.getAlbumOrigin({ id: '1', title: 'Title', relativePath })).toBe(origin);
  });

  it('omits the untitled root of a volume', () => {
    expect(androidLibrary.getAlbumOrigin({ id: '1', title: '', relativePath: '/' })).toBeNull();
  });
});
