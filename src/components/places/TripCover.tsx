import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Scrim, Text } from '@/components/ui';
import type { CountedTrip } from '@/database/places/tripRepository';
import { useTripLabels } from '@/hooks/places/useTripLabels';
import { useLocale } from '@/i18n/LocaleProvider';

import { CoverImage } from './CoverImage';

export function TripCover({
  trip,
  minHeight,
}: {
  trip: CountedTrip;
  minHeight: number;
}): ReactNode {
  const { t } = useLocale();
  const { name, dates } = useTripLabels(trip);
  return (
    <YStack
      minHeight={minHeight}
      padding="$lg"
      gap="$sm"
      justifyContent="space-between"
      borderRadius="$hero"
      overflow="hidden"
    >
      <CoverImage
        geoKey={trip.coverGeoKey}
        range={{ fromDay: trip.fromDay, toDay: trip.toDay }}
        size="full"
        style={StyleSheet.absoluteFill}
      />
      <Scrim height="85%" />
      <XStack gap="$xs">
        <Badge title={t('places.dayCount', { count: trip.dayCount })} />
        <Badge title={t('common.itemCount', { count: trip.assetCount })} />
      </XStack>
      <YStack>
        <Text variant="title" color="$white" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="label" weight={500} color="$white">
          {dates}
        </Text>
      </YStack>
    </YStack>
  );
}
