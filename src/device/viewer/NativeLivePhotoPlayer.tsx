import { File } from 'expo-file-system';
import { LivePhotoView, type LivePhotoAsset, type LivePhotoViewType } from 'expo-live-photo';
import { Asset } from 'expo-media-library';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { LivePhotoPlayerProps } from '@/platform/ViewerServices';

/** Only iOS reports Live Photos, so this never mounts on Android. */
export function NativeLivePhotoPlayer({
  assetId,
  onEnd,
  onError,
}: LivePhotoPlayerProps): ReactNode {
  const viewRef = useRef<LivePhotoViewType>(null);
  const [source, setSource] = useState<LivePhotoAsset | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isMounted = true;
    const exported = exportLivePhoto(assetId);
    exported.then(setSource, () => isMounted && reportError());
    return () => {
      isMounted = false;
      // The export can finish after the finger lifts. iOS purges a temporary file that stays behind.
      exported
        .then(({ pairedVideoUri }) => new File(pairedVideoUri).delete())
        .catch(() => undefined);
    };
  }, [assetId]);

  if (!source) return null;
  return (
    <LivePhotoView
      ref={viewRef}
      source={source}
      isMuted={false}
      useDefaultGestureRecognizer={false}
      onLoadComplete={() => viewRef.current?.startPlayback('full')}
      onLoadError={onError}
      onPlaybackStop={onEnd}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** `photoUri` is the library's own file. `pairedVideoUri` is a new temporary copy on every call. */
async function exportLivePhoto(assetId: string): Promise<LivePhotoAsset> {
  const asset = new Asset(assetId);
  const photoUri = await asset.getUri();
  const pairedVideoUri = await asset.getLivePhotoVideoUri();
  if (!pairedVideoUri) throw new Error(`Asset "${assetId}" has no paired video`);
  return { photoUri, pairedVideoUri };
}
