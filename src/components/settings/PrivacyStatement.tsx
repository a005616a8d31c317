import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { Card, Icon, Text } from '@/components/ui';
import { useLocale } from '@/i18n/LocaleProvider';

const TOPICS = [
  { name: 'photos', icon: 'lock-closed-outline' },
  { name: 'places', icon: 'location-outline' },
  { name: 'map', icon: 'map-outline' },
] as const;

export function PrivacyStatement(): ReactNode {
  const { t } = useLocale();
  return (
    <Card gap="$lg">
      {TOPICS.map(({ name, icon }) => (
        <XStack key={name} gap="$md">
          <Icon name={icon} color="$accentText" />
          <YStack flex={1} gap={2}>
            <Text weight={500}>{t(`settings.privacy.${name}.title`)}</Text>
            <Text variant="label" color="$textHint">
              {t(`settings.privacy.${name}.message`)}
            </Text>
          </YStack>
        </XStack>
      ))}
    </Card>
  );
}
