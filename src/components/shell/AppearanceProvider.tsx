import Ionicons from '@expo/vector-icons/Ionicons';
import { TamaguiProvider } from '@tamagui/core';
import { PortalProvider } from '@tamagui/portal';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { LocaleProvider } from '@/i18n/LocaleProvider';
import { useAppSettings } from '@/store/settingsStore';
import { tamaguiConfig } from '@/theme/tamaguiConfig';
import { FONT_ASSETS } from '@/theme/typography';

const FONTS = { ...FONT_ASSETS, ...Ionicons.font };

/** Provides the theme, the language and the fonts. The splash screen stays up until they load. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { onFinishHydration, hasHydrated } = useAppSettings.persist;
  const areSettingsLoaded = useSyncExternalStore(onFinishHydration, hasHydrated);
  const preference = useAppSettings((settings) => settings.theme);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = preference === 'system' ? systemTheme : preference;
  const services = useServices();
  useEffect(() => services.setNativeTheme(preference), [preference, services]);

  if (!areSettingsLoaded || (!areFontsLoaded && !fontError)) return null;
  return (
    <LocaleProvider>
      <TamaguiProvider config={tamaguiConfig} defaultTheme={theme}>
        <StatusBar style={theme === 'dark' ? 'light' : 'dark'} />
        <PortalProvider>{children}</PortalProvider>
      </TamaguiProvider>
    </LocaleProvider>
  );
}
