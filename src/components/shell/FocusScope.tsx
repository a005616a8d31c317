import { useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';

import { reloadOutdatedQueries } from '@/hooks/queryClient';
import { ScreenFocusContext, ScreenFocusGetterContext } from '@/hooks/useIsScreenFocused';

function FocusScope({ children }: PropsWithChildren): ReactNode {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isFocusedRef = useRef(isFocused);
  const getIsFocused = useCallback(() => isFocusedRef.current, []);

  // A layout effect, because the children's queries read the focus in their passive effects.
  useLayoutEffect(() => {
    isFocusedRef.current = isFocused;
  }, [isFocused]);
  useEffect(() => {
    if (isFocused) void reloadOutdatedQueries(queryClient);
  }, [isFocused, queryClient]);

  return (
    <ScreenFocusGetterContext value={getIsFocused}>
      <ScreenFocusContext value={isFocused}>{children}</ScreenFocusContext>
    </ScreenFocusGetterContext>
  );
}

/** A navigator's `screenLayout`: one focus subscription per screen, in place of one per tile. */
export function renderFocusScope({ children }: PropsWithChildren): ReactElement {
  return <FocusScope>{children}</FocusScope>;
}
