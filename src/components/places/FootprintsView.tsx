import { View } from '@tamagui/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { GeoTotal } from '@/domain/places/place';
import { getSheetTops, type SheetStop } from '@/domain/places/sheetStops';
import { useOfflineNotice } from '@/hooks/places/useOfflineNotice';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { MIN_TOUCH_SIZE, SPACE } from '@/theme/metrics';

import { FootprintsSheet } from './FootprintsSheet';
import { PhotoMap } from './PhotoMap';

/** The map under its sheet. `totals` is undefined while it loads. */
export function FootprintsView({ totals }: { totals: readonly GeoTotal[] | undefined }): ReactNode {
  const { width, height } = useWindowDimensions();
  const topClearance = useSafeAreaInsets().top + SPACE.sm;
  const tops = getSheetTops(height, topClearance, useBottomClearance());
  const [stop, setStop] = useState<SheetStop>('half');
  useOfflineNotice();

  const bottomInset = height - (stop === 'collapsed' ? tops.collapsed : tops.half);
  const frame = useMemo(
    () => ({ width, height, topInset: topClearance + MIN_TOUCH_SIZE, bottomInset }),
    [width, height, topClearance, bottomInset],
  );

  return (
    <View flex={1} overflow="hidden" backgroundColor="$mapWater">
      <View flex={1} aria-hidden={stop === 'full'}>
        {totals && <PhotoMap totals={totals} frame={frame} isMovable />}
      </View>
      <FootprintsSheet tops={tops} stop={stop} onStopChange={setStop} />
    </View>
  );
}
