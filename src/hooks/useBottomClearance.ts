import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE, FLOATING_BAR_HEIGHT } from '@/theme/metrics';

/** True inside the tab navigator. */
export const TabBarContext = createContext(false);

/** Distance from the bottom of the screen to a floating bar. */
export function useFloatingBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACE.lg);
}

/** Distance from the bottom of the screen to the content above a floating bar. */
export function useFloatingBarClearance(): number {
  return useFloatingBarOffset() + FLOATING_BAR_HEIGHT + SPACE.md;
}

/** The space that content leaves free for the home indicator and, on a tab, the tab bar. */
export function useBottomClearance(): number {
  const offset = useFloatingBarOffset();
  const clearance = useFloatingBarClearance();
  return use(TabBarContext) ? clearance : offset;
}
