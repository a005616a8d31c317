import { View } from '@tamagui/core';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { EmptyState, ErrorState, SectionTitle, Text } from '@/components/ui';
import type { PeriodSummary } from '@/domain/culling/cullRun';
import type { Period } from '@/domain/culling/period';
import { buildResultRows, type ResultRow } from '@/domain/culling/resultRows';
import { useBlurryGroupIds } from '@/hooks/culling/usePeriodQueries';
import { useGroupOutline } from '@/hooks/groups/useGroups';
import { useListOverscan } from '@/hooks/useListOverscan';
import { useLocale } from '@/i18n/LocaleProvider';
import { SCREEN_GUTTER, SPACE } from '@/theme/metrics';

import { LonePhotoRow } from './LonePhotoRow';
import { PeriodNotices } from './PeriodNotices';
import { PeriodSkeleton } from './PeriodSkeleton';
import { QueueSuggestedBar } from './QueueSuggestedBar';
import { ResultGroupCard } from './ResultGroupCard';
import { VerdictSheet, type MemberKey } from './VerdictSheet';

export function ResultList({
  period,
  summary,
}: {
  period: Period;
  summary: PeriodSummary;
}): ReactNode {
  const { t } = useLocale();
  const { fromDay, toDay } = period;
  const range = useMemo(() => ({ fromDay, toDay }), [fromDay, toDay]);
  const overscanProps = useListOverscan();
  const outline = useGroupOutline(range);
  const blurryIds = useBlurryGroupIds(range);
  const [sheet, setSheet] = useState<{ memberKey: MemberKey; isOpen: boolean } | null>(null);
  const openVerdict = useCallback(
    (memberKey: MemberKey) => setSheet({ memberKey, isOpen: true }),
    [],
  );
  const rows = useMemo(
    () => outline.data && blurryIds.data && buildResultRows(outline.data, new Set(blurryIds.data)),
    [outline.data, blurryIds.data],
  );

  if (outline.isError || blurryIds.isError) {
    return (
      <ErrorState onRetry={() => void Promise.all([outline.refetch(), blurryIds.refetch()])} />
    );
  }
  if (!rows) return <PeriodSkeleton />;

  function renderRow(row: ResultRow): ReactElement {
    switch (row.type) {
      case 'title':
        return (
          <View paddingBottom="$sm">
            <SectionTitle
              title={t(`culling.section.${row.section}`)}
              action={
                <Text variant="label" color="$textHint">
                  {t('common.photoCount', { count: row.photoCount })}
                </Text>
              }
            />
          </View>
        );
      case 'group':
        return (
          <View paddingBottom="$md">
            <ResultGroupCard
              groupId={row.groupId}
              showsDay={period.granularity !== 'day'}
              onOpenVerdict={openVerdict}
            />
          </View>
        );
      case 'lonePhotos':
        return <LonePhotoRow groupIds={row.groupIds} range={range} onOpenVerdict={openVerdict} />;
    }
  }

  return (
    <>
      <FlatList
        data={rows}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => <View paddingHorizontal={SCREEN_GUTTER}>{renderRow(item)}</View>}
        ListHeaderComponent={<PeriodNotices period={period} summary={summary} />}
        ListEmptyComponent={
          <EmptyState
            icon="eye-off-outline"
            title={t('culling.unscoredTitle')}
            message={t('culling.unscoredMessage')}
          />
        }
        initialNumToRender={5}
        maxToRenderPerBatch={4}
        {...overscanProps}
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1, paddingVertical: SPACE.xs }}
      />
      <QueueSuggestedBar range={range} />
      {sheet && <VerdictSheet {...sheet} onClose={() => setSheet({ ...sheet, isOpen: false })} />}
    </>
  );
}
