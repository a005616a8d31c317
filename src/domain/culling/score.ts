import { BLURRY_SHARPNESS } from '../analysis/sharpness';

/** The five terms of the culling score, each 0–1. */
export interface ScoreParts {
  sharpness: number;
  exposure: number;
  composition: number;
  aesthetics: number;
  /** 0 when any face has closed eyes, otherwise 1, also with no face. */
  eyesOpen: number;
}

/** A whole number from 0 to 100, so that verdicts follow from the scores that the user sees. */
export function computeScore(parts: ScoreParts): number {
  return Math.round(
    30 * parts.sharpness +
      20 * parts.exposure +
      20 * parts.composition +
      20 * parts.aesthetics +
      10 * parts.eyesOpen,
  );
}

export function isBlurry({ sharpness }: Pick<ScoreParts, 'sharpness'>): boolean {
  return sharpness < BLURRY_SHARPNESS;
}
