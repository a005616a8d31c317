import { clamp } from 'es-toolkit';

import type { LuminanceImage } from '@/domain/analysis/luminanceImage';

export interface SceneOptions {
  /** The same seed gives the same scene; different seeds give unrelated scenes. */
  seed: string | number;
  /** Radius of a defocus blur in pixels. 4 scores as blurry. */
  blur?: number;
  /** Camera movement in pixels. 2 is a burst frame; 25 is a retake. */
  shiftX?: number;
  shiftY?: number;
  /** Exposure bias in EV. −5 scores as underexposed and 4 as overexposed. */
  exposure?: number;
  /** A multiple of 4; the image is 4:3. */
  width?: number;
}

const DEFAULT_WIDTH = 256;
const GAMMA = 2.2;
/** Layers of randomly shaded blocks, from large shapes to fine texture. */
const LAYERS = [
  { blockSize: 61, amplitude: 110 },
  { blockSize: 23, amplitude: 70 },
  { blockSize: 7, amplitude: 35 },
  { blockSize: 2, amplitude: 30 },
];

function hashSeed(seed: string | number): number {
  return [...String(seed)].reduce(
    (hash, text) => Math.imul(hash ^ text.charCodeAt(0), 16777619),
    1,
  );
}

/** A deterministic value from −0.5 to 0.5. */
function getNoise(seed: number, x: number, y: number): number {
  let hash = seed ^ Math.imul(x, 374761393) ^ Math.imul(y, 668265263);
  hash = Math.imul(hash ^ (hash >>> 15), 2246822519);
  hash = Math.imul(hash ^ (hash >>> 13), 3266489917);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32 - 0.5;
}

export function drawImage(
  width: number,
  height: number,
  getLuminance: (x: number, y: number) => number,
): LuminanceImage {
  const pixels = new Uint8Array(width * height);
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = clamp(getLuminance(index % width, Math.floor(index / width)), 0, 255);
  }
  return { width, height, pixels };
}

/** A box blur along one direction, given as the step between samples. */
export function blurImage(
  { width, height, pixels }: LuminanceImage,
  radius: number,
  [stepX, stepY]: readonly [number, number],
): LuminanceImage {
  return drawImage(width, height, (x, y) => {
    let sum = 0;
    for (let offset = -radius; offset <= radius; offset++) {
      const row = clamp(y + offset * stepY, 0, height - 1);
      sum += pixels[row * width + clamp(x + offset * stepX, 0, width - 1)] ?? 0;
    }
    return Math.round(sum / (2 * radius + 1));
  });
}

/** A textured scene that the real scoring code treats like a photo. */
export function drawScene(options: SceneOptions): LuminanceImage {
  const { blur = 0, shiftX = 0, shiftY = 0, exposure = 0, width = DEFAULT_WIDTH } = options;
  const seed = hashSeed(options.seed);
  const gain = 2 ** (exposure / GAMMA);
  const image = drawImage(width, (width * 3) / 4, (x, y) => {
    let luminance = 125;
    for (const { blockSize, amplitude } of LAYERS) {
      const column = Math.floor((x + shiftX) / blockSize);
      const row = Math.floor((y + shiftY) / blockSize);
      luminance += amplitude * getNoise(seed + blockSize, column, row);
    }
    return luminance * gain;
  });
  return blur === 0 ? image : blurImage(blurImage(image, blur, [1, 0]), blur, [0, 1]);
}

/** A tiny image that is sharp, well exposed and unlike that of any other seed. */
export function drawNoise(seed: string): LuminanceImage {
  const hash = hashSeed(seed);
  return drawImage(64, 64, (x, y) => 125 + 230 * getNoise(hash, x >> 1, y >> 1));
}

export function drawSolid(luminance: number): LuminanceImage {
  return drawImage(64, 64, () => luminance);
}
