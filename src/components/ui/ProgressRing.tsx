import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '@/theme/useColors';

import { Text } from './Text';

export function ProgressRing({ percent, size }: { percent: number; size: number }): ReactNode {
  const colors = useColors();
  const strokeWidth = Math.round(size * 0.1);
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth };
  const fontSize = Math.max(10, size * 0.23) * (percent === 100 ? 0.88 : 1);
  return (
    <View width={size} height={size} alignItems="center" justifyContent="center">
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.fill} />
        {percent > 0 && (
          <Circle
            {...circle}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[(circumference * percent) / 100, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <Text weight={700} allowFontScaling={false} style={{ fontSize, lineHeight: fontSize * 1.3 }}>
        {percent}%
      </Text>
    </View>
  );
}
