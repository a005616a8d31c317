import { getAssetAnalysis } from '@/database/analysis/assetAnalysisRepository';
import type { Recognition } from '@/domain/analysis/assetAnalysis';

import { useDatabaseQuery } from '../useDatabaseQuery';

/** Null until the asset is analysed, and for a skipped asset. */
export function useAssetRecognition(assetId: string | null): Recognition | null {
  const { data } = useDatabaseQuery({
    queryKey: ['assetRecognition', assetId],
    topics: ['analysis', 'assets'],
    async load(database) {
      const analysis = assetId === null ? null : await getAssetAnalysis(database, assetId);
      if (!analysis) return null;
      // A typed array defeats structural sharing, which would render again on every reload.
      const { signature, ...recognition } = analysis;
      return recognition;
    },
  });
  return data ?? null;
}
