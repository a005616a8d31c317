import { YStack } from '@tamagui/stacks';
import { useRouter } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Skeleton, Text, Touchable } from '@/components/ui';
import { useTrips } from '@/hooks/places/usePlaceQueries';
import { useLocale } from '@/i18n/LocaleProvider';
import { SCREEN_GUTTER } from '@/theme/metrics';

import { SheetList } from './SheetList';
import { TripCover } from './TripCover';

const CARD_ASPECT_RATIO = 16 / 9;

export const TripList = memo(function TripList({
  bottomPadding,
}: {
  bottomPadding: number;
}): ReactNode {
  const { t } = useLocale();
  const router = useRouter();
  const cardHeight = (useWindowDimensions().width - 2 * SCREEN_GUTTER) / CARD_ASPECT_RATIO;
  return (
    <SheetList
      query={useTrips()}
      initialRowCount={5}
      bottomPadding={bottomPadding}
      skeleton={<Skeleton height={cardHeight} marginTop="$md" borderRadius="$hero" />}
      empty={
        // Short, because on a small phone only one row's height is above the tab bar.
        <YStack padding="$md" gap="$xs" alignItems="center">
          <Text role="heading" variant="heading" textAlign="center">
            {t('places.trip.emptyTitle')}
          </Text>
          <Text variant="label" color="$textHint" textAlign="center">
            {t('places.trip.emptyMessage')}
          </Text>
        </YStack>
      }
      getKey={({ fromDay }) => fromDay}
      renderItem={(trip) => (
        <Touchable
          testID="trip-card"
          marginTop="$md"
          onPress={() =>
            router.navigate({
              pathname: '/trip',
              params: { fromDay: trip.fromDay, toDay: trip.toDay },
            })
          }
        >
          <TripCover trip={trip} minHeight={cardHeight} />
        </Touchable>
      )}
    />
  );
});
