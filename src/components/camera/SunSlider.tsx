import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon } from '@/components/ui';
import { formatExposureBias, MAX_EXPOSURE_BIAS } from '@/domain/camera/exposure';
import { useLocale } from '@/i18n/LocaleProvider';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

import { HALO_COLOR, METERING_COLOR } from './overlayColors';

const TRACK_LENGTH = 112;
const THUMB_SIZE = 28;
const ACCESSIBILITY_STEP = 1 / 3;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export const SLIDER_SIZE = { width: MIN_TOUCH_SIZE, height: TRACK_LENGTH + THUMB_SIZE };

interface SunSliderProps {
  bias: number;
  draggedBias: SharedValue<number | null>;
  onChange(bias: number): void;
}

/** The viewfinder handles the drag, so that it can start anywhere on the preview. */
export function SunSlider({ bias, draggedBias, onChange }: SunSliderProps): ReactNode {
  const { t } = useLocale();
  const columnStyle = useAnimatedStyle(() => {
    const position = (draggedBias.get() ?? bias) / MAX_EXPOSURE_BIAS;
    return { transform: [{ translateY: (-position * TRACK_LENGTH) / 2 }] };
  });
  return (
    <View
      accessible
      role="slider"
      aria-label={t('camera.exposure')}
      aria-valuetext={`${formatExposureBias(bias)} EV`}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
        onChange(bias + direction * ACCESSIBILITY_STEP);
      }}
      style={styles.window}
    >
      {/* The column is taller than its window, which clips the track at both ends. */}
      <Animated.View style={[styles.column, columnStyle]}>
        <View style={styles.track} />
        <View style={styles.thumb}>
          <Icon name="sunny" size={20} style={styles.sun} />
        </View>
        <View style={styles.track} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { ...SLIDER_SIZE, overflow: 'hidden', justifyContent: 'center' },
  column: { alignItems: 'center', gap: 3 },
  track: {
    width: 2,
    height: TRACK_LENGTH,
    backgroundColor: METERING_COLOR,
    boxShadow: `0 0 0 1px ${HALO_COLOR}`,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: HALO_COLOR,
  },
  sun: { color: METERING_COLOR },
});
