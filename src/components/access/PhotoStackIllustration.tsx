import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useColors } from '@/theme/useColors';

const CARD = { width: 170, height: 226, rx: 24 };

/** Sky colours run from top to bottom. The artwork is the same in both themes. */
const LANDSCAPES = {
  noon: { sky: ['#7FA8D9', '#DCE8F2'], mountains: '#87938F', hills: '#566661' },
  evening: { sky: ['#F5B454', '#FDEBCB'], mountains: '#DC8A72', hills: '#A23B34' },
  dawn: { sky: ['#FF6A5F', '#FFD3CF'], mountains: '#B8726E', hills: '#7C302B' },
};

/** Three fanned landscape prints. */
export function PhotoStackIllustration({ height }: { height: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox="0 0 390 250">
        <Defs>
          <ClipPath id="card">
            <Rect {...CARD} />
          </ClipPath>
          {Object.entries(LANDSCAPES).map(([name, { sky }]) => (
            <LinearGradient key={name} id={name} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={sky[0]} />
              <Stop offset="0.85" stopColor={sky[1]} />
            </LinearGradient>
          ))}
        </Defs>
        <LandscapeCard name="noon" transform="translate(16 60) rotate(-10) scale(0.8)" />
        <LandscapeCard name="evening" transform="translate(240 36) rotate(10) scale(0.8)" />
        <LandscapeCard name="dawn" transform="translate(110 12)" />
      </Svg>
    </View>
  );
}

interface LandscapeCardProps {
  name: keyof typeof LANDSCAPES;
  transform: string;
}

function LandscapeCard({ name, transform }: LandscapeCardProps): ReactNode {
  const { background, white } = useColors();
  const { mountains, hills } = LANDSCAPES[name];
  return (
    <G transform={transform}>
      <Rect {...CARD} fill={background} stroke={background} strokeWidth={8} />
      <G clipPath="url(#card)">
        <Rect {...CARD} fill={`url(#${name})`} />
        <Circle cx={112} cy={80} r={23} fill={white} opacity={0.92} />
        <Path d="M0 168L51 107L94 153L124 129L170 170V226H0Z" fill={mountains} />
        <Path d="M0 188C28 164 58 162 88 180S146 200 170 178V226H0Z" fill={hills} />
      </G>
    </G>
  );
}
