import { createContext, use } from 'react';

/** Provided around each route. Components above the navigator always count as focused. */
export const ScreenFocusContext = createContext(true);

export function useIsScreenFocused(): boolean {
  return use(ScreenFocusContext);
}

/** Reads the focus on demand. The function never changes, so a change of focus renders nothing. */
export const ScreenFocusGetterContext = createContext((): boolean => true);

/** For a query's `enabled` option: a screen that is covered keeps its data, and reloads nothing. */
export function useScreenFocusGetter(): () => boolean {
  return use(ScreenFocusGetterContext);
}
