import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import type { DayRange } from '@/domain/day';
import type { MapPin } from '@/domain/places/pinIndex';
import { useLocale } from '@/i18n/LocaleProvider';
import { RADIUS } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { CoverImage } from './CoverImage';

interface PhotoPinProps {
  pin: MapPin;
  range?: DayRange;
  onImageDisplay?(): void;
}

/** Includes the count and the shadow, since Google Maps crops a marker to its view. */
export const PIN_FRAME_SIZE = 72;

const PHOTO_SIZE = 48;
const BORDER_WIDTH = 3;

export function PhotoPin({ pin, range, onImageDisplay }: PhotoPinProps): ReactNode {
  const { formatCount } = useLocale();
  const { accent, white } = useColors();
  return (
    <View collapsable={false} style={styles.frame}>
      <View style={[styles.border, { backgroundColor: white }]}>
        <CoverImage
          geoKey={pin.coverGeoKey}
          range={range}
          onDisplay={onImageDisplay}
          style={styles.photo}
        />
      </View>
      <View style={[styles.count, { backgroundColor: accent }]}>
        <Text variant="caption" weight={700} color="$onAccent" maxFontSizeMultiplier={1.15}>
          {formatCount(pin.count)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: PIN_FRAME_SIZE,
    height: PIN_FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  border: {
    padding: BORDER_WIDTH,
    borderRadius: RADIUS.md + BORDER_WIDTH,
    boxShadow: '0 2px 6px rgba(0,0,0,0.28)',
  },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: RADIUS.md, pointerEvents: 'none' },
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 22,
    paddingVertical: 2,
    paddingHorizontal: 6,
    alignItems: 'center',
    borderRadius: RADIUS.full,
  },
});
