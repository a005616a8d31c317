import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';

import { Banner } from '@/components/ui';
import { useLocale } from '@/i18n/LocaleProvider';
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
  const { t } = useLocale();

  function renderPlaceholder(): ReactElement | undefined {
    if (query.isError) {
      // `ErrorState` is so tall that its button would lie behind the tab bar.
      return (
        <Banner
          icon="alert-circle-outline"
          message={t('common.loadErrorTitle')}
          action={{ title: t('common.retry'), onPress: () => void query.refetch() }}
          marginTop="$md"
        />
      );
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
      // The sheet first shows about three rows of its full-height list, and each loads a cover.
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={2}
      contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER, paddingBottom: bottomPadding }}
    />
  );
}
