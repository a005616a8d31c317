import type { PropsWithChildren, ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { PhoneRotation } from '@/domain/camera/previewGeometry';

const COUNTER_ROTATIONS = { 0: '0deg', 90: '-90deg', 180: '-180deg', 270: '90deg' };

/** Turns its content against the phone, since the screen stays in portrait. */
export function Upright(props: PropsWithChildren<{ rotation: PhoneRotation }>): ReactNode {
  const angle = COUNTER_ROTATIONS[props.rotation];
  const style = useAnimatedStyle(() => ({ transform: [{ rotate: withTiming(angle) }] }));
  return <Animated.View style={style}>{props.children}</Animated.View>;
}
