import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { EmptyState, Text } from '@/components/ui';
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

  // Both forms start at the top, because the keyboard covers most of the remaining space.
  if (nearQueries.length === 0) {
    return (
      <YStack>
        <EmptyState
          icon="search-outline"
          title={t('search.noMatchesTitle')}
          message={t('search.noMatchesMessage')}
          action={{ title: t('search.clearSearch'), onPress: onClear }}
        />
      </YStack>
    );
  }
  return (
    <YStack padding="$lg" gap="$sm" alignItems="center">
      <Text role="heading" variant="subtitle" textAlign="center">
        {t('search.noMatchesTitle')}
      </Text>
      <Text color="$textHint" textAlign="center">
        {t('search.nearQueriesMessage')}
      </Text>
      <XStack columnGap="$sm" flexWrap="wrap" justifyContent="center">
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
