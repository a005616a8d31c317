import { useState, type ReactNode } from 'react';

import { PeriodSkeleton } from '@/components/culling/PeriodSkeleton';
import { PeriodView } from '@/components/culling/PeriodView';
import {
  EmptyState,
  ErrorState,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SegmentedControl,
} from '@/components/ui';
import { getPeriod, GRANULARITIES, type Granularity } from '@/domain/culling/period';
import type { Day } from '@/domain/day';
import { useNewestPhotoDay } from '@/hooks/culling/usePeriodQueries';
import { useGoBack } from '@/hooks/useGoBack';
import { useLocale } from '@/i18n/LocaleProvider';

export default function CullingScreen(): ReactNode {
  const { t, weekStartsOn } = useLocale();
  const goBack = useGoBack();
  const { data: newestDay, isError, refetch } = useNewestPhotoDay();
  const [granularity, setGranularity] = useState<Granularity>('day');
  const [day, setDay] = useState<Day | null>(null);
  // Set once, so that a newer photo does not replace the period under review.
  if (day === null && newestDay) setDay(newestDay);

  function renderContent(): ReactNode {
    if (day !== null && newestDay !== null) {
      return <PeriodView period={getPeriod(granularity, day, weekStartsOn)} onSelectDay={setDay} />;
    }
    if (!isError && newestDay !== null) return <PeriodSkeleton />;
    return (
      <ScreenScrollView>
        {isError ? (
          <ErrorState onRetry={() => void refetch()} />
        ) : (
          <EmptyState
            icon="ribbon-outline"
            title={t('culling.emptyTitle')}
            message={t('culling.emptyMessage')}
            action={{ title: t('similar.backToCleanup'), onPress: goBack }}
          />
        )}
      </ScreenScrollView>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('culling.title')} />
      <SegmentedControl
        options={GRANULARITIES.map((value) => ({
          value,
          title: t(`culling.granularity.${value}`),
        }))}
        value={granularity}
        onChange={(value) => setGranularity(value)}
        marginHorizontal="$lg"
      />
      {renderContent()}
    </Screen>
  );
}
