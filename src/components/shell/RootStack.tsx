import { useThemeName } from '@tamagui/core';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { useColors } from '@/theme/useColors';

import { renderFocusScope } from './FocusScope';

export function RootStack(): ReactNode {
  const { background } = useColors();
  const baseTheme = useThemeName() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background } }),
    [background, baseTheme],
  );
  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={{ headerShown: false }} screenLayout={renderFocusScope}>
        <Stack.Screen name="(tabs)" />
      </Stack>
    </ThemeProvider>
  );
}
