import { useEffect, useRef, useState } from 'react';

import type { VideoSurfaceHandle, VideoSurfaceProps } from '@/platform/ViewerServices';

import { useIsViewing } from './useIsViewing';
import { useVideoUri } from './useVideoUri';

export interface PlaybackControls {
  isPlaying: boolean;
  isMuted: boolean;
  /** Seconds. */
  currentTime: number;
  togglePlaying(): void;
  toggleMuted(): void;
  seekTo(seconds: number): void;
}

interface VideoPlayback {
  /** Null until the video's source is known. */
  surfaceProps: VideoSurfaceProps | null;
  controls: PlaybackControls;
  /** False while the surface may still be empty, so that the poster frame has to show. */
  hasStarted: boolean;
}

/** A video starts muted, and pauses while the app is in the background or the screen is covered. */
export function useVideoPlayback(assetId: string, onError: () => void): VideoPlayback {
  const surfaceRef = useRef<VideoSurfaceHandle>(null);
  const uri = useVideoUri(assetId, onError);
  const isViewing = useIsViewing();
  const [isPlaying, setIsPlaying] = useState(false);
  const [isMuted, setIsMuted] = useState(true);
  const [currentTime, setCurrentTime] = useState(0);
  const [hasStarted, setHasStarted] = useState(false);
  if (currentTime > 0 && !hasStarted) setHasStarted(true);

  useEffect(() => {
    if (uri && !isViewing) surfaceRef.current?.pause();
  }, [uri, isViewing]);

  function seekTo(seconds: number): void {
    surfaceRef.current?.seekTo(seconds);
    setCurrentTime(seconds);
  }

  function pauseAtStart(): void {
    surfaceRef.current?.pause();
    seekTo(0);
  }

  return {
    surfaceProps: uri
      ? {
          ref: surfaceRef,
          uri,
          isMuted,
          onPlayingChange: setIsPlaying,
          onTimeChange: setCurrentTime,
          onEnd: pauseAtStart,
          onError,
        }
      : null,
    hasStarted,
    controls: {
      isPlaying,
      isMuted,
      currentTime,
      seekTo,
      togglePlaying: () => (isPlaying ? surfaceRef.current?.pause() : surfaceRef.current?.play()),
      toggleMuted: () => setIsMuted(!isMuted),
    },
  };
}
