import type { Face, TextBlock } from '@/domain/analysis/assetAnalysis';
import type { LuminanceImage } from '@/domain/analysis/luminanceImage';
import type { Observations } from '@/domain/analysis/observations';
import type { Rect } from '@/domain/geometry';
import type { Analyzer } from '@/platform/Analyzer';

import { drawNoise } from './drawScene';

export interface CannedRecognition {
  /** Most confident first. */
  labels?: readonly string[];
  /** Lines separated by `\n`, laid out from the top. `textBlocks` gives exact boxes instead. */
  text?: string;
  textBlocks?: TextBlock[];
  /** Adds one face. `faces` gives exact faces instead. */
  eyesClosed?: boolean;
  faces?: Face[];
  salientBox?: Rect;
  aestheticsScore?: number;
}

export interface CannedAsset extends CannedRecognition {
  /** By default a sharp image unlike any other asset's. See `drawScene`. */
  thumbnail?: LuminanceImage;
  failure?: 'undecodable' | 'cloudOnly';
}

const FACE_BOX: Rect = { x: 0.4, y: 0.25, width: 0.2, height: 0.25 };

function layOutText(text: string): TextBlock[] {
  const lines = text.split('\n');
  const lineHeight = Math.min(0.1, 0.8 / lines.length);
  return lines.map((line, index) => ({
    text: line,
    box: { x: 0.1, y: 0.1 + index * lineHeight, width: 0.8, height: lineHeight * 0.8 },
  }));
}

export function buildFace(eyesClosed: boolean, box: Rect = FACE_BOX): Face {
  return { box, eyeOpenProbability: eyesClosed ? 0.05 : 0.95 };
}

export function buildObservations(
  thumbnail: LuminanceImage,
  canned: CannedRecognition,
): Observations {
  const { labels = [], text, eyesClosed } = canned;
  return {
    thumbnail,
    labels: labels.map((identifier, index) => ({ identifier, confidence: 0.95 - index / 100 })),
    textBlocks: canned.textBlocks ?? (text ? layOutText(text) : []),
    faces: canned.faces ?? (eyesClosed === undefined ? [] : [buildFace(eyesClosed)]),
    salientBox: canned.salientBox ?? null,
    aestheticsScore: canned.aestheticsScore ?? null,
  };
}

/** Does no I/O and sets no timer. Scores come from the real code, run on the canned thumbnail. */
export class FakeAnalyzer implements Analyzer {
  /** Asset ids in call order. */
  readonly hashedIds: string[] = [];
  readonly analyzedIds: string[] = [];
  private readonly cannedAssets = new Map<string, CannedAsset>();

  setAsset(assetId: string, canned: CannedAsset): void {
    this.cannedAssets.set(assetId, canned);
  }

  async readThumbnail(assetId: string): Promise<LuminanceImage | null> {
    this.hashedIds.push(assetId);
    return this.getThumbnail(assetId);
  }

  async analyze(assetId: string): Promise<Observations | null> {
    this.analyzedIds.push(assetId);
    const thumbnail = this.getThumbnail(assetId);
    return thumbnail && buildObservations(thumbnail, this.cannedAssets.get(assetId) ?? {});
  }

  private getThumbnail(assetId: string): LuminanceImage | null {
    const { failure, thumbnail } = this.cannedAssets.get(assetId) ?? {};
    if (failure === 'undecodable') throw new Error(`Asset ${assetId} cannot be decoded`);
    return failure === 'cloudOnly' ? null : (thumbnail ?? drawNoise(assetId));
  }
}
