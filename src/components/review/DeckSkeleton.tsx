import { XStack, YStack } from '@tamagui/stacks';
import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';

import { Skeleton } from '@/components/ui';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useLocale } from '@/i18n/LocaleProvider';

export function DeckSkeleton(): ReactNode {
  const { t } = useLocale();
  return (
    <YStack
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      flex={1}
      paddingHorizontal="$lg"
      paddingTop="$xs"
      paddingBottom={useBottomClearance()}
      gap="$md"
    >
      <Skeleton height={4} />
      <YStack flex={1} justifyContent="center">
        <Skeleton aspectRatio={1} borderRadius="$hero" />
      </YStack>
      <Skeleton width="60%" height={14} marginVertical={2} alignSelf="center" />
      <XStack height={80} justifyContent="space-around">
        {range(4).map((index) => (
          <Skeleton key={index} width={58} height={58} borderRadius="$full" />
        ))}
      </XStack>
    </YStack>
  );
}
