import { clamp } from 'es-toolkit/math/clamp';
import { isNotNil } from 'es-toolkit/predicate/isNotNil';
import { Platform } from 'react-native';

import type { Face } from '@/domain/analysis/assetAnalysis';
import { estimateEyeOpenProbability } from '@/domain/analysis/eyeOpenness';
import { THUMBNAIL_SIZE } from '@/domain/analysis/luminanceImage';
import type { Rect } from '@/domain/geometry';
import type { Analyzer } from '@/platform/Analyzer';
import { PhotoAnalyzer, type BoxRecord, type FaceRecord } from '@modules/photo-analyzer';

/** Large enough to read the body text of a screenshot or a photographed page. */
const RECOGNITION_SIZE = 2048;
/** Vision's confidences run much lower than ML Kit's for equally reliable labels. */
const MIN_LABEL_CONFIDENCE = Platform.OS === 'ios' ? 0.3 : 0.6;

function clipToImage(box: BoxRecord): Rect {
  const x = clamp(box.x, 0, 1);
  const y = clamp(box.y, 0, 1);
  return {
    x,
    y,
    width: clamp(box.x + box.width, 0, 1) - x,
    height: clamp(box.y + box.height, 0, 1) - y,
  };
}

function toFace({ box, eyeOpenProbabilities = [], eyeContours = [] }: FaceRecord): Face {
  const probabilities = [
    ...eyeOpenProbabilities,
    ...eyeContours.map(({ points }) => estimateEyeOpenProbability(points)).filter(isNotNil),
  ];
  return {
    box: clipToImage(box),
    eyeOpenProbability: probabilities.length > 0 ? Math.min(...probabilities) : null,
  };
}

export const deviceAnalyzer: Analyzer = {
  async readThumbnail(assetId) {
    return (await PhotoAnalyzer.readThumbnail(assetId, THUMBNAIL_SIZE)) ?? null;
  },

  async analyze(assetId) {
    const record = await PhotoAnalyzer.analyze(assetId, {
      thumbnailSize: THUMBNAIL_SIZE,
      recognitionSize: RECOGNITION_SIZE,
      minLabelConfidence: MIN_LABEL_CONFIDENCE,
    });
    if (!record) return null;
    return {
      thumbnail: record.thumbnail,
      labels: record.labels,
      textBlocks: record.textLines.map(({ text, box }) => ({ text, box: clipToImage(box) })),
      faces: record.faces.map(toFace),
      salientBox: record.salientBox ? clipToImage(record.salientBox) : null,
      aestheticsScore: record.aestheticsScore ?? null,
    };
  },
};
