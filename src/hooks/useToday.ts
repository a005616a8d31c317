import { useSyncExternalStore } from 'react';

import { getDay, type Day } from '@/domain/day';

import { subscribeToAppState } from './useIsAppActive';

/** Read again on each return to the foreground, since a phone keeps an app alive for days. */
export function useToday(): Day {
  return useSyncExternalStore(subscribeToAppState, () => getDay(Date.now()));
}
