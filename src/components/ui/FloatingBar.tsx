import { XStack, type XStackProps } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { useFloatingBarOffset } from '@/hooks/useBottomClearance';
import { FLOATING_SHADOW, SCREEN_GUTTER, FLOATING_BAR_HEIGHT } from '@/theme/metrics';

/** The capsule that floats over the bottom of a screen. */
export function FloatingBar(props: XStackProps): ReactNode {
  return (
    <XStack
      position="absolute"
      left={SCREEN_GUTTER}
      right={SCREEN_GUTTER}
      bottom={useFloatingBarOffset()}
      height={FLOATING_BAR_HEIGHT}
      paddingHorizontal={9}
      alignItems="center"
      borderRadius="$full"
      // Parts the bar from a tile or skeleton of its own colour, where a shadow alone does not.
      borderWidth={1}
      borderColor="$background"
      backgroundColor="$fill"
      boxShadow={FLOATING_SHADOW}
      {...props}
    />
  );
}
