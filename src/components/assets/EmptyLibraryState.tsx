import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui';
import { useLocale } from '@/i18n/LocaleProvider';

export function EmptyLibraryState(): ReactNode {
  const { t } = useLocale();
  const router = useRouter();
  return (
    <EmptyState
      icon="images-outline"
      title={t('home.emptyTitle')}
      message={t('home.emptyMessage')}
      action={{ title: t('home.emptyAction'), onPress: () => router.navigate('/camera') }}
    />
  );
}
