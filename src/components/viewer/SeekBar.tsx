import { View } from '@tamagui/core';
import { clamp } from 'es-toolkit/math/clamp';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View as NativeView } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useLocale } from '@/i18n/LocaleProvider';
import { MIN_TOUCH_SIZE, SPACE } from '@/theme/metrics';

/** Shorter than the pager's, so that a drag seeks instead of paging. */
const ACTIVATION_DISTANCE = 2;
const THUMB_SIZE = 14;
const ACCESSIBILITY_STEP_COUNT = 10;

/** Times are in seconds. */
interface SeekBarProps {
  currentTime: number;
  duration: number;
  onSeek(seconds: number): void;
}

export function SeekBar({ currentTime, duration, onSeek }: SeekBarProps): ReactNode {
  const { t, formatDuration } = useLocale();
  const [width, setWidth] = useState(1);
  const fraction = duration > 0 ? clamp(currentTime / duration, 0, 1) : 0;
  const seekToFraction = (target: number): void => onSeek(clamp(target, 0, 1) * duration);

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(ACTIVATION_DISTANCE)
    .onBegin(({ x }) => seekToFraction(x / width))
    .onUpdate(({ x }) => seekToFraction(x / width));

  return (
    <GestureDetector gesture={gesture}>
      <NativeView
        accessible
        role="slider"
        aria-label={t('viewer.video.position')}
        aria-valuetext={formatDuration(currentTime)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          seekToFraction(
            fraction + (actionName === 'increment' ? 1 : -1) / ACCESSIBILITY_STEP_COUNT,
          )
        }
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.bar}
      >
        <View height={4} borderRadius="$full" backgroundColor="$fill">
          <View
            width={fraction * width}
            height={4}
            borderRadius="$full"
            backgroundColor="$accent"
          />
        </View>
        <View
          position="absolute"
          left={fraction * width - THUMB_SIZE / 2}
          width={THUMB_SIZE}
          height={THUMB_SIZE}
          borderRadius="$full"
          backgroundColor="$white"
        />
      </NativeView>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, height: MIN_TOUCH_SIZE, marginHorizontal: SPACE.lg, justifyContent: 'center' },
});
