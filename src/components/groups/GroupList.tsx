import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { AnalysisProgressCard } from '@/components/analysis/AnalysisProgressCard';
import { Banner, ErrorState, ScreenScrollView, SectionTitle } from '@/components/ui';
import type { GroupCollection } from '@/domain/groups/photoGroup';
import { useGroupList, type GroupListPage } from '@/hooks/groups/useGroups';
import { useHasGroupingBacklog } from '@/hooks/groups/useIsFindingGroups';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useListOverscan } from '@/hooks/useListOverscan';
import { useLocale } from '@/i18n/LocaleProvider';
import { SCREEN_GUTTER, SPACE } from '@/theme/metrics';

import { GroupCard, GroupCardSkeleton } from './GroupCard';
import { NoGroupsState } from './NoGroupsState';

const PAGE_SIZE = 100;

/** A row is a group id, or this marker for the title above the resolved groups. */
const RESOLVED_TITLE_ROW = 'resolvedTitle';

function buildRows({ openIds, resolvedIds }: GroupListPage): string[] {
  return resolvedIds.length === 0 ? openIds : [...openIds, RESOLVED_TITLE_ROW, ...resolvedIds];
}

interface ListBannerProps {
  collection: GroupCollection;
  isResolved: boolean;
}

function ListBanner({ collection, isResolved }: ListBannerProps): ReactNode {
  const { t } = useLocale();
  if (useHasGroupingBacklog()) {
    return <Banner icon="sparkles-outline" message={t('similar.updating')} marginBottom="$md" />;
  }
  if (isResolved) {
    return <Banner icon="checkmark-done" message={t('similar.allResolved')} marginBottom="$md" />;
  }
  if (collection === 'duplicate') return null;
  return (
    <Banner
      icon="information-circle-outline"
      message={t(`similar.hint.${collection}`)}
      marginBottom="$md"
    />
  );
}

export function GroupList({ collection }: { collection: GroupCollection }): ReactNode {
  const { t } = useLocale();
  const paddingBottom = useBottomClearance();
  const overscanProps = useListOverscan();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data: page, isError, refetch } = useGroupList(collection, limit);

  if (isError) return <ErrorState onRetry={() => void refetch()} />;
  if (!page) {
    return (
      <ScreenScrollView>
        <GroupCardSkeleton collection={collection} />
        <GroupCardSkeleton collection={collection} />
      </ScreenScrollView>
    );
  }
  const rows = buildRows(page);
  if (rows.length === 0) {
    return (
      <ScreenScrollView>
        <AnalysisProgressCard />
        <NoGroupsState collection={collection} />
      </ScreenScrollView>
    );
  }

  return (
    <FlatList
      data={rows}
      keyExtractor={(row) => row}
      initialNumToRender={collection === 'duplicate' ? 3 : 2}
      maxToRenderPerBatch={3}
      {...overscanProps}
      onEndReached={() => setLimit(rows.length + PAGE_SIZE)}
      onEndReachedThreshold={3}
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingTop: SPACE.xs, paddingBottom }}
      ListHeaderComponent={
        <YStack paddingHorizontal={SCREEN_GUTTER}>
          <AnalysisProgressCard marginBottom="$md" />
          <ListBanner collection={collection} isResolved={page.openIds.length === 0} />
        </YStack>
      }
      renderItem={({ item: row }) => (
        <View paddingHorizontal={SCREEN_GUTTER} paddingBottom="$md">
          {row === RESOLVED_TITLE_ROW ? (
            <SectionTitle title={t('similar.resolvedSection')} />
          ) : (
            <GroupCard groupId={row} collection={collection} />
          )}
        </View>
      )}
    />
  );
}
