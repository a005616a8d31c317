import type { ViewerServices } from '@/platform/ViewerServices';

import type { FakePhotoLibrary } from '../FakePhotoLibrary';

export type FakeViewerServices = ViewerServices;

export function createFakeViewerServices(_photoLibrary: FakePhotoLibrary): FakeViewerServices {
  return {};
}
