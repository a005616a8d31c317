import type { LuminanceImage } from '@/domain/analysis/luminanceImage';

import type { RgbaImage } from '../../DevContext';

/** Uses the Rec. 601 weights, as the native module does. */
export function toLuminanceImage({ width, height, data }: RgbaImage): LuminanceImage {
  const pixels = new Uint8Array(width * height);
  for (let index = 0; index < pixels.length; index++) {
    const red = data[4 * index] ?? 0;
    const green = data[4 * index + 1] ?? 0;
    const blue = data[4 * index + 2] ?? 0;
    pixels[index] = (77 * red + 150 * green + 29 * blue + 128) >> 8;
  }
  return { width, height, pixels };
}
