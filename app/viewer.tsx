import { Theme } from '@tamagui/core';
import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Viewer } from '@/components/viewer/Viewer';
import { useFilterParam } from '@/hooks/useAssetNavigation';

/** iOS's swipe back would compete with paging; a swipe down closes the screen instead. */
const SCREEN_OPTIONS = {
  animation: 'fade',
  animationDuration: 200,
  gestureEnabled: false,
} as const;

export default function ViewerScreen(): ReactNode {
  const filter = useFilterParam();
  const { assetId = '' } = useLocalSearchParams<{ assetId?: string }>();
  return (
    <Theme name="dark">
      <Stack.Screen options={SCREEN_OPTIONS} />
      <Viewer key={assetId} filter={filter} initialAssetId={assetId} />
    </Theme>
  );
}
