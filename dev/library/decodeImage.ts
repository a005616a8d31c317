import sharp from 'sharp';

import type { RgbaImage } from '../DevContext';

/** Upright and opaque, with neither side above `maxSize`. */
export function resizeImage(imagePath: string, maxSize: number): ReturnType<typeof sharp> {
  return sharp(imagePath, { autoOrient: true, failOn: 'error' })
    .resize(maxSize, maxSize, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb');
}

export async function decodePixels(imagePath: string, maxSize: number): Promise<RgbaImage> {
  const { data, info } = await resizeImage(imagePath, maxSize)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}
