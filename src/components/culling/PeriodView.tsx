import { useState, type ReactNode } from 'react';

import { EmptyState, ErrorState, ScreenScrollView } from '@/components/ui';
import { getPeriodId, type Period } from '@/domain/culling/period';
import type { Day } from '@/domain/day';
import { usePeriodSummary } from '@/hooks/culling/usePeriodQueries';
import { useLocale } from '@/i18n/LocaleProvider';

import { PeriodBar } from './PeriodBar';
import { PeriodPickerSheet } from './PeriodPickerSheet';
import { PeriodSkeleton } from './PeriodSkeleton';
import { ResultList } from './ResultList';
import { RunPanel } from './RunPanel';

interface PeriodViewProps {
  period: Period;
  /** Receives a day that has photos, so that every granularity around it has some. */
  onSelectDay(day: Day): void;
}

export function PeriodView({ period, onSelectDay }: PeriodViewProps): ReactNode {
  const { t } = useLocale();
  const { data: summary, isError, refetch } = usePeriodSummary(period);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);

  function renderContent(): ReactNode {
    if (isError) return <ErrorState onRetry={() => void refetch()} />;
    if (!summary) return <PeriodSkeleton />;
    if (summary.photoCount === 0) {
      return (
        <ScreenScrollView>
          <EmptyState
            icon="calendar-outline"
            title={t('culling.emptyPeriodTitle')}
            message={t('culling.emptyPeriodMessage')}
            action={{ title: t(`culling.choose.${period.granularity}`), onPress: openPicker }}
          />
        </ScreenScrollView>
      );
    }
    const Content = summary.run?.status === 'done' ? ResultList : RunPanel;
    return <Content key={getPeriodId(period)} period={period} summary={summary} />;
  }

  return (
    <>
      <PeriodBar
        period={period}
        summary={summary}
        onSelectDay={onSelectDay}
        onOpenPicker={openPicker}
      />
      {renderContent()}
      <PeriodPickerSheet
        period={period}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelectDay={(day) => {
          setIsPickerOpen(false);
          onSelectDay(day);
        }}
      />
    </>
  );
}
