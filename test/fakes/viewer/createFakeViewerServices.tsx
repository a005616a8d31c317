import { useEffect, useImperativeHandle, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { SelectableTextLayer } from '@/components/viewer/SelectableTextLayer';
import type {
  LivePhotoPlayerProps,
  VideoSurfaceProps,
  ViewerServices,
} from '@/platform/ViewerServices';

import type { FakePhotoLibrary } from '../FakePhotoLibrary';

export type FakeViewerServices = ViewerServices;

/** The players are empty views. A test reads their props and fires `end` or `error` on them. */
export function createFakeViewerServices(_photoLibrary: FakePhotoLibrary): FakeViewerServices {
  return {
    TextSelectionLayer: SelectableTextLayer,
    LivePhotoPlayer: FakeLivePhotoPlayer,
    VideoSurface: FakeVideoSurface,
  };
}

function FakeLivePhotoPlayer(props: LivePhotoPlayerProps): ReactNode {
  return <View testID="live-photo-player" {...props} />;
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
  return <View testID="video-surface" {...{ ...props, isPlaying, seconds }} />;
}
