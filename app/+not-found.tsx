import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState, Screen } from '@/components/ui';
import { useLocale } from '@/i18n/LocaleProvider';

export default function NotFoundScreen(): ReactNode {
  const { t } = useLocale();
  const router = useRouter();
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title={t('common.notFoundTitle')}
        message={t('common.notFoundMessage')}
        action={{ title: t('common.goHome'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
