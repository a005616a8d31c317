import { mean } from 'es-toolkit';

import type { LuminanceImage } from './luminanceImage';
import { scaleToUnit } from './scaleToUnit';

const GRID_SIZE = 6;

function measureTile(image: LuminanceImage, column: number, row: number): number {
  const { width, height, pixels } = image;
  const left = 1 + Math.floor((column * (width - 2)) / GRID_SIZE);
  const right = 1 + Math.floor(((column + 1) * (width - 2)) / GRID_SIZE);
  const top = 1 + Math.floor((row * (height - 2)) / GRID_SIZE);
  const bottom = 1 + Math.floor(((row + 1) * (height - 2)) / GRID_SIZE);
  const ratios = [1, width, width + 1, width - 1].map((offset) => {
    let firstEnergy = 1;
    let secondEnergy = 0;
    for (let y = top; y < bottom; y++) {
      for (let index = y * width + left; index < y * width + right; index++) {
        const center = pixels[index] ?? 0;
        const forward = (pixels[index + offset] ?? 0) - center;
        const backward = center - (pixels[index - offset] ?? 0);
        firstEnergy += forward * forward + 10;
        secondEnergy += (forward - backward) ** 2;
      }
    }
    return secondEnergy / firstEnergy;
  });
  return Math.min(...ratios);
}

/** `image` is the thumbnail halved once. */
export function scoreSharpness(image: LuminanceImage): number {
  const ratios = Array.from({ length: GRID_SIZE ** 2 }, (_, index) =>
    measureTile(image, index % GRID_SIZE, Math.floor(index / GRID_SIZE)),
  );
  return scaleToUnit(mean(ratios.sort((a, b) => b - a).slice(0, 3)), 0.3, 1.3);
}
