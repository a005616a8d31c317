import type { ReactNode } from 'react';

import { ListGroup, ListRow, Screen, ScreenHeader, ScreenScrollView, Text } from '@/components/ui';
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
            <ListRow key={name} title={name} subtitle={license} />
          ))}
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
