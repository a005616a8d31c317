import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { IconButton, Text } from '@/components/ui';
import type { PlaybackControls } from '@/hooks/viewer/useVideoPlayback';
import { useLocale } from '@/i18n/LocaleProvider';

import { SeekBar } from './SeekBar';

interface VideoControlsProps {
  controls: PlaybackControls;
  /** Seconds. */
  duration: number;
}

export function VideoControls({ controls, duration }: VideoControlsProps): ReactNode {
  const { t, formatDuration } = useLocale();
  const { isPlaying, isMuted, currentTime } = controls;
  const renderTime = (seconds: number): ReactNode => (
    <Text variant="caption" weight={500} style={{ fontVariant: ['tabular-nums'] }}>
      {formatDuration(seconds)}
    </Text>
  );
  return (
    <XStack
      flex={1}
      paddingHorizontal="$xs"
      alignItems="center"
      borderRadius="$full"
      backgroundColor="$surface"
    >
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        iconSize={20}
        label={t(isPlaying ? 'viewer.video.pause' : 'viewer.video.play')}
        onPress={controls.togglePlaying}
      />
      {renderTime(currentTime)}
      <SeekBar currentTime={currentTime} duration={duration} onSeek={controls.seekTo} />
      {renderTime(duration)}
      <IconButton
        icon={isMuted ? 'volume-mute' : 'volume-high'}
        iconSize={20}
        label={t(isMuted ? 'viewer.video.unmute' : 'viewer.video.mute')}
        onPress={controls.toggleMuted}
      />
    </XStack>
  );
}
