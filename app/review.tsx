import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyLibraryState } from '@/components/assets/EmptyLibraryState';
import { DeckSkeleton } from '@/components/review/DeckSkeleton';
import { MonthReview } from '@/components/review/MonthReview';
import { ErrorState, Screen, ScreenHeader } from '@/components/ui';
import { useReviewMonth } from '@/hooks/review/useReviewMonth';
import { useLocale } from '@/i18n/LocaleProvider';

export default function ReviewScreen(): ReactNode {
  const { t } = useLocale();
  const { months, month, setMonth, isError, reloadMonths } = useReviewMonth();

  function renderPlaceholder(): ReactNode {
    if (isError) return <ErrorState onRetry={reloadMonths} />;
    return months?.length === 0 ? <EmptyLibraryState /> : <DeckSkeleton />;
  }

  return (
    <Screen overflow="hidden">
      {/* iOS's swipe to go back would take over the swipe that keeps a photo. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      {month && months ? (
        <MonthReview key={month} month={month} months={months} onMonthChange={setMonth} />
      ) : (
        <>
          <ScreenHeader title={t('review.title')} />
          {renderPlaceholder()}
        </>
      )}
    </Screen>
  );
}
