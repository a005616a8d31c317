import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';

import { useLocale } from '@/i18n/LocaleProvider';

import { useToast } from '../useToast';
import { useIsViewing } from './useIsViewing';

interface LivePlayback {
  isPlaying: boolean;
  playOnce(): void;
  playWhileHeld(): void;
  /** Stops playback that `playWhileHeld` started. */
  stopIfHeld(): void;
  stop(): void;
  reportError(): void;
}

/** Playback also stops when its page stops being the open one, or the app leaves the foreground. */
export function useLivePlayback(isOpen: boolean): LivePlayback {
  const { t } = useLocale();
  const showToast = useToast();
  const [trigger, setTrigger] = useState<'hold' | 'button' | null>(null);
  const canPlay = useIsViewing() && isOpen;
  if (trigger && !canPlay) setTrigger(null);

  return {
    isPlaying: trigger !== null,
    playOnce: () => setTrigger('button'),
    playWhileHeld() {
      void impactAsync(ImpactFeedbackStyle.Medium);
      setTrigger('hold');
    },
    stopIfHeld: () => setTrigger((current) => (current === 'hold' ? null : current)),
    stop: () => setTrigger(null),
    reportError() {
      setTrigger(null);
      showToast(t('viewer.live.error'), { icon: 'alert-circle-outline' });
    },
  };
}
