import type { ViewerServices } from '@/platform/ViewerServices';

export function createViewerServices(): ViewerServices {
  return {};
}
