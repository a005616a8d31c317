import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AssetGrid } from '@/components/assets/AssetGrid';
import { TripHeader } from '@/components/places/TripHeader';
import { EmptyState, ErrorState, Screen, ScreenHeader, ScreenScrollView } from '@/components/ui';
import { useTripDetails } from '@/hooks/places/usePlaceQueries';
import { useGoBack } from '@/hooks/useGoBack';
import { useLocale } from '@/i18n/LocaleProvider';

export default function TripScreen(): ReactNode {
  const { t } = useLocale();
  const goBack = useGoBack();
  const { fromDay = '', toDay = '' } = useLocalSearchParams<{ fromDay?: string; toDay?: string }>();
  const range = { fromDay, toDay };
  const { data: trip, isError, refetch } = useTripDetails(range);

  return (
    <Screen>
      <ScreenHeader title={t('places.trip.title')} />
      {isError || trip === null ? (
        <ScreenScrollView>
          {isError ? (
            <ErrorState onRetry={() => void refetch()} />
          ) : (
            <EmptyState
              icon="airplane-outline"
              title={t('places.trip.goneTitle')}
              message={t('places.trip.goneMessage')}
              action={{ title: t('common.back'), onPress: goBack }}
            />
          )}
        </ScreenScrollView>
      ) : (
        <AssetGrid
          filter={range}
          mode="journal"
          header={<TripHeader trip={trip} range={range} />}
        />
      )}
    </Screen>
  );
}
