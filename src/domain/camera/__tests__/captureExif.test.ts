import exifr from 'exifr';
import sharp, { type Sharp } from 'sharp';

import { readCameraMetadata, writeCaptureExif } from '../captureExif';

const SETTINGS = { capturedAt: new Date(2026, 4, 1, 9, 30, 15, 42).getTime(), exposureBias: -0.7 };

function createImage(): Sharp {
  return sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } }).jpeg();
}

function createCameraJpeg(): Promise<Buffer> {
  return createImage()
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Make: 'Acme' }, IFD2: { FNumber: '18/10', ExposureBiasValue: '0/1' } })
    .toBuffer();
}

function rewriteExif(jpeg: Uint8Array): Uint8Array {
  return writeCaptureExif(jpeg, readCameraMetadata(jpeg), SETTINGS);
}

function readTags(jpeg: Uint8Array): Promise<Record<string, unknown>> {
  return exifr.parse(jpeg, { reviveValues: false, translateValues: false });
}

it('replaces the bias that the camera recorded', async () => {
  const tags = await readTags(rewriteExif(await createCameraJpeg()));

  expect(tags.ExposureCompensation).toBe(-0.7);
});

it('writes the local capture time and its offset to a file without Exif', async () => {
  const tags = await readTags(rewriteExif(await createImage().toBuffer()));

  expect(tags).toMatchObject({
    DateTimeOriginal: '2026:05:01 09:30:15',
    SubSecTimeOriginal: '042',
  });
  expect(Date.parse(`2026-05-01T09:30:15.042${tags.OffsetTimeOriginal}`)).toBe(SETTINGS.capturedAt);
});

it('keeps the orientation, the make and the aperture', async () => {
  const tags = await readTags(rewriteExif(await createCameraJpeg()));

  expect(tags).toMatchObject({ Orientation: 6, Make: 'Acme', FNumber: 1.8 });
});

it('leaves the pixels and the colour profile unchanged', async () => {
  const original = await createCameraJpeg();

  const rewritten = sharp(rewriteExif(original));

  expect((await rewritten.metadata()).hasProfile).toBe(true);
  expect(await rewritten.raw().toBuffer()).toEqual(await sharp(original).raw().toBuffer());
});

it('swaps the sides of a photo that is stored sideways', async () => {
  const { uprightSize } = readCameraMetadata(await createCameraJpeg());

  expect(uprightSize).toEqual({ width: 30, height: 40 });
});

it('rejects a file that is not a JPEG', async () => {
  const png = await createImage().png().toBuffer();

  expect(() => readCameraMetadata(png)).toThrow('not a JPEG');
});
