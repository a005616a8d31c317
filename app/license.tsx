import { YStack } from '@tamagui/stacks';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import {
  Card,
  ListGroup,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SectionTitle,
  Text,
} from '@/components/ui';
import { listLicenses } from '@/domain/licenses/license';
import { useLocale } from '@/i18n/LocaleProvider';

export default function LicenseScreen(): ReactNode {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const license = listLicenses().find((candidate) => candidate.id === id);
  if (!license) return <Redirect href="/licenses" />;
  return (
    <Screen>
      <ScreenHeader title={license.id} />
      <ScreenScrollView>
        <SectionTitle title={t('settings.licensedPackages')} />
        <ListGroup>
          {license.notices.map(({ packageNames, copyright }) => (
            <YStack key={copyright} paddingVertical="$md">
              <Text weight={500}>{packageNames.join(', ')}</Text>
              <Text variant="label" color="$textHint">
                {copyright}
              </Text>
            </YStack>
          ))}
        </ListGroup>
        <SectionTitle title={license.name} />
        <Card gap="$md">
          {license.paragraphs.map((paragraph, index) => (
            <Text key={index} variant="label" color="$textSecondary">
              {paragraph}
            </Text>
          ))}
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
