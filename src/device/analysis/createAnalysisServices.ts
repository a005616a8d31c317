import type { AnalysisServices } from '@/platform/AnalysisServices';

export function createAnalysisServices(): AnalysisServices {
  return {};
}
