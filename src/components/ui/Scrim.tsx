import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { DimensionValue } from 'react-native';

const CLEAR = 'rgba(0,0,0,0)';
const DARK = 'rgba(0,0,0,0.65)';

/** Darkens one edge of a photo, so that white text reads on it. */
export function Scrim({
  edge = 'bottom',
  height,
}: {
  edge?: 'top' | 'bottom';
  height: DimensionValue;
}): ReactNode {
  return (
    <LinearGradient
      colors={edge === 'bottom' ? [CLEAR, DARK] : [DARK, CLEAR]}
      style={{ position: 'absolute', left: 0, right: 0, [edge]: 0, height, pointerEvents: 'none' }}
    />
  );
}
