import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { AssetRef } from '@/domain/asset';
import { useServices } from '@/hooks/useServices';
import { useVideoPlayback } from '@/hooks/viewer/useVideoPlayback';

import { FullImage } from './FullImage';
import { PageOverlay } from './PageOverlay';
import { PictureAccessibility } from './PictureAccessibility';
import type { ViewerState } from './viewerState';
import { VideoControls } from './VideoControls';

interface VideoAssetViewProps {
  asset: AssetRef;
  viewerState: ViewerState;
  isOpen: boolean;
  onError(): void;
}

/** Only the open page has a player, so a video stops as soon as it is swiped away. */
export function VideoAssetView(props: VideoAssetViewProps): ReactNode {
  return (
    <>
      <FullImage assetId={props.asset.id} version={props.asset.modifiedAt} />
      {props.isOpen && <OpenVideo {...props} />}
    </>
  );
}

function OpenVideo({ asset, viewerState, onError }: VideoAssetViewProps): ReactNode {
  const { VideoSurface } = useServices();
  const { surfaceProps, controls, hasStarted } = useVideoPlayback(asset.id, onError);
  return (
    <>
      <GestureDetector gesture={Gesture.Tap().runOnJS(true).onStart(viewerState.toggleChrome)}>
        <View collapsable={false} style={[viewerState.viewport, hasStarted && styles.posterCover]}>
          {surfaceProps && <VideoSurface {...surfaceProps} />}
          <PictureAccessibility asset={asset} onActivate={viewerState.toggleChrome} />
        </View>
      </GestureDetector>
      <PageOverlay
        viewerState={viewerState}
        isPending={asset.isPending}
        bottomBar={<VideoControls controls={controls} duration={asset.duration ?? 0} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  posterCover: { backgroundColor: 'black' },
});
