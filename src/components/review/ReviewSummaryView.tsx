import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionBar, Button, Icon, ScreenScrollView, Text } from '@/components/ui';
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
        <YStack flexGrow={1} gap="$md" justifyContent="center">
          <YStack alignItems="center" gap="$xs" paddingBottom="$xs">
            <View
              width={60}
              height={60}
              alignItems="center"
              justifyContent="center"
              marginBottom="$xs"
              borderRadius="$full"
              backgroundColor="$accent"
            >
              <Icon name="checkmark-done" size={32} color="$onAccent" />
            </View>
            <Text role="heading" variant="title" textAlign="center">
              {nextMonth
                ? t('review.monthDoneTitle', { month: formatDate(month, 'longMonth') })
                : t('review.allDoneTitle')}
            </Text>
            <Text color="$textHint" textAlign="center">
              {t(pendingCount > 0 ? 'review.pendingMessage' : 'review.doneMessage')}
            </Text>
          </YStack>
          {session.entries.length > 0 && <OutcomeList entries={session.entries} />}
          {session.undoableEntry && (
            <Button
              variant="link"
              size="small"
              icon="arrow-undo"
              title={t('review.undoLast')}
              onPress={session.undoDecision}
            />
          )}
        </YStack>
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
            title={t('review.nextMonth', { month: formatDate(nextMonth, 'shortMonth') })}
            onPress={() => onMonthChange(nextMonth)}
          />
        ) : (
          <Button variant={secondaryVariant} title={t('common.done')} onPress={goBack} />
        )}
      </ActionBar>
    </>
  );
}
