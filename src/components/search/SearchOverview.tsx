import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import {
  Button,
  Chip,
  RetryBanner,
  ListGroup,
  ListRow,
  ScreenScrollView,
  SectionTitle,
  Text,
} from '@/components/ui';
import { useRecentSearches } from '@/hooks/search/useRecentSearches';
import { useSearchTiles } from '@/hooks/search/useSearchQueries';
import { useLocale } from '@/i18n/LocaleProvider';

import { CoverageBanner } from './CoverageBanner';
import { SearchTileGrid, SearchTileSkeleton } from './SearchTileGrid';

const EXAMPLES = [
  { name: 'subject', icon: 'pricetag-outline' },
  { name: 'text', icon: 'document-text-outline' },
  { name: 'date', icon: 'calendar-outline' },
] as const;

interface SearchOverviewProps {
  onSearch(query: string): void;
}

/** What the screen shows before anything is typed. */
export function SearchOverview({ onSearch }: SearchOverviewProps): ReactNode {
  const { t } = useLocale();
  const { data: tiles, isError, refetch } = useSearchTiles();
  return (
    <ScreenScrollView>
      <CoverageBanner />
      <RecentSearches onSearch={onSearch} />
      {isError && <RetryBanner onRetry={() => void refetch()} />}
      {!isError && !tiles && <SearchTileSkeleton />}
      {tiles && (
        <>
          <SearchTileGrid
            title={t('search.subjectsTitle')}
            tiles={tiles.subjects}
            onSearch={onSearch}
          />
          <SearchTileGrid
            title={t('search.placesTitle')}
            tiles={tiles.places}
            onSearch={onSearch}
          />
        </>
      )}
      <SearchExamples onSearch={onSearch} />
    </ScreenScrollView>
  );
}

function RecentSearches({ onSearch }: SearchOverviewProps): ReactNode {
  const { t } = useLocale();
  const { recentSearches, clearSearches } = useRecentSearches();
  if (recentSearches.length === 0) return null;
  return (
    <YStack gap="$xs">
      <SectionTitle
        title={t('search.recentTitle')}
        action={
          <Button
            variant="link"
            size="small"
            title={t('search.clearRecent')}
            marginRight={-8}
            marginBottom={-12}
            onPress={clearSearches}
          />
        }
      />
      <XStack columnGap="$sm" flexWrap="wrap">
        {recentSearches.map((query) => (
          <Chip
            key={query}
            title={query}
            label={t('search.repeatSearch', { query })}
            icon="time-outline"
            iconColor="$textHint"
            onPress={() => onSearch(query)}
          />
        ))}
      </XStack>
    </YStack>
  );
}

function SearchExamples({ onSearch }: SearchOverviewProps): ReactNode {
  const { t } = useLocale();
  return (
    <YStack gap="$sm">
      <SectionTitle title={t('search.examplesTitle')} />
      <ListGroup>
        {EXAMPLES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            iconColor="$accentText"
            title={t(`search.examples.${name}.query`)}
            subtitle={t(`search.examples.${name}.hint`)}
            onPress={() => onSearch(t(`search.examples.${name}.query`))}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="$textHint" textAlign="center">
        {t('search.privacyNote')}
      </Text>
    </YStack>
  );
}
