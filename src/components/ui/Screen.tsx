import { YStack, type YStackProps } from '@tamagui/stacks';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomClearance } from '@/hooks/useBottomClearance';
import { SCREEN_GUTTER, SPACE } from '@/theme/metrics';

/** A route's root view, starting below the status bar. */
export function Screen(props: YStackProps): ReactNode {
  return (
    <YStack
      flex={1}
      paddingTop={useSafeAreaInsets().top}
      backgroundColor="$background"
      {...props}
    />
  );
}

/** A scrolling column of cards that ends above the tab bar or the home indicator. */
export function ScreenScrollView({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        flexGrow: 1,
        gap: SPACE.md,
        paddingTop: SPACE.xs,
        paddingHorizontal: SCREEN_GUTTER,
        paddingBottom: useBottomClearance(),
      }}
    >
      {children}
    </ScrollView>
  );
}
