import { StyleSheet, View } from 'react-native';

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
      if (!uri) return null;
      return (
        <View style={styles.crop}>
          <View style={styles.video}>
            <ExpoVideoSurface uri={uri} isMuted onEnd={onEnd} onError={onError} />
          </View>
        </View>
      );
    },
  };
}

/** The sample video is wider than the photos, so it is cropped to cover them. */
const styles = StyleSheet.create({
  crop: { position: 'absolute', inset: 0, alignItems: 'center', overflow: 'hidden' },
  video: { height: '100%', aspectRatio: 16 / 9 },
});
