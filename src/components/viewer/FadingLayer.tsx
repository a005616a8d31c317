import type { PropsWithChildren, ReactNode } from 'react';
import { AnimatePresence, View } from 'tamagui';

/** Fills its parent and lets through the touches that miss its children. */
export function FadingLayer({
  isVisible,
  children,
}: PropsWithChildren<{ isVisible: boolean }>): ReactNode {
  return (
    <AnimatePresence initial={false}>
      {isVisible && (
        <View
          key="layer"
          position="absolute"
          inset={0}
          pointerEvents="box-none"
          transition="quick"
          opacity={1}
          enterStyle={{ opacity: 0 }}
          exitStyle={{ opacity: 0 }}
        >
          {children}
        </View>
      )}
    </AnimatePresence>
  );
}
