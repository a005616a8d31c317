import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { EmptyState } from '@/components/ui';
import type { QueryTerm } from '@/domain/search/queryTerms';
import { useNearQueries } from '@/hooks/search/useSearchQueries';
import { useLocale } from '@/i18n/LocaleProvider';

import { SuggestionChip } from './SearchChips';

interface NoMatchesProps {
  terms: readonly QueryTerm[];
  onSearch(query: string): void;
  onClear(): void;
}

export function NoMatches({ terms, onSearch, onClear }: NoMatchesProps): ReactNode {
  const { t } = useLocale();
  const { data: nearQueries = [], isPending } = useNearQueries(terms);
  if (isPending) return null;

  const hasNearQueries = nearQueries.length > 0;
  return (
    // Not centred in the remaining space, most of which the keyboard covers.
    <YStack>
      <EmptyState
        icon="search-outline"
        title={t('search.noMatchesTitle')}
        message={t(hasNearQueries ? 'search.nearQueriesMessage' : 'search.noMatchesMessage')}
        action={hasNearQueries ? undefined : { title: t('search.clearSearch'), onPress: onClear }}
      />
      <XStack
        marginTop={-32}
        paddingHorizontal="$lg"
        columnGap="$sm"
        flexWrap="wrap"
        justifyContent="center"
      >
        {nearQueries.map((suggestion) => (
          <SuggestionChip
            key={suggestion.query}
            suggestion={{ ...suggestion, label: suggestion.query }}
            onSearch={onSearch}
          />
        ))}
      </XStack>
    </YStack>
  );
}
