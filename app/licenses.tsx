import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { ListGroup, Screen, ScreenHeader, ScreenScrollView, Text } from '@/components/ui';
import licenses from '@/domain/discover/licenses.json';
import { useLocale } from '@/i18n/LocaleProvider';

export default function LicensesScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen>
      <ScreenHeader title={t('settings.licenses')} />
      <ScreenScrollView>
        <Text variant="label" color="$textHint">
          {t('settings.licensesIntroduction')}
        </Text>
        <ListGroup>
          {Object.entries(licenses).map(([name, license]) => (
            <YStack key={name} paddingVertical="$sm">
              <Text weight={500}>{name}</Text>
              <Text variant="label" color="$textHint">
                {license}
              </Text>
            </YStack>
          ))}
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
