import { Platform } from 'react-native';

import { ExpoVideoSurface } from '@/components/viewer/ExpoVideoSurface';
import { SelectableTextLayer } from '@/components/viewer/SelectableTextLayer';
import type { ViewerServices } from '@/platform/ViewerServices';

import { LiveTextLayer } from './LiveTextLayer';
import { NativeLivePhotoPlayer } from './NativeLivePhotoPlayer';

export function createViewerServices(): ViewerServices {
  return {
    TextSelectionLayer: Platform.OS === 'ios' ? LiveTextLayer : SelectableTextLayer,
    LivePhotoPlayer: NativeLivePhotoPlayer,
    VideoSurface: ExpoVideoSurface,
  };
}
