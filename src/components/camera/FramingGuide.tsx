import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Line, Path } from 'react-native-svg';
import { useStore, type StoreApi } from 'zustand';

import type { FramingState } from '@/domain/camera/framing';
import { FRAME_CENTER } from '@/domain/camera/previewGeometry';
import type { Point, Size } from '@/domain/geometry';
import { useColors } from '@/theme/useColors';

import { HALO_COLOR } from './overlayColors';

const AnimatedLine = Animated.createAnimatedComponent(Line);

const RING_RADIUS = 18;
const TICK_OFFSET = 26;
const TICK_LENGTH = 10;
const DOT_SIZE = 22;
/** About the time between two detections, so that the dot moves without pausing. */
const DOT_TIMING = { duration: 250, easing: Easing.linear };

interface FramingGuideProps {
  framing: StoreApi<FramingState>;
  size: Size;
}

export function FramingGuide({ framing, size }: FramingGuideProps): ReactNode {
  const colors = useColors();
  const { phase, target } = useStore(framing);
  const isAligned = phase === 'aligned';
  const path = getCrosshairPath({ x: size.width / 2, y: size.height / 2 });
  return (
    <View style={styles.layer}>
      <Svg {...size} fill="none" strokeLinecap="round" opacity={target ? 1 : 0.6}>
        <Path d={path} stroke={HALO_COLOR} strokeWidth={isAligned ? 5 : 4} />
        <Path
          d={path}
          stroke={isAligned ? colors.accent : colors.white}
          strokeWidth={isAligned ? 3 : 2}
        />
      </Svg>
      {target && <TargetDot target={isAligned ? FRAME_CENTER : target} size={size} />}
    </View>
  );
}

function getCrosshairPath({ x, y }: Point): string {
  const arc = `a${RING_RADIUS} ${RING_RADIUS} 0 1 0`;
  return [
    `M${x - RING_RADIUS} ${y}${arc} ${2 * RING_RADIUS} 0${arc} ${-2 * RING_RADIUS} 0`,
    `M${x} ${y - TICK_OFFSET}v${-TICK_LENGTH}`,
    `M${x} ${y + TICK_OFFSET}v${TICK_LENGTH}`,
    `M${x - TICK_OFFSET} ${y}h${-TICK_LENGTH}`,
    `M${x + TICK_OFFSET} ${y}h${TICK_LENGTH}`,
  ].join('');
}

/** The dot, with a dashed line to the centre. */
function TargetDot({ target, size }: { target: Point; size: Size }): ReactNode {
  const colors = useColors();
  const x = useDerivedValue(() => withTiming(target.x * size.width, DOT_TIMING));
  const y = useDerivedValue(() => withTiming(target.y * size.height, DOT_TIMING));
  const lineProps = useAnimatedProps(() => ({ x2: x.get(), y2: y.get() }));
  const dotStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }],
  }));
  return (
    <View style={styles.layer}>
      <Svg {...size}>
        <AnimatedLine
          x1={size.width / 2}
          y1={size.height / 2}
          animatedProps={lineProps}
          stroke={colors.white}
          strokeWidth={1.5}
          strokeDasharray="4 5"
        />
      </Svg>
      <Animated.View
        testID="framing-target"
        style={[
          styles.dot,
          { backgroundColor: colors.accent, borderColor: colors.white },
          dotStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  dot: {
    position: 'absolute',
    left: -DOT_SIZE / 2,
    top: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 3,
    boxShadow: `0 0 4px 1px ${HALO_COLOR}`,
  },
});
