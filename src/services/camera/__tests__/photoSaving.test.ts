import exifr from 'exifr';

import { buildSensorJpeg, decodePhoto, getSavedJpeg } from '@test/camera/jpegFixtures';
import { SharpCaptureFiles } from '@test/fakes/camera/SharpCaptureFiles';
import type { FakePhotoLibrary } from '@test/fakes/FakePhotoLibrary';
import { getIndexedIds } from '@test/indexQueries';
import { openSyncedContext, type SyncedContext } from '@test/openSyncedContext';

import { countUnsavedPhotos, retryUnsavedPhotos, saveCapture } from '../photoSaving';
import type { Capture } from '../preparePhoto';

const UNALIGNED = { unalignedTarget: { x: 0.375, y: 0.375 } };
const PORTRAIT_ORIENTATION = 6;

let captureFiles: SharpCaptureFiles;
let photoLibrary: FakePhotoLibrary;
let context: SyncedContext;

beforeEach(async () => {
  context = await openSyncedContext();
  captureFiles = context.services.captureFiles = new SharpCaptureFiles();
  photoLibrary = context.services.photoLibrary;
  jest.spyOn(context.librarySync, 'requestSync').mockResolvedValue();
});

async function buildCapture(overrides: Partial<Capture> = {}, jpeg?: Uint8Array): Promise<Capture> {
  const bytes = jpeg ?? (await buildSensorJpeg(PORTRAIT_ORIENTATION, { x: 0.5, y: 0.5 }));
  return {
    fileUri: await captureFiles.writeTemporary(bytes),
    capturedAt: new Date(2026, 4, 1, 9, 30).getTime(),
    exposureBias: 0,
    style: 'general',
    rotation: 0,
    isMirrored: false,
    unalignedTarget: null,
    ...overrides,
  };
}

function readSavedOrientation(): Promise<number | undefined> {
  return exifr.orientation(getSavedJpeg(context.services));
}

async function createUnsavedPhoto(overrides: Partial<Capture> = {}): Promise<void> {
  jest.spyOn(photoLibrary, 'savePhoto').mockRejectedValueOnce(new Error('No space'));
  expect(await saveCapture(context, await buildCapture(overrides))).toMatchObject({
    assetId: null,
  });
}

// The preview and the sensor are both fixed to the phone, so the subject's position on the sensor
// depends only on the lens. Turning the phone changes only the EXIF orientation.
describe.each([
  { lens: 'back', marker: { x: 0.3, y: 0.625 }, orientations: { 0: 6, 90: 3, 180: 8, 270: 1 } },
  { lens: 'front', marker: { x: 0.3, y: 0.375 }, orientations: { 0: 6, 90: 1, 180: 8, 270: 3 } },
])('the crop of the $lens lens', ({ lens, marker, orientations }) => {
  it.each([
    { rotation: 0, back: { x: 1 / 3, y: 1 / 3 }, front: { x: 2 / 3, y: 1 / 3 } },
    { rotation: 90, back: { x: 2 / 3, y: 1 / 3 }, front: { x: 1 / 3, y: 1 / 3 } },
    { rotation: 180, back: { x: 2 / 3, y: 2 / 3 }, front: { x: 1 / 3, y: 2 / 3 } },
    { rotation: 270, back: { x: 1 / 3, y: 2 / 3 }, front: { x: 2 / 3, y: 2 / 3 } },
  ] as const)('puts the subject on a thirds point at rotation $rotation', async (row) => {
    const { rotation } = row;
    const isMirrored = lens === 'front';
    const jpeg = await buildSensorJpeg(orientations[rotation], marker);
    const unalignedTarget = { x: 0.375, y: 0.3 };

    await saveCapture(context, await buildCapture({ rotation, isMirrored, unalignedTarget }, jpeg));

    const saved = await decodePhoto(getSavedJpeg(context.services));
    const expected = isMirrored ? row.front : row.back;
    expect(saved.marker.x).toBeCloseTo(expected.x);
    expect(saved.marker.y).toBeCloseTo(expected.y);
  });
});

describe('saveCapture', () => {
  it('marks a cropped photo as upright, so that it is not rotated twice', async () => {
    await saveCapture(context, await buildCapture(UNALIGNED));

    expect(await readSavedOrientation()).toBe(1);
  });

  it('saves the uncropped photo with its own orientation when the crop fails', async () => {
    jest.spyOn(captureFiles, 'cropImage').mockRejectedValue(new Error('Out of memory'));

    const { isCropped } = await saveCapture(context, await buildCapture(UNALIGNED));

    expect(isCropped).toBe(false);
    expect(await readSavedOrientation()).toBe(6);
  });

  it('does not crop when the target is already on the thirds point', async () => {
    const capture = await buildCapture({ unalignedTarget: { x: 1 / 3, y: 1 / 3 } });

    expect(await saveCapture(context, capture)).toMatchObject({ isCropped: false });
  });

  it('saves the file of the camera when no second file can be written', async () => {
    const capture = await buildCapture();
    jest.spyOn(captureFiles, 'writeTemporary').mockRejectedValue(new Error('No space'));

    await saveCapture(context, capture);

    expect(photoLibrary.savedFileUris).toHaveLength(1);
  });

  it('leaves no file behind', async () => {
    await saveCapture(context, await buildCapture(UNALIGNED));

    expect([...captureFiles.existingUris]).toEqual([]);
  });

  it('indexes the photo without a sync', async () => {
    await saveCapture(context, await buildCapture());

    expect(await getIndexedIds(context)).toEqual(['saved-1']);
  });

  it('reports the photo as saved when only its indexing fails', async () => {
    jest.spyOn(photoLibrary, 'getAssets').mockRejectedValue(new Error('Library unavailable'));

    expect(await saveCapture(context, await buildCapture())).toMatchObject({ assetId: 'saved-1' });
  });

  it('requests a sync', async () => {
    await saveCapture(context, await buildCapture());

    expect(context.librarySync.requestSync).toHaveBeenCalledTimes(1);
  });

  it('keeps only the finished file, outside the cache, when the library rejects it', async () => {
    await createUnsavedPhoto(UNALIGNED);

    expect([...captureFiles.existingUris]).toEqual([
      'file:///documents/unsaved/IMG_20260501_093000_000.jpg',
    ]);
  });
});

describe('retryUnsavedPhotos', () => {
  it('imports a photo once when it is retried twice at the same time', async () => {
    await createUnsavedPhoto();

    await Promise.all([retryUnsavedPhotos(context), retryUnsavedPhotos(context)]);

    expect(photoLibrary.savedFileUris).toHaveLength(1);
  });

  it('saves the other photos when one fails again', async () => {
    await createUnsavedPhoto({ capturedAt: 1000 });
    await createUnsavedPhoto({ capturedAt: 2000 });
    jest.spyOn(photoLibrary, 'savePhoto').mockRejectedValueOnce(new Error('Invalid file'));

    await expect(retryUnsavedPhotos(context)).rejects.toThrow('Invalid file');

    expect(await countUnsavedPhotos(context)).toBe(1);
  });
});

describe('when no file can be deleted after the import', () => {
  let deleteFile: jest.SpyInstance;
  beforeEach(() => {
    deleteFile = jest.spyOn(captureFiles, 'deleteFile').mockRejectedValue(new Error('File busy'));
  });

  it('reports the cropped photo as saved', async () => {
    const result = await saveCapture(context, await buildCapture(UNALIGNED));

    expect(result).toEqual({ assetId: 'saved-1', isCropped: true });
  });

  it('saves no second copy on a retry', async () => {
    await saveCapture(context, await buildCapture());

    await retryUnsavedPhotos(context);

    expect(photoLibrary.savedFileUris).toHaveLength(1);
  });

  it('removes the leftover file once that is possible', async () => {
    await saveCapture(context, await buildCapture());
    deleteFile.mockRestore();

    await countUnsavedPhotos(context);

    expect(await captureFiles.listUnsaved()).toEqual([]);
  });
});
