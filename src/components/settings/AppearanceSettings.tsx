import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { Card, SegmentedControl, Text } from '@/components/ui';
import { useLocale } from '@/i18n/LocaleProvider';
import { useAppSettings } from '@/store/settingsStore';

const THEME_OPTIONS = ['system', 'light', 'dark'] as const;
const LANGUAGE_PREFERENCES = ['system', 'en', 'zh'] as const;

export function AppearanceSettings(): ReactNode {
  const { t } = useLocale();
  const settings = useAppSettings();
  return (
    <Card gap="$lg">
      <YStack gap="$sm">
        <Text weight={500}>{t('settings.theme')}</Text>
        <SegmentedControl
          aria-label={t('settings.theme')}
          options={THEME_OPTIONS.map((value) => ({ value, title: t(`settings.themes.${value}`) }))}
          value={settings.theme}
          onChange={(theme) => useAppSettings.setState({ theme })}
        />
      </YStack>
      <YStack gap="$sm">
        <Text weight={500}>{t('settings.language')}</Text>
        <SegmentedControl
          aria-label={t('settings.language')}
          options={LANGUAGE_PREFERENCES.map((value) => ({
            value,
            title: t(`settings.languages.${value}`),
          }))}
          value={settings.language}
          onChange={(language) => useAppSettings.setState({ language })}
        />
      </YStack>
    </Card>
  );
}
