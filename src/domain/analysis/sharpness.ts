import { clamp } from 'es-toolkit/math/clamp';

import type { Histogram } from './histogram';
import type { LuminanceImage } from './luminanceImage';

/** A photo that scores below this is blurry. */
export const BLURRY_SHARPNESS = 0.2;

// docs/scoring.md describes how these were calibrated.
const GRID_SIZE = 8;
/** Gradient energy per pixel that is attributed to noise, at full and at minimal contrast. */
const MAX_NOISE_FLOOR = 18;
const MIN_NOISE_FLOOR = 1.8;
const FULL_TONAL_RANGE = 180;
/** The detail ratio that maps to `BLURRY_SHARPNESS`, and the scale of the curve above it. */
const BLURRY_RATIO = 1.45;
const RATIO_SCALE = 0.6;
/** From this detail ratio in the unhalved thumbnail, a photo is not blurry. */
const FINE_DETAIL_RATIO = 1.2;
/** Skipping rows cuts the cost at no measured loss of accuracy. */
const HALF_IMAGE_ROW_STEP = 2;
const THUMBNAIL_ROW_STEP = 4;

interface Sampling {
  rowStep: number;
  noiseFloor: number;
}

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
  { rowStep, noiseFloor }: Sampling,
): number {
  let gradientEnergy = 0;
  let curvatureEnergy = 0;
  let sampleCount = 0;
  for (let y = top; y < bottom; y += rowStep) {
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

/** Motion blur softens one direction only, so the softest direction counts. */
function measureTile(image: LuminanceImage, tile: Tile, sampling: Sampling): number {
  const offsets = [1, image.width, image.width + 1, image.width - 1];
  return Math.min(...offsets.map((offset) => computeDetailRatio(image, tile, offset, sampling)));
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

/** Only the sharpest tile counts, so a blurred background behind a sharp subject costs nothing. */
function measureBestTile(image: LuminanceImage, sampling: Sampling): number {
  let bestRatio = 0;
  for (let row = 0; row < GRID_SIZE; row++) {
    for (let column = 0; column < GRID_SIZE; column++) {
      const tile = {
        left: getGridLine(column, image.width),
        right: getGridLine(column + 1, image.width),
        top: getGridLine(row, image.height),
        bottom: getGridLine(row + 1, image.height),
      };
      bestRatio = Math.max(bestRatio, measureTile(image, tile, sampling));
    }
  }
  return bestRatio;
}

/**
 * `halfImage` is `thumbnail` halved once, and decides the score. Halving also erases fine detail,
 * which is all that a silhouette or a hazy landscape has, so `thumbnail` must confirm a blur.
 */
export function scoreSharpness(
  thumbnail: LuminanceImage,
  halfImage: LuminanceImage,
  histogram: Histogram,
): number {
  const noiseFloor = getNoiseFloor(histogram);
  const ratio = measureBestTile(halfImage, { rowStep: HALF_IMAGE_ROW_STEP, noiseFloor });
  if (ratio >= BLURRY_RATIO) {
    const excess = Math.tanh((ratio - BLURRY_RATIO) / RATIO_SCALE);
    return BLURRY_SHARPNESS + (1 - BLURRY_SHARPNESS) * excess;
  }
  const fineRatio = measureBestTile(thumbnail, { rowStep: THUMBNAIL_ROW_STEP, noiseFloor });
  if (fineRatio >= FINE_DETAIL_RATIO) return BLURRY_SHARPNESS;
  return (BLURRY_SHARPNESS * ratio) / BLURRY_RATIO;
}
