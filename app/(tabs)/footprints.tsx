import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { LimitedAccessBanner } from '@/components/access/LimitedAccessBanner';
import { FootprintsView } from '@/components/places/FootprintsView';
import { SyncStatusBanner } from '@/components/sync/SyncStatusBanner';
import { EmptyState, ErrorState, Screen, ScreenScrollView, TabHeader } from '@/components/ui';
import { useGeoTotals } from '@/hooks/places/usePlaceQueries';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocale } from '@/i18n/LocaleProvider';

export default function FootprintsScreen(): ReactNode {
  const { t } = useLocale();
  const { data: totals, isError, refetch } = useGeoTotals();

  if (!isError && totals?.length !== 0) return <FootprintsView totals={totals} />;
  return (
    <Screen>
      <TabHeader title={t('common.tabs.footprints')} />
      <LimitedAccessBanner />
      {!isError && <SyncStatusBanner />}
      <ScreenScrollView>
        {isError ? <ErrorState onRetry={() => void refetch()} /> : <NoPlacesState />}
      </ScreenScrollView>
    </Screen>
  );
}

function NoPlacesState(): ReactNode {
  const { t } = useLocale();
  const router = useRouter();
  const isScanning = useStore(useRuntime().librarySync.status, ({ phase }) => phase !== 'idle');
  return (
    <EmptyState
      icon="map-outline"
      title={t(isScanning ? 'places.scanningTitle' : 'places.emptyTitle')}
      message={t(isScanning ? 'places.scanningMessage' : 'places.emptyMessage')}
      action={{ title: t('places.emptyAction'), onPress: () => router.navigate('/') }}
    />
  );
}
