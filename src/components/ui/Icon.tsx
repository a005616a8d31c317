import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { TextStyle } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { useColor } from '@/theme/useColors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  style?: TextStyle;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 22, color = '$text', style }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useColor(color)} style={style} />;
}
