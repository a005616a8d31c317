import type { AnalysisServices } from '@/platform/AnalysisServices';

import { deviceAnalyzer } from './deviceAnalyzer';

export function createAnalysisServices(): AnalysisServices {
  return { analyzer: deviceAnalyzer };
}
