import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Skeleton } from '@/components/ui';
import type { TripDetails } from '@/database/places/tripRepository';
import type { DayRange } from '@/domain/day';
import { useGeoTotals } from '@/hooks/places/usePlaceQueries';
import { SCREEN_GUTTER } from '@/theme/metrics';

import { PhotoMap } from './PhotoMap';
import { TripCover } from './TripCover';

const COVER_HEIGHT = 220;
const MAP_HEIGHT = 200;

/** The cover and the map above a trip's journal. `trip` is undefined while it loads. */
export function TripHeader({
  trip,
  range,
}: {
  trip: TripDetails | undefined;
  range: DayRange;
}): ReactNode {
  const { data: totals } = useGeoTotals(range);
  const width = useWindowDimensions().width - 2 * SCREEN_GUTTER;
  const frame = useMemo(
    () => ({ width, height: MAP_HEIGHT, topInset: 0, bottomInset: 0 }),
    [width],
  );
  return (
    <YStack paddingHorizontal="$lg" paddingTop="$xs" paddingBottom="$md" gap="$md">
      {trip ? (
        <TripCover trip={trip} minHeight={COVER_HEIGHT} />
      ) : (
        <Skeleton height={COVER_HEIGHT} borderRadius="$hero" />
      )}
      <View height={MAP_HEIGHT} borderRadius="$hero" overflow="hidden" backgroundColor="$fill">
        {trip && totals && (
          <PhotoMap
            totals={totals}
            focus={trip.stops}
            range={range}
            frame={frame}
            isMovable={false}
          />
        )}
      </View>
    </YStack>
  );
}
