import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionBar, Button, EmptyState, ScreenScrollView } from '@/components/ui';
import type { Month } from '@/domain/day';
import type { ReviewSession } from '@/hooks/review/useReviewSession';
import { useAssetTotals } from '@/hooks/useAssetTotals';
import { useGoBack } from '@/hooks/useGoBack';
import { useLocale } from '@/i18n/LocaleProvider';

import { OutcomeList } from './OutcomeList';

interface ReviewSummaryViewProps {
  session: ReviewSession;
  month: Month;
  nextMonth: Month | null;
  onMonthChange(month: Month): void;
}

export function ReviewSummaryView({
  session,
  month,
  nextMonth,
  onMonthChange,
}: ReviewSummaryViewProps): ReactNode {
  const { t, formatDate } = useLocale();
  const router = useRouter();
  const goBack = useGoBack();
  const pendingCount = useAssetTotals({ isPending: true }).data?.assetCount ?? 0;
  const secondaryVariant = pendingCount > 0 ? 'plain' : 'primary';
  return (
    <>
      <ScreenScrollView>
        <EmptyState
          icon="checkmark-done"
          title={
            nextMonth
              ? t('review.monthDoneTitle', { month: formatDate(month, 'longMonth') })
              : t('review.allDoneTitle')
          }
          message={t(pendingCount > 0 ? 'review.pendingMessage' : 'review.doneMessage')}
        />
        {session.entries.length > 0 && <OutcomeList entries={session.entries} />}
        {session.undoableEntry && (
          <Button
            variant="link"
            size="small"
            icon="arrow-undo"
            title={t('review.undoLast')}
            onPress={session.undo}
          />
        )}
      </ScreenScrollView>
      <ActionBar>
        {pendingCount > 0 && (
          <Button
            title={t('review.openPending', { count: pendingCount })}
            onPress={() => router.navigate('/pending')}
          />
        )}
        {nextMonth ? (
          <Button
            variant={secondaryVariant}
            title={t('review.nextMonth', { month: formatDate(nextMonth, 'longMonth') })}
            onPress={() => onMonthChange(nextMonth)}
          />
        ) : (
          <Button variant={secondaryVariant} title={t('common.done')} onPress={goBack} />
        )}
      </ActionBar>
    </>
  );
}
