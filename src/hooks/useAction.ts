import { useCallback } from 'react';

import { useLocale } from '@/i18n/LocaleProvider';

import { useToast } from './useToast';

/** Returns the function that runs a user's write and shows a toast when it fails. */
export function useAction(): (action: () => Promise<unknown>, errorMessage?: string) => void {
  const { t } = useLocale();
  const showToast = useToast();
  return useCallback(
    (action, errorMessage = t('common.saveError')) => {
      action().catch(() => showToast(errorMessage, { icon: 'alert-circle-outline' }));
    },
    [showToast, t],
  );
}
