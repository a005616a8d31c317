import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { Icon, Text, Touchable } from '@/components/ui';
import { formatExposureBias } from '@/domain/camera/exposure';
import { FRAME_CENTER, type PhoneRotation } from '@/domain/camera/previewGeometry';
import type { CameraControls } from '@/hooks/camera/useCameraControls';
import { useLocale } from '@/i18n/LocaleProvider';
import type { FlashMode } from '@/platform/CameraServices';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

import { METERING_COLOR } from './overlayColors';
import { Upright } from './Upright';

const BUTTON_STYLE = {
  width: MIN_TOUCH_SIZE,
  height: MIN_TOUCH_SIZE,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

const FLASH_MODES = {
  off: { icon: 'flash-off-outline', next: 'auto' },
  auto: { icon: 'flash-outline', next: 'on' },
  on: { icon: 'flash', next: 'off' },
} as const;

interface FlashButtonProps {
  mode: FlashMode;
  rotation: PhoneRotation;
  onChange(mode: FlashMode): void;
}

export function FlashButton({ mode, rotation, onChange }: FlashButtonProps): ReactNode {
  const { t } = useLocale();
  const { icon, next } = FLASH_MODES[mode];
  return (
    <Touchable {...BUTTON_STYLE} label={t(`camera.flash.${mode}`)} onPress={() => onChange(next)}>
      <Upright rotation={rotation}>
        <XStack alignItems="flex-end">
          <Icon name={icon} color={mode === 'on' ? '$accent' : '$white'} />
          {mode === 'auto' && (
            <Text
              variant="caption"
              weight={700}
              allowFontScaling={false}
              style={{ marginLeft: -4 }}
            >
              A
            </Text>
          )}
        </XStack>
      </Upright>
    </Touchable>
  );
}

interface ExposureButtonProps {
  controls: CameraControls;
  rotation: PhoneRotation;
}

/** Shows the bias, and shows or hides the sun without a tap on the preview. */
export function ExposureButton({ controls, rotation }: ExposureButtonProps): ReactNode {
  const { t } = useLocale();
  const value = formatExposureBias(controls.bias);
  return (
    <Touchable
      {...BUTTON_STYLE}
      label={t('camera.exposureValue', { value })}
      onPress={() => (controls.focus ? controls.releaseFocus() : controls.focusAt(FRAME_CENTER))}
    >
      <Upright rotation={rotation}>
        {controls.bias === 0 ? (
          <Icon name="sunny-outline" color="$white" />
        ) : (
          <Text weight={600} allowFontScaling={false} style={{ color: METERING_COLOR }}>
            {value}
          </Text>
        )}
      </Upright>
    </Touchable>
  );
}
