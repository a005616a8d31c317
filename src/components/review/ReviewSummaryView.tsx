import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import {
  ActionBar,
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  ScreenScrollView,
} from '@/components/ui';
import type { Month } from '@/domain/day';
import { summarizeEntries } from '@/domain/review/reviewDecision';
import type { ReviewSession } from '@/hooks/review/useReviewSession';
import { useAssetTotals } from '@/hooks/useAssetTotals';
import { useGoBack } from '@/hooks/useGoBack';
import { useLocale } from '@/i18n/LocaleProvider';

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
  const { t, formatDate, formatCount, formatBytes } = useLocale();
  const router = useRouter();
  const goBack = useGoBack();
  const pendingCount = useAssetTotals({ isPending: true }).data?.assetCount ?? 0;
  const summary = summarizeEntries(session.entries);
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
        {session.entries.length > 0 && (
          <>
            <ListGroup>
              <ListRow
                icon="checkmark"
                title={t('review.kept')}
                value={formatCount(summary.keep)}
              />
              <ListRow
                icon="heart"
                iconColor="$accentText"
                title={t('review.favorited')}
                value={formatCount(summary.favorite)}
              />
              <ListRow
                icon="trash-outline"
                iconColor="$dangerText"
                title={t('review.queued')}
                value={`${formatCount(summary.queue)} · ${formatBytes(summary.queuedBytes)}`}
              />
            </ListGroup>
            <Button
              variant="link"
              size="small"
              icon="arrow-undo"
              title={t('review.undoLast')}
              onPress={session.undo}
            />
          </>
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
