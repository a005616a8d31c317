import { XStack, YStack } from '@tamagui/stacks';
import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';

import { Skeleton } from '@/components/ui';
import { useBottomClearance } from '@/hooks/useBottomClearance';

export function DeckSkeleton(): ReactNode {
  return (
    <YStack flex={1} padding="$lg" paddingBottom={useBottomClearance()} gap="$xxxl">
      <YStack flex={1} justifyContent="center">
        <Skeleton aspectRatio={1} borderRadius="$hero" />
      </YStack>
      <XStack height={80} justifyContent="space-around">
        {range(4).map((index) => (
          <Skeleton key={index} width={58} height={58} borderRadius="$full" />
        ))}
      </XStack>
    </YStack>
  );
}
