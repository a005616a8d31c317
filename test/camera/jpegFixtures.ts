import { meanBy } from 'es-toolkit';
import sharp from 'sharp';

import type { Point } from '@/domain/geometry';

import type { TestServices } from '../createTestServices';

const SENSOR_SIZE = { width: 400, height: 300 };
const MARKER_SIZE = 10;
const BRIGHT_THRESHOLD = 128;

/**
 * A decodable photo stored as a phone stores it: in the sensor's landscape, with an EXIF
 * `orientation`. It is black, with a white square at the normalised `marker` of the sensor.
 */
export function buildSensorJpeg(orientation: number, marker: Point): Promise<Uint8Array> {
  const square = { width: MARKER_SIZE, height: MARKER_SIZE };
  return sharp({ create: { ...SENSOR_SIZE, channels: 3, background: 'black' } })
    .composite([
      {
        input: { create: { ...square, channels: 3, background: 'white' } },
        left: Math.round(marker.x * SENSOR_SIZE.width - MARKER_SIZE / 2),
        top: Math.round(marker.y * SENSOR_SIZE.height - MARKER_SIZE / 2),
      },
    ])
    .jpeg()
    .withMetadata({ orientation })
    .toBuffer();
}

/** Decodes `jpeg` as a gallery shows it. `marker` is the normalised centre of its bright pixels. */
export async function decodePhoto(
  jpeg: Uint8Array,
): Promise<{ width: number; height: number; marker: Point }> {
  const image = sharp(jpeg).autoOrient().greyscale().raw();
  const { data, info } = await image.toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const indices = [...data.keys()].filter((index) => data.readUInt8(index) > BRIGHT_THRESHOLD);
  const x = meanBy(indices, (index) => (index % width) + 0.5) / width;
  const y = meanBy(indices, (index) => Math.floor(index / width) + 0.5) / height;
  return { width, height, marker: { x, y } };
}

/** The bytes of the file that the library imported last. */
export function getSavedJpeg({ photoLibrary, captureFiles }: TestServices): Uint8Array {
  const fileUri = photoLibrary.savedFileUris.at(-1);
  if (!fileUri) throw new Error('The library has imported no photo');
  return captureFiles.getLastContent(fileUri);
}
