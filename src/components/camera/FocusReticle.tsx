import { clamp } from 'es-toolkit/math/clamp';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import type { Size } from '@/domain/geometry';
import type { CameraControls, Focus } from '@/hooks/camera/useCameraControls';
import { useLocale } from '@/i18n/LocaleProvider';
import type { LensCapabilities } from '@/platform/CameraServices';
import { RADIUS } from '@/theme/metrics';

import { HALO_COLOR, METERING_COLOR } from './overlayColors';
import { SLIDER_SIZE, SunSlider } from './SunSlider';

const RETICLE_SIZE = 72;
const ENTRY_SCALE = 1.4;
const ACTIVATE_ACTION = [{ name: 'activate' }];

interface FocusReticleProps {
  focus: Focus;
  controls: CameraControls;
  capabilities: LensCapabilities;
  draggedBias: SharedValue<number | null>;
  size: Size;
}

/** The square at the focus point, with the sun on whichever side has room. */
export function FocusReticle(props: FocusReticleProps): ReactNode {
  const { focus, controls, capabilities, draggedBias, size } = props;
  const { t } = useLocale();
  const scale = useSharedValue(ENTRY_SCALE);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    scale.set(ENTRY_SCALE);
    scale.set(withTiming(1, { duration: 200 }));
  }, [focus, scale]);

  const centerY = focus.point.y * size.height;
  const left = clamp(focus.point.x * size.width - RETICLE_SIZE / 2, 0, size.width - RETICLE_SIZE);
  const top = clamp(centerY - RETICLE_SIZE / 2, 0, size.height - RETICLE_SIZE);
  const fitsOnRight = left + RETICLE_SIZE + SLIDER_SIZE.width <= size.width;
  const sliderPosition = {
    left: fitsOnRight ? left + RETICLE_SIZE : left - SLIDER_SIZE.width,
    top: clamp(centerY - SLIDER_SIZE.height / 2, 0, size.height - SLIDER_SIZE.height),
  };

  return (
    <>
      {(capabilities.canFocusAtPoint || focus.isLocked) && (
        <Animated.View
          accessible={capabilities.canLock}
          role="button"
          aria-label={t(focus.isLocked ? 'camera.unlock' : 'camera.lock')}
          accessibilityActions={ACTIVATE_ACTION}
          onAccessibilityAction={() =>
            focus.isLocked ? controls.releaseFocus() : controls.lockAt(focus.point)
          }
          style={[
            styles.reticle,
            { left, top, borderWidth: focus.isLocked ? 3 : 2 },
            animatedStyle,
          ]}
        />
      )}
      {controls.biasRange && (
        <View style={[styles.slider, sliderPosition]}>
          <SunSlider bias={controls.bias} draggedBias={draggedBias} onChange={controls.setBias} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reticle: {
    position: 'absolute',
    width: RETICLE_SIZE,
    height: RETICLE_SIZE,
    borderRadius: RADIUS.sm,
    borderColor: METERING_COLOR,
    boxShadow: `0 0 0 1px ${HALO_COLOR}, inset 0 0 0 1px ${HALO_COLOR}`,
  },
  slider: { position: 'absolute' },
});
