import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView } from 'react-native';

import { SearchOverview } from '@/components/search/SearchOverview';
import { SearchResults } from '@/components/search/SearchResults';
import { Banner, Screen, ScreenHeader, SearchField } from '@/components/ui';
import { isQueryTooLong, MAX_QUERY_LENGTH } from '@/domain/search/queryTerms';
import { useRecentSearches } from '@/hooks/search/useRecentSearches';
import { useSearchText } from '@/hooks/search/useSearchText';
import { useLocale } from '@/i18n/LocaleProvider';

export default function SearchScreen(): ReactNode {
  const { t } = useLocale();
  const { text, query, typeText, setQuery } = useSearchText();
  const { saveSearch } = useRecentSearches();

  function runSearch(finishedQuery: string): void {
    Keyboard.dismiss();
    setQuery(finishedQuery);
    saveSearch(finishedQuery);
  }

  function renderContent(): ReactNode {
    if (query === '') return <SearchOverview onSearch={runSearch} />;
    if (isQueryTooLong(query)) {
      const message = t('search.tooLong', { count: MAX_QUERY_LENGTH });
      return (
        <Banner
          role="alert"
          icon="alert-circle-outline"
          message={message}
          marginHorizontal="$lg"
          marginTop="$xs"
        />
      );
    }
    return <SearchResults query={query} onEdit={setQuery} onSearch={runSearch} />;
  }

  return (
    <Screen>
      <ScreenHeader title={t('search.title')} />
      <View paddingHorizontal="$lg" paddingBottom="$xs">
        <SearchField
          autoFocus
          value={text}
          placeholder={t('search.placeholder')}
          onChangeText={typeText}
          onSubmitEditing={() => runSearch(text)}
        />
      </View>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {renderContent()}
      </KeyboardAvoidingView>
    </Screen>
  );
}
