import type { ReactNode } from 'react';

import { EmptyState, ErrorState } from '@/components/ui';
import { classifyFailure } from '@/database/classifyFailure';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocale } from '@/i18n/LocaleProvider';

/** For a sync that failed before there was anything to show. */
export function SyncErrorState({ error }: { error: unknown }): ReactNode {
  const { t } = useLocale();
  const { librarySync } = useRuntime();
  const retrySync = (): void => void librarySync.requestSync();
  if (classifyFailure(error) !== 'diskFull') return <ErrorState onRetry={retrySync} />;
  return (
    <EmptyState
      icon="server-outline"
      title={t('common.failure.diskFull.title')}
      message={t('common.failure.diskFull.message')}
      action={{ title: t('common.retry'), onPress: retrySync }}
    />
  );
}
