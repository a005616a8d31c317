import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState, Screen, ScreenScrollView } from '@/components/ui';
import { classifyFailure } from '@/database/classifyFailure';
import { useLocale } from '@/i18n/LocaleProvider';

export function FailureScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useLocale();
  const cause = classifyFailure(error);
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="alert-circle-outline"
          title={t(`common.failure.${cause}.title`)}
          message={t(`common.failure.${cause}.message`)}
          action={{ title: t('common.retry'), onPress: () => void retry() }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
