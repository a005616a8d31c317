import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const FADE_TIMING = { duration: 150 };

interface FadingViewProps extends ViewStyle {
  isVisible: boolean;
  children: ReactNode;
}

/** An absolutely positioned view that fades in and out, and takes no touches while hidden. */
export function FadingView({ isVisible, children, ...style }: FadingViewProps): ReactNode {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, FADE_TIMING),
  }));
  return (
    <Animated.View
      aria-hidden={!isVisible}
      style={[
        { position: 'absolute', pointerEvents: isVisible ? 'auto' : 'none' },
        style,
        fadeStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}
