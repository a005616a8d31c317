import sharp from 'sharp';

import { THUMBNAIL_SIZE, type LuminanceImage } from '@/domain/analysis/luminanceImage';

import { toLuminanceImage } from '../standIns/analysis/toLuminanceImage';

/** Upright and opaque, with neither side above `maxSize`. */
export function resizeImage(imagePath: string, maxSize: number): ReturnType<typeof sharp> {
  return sharp(imagePath, { autoOrient: true, failOn: 'error' })
    .resize(maxSize, maxSize, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb');
}

export async function decodePixels(imagePath: string): Promise<LuminanceImage> {
  const { data, info } = await resizeImage(imagePath, THUMBNAIL_SIZE)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return toLuminanceImage({ width: info.width, height: info.height, data });
}
