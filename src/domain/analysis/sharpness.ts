import { clamp } from 'es-toolkit';

import type { Histogram } from './histogram';
import type { LuminanceImage } from './luminanceImage';

/** A photo that scores below this is blurry. */
export const BLURRY_SHARPNESS = 0.2;

// docs/scoring.md describes how these were calibrated.
const GRID_SIZE = 8;
/** Sampling every second row halves the cost at no measured loss of accuracy. */
const ROW_STEP = 2;
/** The weight of a tile's softest direction, against the mean of all four. */
const SOFTEST_DIRECTION_WEIGHT = 0.7;
/** Gradient energy per pixel that is attributed to noise, at full and at minimal contrast. */
const MAX_NOISE_FLOOR = 30;
const MIN_NOISE_FLOOR = 3;
const FULL_TONAL_RANGE = 180;
/** The detail ratio that maps to `BLURRY_SHARPNESS`, and the scale of the curve above it. */
const BLURRY_RATIO = 1.4;
const RATIO_SCALE = 0.8;

/** Pixel bounds; `right` and `bottom` are exclusive. */
interface Tile {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/**
 * Second-difference energy over first-difference energy, between pixels `offset` indices apart.
 * Blur removes the first faster than the second, and the scene's contrast cancels out.
 */
function computeDetailRatio(
  { width, pixels }: LuminanceImage,
  { left, right, top, bottom }: Tile,
  offset: number,
  noiseFloor: number,
): number {
  let gradientEnergy = 0;
  let curvatureEnergy = 0;
  let sampleCount = 0;
  for (let y = top; y < bottom; y += ROW_STEP) {
    const rowEnd = y * width + right;
    for (let index = y * width + left; index < rowEnd; index++) {
      const center = pixels[index] ?? 0;
      const forward = (pixels[index + offset] ?? 0) - center;
      const backward = center - (pixels[index - offset] ?? 0);
      const curvature = forward - backward;
      gradientEnergy += forward * forward + backward * backward;
      curvatureEnergy += curvature * curvature;
    }
    sampleCount += right - left;
  }
  return sampleCount > 0 ? curvatureEnergy / (gradientEnergy / 2 + noiseFloor * sampleCount) : 0;
}

/** Motion blur softens one direction only, so the softest direction counts most. */
function measureTile(image: LuminanceImage, tile: Tile, noiseFloor: number): number {
  const offsets = [1, image.width, image.width + 1, image.width - 1];
  const ratios = offsets.map((offset) => computeDetailRatio(image, tile, offset, noiseFloor));
  const meanRatio = ratios.reduce((sum, ratio) => sum + ratio) / ratios.length;
  return SOFTEST_DIRECTION_WEIGHT * Math.min(...ratios) + (1 - SOFTEST_DIRECTION_WEIGHT) * meanRatio;
}

/** The grid leaves out the outermost pixels, which lack a neighbour. */
function getGridLine(lineIndex: number, pixelCount: number): number {
  return 1 + Math.floor((lineIndex * Math.max(0, pixelCount - 2)) / GRID_SIZE);
}

/** A dim or foggy photo has weak gradients without being blurry. */
function getNoiseFloor(histogram: Histogram): number {
  const tonalRange = histogram.getPercentile(0.999) - histogram.getPercentile(0.001);
  const noiseFloor = MAX_NOISE_FLOOR * (tonalRange / FULL_TONAL_RANGE) ** 2;
  return clamp(noiseFloor, MIN_NOISE_FLOOR, MAX_NOISE_FLOOR);
}

/**
 * Scores the sharpest tile, so that a blurred background behind a sharp subject costs nothing.
 * `image` is the thumbnail halved once.
 */
export function scoreSharpness(image: LuminanceImage, histogram: Histogram): number {
  const noiseFloor = getNoiseFloor(histogram);
  let bestRatio = 0;
  for (let row = 0; row < GRID_SIZE; row++) {
    for (let column = 0; column < GRID_SIZE; column++) {
      const tile = {
        left: getGridLine(column, image.width),
        right: getGridLine(column + 1, image.width),
        top: getGridLine(row, image.height),
        bottom: getGridLine(row + 1, image.height),
      };
      bestRatio = Math.max(bestRatio, measureTile(image, tile, noiseFloor));
    }
  }
  if (bestRatio < BLURRY_RATIO) return (BLURRY_SHARPNESS * bestRatio) / BLURRY_RATIO;
  const excess = Math.tanh((bestRatio - BLURRY_RATIO) / RATIO_SCALE);
  return BLURRY_SHARPNESS + (1 - BLURRY_SHARPNESS) * excess;
}
