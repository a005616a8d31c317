import type { Rect } from '../geometry';

export interface TextBlock {
  text: string;
  box: Rect;
}

export interface Face {
  box: Rect;
  /** 0–1 for the less open eye, or null when the recogniser cannot tell. */
  eyeOpenProbability: number | null;
}

/** The result of the first, cheap pass. Scores are 0–1. */
export interface PixelMetrics {
  /** 64 bits as 16 hexadecimal digits. */
  dHash: string;
  /** A near-uniform image has no meaningful dHash. */
  isUniform: boolean;
  /** The image as 16×16 luminance bytes, row by row. */
  signature: Uint8Array;
  sharpness: number;
  exposure: number;
  exposureFault: 'over' | 'under' | null;
}

/** The result of the second pass. Scores are 0–1. */
export interface Recognition {
  composition: number;
  aesthetics: number;
  /** Null when the photo has no face. */
  eyesClosed: boolean | null;
  faces: Face[];
  /** The recogniser's own identifiers, such as `Cat` or `adult_cat`, most confident first. */
  labels: string[];
  hasText: boolean;
  textBlocks: TextBlock[];
}

export interface AssetAnalysis extends PixelMetrics, Recognition {
  assetId: string;
  analyzedAt: number;
  version: number;
}
