import { useCallback, useEffect, useRef } from 'react';
import type { ViewProps } from 'react-native';

import type { Scheduler } from '@/services/scheduler';

export const TOUCH_TIMEOUT_MS = 2000;

type TouchHandlers = Required<
  Pick<ViewProps, 'onTouchStart' | 'onTouchMove' | 'onTouchCancel' | 'onTouchEnd'>
>;

/**
 * Handlers that pause background work under a finger. The pause expires `TOUCH_TIMEOUT_MS` after
 * the last event, because no touch end arrives once the touched view has unmounted.
 */
export function useTouchPause(scheduler: Scheduler): TouchHandlers {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const resumeWork = useCallback(() => {
    clearTimeout(timer.current);
    scheduler.setPaused('touch', false);
  }, [scheduler]);
  useEffect(() => resumeWork, [resumeWork]);

  function pauseWork(): void {
    clearTimeout(timer.current);
    timer.current = setTimeout(resumeWork, TOUCH_TIMEOUT_MS);
    scheduler.setPaused('touch', true);
  }

  return {
    onTouchStart: pauseWork,
    onTouchMove: pauseWork,
    // A scroll view or gesture handler has taken the touch over, and the finger is still down.
    onTouchCancel: pauseWork,
    onTouchEnd: resumeWork,
  };
}
