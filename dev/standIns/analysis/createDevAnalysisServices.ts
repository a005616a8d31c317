import type { LuminanceImage } from '@/domain/analysis/luminanceImage';
import type { Observations } from '@/domain/analysis/observations';
import type { AnalysisServices } from '@/platform/AnalysisServices';
import { buildFace, buildObservations } from '@test/fakes/analysis/FakeAnalyzer';

import type { HeadlessDevContext } from '../../DevContext';

/** Real pixels, with the labels, text and faces of `library.json`. */
export function createDevAnalysisServices(context: HeadlessDevContext): AnalysisServices {
  async function readThumbnail(assetId: string): Promise<LuminanceImage | null> {
    const { failures } = context.settings.getState();
    if (failures.includes('analysis')) {
      throw new Error(`Simulated analysis failure for asset ${assetId}`);
    }
    return failures.includes('localOriginals') ? null : context.readPixels(assetId);
  }

  async function analyze(assetId: string): Promise<Observations | null> {
    const thumbnail = await readThumbnail(assetId);
    if (!thumbnail) return null;
    const { labels, textBlocks, faces, salientBox } = context.getEntryRecognition(assetId);
    return buildObservations(thumbnail, {
      labels,
      textBlocks,
      faces: faces.map(({ eyesClosed, box }) => buildFace(eyesClosed, box)),
      salientBox: salientBox ?? undefined,
    });
  }

  return { analyzer: { readThumbnail, analyze } };
}
