import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { EmptyState, Screen, ScreenScrollView } from '@/components/ui';
import type { IconName } from '@/components/ui/Icon';
import { classifyFailure, type FailureCause } from '@/database/classifyFailure';
import { useLocale } from '@/i18n/LocaleProvider';

const ICONS: Record<FailureCause, IconName> = {
  diskFull: 'server-outline',
  damaged: 'bandage-outline',
  newerVersion: 'arrow-up-circle-outline',
  unknown: 'alert-circle-outline',
};

interface FailureScreenProps {
  error: unknown;
  onRetry(): void;
}

export function FailureScreen({ error, onRetry }: FailureScreenProps): ReactNode {
  const { t } = useLocale();
  const cause = classifyFailure(error);
  return (
    <Screen onLayout={() => SplashScreen.hide()}>
      <ScreenScrollView>
        <EmptyState
          icon={ICONS[cause]}
          title={t(`common.failure.${cause}.title`)}
          message={t(`common.failure.${cause}.message`)}
          action={{ title: t('common.retry'), onPress: onRetry }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
