import type { Rect } from '../geometry';

import type { Face, TextBlock } from './assetAnalysis';
import type { LuminanceImage } from './luminanceImage';

export interface LabelObservation {
  identifier: string;
  confidence: number;
}

/** What the platform's recognisers report for one image, before any threshold or score. */
export interface Observations {
  thumbnail: LuminanceImage;
  labels: LabelObservation[];
  /** One entry per line of text. */
  textBlocks: TextBlock[];
  faces: Face[];
  salientBox: Rect | null;
  /** Vision's score from −1 to 1; null before iOS 18 and on Android. */
  aestheticsScore: number | null;
}
