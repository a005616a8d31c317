import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui';
import type { ZoomControls } from '@/hooks/compare/useSharedZoom';
import { useFloatingBarOffset } from '@/hooks/useBottomClearance';
import { useLocale } from '@/i18n/LocaleProvider';

const SCALE_STEP = 2;

const PAN_BUTTONS = [
  { name: 'left', icon: 'arrow-back', direction: { x: -1, y: 0 } },
  { name: 'up', icon: 'arrow-up', direction: { x: 0, y: -1 } },
  { name: 'down', icon: 'arrow-down', direction: { x: 0, y: 1 } },
  { name: 'right', icon: 'arrow-forward', direction: { x: 1, y: 0 } },
] as const;

export function ZoomToolbar({ controls }: { controls: ZoomControls }): ReactNode {
  const { t } = useLocale();
  const { isZoomed, scaleBy, panToward } = controls;
  return (
    <XStack
      alignSelf="center"
      alignItems="center"
      marginTop="$sm"
      marginBottom={useFloatingBarOffset()}
      paddingHorizontal="$xs"
      borderRadius="$full"
      backgroundColor="$fill"
    >
      <IconButton
        icon="remove"
        label={t('culling.compare.zoomOut')}
        isDisabled={!isZoomed}
        onPress={() => scaleBy(1 / SCALE_STEP)}
      />
      <IconButton
        icon="add"
        label={t('culling.compare.zoomIn')}
        onPress={() => scaleBy(SCALE_STEP)}
      />
      <View
        width={1}
        height={20}
        marginHorizontal="$xs"
        backgroundColor="$textHint"
        opacity={0.4}
      />
      {PAN_BUTTONS.map(({ name, icon, direction }) => (
        <IconButton
          key={name}
          icon={icon}
          iconSize={20}
          label={t(`culling.compare.pan.${name}`)}
          isDisabled={!isZoomed}
          onPress={() => panToward(direction)}
        />
      ))}
    </XStack>
  );
}
