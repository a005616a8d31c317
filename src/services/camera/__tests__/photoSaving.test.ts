import exifr from 'exifr';
import sharp from 'sharp';

import { FakeCaptureFiles } from '@test/fakes/camera/FakeCaptureFiles';
import { FakePhotoLibrary } from '@test/fakes/FakePhotoLibrary';

import {
  countUnsavedPhotos,
  retryUnsavedPhotos,
  saveCapture,
  type SavingContext,
} from '../photoSaving';
import type { Capture } from '../preparePhoto';

const UNALIGNED = { unalignedTarget: { x: 0.375, y: 0.375 } };

let captureFiles: FakeCaptureFiles;
let photoLibrary: FakePhotoLibrary;
let context: SavingContext;

beforeEach(() => {
  captureFiles = new FakeCaptureFiles();
  photoLibrary = new FakePhotoLibrary({});
  context = { services: { captureFiles, photoLibrary }, librarySync: { requestSync: jest.fn() } };
});

/** A portrait photo of 240 × 320, stored sideways as a phone stores it. */
async function buildCapture(overrides: Partial<Capture> = {}): Promise<Capture> {
  const jpeg = await sharp({ create: { width: 320, height: 240, channels: 3, background: 'teal' } })
    .jpeg()
    .withMetadata({ orientation: 6 })
    .toBuffer();
  return {
    fileUri: await captureFiles.writeTemporary(jpeg),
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
  return exifr.orientation(captureFiles.getLastContent(photoLibrary.savedFileUris[0] ?? ''));
}

async function failToSave(overrides: Partial<Capture> = {}): Promise<void> {
  jest.spyOn(photoLibrary, 'savePhoto').mockRejectedValueOnce(new Error('No space'));
  await expect(saveCapture(context, await buildCapture(overrides))).rejects.toThrow('No space');
}

describe('saveCapture', () => {
  it('crops in the coordinates of the upright photo', async () => {
    await saveCapture(context, await buildCapture(UNALIGNED));

    expect(captureFiles.cropRects).toEqual([{ x: 15, y: 20, width: 225, height: 300 }]);
  });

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

  it('requests a sync', async () => {
    await saveCapture(context, await buildCapture());

    expect(context.librarySync.requestSync).toHaveBeenCalledTimes(1);
  });

  it('keeps only the finished file, outside the cache, when the library rejects it', async () => {
    await failToSave(UNALIGNED);

    expect([...captureFiles.existingUris]).toEqual([
      'file:///documents/unsaved/IMG_20260501_093000_000.jpg',
    ]);
  });
});

describe('retryUnsavedPhotos', () => {
  it('imports a photo once when it is retried twice at the same time', async () => {
    await failToSave();

    await Promise.all([retryUnsavedPhotos(context), retryUnsavedPhotos(context)]);

    expect(photoLibrary.savedFileUris).toHaveLength(1);
  });

  it('saves the other photos when one fails again', async () => {
    await failToSave({ capturedAt: 1000 });
    await failToSave({ capturedAt: 2000 });
    jest.spyOn(photoLibrary, 'savePhoto').mockRejectedValueOnce(new Error('Invalid file'));

    await expect(retryUnsavedPhotos(context)).rejects.toThrow('Invalid file');

    expect(await countUnsavedPhotos(context)).toBe(1);
  });
});
