import { computeCellMeans, type LuminanceImage } from './luminanceImage';

const GRID = { width: 9, height: 8 };

/** One bit per pair of horizontally adjacent cells, set when the right cell is brighter. */
export function computeDHash(image: LuminanceImage): string {
  const means = computeCellMeans(image, GRID);
  let hash = '';
  for (let row = 0; row < GRID.height; row++) {
    let rowBits = 0;
    for (let column = 1; column < GRID.width; column++) {
      const index = row * GRID.width + column;
      rowBits = (rowBits << 1) | Number((means[index] ?? 0) > (means[index - 1] ?? 0));
    }
    hash += rowBits.toString(16).padStart(2, '0');
  }
  return hash;
}
