import { useToastController } from '@tamagui/toast';
import { useCallback } from 'react';

import type { IconName } from '@/components/ui/Icon';

export interface ToastOptions {
  icon?: IconName;
  action?: { title: string; onPress(): void };
}

/** A notice must be gone within 3 s, also on a busy thread. */
const NOTICE_DURATION_MS = 2500;
const ACTION_DURATION_MS = 6000;

/** Returns the function that shows a toast, replacing the current one. */
export function useToast(): (message: string, options?: ToastOptions) => void {
  const { show } = useToastController();
  return useCallback(
    (message, options = {}) => {
      show(message, {
        customData: options,
        duration: options.action ? ACTION_DURATION_MS : NOTICE_DURATION_MS,
      });
    },
    [show],
  );
}
