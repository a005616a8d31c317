import { useEffect, useRef } from 'react';

import { useLocale } from '@/i18n/LocaleProvider';

import { useIsScreenFocused } from '../useIsScreenFocused';
import { useToast } from '../useToast';
import { useIsOnline } from './useIsOnline';

/** Shows one toast per loss of the network, as soon as the screen is focused. */
export function useOfflineNotice(): void {
  const { t } = useLocale();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const isFocused = useIsScreenFocused();
  const wasShownRef = useRef(false);

  useEffect(() => {
    if (isOnline) {
      wasShownRef.current = false;
    } else if (isFocused && !wasShownRef.current) {
      wasShownRef.current = true;
      showToast(t('places.offline'), { icon: 'cloud-offline-outline' });
    }
  }, [isOnline, isFocused, showToast, t]);
}
