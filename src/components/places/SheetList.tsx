import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';

import { RetryBanner } from '@/components/ui';
import { useListOverscan } from '@/hooks/useListOverscan';
import { SCREEN_GUTTER } from '@/theme/metrics';

interface SheetListProps<Item> {
  query: UseQueryResult<Item[]>;
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  skeleton: ReactElement;
  empty?: ReactElement;
  header?: ReactElement;
  /** About as many rows as fill the expanded sheet. They mount together, and share one cover query. */
  initialRowCount: number;
  /** Lets the last item scroll clear of the tab bar. */
  bottomPadding: number;
}

export function SheetList<Item>(props: SheetListProps<Item>): ReactNode {
  const { query, getKey, renderItem, skeleton, empty, header, initialRowCount, bottomPadding } =
    props;
  // The list is as tall as the expanded sheet, so its lower half is already overscan.
  const overscanProps = useListOverscan(1);

  function renderPlaceholder(): ReactElement | undefined {
    if (query.isError) {
      return <RetryBanner onRetry={() => void query.refetch()} marginTop="$md" />;
    }
    return query.isPending ? skeleton : empty;
  }

  return (
    <FlatList
      data={query.data}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={renderPlaceholder()}
      initialNumToRender={initialRowCount}
      maxToRenderPerBatch={4}
      {...overscanProps}
      contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER, paddingBottom: bottomPadding }}
    />
  );
}
