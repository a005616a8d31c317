import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AssetImage } from '@/components/assets/AssetImage';
import { Icon, Touchable } from '@/components/ui';
import type { PhoneRotation } from '@/domain/camera/previewGeometry';
import type { Shutter } from '@/hooks/camera/useShutter';
import { useAsset } from '@/hooks/useAsset';
import { useFirstAssets } from '@/hooks/useAssetList';
import { useAssetNavigation } from '@/hooks/useAssetNavigation';
import { useLocale } from '@/i18n/LocaleProvider';
import { useColors } from '@/theme/useColors';

import { Upright } from './Upright';

const SHUTTER_SIZE = 72;
const SIDE_BUTTON_SIZE = 48;
const SIDE_BUTTON_STYLE = {
  width: SIDE_BUTTON_SIZE,
  height: SIDE_BUTTON_SIZE,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

interface ShutterBarProps {
  shutter: Shutter;
  rotation: PhoneRotation;
  isReady: boolean;
  onShoot(): void;
  /** Undefined on a phone with one lens. */
  onSwitchLens?(): void;
}

export function ShutterBar(props: ShutterBarProps): ReactNode {
  const { shutter, rotation, isReady, onShoot, onSwitchLens } = props;
  const { t } = useLocale();
  return (
    <XStack
      paddingVertical="$sm"
      paddingHorizontal="$xxxl"
      alignItems="center"
      justifyContent="space-between"
    >
      <Upright rotation={rotation}>
        <LastShotButton shutter={shutter} />
      </Upright>
      <Touchable
        label={t('camera.shutter')}
        isDisabled={!isReady}
        onPress={onShoot}
        width={SHUTTER_SIZE}
        height={SHUTTER_SIZE}
        padding={3}
        borderRadius="$full"
        borderWidth={4}
        borderColor="$white"
      >
        <View
          flex={1}
          borderRadius="$full"
          backgroundColor="$white"
          scale={shutter.isCapturing ? 0.88 : 1}
        />
      </Touchable>
      <View {...SIDE_BUTTON_STYLE}>
        {onSwitchLens && (
          <Touchable
            {...SIDE_BUTTON_STYLE}
            label={t('camera.switchLens')}
            onPress={onSwitchLens}
            borderRadius="$full"
            backgroundColor="$surface"
          >
            <Upright rotation={rotation}>
              <Icon name="camera-reverse-outline" size={24} color="$white" />
            </Upright>
          </Touchable>
        )}
      </View>
    </XStack>
  );
}

/** Shows the library's newest item until there is a shot, and after that shot is deleted. */
function LastShotButton({ shutter }: { shutter: Shutter }): ReactNode {
  const { t } = useLocale();
  const colors = useColors();
  const { openViewer } = useAssetNavigation();
  const lastShot = useAsset(shutter.lastShotId ?? undefined);
  const newest = useFirstAssets({}, 1);
  const assetId = (lastShot ?? newest.data?.[0])?.id;
  return (
    <View {...SIDE_BUTTON_STYLE} borderRadius="$md" overflow="hidden" backgroundColor="$surface">
      {assetId && (
        <Touchable
          {...SIDE_BUTTON_STYLE}
          label={t('camera.lastShot')}
          onPress={() => openViewer({}, assetId)}
        >
          <AssetImage assetId={assetId} style={StyleSheet.absoluteFill} />
        </Touchable>
      )}
      {shutter.isSaving && (
        <View {...SIDE_BUTTON_STYLE} position="absolute" backgroundColor="$overlay">
          <ActivityIndicator aria-label={t('camera.saving')} color={colors.white} />
        </View>
      )}
    </View>
  );
}
