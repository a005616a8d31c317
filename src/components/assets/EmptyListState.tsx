import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui';
import { useLocale } from '@/i18n/LocaleProvider';

export function EmptyListState(): ReactNode {
  const { t } = useLocale();
  const router = useRouter();
  return (
    <EmptyState
      icon="images-outline"
      title={t('grid.emptyTitle')}
      message={t('grid.emptyMessage')}
      action={{ title: t('common.goHome'), onPress: () => router.dismissTo('/') }}
    />
  );
}
