import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { ListGroup, ListRow, Screen, ScreenHeader, ScreenScrollView, Text } from '@/components/ui';
import { listLicenses } from '@/domain/licenses/license';
import { useLocale } from '@/i18n/LocaleProvider';

export default function LicensesScreen(): ReactNode {
  const { t } = useLocale();
  const router = useRouter();
  return (
    <Screen>
      <ScreenHeader title={t('settings.licenses')} />
      <ScreenScrollView>
        <Text variant="label" color="$textHint">
          {t('settings.licensesIntroduction')}
        </Text>
        <ListGroup>
          {listLicenses().map(({ id, name, notices }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={t('settings.packageCount', {
                count: notices.flatMap(({ packageNames }) => packageNames).length,
              })}
              onPress={() => router.navigate({ pathname: '/license', params: { id } })}
            />
          ))}
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
