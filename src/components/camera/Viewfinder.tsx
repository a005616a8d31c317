import { YStack } from '@tamagui/stacks';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { StoreApi } from 'zustand/vanilla';

import type { FramingState } from '@/domain/camera/framing';
import { fitPreview, PREVIEW_ASPECT_RATIO } from '@/domain/camera/previewGeometry';
import type { ShootingStyle } from '@/domain/camera/shootingStyle';
import type { CameraControls } from '@/hooks/camera/useCameraControls';
import type { CameraOutcome } from '@/hooks/camera/useCameraOutcome';
import type { CameraSessionState } from '@/hooks/camera/useCameraSession';
import { useUnsavedPhotos } from '@/hooks/camera/useUnsavedPhotos';
import { useViewfinderGesture } from '@/hooks/camera/useViewfinderGesture';

import { FocusReticle } from './FocusReticle';
import { FramingGuide } from './FramingGuide';
import { PreviewCover, ShutterBlink, ThirdsGrid } from './PreviewLayers';
import { UnsavedPhotosBanner } from './UnsavedPhotosBanner';
import { FramingHint, LockLabel, TipCard } from './ViewfinderMessages';

interface ViewfinderProps extends PropsWithChildren {
  sessionState: CameraSessionState;
  controls: CameraControls;
  /** Null while AI Framing is off. */
  framing: StoreApi<FramingState> | null;
  isCapturing: boolean;
  outcome: CameraOutcome | null;
  style: ShootingStyle;
}

/** The preview with its overlays. On a short screen it shrinks, and still shows the whole photo. */
export function Viewfinder(props: ViewfinderProps): ReactNode {
  const { sessionState, controls, framing, isCapturing, outcome, style, children } = props;
  const { session, hasFailed, restartCamera } = sessionState;
  const { width } = useWindowDimensions();
  const fullHeight = width / PREVIEW_ASPECT_RATIO;
  const [height, setHeight] = useState(fullHeight);
  const size = fitPreview({ width, height });
  const { gesture, draggedBias } = useViewfinderGesture(size, session?.capabilities, controls);
  // One card at a time, so that the messages leave the scene visible.
  const showsBanner = useUnsavedPhotos().count > 0 && !outcome;

  return (
    <View
      style={{ flexBasis: fullHeight, flexShrink: 1, minHeight: 0, alignItems: 'center' }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <View testID="viewfinder" style={[size, styles.frame]}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            {children}
            <ThirdsGrid size={size} />
            {session && framing && <FramingGuide framing={framing} size={size} />}
            {session && controls.focus && (
              <FocusReticle
                focus={controls.focus}
                controls={controls}
                capabilities={session.capabilities}
                draggedBias={draggedBias}
                size={size}
              />
            )}
            <ShutterBlink isCapturing={isCapturing} />
          </View>
        </GestureDetector>
        {!session && <PreviewCover hasFailed={hasFailed} onRetry={restartCamera} />}
      </View>
      <YStack flex={1} width={size.width} padding="$md" gap="$sm" pointerEvents="none">
        <YStack flex={1} gap="$sm" alignItems="center">
          {session && framing && <FramingHint framing={framing} />}
          {controls.focus?.isLocked && <LockLabel />}
        </YStack>
        {!hasFailed && !showsBanner && <TipCard style={style} outcome={outcome} />}
      </YStack>
      {/* As wide as the screen, because a narrowed preview has no room for it with large text. */}
      {!hasFailed && showsBanner && <UnsavedPhotosBanner alignSelf="stretch" margin="$md" />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { position: 'absolute', overflow: 'hidden' } });
