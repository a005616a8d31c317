import type { ReactNode } from 'react';
import type { XStackProps } from 'tamagui';

import { Banner } from '@/components/ui';
import { useAnnouncement } from '@/hooks/camera/useAnnouncement';
import { useUnsavedPhotos } from '@/hooks/camera/useUnsavedPhotos';
import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';
import { useLocale } from '@/i18n/LocaleProvider';

/** Renders nothing unless a save has failed. */
export function UnsavedPhotosBanner(props: XStackProps): ReactNode {
  const { t } = useLocale();
  const { count, isRetrying, hasRetryFailed, retry } = useUnsavedPhotos();
  const message = hasRetryFailed ? t('camera.retryFailed') : t('camera.unsaved', { count });
  // Home stays mounted under the camera, and both show this banner.
  const isFocused = useIsScreenFocused();
  useAnnouncement(isFocused && count > 0 && !isRetrying ? message : null);
  if (count === 0) return null;
  return (
    <Banner
      role="alert"
      icon="alert-circle-outline"
      message={isRetrying ? t('camera.saving') : message}
      action={isRetrying ? undefined : { title: t('common.retry'), onPress: retry }}
      {...props}
    />
  );
}
