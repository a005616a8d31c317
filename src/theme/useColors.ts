import { useThemeName } from '@tamagui/core';

import { THEMES, type Colors, type ColorToken } from './colors';

/** Plain colour values, for SVG, animated and React Native views that take no tokens. */
export function useColors(): Colors {
  return useThemeName() === 'dark' ? THEMES.dark : THEMES.light;
}

export function useColor(token: ColorToken): string {
  return useColors()[token.slice(1) as keyof Colors];
}
