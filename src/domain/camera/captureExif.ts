import { format } from 'date-fns/format';
import { pick } from 'es-toolkit/object/pick';
import piexif from 'piexifjs';

import type { Size } from '../geometry';
import { readExifPayload, readPixelSize, replaceExifPayload } from './jpegSegments';

/** What is carried over from the camera's own file. */
export interface CameraMetadata {
  uprightSize: Size;
  orientation: number;
  imageTags: Record<number, unknown>;
  exifTags: Record<number, unknown>;
}

export interface CaptureSettings {
  capturedAt: number;
  /** In EV. */
  exposureBias: number;
}

export const UPRIGHT_ORIENTATION = 1;
/** EXIF orientations 5 to 8 swap the axes. */
const FIRST_TRANSPOSED_ORIENTATION = 5;
const BIAS_DENOMINATOR = 100;

const { ImageIFD, ExifIFD } = piexif;

// piexifjs predates Exif 2.31. Without this tag a gallery has to guess the time zone.
const OFFSET_TIME_ORIGINAL = 0x9011;
piexif.TAGS.Exif[OFFSET_TIME_ORIGINAL] = { name: 'OffsetTimeOriginal', type: 'Ascii' };

// The thumbnail, the dimensions and the maker note are left out: a crop invalidates them.
const COPIED_IMAGE_TAGS = [ImageIFD.Make, ImageIFD.Model];
const COPIED_EXIF_TAGS = [
  ExifIFD.ColorSpace,
  ExifIFD.ExposureTime,
  ExifIFD.Flash,
  ExifIFD.FNumber,
  ExifIFD.FocalLength,
  ExifIFD.FocalLengthIn35mmFilm,
  ExifIFD.ISOSpeedRatings,
  ExifIFD.LensModel,
];

export function readCameraMetadata(jpeg: Uint8Array): CameraMetadata {
  const payload = readExifPayload(jpeg);
  const { '0th': imageTags = {}, Exif: exifTags = {} } = payload ? piexif.load(payload) : {};
  // Some Android cameras rotate the pixels and write 0, for undefined.
  const orientation: number = imageTags[ImageIFD.Orientation] || UPRIGHT_ORIENTATION;
  const { width, height } = readPixelSize(jpeg);
  const isTransposed = orientation >= FIRST_TRANSPOSED_ORIENTATION;
  return {
    uprightSize: isTransposed ? { width: height, height: width } : { width, height },
    orientation,
    imageTags: pick(imageTags, COPIED_IMAGE_TAGS),
    exifTags: pick(exifTags, COPIED_EXIF_TAGS),
  };
}

/** Returns a copy of `jpeg` with a new Exif segment. The pixels are not re-encoded. */
export function writeCaptureExif(
  jpeg: Uint8Array,
  metadata: CameraMetadata,
  { capturedAt, exposureBias }: CaptureSettings,
): Uint8Array {
  const payload = piexif.dump({
    '0th': { ...metadata.imageTags, [ImageIFD.Orientation]: metadata.orientation },
    Exif: {
      ...metadata.exifTags,
      [ExifIFD.ExifVersion]: '0231',
      [ExifIFD.DateTimeOriginal]: format(capturedAt, 'yyyy:MM:dd HH:mm:ss'),
      [ExifIFD.SubSecTimeOriginal]: format(capturedAt, 'SSS'),
      [OFFSET_TIME_ORIGINAL]: format(capturedAt, 'xxx'),
      [ExifIFD.ExposureBiasValue]: [Math.round(exposureBias * BIAS_DENOMINATOR), BIAS_DENOMINATOR],
    },
  });
  return replaceExifPayload(jpeg, payload);
}
