import { readFile } from 'node:fs/promises';

import exifr from 'exifr';
import sharp from 'sharp';

export interface ImageMetadata {
  capturedAt: number | null;
  /** Upright pixel dimensions, or 0 when the header is unreadable. */
  width: number;
  height: number;
  lat: number | null;
  lon: number | null;
}

export const EMPTY_METADATA: ImageMetadata = {
  capturedAt: null,
  width: 0,
  height: 0,
  lat: null,
  lon: null,
};

interface ExifTags {
  DateTimeOriginal?: string;
  OffsetTimeOriginal?: string;
  latitude?: number;
  longitude?: number;
}

/** A damaged file is still an asset, as on a phone: its unreadable fields are empty. */
export async function readImageMetadata(filePath: string): Promise<ImageMetadata> {
  // Given a path, exifr leaves the file open when it does not know the format.
  const tags: ExifTags | undefined = await readFile(filePath)
    .then((bytes) => exifr.parse(bytes, { reviveValues: false }))
    .catch(() => undefined);
  const header = await sharp(filePath, { unlimited: true })
    .metadata()
    .catch(() => undefined);
  return {
    ...EMPTY_METADATA,
    ...header?.autoOrient,
    capturedAt: parseCaptureTime(tags),
    lat: tags?.latitude ?? null,
    lon: tags?.longitude ?? null,
  };
}

/** Without `OffsetTimeOriginal`, an EXIF time is read in the local time zone. */
function parseCaptureTime(tags: ExifTags | undefined): number | null {
  const dateTime = tags?.DateTimeOriginal?.replace(/^(\d{4}):(\d\d):(\d\d) /, '$1-$2-$3T');
  const offset = tags?.OffsetTimeOriginal?.match(/^[+-]\d\d:\d\d$/)?.[0] ?? '';
  const time = dateTime ? Date.parse(dateTime + offset) : NaN;
  return Number.isNaN(time) ? null : time;
}
