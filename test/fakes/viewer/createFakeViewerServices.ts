import { createElement, useEffect, useImperativeHandle, useState, type ReactNode } from 'react';

import type {
  LivePhotoPlayerProps,
  VideoSurfaceProps,
  ViewerServices,
} from '@/platform/ViewerServices';

/**
 * Empty host views: a test reads their props and fires `end` or `error` on them. They are built
 * without react-native because tests in plain Node also load these services.
 */
export function createFakeViewerServices(): ViewerServices {
  return {
    TextSelectionLayer: (props) =>
      createElement('View', { testID: 'text-selection-layer', ...props }),
    LivePhotoPlayer: FakeLivePhotoPlayer,
    VideoSurface: FakeVideoSurface,
  };
}

function FakeLivePhotoPlayer(props: LivePhotoPlayerProps): ReactNode {
  return createElement('View', { testID: 'live-photo-player', ...props });
}

function FakeVideoSurface({ ref, onPlayingChange, ...props }: VideoSurfaceProps): ReactNode {
  const [isPlaying, setIsPlaying] = useState(true);
  const [seconds, setSeconds] = useState(0);
  useImperativeHandle(ref, () => ({
    play: () => setIsPlaying(true),
    pause: () => setIsPlaying(false),
    seekTo: setSeconds,
  }));
  useEffect(() => onPlayingChange?.(isPlaying), [isPlaying, onPlayingChange]);
  return createElement('View', { testID: 'video-surface', isPlaying, seconds, ...props });
}
