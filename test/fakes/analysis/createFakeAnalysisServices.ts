import type { AnalysisServices } from '@/platform/AnalysisServices';

import type { FakePhotoLibrary } from '../FakePhotoLibrary';

export type FakeAnalysisServices = AnalysisServices;

export function createFakeAnalysisServices(_photoLibrary: FakePhotoLibrary): FakeAnalysisServices {
  return {};
}
