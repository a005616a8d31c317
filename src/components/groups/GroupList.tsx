import { LegendList } from '@legendapp/list/react-native';
import { useState, type ReactNode } from 'react';
import { View, YStack } from 'tamagui';

import { AnalysisProgressCard } from '@/components/analysis/AnalysisProgressCard';
import { Banner, ErrorState, ScreenScrollView, SectionTitle } from '@/components/ui';
import type { GroupCollection } from '@/domain/groups/photoGroup';
import { useGroupList, type GroupListPage } from '@/hooks/groups/useGroups';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useLocale } from '@/i18n/LocaleProvider';
import { SCREEN_GUTTER, SPACE } from '@/theme/metrics';

import { GroupCard, GroupCardSkeleton } from './GroupCard';
import { NoGroupsState } from './NoGroupsState';

const PAGE_SIZE = 100;
const ESTIMATED_CARD_HEIGHTS = { similar: 380, retake: 380, duplicate: 250 };

/** `groupId` is null for the title above the resolved groups. */
interface Row {
  key: string;
  groupId: string | null;
}

/** A group gets a new key once it is resolved, so that the list does not scroll along with it. */
function buildRows({ openIds, resolvedIds }: GroupListPage): Row[] {
  return [
    ...openIds.map((groupId) => ({ key: `open ${groupId}`, groupId })),
    ...(resolvedIds.length > 0 ? [{ key: 'resolvedTitle', groupId: null }] : []),
    ...resolvedIds.map((groupId) => ({ key: `resolved ${groupId}`, groupId })),
  ];
}

export function GroupList({ collection }: { collection: GroupCollection }): ReactNode {
  const { t } = useLocale();
  const paddingBottom = useBottomClearance();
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
    <LegendList
      testID="group-list"
      data={rows}
      keyExtractor={({ key }) => key}
      estimatedItemSize={ESTIMATED_CARD_HEIGHTS[collection]}
      recycleItems={false}
      maintainVisibleContentPosition
      onEndReached={() => setLimit(rows.length + PAGE_SIZE)}
      onEndReachedThreshold={3}
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingTop: SPACE.xs, paddingBottom }}
      ListHeaderComponent={
        <YStack paddingHorizontal={SCREEN_GUTTER}>
          <AnalysisProgressCard marginBottom="$md" />
          {page.openIds.length === 0 ? (
            <Banner icon="checkmark-done" message={t('similar.allResolved')} marginBottom="$md" />
          ) : (
            collection === 'retake' && (
              <Banner icon="camera-outline" message={t('similar.retakeHint')} marginBottom="$md" />
            )
          )}
        </YStack>
      }
      renderItem={({ item: { groupId } }) => (
        <View paddingHorizontal={SCREEN_GUTTER} paddingBottom="$md">
          {groupId === null ? (
            <SectionTitle title={t('similar.resolvedSection')} />
          ) : (
            <GroupCard groupId={groupId} collection={collection} />
          )}
        </View>
      )}
    />
  );
}
