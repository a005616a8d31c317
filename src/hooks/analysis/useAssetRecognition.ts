import type { Recognition } from '@/domain/analysis/assetAnalysis';

/** Null until the asset is analysed, and for a skipped asset. */
export function useAssetRecognition(_assetId: string | null): Recognition | null {
  return null;
}
