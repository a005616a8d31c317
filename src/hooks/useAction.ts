import { useCallback } from 'react';

import { classifyFailure } from '@/database/classifyFailure';
import { useLocale } from '@/i18n/LocaleProvider';

import { useToast } from './useToast';

/** Returns the function that runs a user's write and shows a toast, with the cause if known, when it fails. */
export function useAction(): (action: () => Promise<unknown>, errorMessage?: string) => void {
  const { t } = useLocale();
  const showToast = useToast();
  return useCallback(
    (action, errorMessage = t('common.saveError')) => {
      action().catch((error: unknown) => {
        const isDiskFull = classifyFailure(error) === 'diskFull';
        showToast(isDiskFull ? t('common.diskFullError') : errorMessage, {
          icon: 'alert-circle-outline',
        });
      });
    },
    [showToast, t],
  );
}
