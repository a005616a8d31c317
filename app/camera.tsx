import { Theme } from '@tamagui/core';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { CameraScreen } from '@/components/camera/CameraScreen';

/** iOS's swipe back would compete with the gestures on the preview. */
const SCREEN_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

export default function CameraRoute(): ReactNode {
  return (
    <Theme name="dark">
      <Stack.Screen options={SCREEN_OPTIONS} />
      <CameraScreen />
    </Theme>
  );
}
