import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui';
import type { ZoomLimits } from '@/domain/places/mapCamera';
import { useLocale } from '@/i18n/LocaleProvider';
import { RAISED_SHADOW } from '@/theme/metrics';

interface MapControlsProps {
  top: number;
  zoom: number;
  limits: ZoomLimits;
  onZoom(step: 1 | -1): void;
  onShowAll(): void;
}

/** A zoom this near a limit counts as having reached it. */
const ZOOM_TOLERANCE = 0.05;

export function MapControls({ top, zoom, limits, onZoom, onShowAll }: MapControlsProps): ReactNode {
  const { t } = useLocale();
  return (
    <XStack
      position="absolute"
      top={top}
      right="$lg"
      borderRadius="$full"
      borderWidth={1}
      borderColor="$fill"
      backgroundColor="$surface"
      boxShadow={RAISED_SHADOW}
    >
      <IconButton
        icon="remove"
        iconSize={20}
        label={t('places.zoomOut')}
        isDisabled={zoom <= limits.minZoom + ZOOM_TOLERANCE}
        onPress={() => onZoom(-1)}
      />
      <IconButton
        icon="add"
        iconSize={20}
        label={t('places.zoomIn')}
        isDisabled={zoom >= limits.maxZoom - ZOOM_TOLERANCE}
        onPress={() => onZoom(1)}
      />
      <IconButton
        icon="scan-outline"
        iconSize={20}
        label={t('places.showAll')}
        onPress={onShowAll}
      />
    </XStack>
  );
}
