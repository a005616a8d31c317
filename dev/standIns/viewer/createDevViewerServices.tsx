import { ExpoVideoSurface } from '@/components/viewer/ExpoVideoSurface';
import { SelectableTextLayer } from '@/components/viewer/SelectableTextLayer';
import type { ViewerServices } from '@/platform/ViewerServices';

import type { DevContext } from '../../DevContext';

/** Text is selected as on Android, and a Live Photo's motion is an ordinary video. */
export function createDevViewerServices({ getLiveVideoUri }: DevContext): ViewerServices {
  return {
    TextSelectionLayer: SelectableTextLayer,
    VideoSurface: ExpoVideoSurface,
    LivePhotoPlayer({ assetId, onEnd, onError }) {
      const uri = getLiveVideoUri(assetId);
      return uri && <ExpoVideoSurface uri={uri} isMuted onEnd={onEnd} onError={onError} />;
    },
  };
}
