import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { ScreenFocusContext } from '@/hooks/useIsScreenFocused';

function FocusScope({ children }: PropsWithChildren): ReactNode {
  return <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>;
}

/** A navigator's `screenLayout`: one focus subscription per screen, in place of one per tile. */
export function renderFocusScope({ children }: PropsWithChildren): ReactElement {
  return <FocusScope>{children}</FocusScope>;
}
