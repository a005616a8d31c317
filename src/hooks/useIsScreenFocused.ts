import { createContext, use } from 'react';

/** Provided around each route. Components above the navigator always count as focused. */
export const ScreenFocusContext = createContext(true);

export function useIsScreenFocused(): boolean {
  return use(ScreenFocusContext);
}
