import type { FakePhotoLibrary } from '../FakePhotoLibrary';

import { FakeAnalyzer } from './FakeAnalyzer';

export interface FakeAnalysisServices {
  analyzer: FakeAnalyzer;
}

export function createFakeAnalysisServices(_photoLibrary: FakePhotoLibrary): FakeAnalysisServices {
  return { analyzer: new FakeAnalyzer() };
}
