import type { XStackProps } from '@tamagui/stacks';
import { useState, type ReactNode } from 'react';

import { Banner, ConfirmSheet } from '@/components/ui';
import { useAnnouncement } from '@/hooks/camera/useAnnouncement';
import { useUnsavedPhotos } from '@/hooks/camera/useUnsavedPhotos';
import { useAction } from '@/hooks/useAction';
import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';
import { useLocale } from '@/i18n/LocaleProvider';

/** Renders nothing unless a save has failed. */
export function UnsavedPhotosBanner(props: XStackProps): ReactNode {
  const { t } = useLocale();
  const { count, isRetrying, hasRetryFailed, retrySaving, discardPhotos } = useUnsavedPhotos();
  const runAction = useAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const message = hasRetryFailed ? t('camera.retryFailed') : t('camera.unsaved', { count });
  // Home stays mounted under the camera, and both show this banner.
  const isFocused = useIsScreenFocused();
  useAnnouncement(isFocused && count > 0 && !isRetrying ? message : null);
  if (count === 0) return null;

  function confirmDiscard(): void {
    setIsConfirming(false);
    runAction(discardPhotos);
  }

  const discardAction = { title: t('camera.discard.action'), onPress: () => setIsConfirming(true) };
  return (
    <>
      <Banner
        role="alert"
        icon="alert-circle-outline"
        message={isRetrying ? t('camera.saving') : message}
        action={isRetrying ? undefined : { title: t('common.retry'), onPress: retrySaving }}
        secondaryAction={hasRetryFailed ? discardAction : undefined}
        {...props}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('camera.discard.title', { count })}
        message={t('camera.discard.message', { count })}
        confirmTitle={t('camera.discard.confirm')}
        isDestructive
        onConfirm={confirmDiscard}
      />
    </>
  );
}
