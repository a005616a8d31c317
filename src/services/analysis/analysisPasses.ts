import type { AnalysisResult } from '@/database/analysis/assetAnalysisRepository';
import { scoreObservations } from '@/domain/analysis/scoreObservations';
import { scorePixels } from '@/domain/analysis/scorePixels';
import type { Analyzer } from '@/platform/Analyzer';

export type AnalysisPass = (analyzer: Analyzer, assetId: string) => Promise<AnalysisResult>;

export async function runHashPass(analyzer: Analyzer, assetId: string): Promise<AnalysisResult> {
  const thumbnail = await analyzer.readThumbnail(assetId);
  return thumbnail ? { status: 'hashed', ...scorePixels(thumbnail) } : { status: 'cloudOnly' };
}

export async function runRecognitionPass(
  analyzer: Analyzer,
  assetId: string,
): Promise<AnalysisResult> {
  const observations = await analyzer.analyze(assetId);
  return observations
    ? { status: 'done', ...scoreObservations(observations) }
    : { status: 'cloudOnly' };
}
