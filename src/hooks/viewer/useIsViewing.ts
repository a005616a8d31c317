import { useIsAppActive } from '../useIsAppActive';
import { useIsScreenFocused } from '../useIsScreenFocused';

/** False while the app is in the background or another screen covers this one. */
export function useIsViewing(): boolean {
  const isAppActive = useIsAppActive();
  return useIsScreenFocused() && isAppActive;
}
