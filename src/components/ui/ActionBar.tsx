import { YStack } from '@tamagui/stacks';
import type { PropsWithChildren, ReactNode } from 'react';

import { useFloatingBarOffset } from '@/hooks/useBottomClearance';

/** A screen's main action, as its last child. It stays above the home indicator. */
export function ActionBar({ children }: PropsWithChildren): ReactNode {
  return (
    <YStack
      gap="$xs"
      paddingTop="$md"
      paddingHorizontal="$lg"
      paddingBottom={useFloatingBarOffset()}
      borderTopWidth={1}
      borderColor="$fill"
      backgroundColor="$surface"
    >
      {children}
    </YStack>
  );
}
