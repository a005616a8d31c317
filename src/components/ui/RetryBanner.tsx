import type { XStackProps } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { useLocale } from '@/i18n/LocaleProvider';

import { Banner } from './Banner';

interface RetryBannerProps extends XStackProps {
  /** Defaults to the general text for a failed read. */
  message?: string;
  onRetry(): void;
}

/** A failure in one part of a screen, where an `ErrorState` would be too tall. */
export function RetryBanner({ message, onRetry, ...props }: RetryBannerProps): ReactNode {
  const { t } = useLocale();
  return (
    <Banner
      icon="alert-circle-outline"
      message={message ?? t('common.loadErrorTitle')}
      action={{ title: t('common.retry'), onPress: onRetry }}
      {...props}
    />
  );
}
