import { YStack } from '@tamagui/stacks';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Chip } from '@/components/ui';
import { STYLE_RULES, type ShootingStyle } from '@/domain/camera/shootingStyle';
import { useCameraControls } from '@/hooks/camera/useCameraControls';
import { useCameraOutcome } from '@/hooks/camera/useCameraOutcome';
import { useCameraSession } from '@/hooks/camera/useCameraSession';
import { useFraming } from '@/hooks/camera/useFraming';
import { useShutter } from '@/hooks/camera/useShutter';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';
import { useServices } from '@/hooks/useServices';
import { useLocale } from '@/i18n/LocaleProvider';
import type { FlashMode, Lens } from '@/platform/CameraServices';

import { CameraHeader } from './CameraHeader';
import { ExposureButton, FlashButton } from './HeaderButtons';
import { ShutterBar } from './ShutterBar';
import { StyleChips } from './StyleChips';
import { Viewfinder } from './Viewfinder';

export interface CameraPreferences {
  style: ShootingStyle;
  flashMode: FlashMode;
  isFramingOn: boolean;
}

interface ShootingAssistantProps {
  lenses: Lens[];
  preferences: CameraPreferences;
  onPreferencesChange(changes: Partial<CameraPreferences>): void;
}

export function ShootingAssistant(props: ShootingAssistantProps): ReactNode {
  const { lenses, preferences, onPreferencesChange } = props;
  const { style, flashMode, isFramingOn } = preferences;
  const { t } = useLocale();
  const { camera } = useServices();
  const [lens, setLens] = useState<Lens>(lenses.includes('back') ? 'back' : 'front');
  const otherLens = lenses.find((candidate) => candidate !== lens);

  const [outcome, setOutcome] = useCameraOutcome();
  const shutter = useShutter(setOutcome);
  const isFocused = useIsScreenFocused();
  const isAppActive = useIsAppActive();
  // Stopping the camera in mid-capture would lose the photo.
  const isRunning = (isFocused && isAppActive) || shutter.isCapturing;
  const sessionState = useCameraSession(lens, isRunning);
  const { session, hasFailed, isSteady, rotation } = sessionState;
  const controls = useCameraControls(session, style, () => setOutcome('controlFailed'));
  const framing = useFraming({
    session: isFramingOn ? session : null,
    isSteady,
    rotation,
    prefersFace: STYLE_RULES[style].prefersFace,
  });

  // After a swing of the phone, a tapped point no longer lies on the same subject.
  const releaseTappedFocus = useEffectEvent(() => {
    if (controls.focus?.isLocked === false) controls.releaseFocus();
  });
  useEffect(() => {
    if (!isSteady) releaseTappedFocus();
  }, [isSteady]);

  function handleShutterPress(): void {
    if (!session) return;
    const { phase, target } = framing.getState();
    const unalignedTarget = phase === 'guiding' ? target : null;
    void shutter.capturePhoto(session, {
      style,
      rotation,
      isMirrored: lens === 'front',
      unalignedTarget,
    });
  }

  return (
    <YStack flex={1} paddingBottom={useSafeAreaInsets().bottom}>
      <CameraHeader
        center={
          <Chip
            icon="scan-outline"
            title={t('camera.framingToggle')}
            isSelected={isFramingOn}
            onPress={() => onPreferencesChange({ isFramingOn: !isFramingOn })}
          />
        }
        trailing={
          <>
            {controls.biasRange && <ExposureButton controls={controls} rotation={rotation} />}
            {session?.capabilities.hasFlash && (
              <FlashButton
                mode={flashMode}
                rotation={rotation}
                onChange={(mode) => onPreferencesChange({ flashMode: mode })}
              />
            )}
          </>
        }
      />
      <Viewfinder
        sessionState={sessionState}
        controls={controls}
        framing={isFramingOn ? framing : null}
        isCapturing={shutter.isCapturing}
        outcome={outcome}
        style={style}
      >
        {isRunning && !hasFailed && (
          <camera.Preview lens={lens} flashMode={flashMode} {...sessionState.previewListeners} />
        )}
      </Viewfinder>
      <StyleChips
        selectedStyle={style}
        onSelect={(selected) => onPreferencesChange({ style: selected })}
      />
      <YStack flexGrow={1} justifyContent="center">
        <ShutterBar
          shutter={shutter}
          rotation={rotation}
          isReady={session !== null}
          onShoot={handleShutterPress}
          onSwitchLens={otherLens && (() => !shutter.isCapturing && setLens(otherLens))}
        />
      </YStack>
    </YStack>
  );
}
