import type { ViewerServices } from '@/platform/ViewerServices';

import type { DevContext } from '../../DevContext';

export function createDevViewerServices(_context: DevContext): ViewerServices {
  return {};
}
