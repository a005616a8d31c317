import { useState, type ReactNode } from 'react';

import { Banner, ConfirmSheet } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useLocale } from '@/i18n/LocaleProvider';

interface PermissionNoticeProps {
  /** The system no longer shows its dialog. */
  isBlocked: boolean;
  onAllow(): Promise<void>;
}

/**
 * Gives the reason before Android's location dialog appears. The reason has its own sheet, because
 * on a small phone only one row of the list is above the tab bar.
 */
export function PermissionNotice({ isBlocked, onAllow }: PermissionNoticeProps): ReactNode {
  const { t } = useLocale();
  const { openSystemSettings } = useServices();
  const runAction = useAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Banner
        icon="location-outline"
        message={t('places.permission.notice')}
        action={{ title: t('places.permission.turnOn'), onPress: () => setIsSheetOpen(true) }}
        marginTop="$sm"
        marginBottom="$xs"
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('places.permission.title')}
        message={t('places.permission.message')}
        confirmTitle={t(isBlocked ? 'common.openSettings' : 'places.permission.allow')}
        onConfirm={() => {
          setIsSheetOpen(false);
          runAction(isBlocked ? openSystemSettings : onAllow);
        }}
      />
    </>
  );
}
