import { View } from '@tamagui/core';
import { clamp } from 'es-toolkit/math/clamp';
import type { ReactNode } from 'react';

import type { ColorToken } from '@/theme/colors';

interface ProgressBarProps {
  /** 0–1. */
  value: number;
  label: string;
  color?: ColorToken;
  height?: number;
}

export function ProgressBar({
  value,
  label,
  color = '$accent',
  height = 6,
}: ProgressBarProps): ReactNode {
  const percent = Math.round(clamp(value, 0, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      height={height}
      overflow="hidden"
      borderRadius="$full"
      backgroundColor="$fill"
    >
      <View width={`${percent}%`} height={height} borderRadius="$full" backgroundColor={color} />
    </View>
  );
}
