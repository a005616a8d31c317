import type { ReactNode } from 'react';

import { Chip, ChipRow, type IconName } from '@/components/ui';
import type { QueryTerm } from '@/domain/search/queryTerms';
import { replaceTerm, type Suggestion } from '@/domain/search/suggestions';
import { useCompletions } from '@/hooks/search/useSearchQueries';
import { useTermLabel } from '@/hooks/search/useTermLabel';
import { useLocale } from '@/i18n/LocaleProvider';

const TYPE_ICONS: Record<Suggestion['type'], IconName> = {
  subject: 'pricetag-outline',
  city: 'location-outline',
  country: 'earth-outline',
  album: 'albums-outline',
  kind: 'images-outline',
  date: 'calendar-outline',
  text: 'search-outline',
};

interface SearchChipsProps {
  terms: readonly QueryTerm[];
  onRemove(remainingQuery: string): void;
  onSearch(query: string): void;
}

/** The query's terms, then ways to finish the last one. One row, so the results never shift. */
export function SearchChips({ terms, onRemove, onSearch }: SearchChipsProps): ReactNode {
  const completions = useCompletions(terms);
  return (
    <ChipRow>
      {terms.map((term, index) => (
        <TermChip key={index} term={term} onPress={() => onRemove(replaceTerm(terms, term))} />
      ))}
      {completions.map((suggestion) => (
        <SuggestionChip key={suggestion.query} suggestion={suggestion} onSearch={onSearch} />
      ))}
    </ChipRow>
  );
}

function TermChip({ term, onPress }: { term: QueryTerm; onPress(): void }): ReactNode {
  const { t } = useLocale();
  const { label, type } = useTermLabel(term);
  return (
    <Chip
      isSelected
      title={label}
      label={t('search.removeTerm', { term: label })}
      icon={TYPE_ICONS[type]}
      trailingIcon="close"
      onPress={onPress}
    />
  );
}

interface SuggestionChipProps {
  suggestion: Suggestion;
  onSearch(query: string): void;
}

export function SuggestionChip({ suggestion, onSearch }: SuggestionChipProps): ReactNode {
  const { t } = useLocale();
  const { label, query, type } = suggestion;
  return (
    <Chip
      title={label}
      label={t('search.searchFor', { query })}
      icon={TYPE_ICONS[type]}
      iconColor="$textHint"
      onPress={() => onSearch(query)}
    />
  );
}
