import type { Size } from '../geometry';

/** The longer side, in pixels, of the thumbnail that the scores are calibrated for. */
export const THUMBNAIL_SIZE = 512;

/** An upright greyscale image: one gamma-encoded byte per pixel, row by row, without padding. */
export interface LuminanceImage extends Size {
  pixels: Uint8Array;
}

/** Averages 2×2 blocks. An odd last row or column is dropped, unless it is the only one. */
export function halveImage(image: LuminanceImage): LuminanceImage {
  const { width, height, pixels } = image;
  if (width < 2 || height < 2) return image;
  const halfWidth = width >> 1;
  const halfHeight = height >> 1;
  const halfPixels = new Uint8Array(halfWidth * halfHeight);
  let outputIndex = 0;
  for (let y = 0; y < halfHeight; y++) {
    const rowEnd = outputIndex + halfWidth;
    let top = 2 * y * width;
    let bottom = top + width;
    while (outputIndex < rowEnd) {
      const topSum = (pixels[top++] ?? 0) + (pixels[top++] ?? 0);
      const bottomSum = (pixels[bottom++] ?? 0) + (pixels[bottom++] ?? 0);
      halfPixels[outputIndex++] = (topSum + bottomSum + 2) >> 2;
    }
  }
  return { width: halfWidth, height: halfHeight, pixels: halfPixels };
}

/** Returns the mean luminance of each cell of a grid laid over the image, row by row. */
export function computeCellMeans(image: LuminanceImage, grid: Size): number[] {
  const { width, height, pixels } = image;
  const means: number[] = [];
  for (let row = 0; row < grid.height; row++) {
    const top = Math.floor((row * height) / grid.height);
    const bottom = Math.max(top + 1, Math.floor(((row + 1) * height) / grid.height));
    for (let column = 0; column < grid.width; column++) {
      const left = Math.floor((column * width) / grid.width);
      const right = Math.max(left + 1, Math.floor(((column + 1) * width) / grid.width));
      let sum = 0;
      for (let y = top; y < bottom; y++) {
        const rowEnd = y * width + right;
        for (let index = y * width + left; index < rowEnd; index++) sum += pixels[index] ?? 0;
      }
      means.push(sum / ((bottom - top) * (right - left)));
    }
  }
  return means;
}
