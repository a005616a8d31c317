import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useImperativeHandle, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoSurfaceProps } from '@/platform/ViewerServices';

const TIME_UPDATE_INTERVAL_SECONDS = 0.25;

export function ExpoVideoSurface({
  ref,
  uri,
  isMuted,
  onPlayingChange,
  onTimeChange,
  onEnd,
  onError,
}: VideoSurfaceProps): ReactNode {
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
  });

  useImperativeHandle(ref, () => ({
    play: () => player.play(),
    pause: () => player.pause(),
    seekTo: (seconds) => setCurrentTime(player, seconds),
  }));
  useEventListener(player, 'playingChange', ({ isPlaying }) => onPlayingChange?.(isPlaying));
  useEventListener(player, 'timeUpdate', ({ currentTime }) => onTimeChange?.(currentTime));
  useEventListener(player, 'playToEnd', onEnd);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  useEffect(() => setMuted(player, isMuted), [player, isMuted]);
  useEffect(() => {
    player.play();
  }, [player]);

  return (
    <VideoView
      player={player}
      style={styles.video}
      contentFit="contain"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // Android's default SurfaceView does not follow the paging and dismissal transforms.
      surfaceType="textureView"
    />
  );
}

function setCurrentTime(player: VideoPlayer, seconds: number): void {
  player.currentTime = seconds;
}

function setMuted(player: VideoPlayer, isMuted: boolean): void {
  player.muted = isMuted;
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
});
