import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';

import { ErrorState } from '@/components/ui';
import { SCREEN_GUTTER } from '@/theme/metrics';

interface SheetListProps<Item> {
  query: UseQueryResult<Item[]>;
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  skeleton: ReactElement;
  empty?: ReactElement;
  header?: ReactElement;
  /** Lets the last item scroll clear of the tab bar. */
  bottomPadding: number;
}

export function SheetList<Item>(props: SheetListProps<Item>): ReactNode {
  const { query, getKey, renderItem, skeleton, empty, header, bottomPadding } = props;

  function renderPlaceholder(): ReactElement | undefined {
    if (query.isError) return <ErrorState onRetry={() => void query.refetch()} />;
    return query.isPending ? skeleton : empty;
  }

  return (
    <FlatList
      data={query.data}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={renderPlaceholder()}
      windowSize={3}
      contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER, paddingBottom: bottomPadding }}
    />
  );
}
