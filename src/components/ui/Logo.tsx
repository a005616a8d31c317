import type { ReactNode } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';

import { THEMES } from '@/theme/colors';
import { useColors } from '@/theme/useColors';

export function Logo({ size = 28 }: { size?: number }): ReactNode {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 28 28" aria-hidden>
      <Rect
        x={3}
        y={7}
        width={17}
        height={17}
        rx={5}
        fill={colors.textHint}
        opacity={0.35}
        transform="rotate(-12 11.5 15.5)"
      />
      <Rect x={7} y={4} width={19} height={19} rx={5.5} fill={THEMES.light.accent} />
      <Circle cx={16.5} cy={13.5} r={4.2} fill={colors.white} />
    </Svg>
  );
}
