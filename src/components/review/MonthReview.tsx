import { useState, type ReactNode } from 'react';

import { ErrorState, IconButton, ScreenHeader } from '@/components/ui';
import type { Month } from '@/domain/day';
import { findUnfinishedMonth, type ReviewMonth } from '@/domain/review/reviewDecision';
import { useReviewSession } from '@/hooks/review/useReviewSession';
import { useLocale } from '@/i18n/LocaleProvider';

import { DeckSkeleton } from './DeckSkeleton';
import { MonthListSheet } from './MonthListSheet';
import { ReviewDeck } from './ReviewDeck';
import { ReviewSummaryView } from './ReviewSummaryView';

interface MonthReviewProps {
  month: Month;
  months: readonly ReviewMonth[];
  onMonthChange(month: Month): void;
}

export function MonthReview({ month, months, onMonthChange }: MonthReviewProps): ReactNode {
  const { t, formatDate } = useLocale();
  const session = useReviewSession(month);
  const [isListOpen, setIsListOpen] = useState(false);
  const remainingCount = session.remainingIds.length;

  function renderContent(): ReactNode {
    if (session.status === 'error') return <ErrorState onRetry={session.reload} />;
    if (session.status === 'pending') return <DeckSkeleton />;
    if (remainingCount > 0) return <ReviewDeck session={session} />;
    const nextMonth = findUnfinishedMonth(
      months.filter((other) => other.month !== month),
      month,
    );
    return (
      <ReviewSummaryView
        session={session}
        month={month}
        nextMonth={nextMonth}
        onMonthChange={onMonthChange}
      />
    );
  }

  return (
    <>
      <ScreenHeader
        title={formatDate(month, 'longMonth')}
        subtitle={remainingCount > 0 ? t('review.remaining', { count: remainingCount }) : undefined}
        actions={
          <IconButton
            icon="calendar-outline"
            label={t('review.months')}
            onPress={() => setIsListOpen(true)}
          />
        }
      />
      {renderContent()}
      <MonthListSheet
        months={months}
        isOpen={isListOpen}
        onClose={() => setIsListOpen(false)}
        onSelect={(selectedMonth) => {
          setIsListOpen(false);
          onMonthChange(selectedMonth);
        }}
      />
    </>
  );
}
