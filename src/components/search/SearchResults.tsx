import { XStack } from '@tamagui/stacks';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { AssetGrid } from '@/components/assets/AssetGrid';
import { GridSkeleton } from '@/components/assets/grid/GridSkeleton';
import { SelectButton } from '@/components/assets/SelectButton';
import { ErrorState, ScreenScrollView, Skeleton, Text } from '@/components/ui';
import { useRecentSearches } from '@/hooks/search/useRecentSearches';
import { useResolvedQuery } from '@/hooks/search/useSearchQueries';
import { useAssetOutline } from '@/hooks/useAssetList';
import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';
import { useLocale } from '@/i18n/LocaleProvider';
import type { ResolvedQuery } from '@/services/search/resolveSearchQuery';
import { useSelectionStore } from '@/store/selectionStore';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

import { CoverageBanner } from './CoverageBanner';
import { NoMatches } from './NoMatches';
import { SearchChips } from './SearchChips';

interface SearchResultsProps {
  query: string;
  /** Changes the query while the user is still editing it. */
  onEdit(query: string): void;
  /** Runs a finished query. */
  onSearch(query: string): void;
}

export function SearchResults(props: SearchResultsProps): ReactNode {
  const { data, isError, refetch } = useResolvedQuery(props.query);
  if (isError) {
    return (
      <ScreenScrollView>
        <ErrorState onRetry={() => void refetch()} />
      </ScreenScrollView>
    );
  }
  return data ? <ResolvedResults {...props} {...data} /> : <ResultsSkeleton />;
}

function ResultsSkeleton(): ReactNode {
  return (
    <>
      <XStack height={MIN_TOUCH_SIZE} paddingLeft="$lg" alignItems="center">
        <Skeleton width={96} height={34} borderRadius="$full" />
      </XStack>
      <XStack height={MIN_TOUCH_SIZE} paddingLeft="$lg" alignItems="center">
        <Skeleton width={120} height={18} />
      </XStack>
      <GridSkeleton mode="flat" />
    </>
  );
}

function ResolvedResults(props: SearchResultsProps & ResolvedQuery): ReactNode {
  const { query, terms, filter, onEdit, onSearch } = props;
  const { t } = useLocale();
  const count = useAssetOutline(filter).data?.count;
  useFinishSearchOnUse(query);
  return (
    <>
      <SearchChips terms={terms} onRemove={onEdit} onSearch={onSearch} />
      {count !== 0 && (
        <XStack
          minHeight={MIN_TOUCH_SIZE}
          paddingLeft="$lg"
          paddingRight="$sm"
          alignItems="center"
          justifyContent="space-between"
        >
          <Text variant="heading" weight={700} aria-live="polite">
            {count === undefined ? '' : t('search.resultCount', { count })}
          </Text>
          <SelectButton />
        </XStack>
      )}
      <AssetGrid
        filter={filter}
        mode="flat"
        header={<CoverageBanner marginHorizontal="$lg" marginTop="$xs" marginBottom="$md" />}
        empty={<NoMatches terms={terms} onSearch={onSearch} onClear={() => onEdit('')} />}
      />
    </>
  );
}

/** Opening or selecting a result finishes the search, as the keyboard's search key does. */
function useFinishSearchOnUse(query: string): void {
  const { saveSearch } = useRecentSearches();
  const isFocused = useIsScreenFocused();
  const isSelecting = useSelectionStore((selection) => selection.isActive);
  const finishSearch = useEffectEvent(() => {
    Keyboard.dismiss();
    saveSearch(query);
  });
  useEffect(() => {
    if (!isFocused || isSelecting) finishSearch();
  }, [isFocused, isSelecting]);
}
