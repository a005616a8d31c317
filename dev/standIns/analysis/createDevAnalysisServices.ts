import type { AnalysisServices } from '@/platform/AnalysisServices';

import type { DevContext } from '../../DevContext';

export function createDevAnalysisServices(_context: DevContext): AnalysisServices {
  return {};
}
