import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { chunk } from 'es-toolkit/array/chunk';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { FlatList, Keyboard, KeyboardAvoidingView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, SearchField } from '@/components/ui';
import type { Album, AlbumOrigin } from '@/domain/albums/album';
import { useAlbums, useCanAccessAlbums } from '@/hooks/albums/useAlbums';
import { useAlbumSearch } from '@/hooks/albums/useAlbumSearch';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';
import { useListOverscan } from '@/hooks/useListOverscan';
import { useLocale } from '@/i18n/LocaleProvider';
import { SCREEN_GUTTER, SPACE } from '@/theme/metrics';

import { AlbumGridPlaceholder } from './AlbumGridPlaceholder';
import { SyncFailureBanner } from './AlbumStates';
import { AlbumTile } from './AlbumTile';
import { CoverHeader } from './CoverHeader';
import { CAPSULE_CLEARANCE, OriginCapsule } from './OriginCapsule';

const COLUMN_COUNT = 2;
const COVER_HEIGHT_FRACTION = 0.22;

interface AlbumBrowserProps {
  /** Undefined while the stored choice loads. */
  origin: AlbumOrigin | undefined;
  onOriginChange(origin: AlbumOrigin): void;
  onCreate(): void;
}

export function AlbumBrowser({ origin, onOriginChange, onCreate }: AlbumBrowserProps): ReactNode {
  const { t } = useLocale();
  const { width, height } = useWindowDimensions();
  const topInset = useSafeAreaInsets().top;
  const paddingBottom = useBottomClearance() + CAPSULE_CLEARANCE;
  const isFocused = useIsScreenFocused();
  const canAccessAlbums = useCanAccessAlbums();
  const listRef = useRef<FlatList<Album[]>>(null);
  const overscan = useListOverscan();
  const [query, setQuery] = useState('');
  const [isSearching, setIsSearching] = useState(false);
  const [isScrolledPastCover, setIsScrolledPastCover] = useState(false);

  const { albums, isSyncing } = useAlbums();
  const matches = useAlbumSearch(albums, query);
  const hasQuery = query.trim() !== '';
  // A search covers both origins, so that no match hides behind the capsule.
  const rows = useMemo(
    () =>
      chunk(hasQuery ? matches : matches.filter((album) => album.origin === origin), COLUMN_COUNT),
    [hasQuery, matches, origin],
  );

  // A notice takes the search field's room, so that its action stays above the capsule.
  const isOriginEmpty = Boolean(origin && albums) && !isSyncing && !hasQuery && rows.length === 0;
  const tileSize = Math.floor((width - 2 * SCREEN_GUTTER - SPACE.md) / COLUMN_COUNT);
  const coverHeight = Math.round(height * COVER_HEIGHT_FRACTION);
  const isCoverVisible = !isSearching && !isScrolledPastCover;

  function scrollToTop(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function endSearch(): void {
    Keyboard.dismiss();
    setQuery('');
    setIsSearching(false);
  }

  // The cover gives way during a search, which leaves room for results above the keyboard.
  const header = (
    <View>
      {isSearching ? (
        <View height={topInset} />
      ) : (
        <CoverHeader
          height={topInset + coverHeight}
          albumCount={albums?.length}
          onCreate={canAccessAlbums ? onCreate : undefined}
        />
      )}
      {isOriginEmpty && !isSearching ? (
        <View height={SPACE.md} />
      ) : (
        <YStack paddingHorizontal={SCREEN_GUTTER} paddingVertical="$md" gap="$md">
          <XStack gap="$xs" alignItems="center">
            <View flex={1}>
              <SearchField
                placeholder={t('albums.search')}
                value={query}
                onChangeText={setQuery}
                onFocus={() => {
                  setIsSearching(true);
                  scrollToTop();
                }}
              />
            </View>
            {isSearching && (
              <Button variant="link" size="small" title={t('common.cancel')} onPress={endSearch} />
            )}
          </XStack>
          {rows.length > 0 && <SyncFailureBanner />}
        </YStack>
      )}
    </View>
  );

  return (
    <View flex={1} backgroundColor="$background">
      {isFocused && isCoverVisible && <StatusBar style="light" />}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <FlatList
          ref={listRef}
          data={rows}
          keyExtractor={(row) => row.map(({ id }) => id).join()}
          initialNumToRender={4}
          windowSize={overscan.windowSize}
          // Android would detach the search field, and drop its focus, once it scrolls away.
          removeClippedSubviews={false}
          scrollEventThrottle={32}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          onScroll={({ nativeEvent }) => {
            overscan.onScroll();
            setIsScrolledPastCover(nativeEvent.contentOffset.y > coverHeight);
          }}
          contentContainerStyle={{ flexGrow: isSearching ? 0 : 1, paddingBottom }}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <AlbumGridPlaceholder
              isOriginLoading={!origin}
              hasQuery={hasQuery}
              tileSize={tileSize}
              onCreate={onCreate}
            />
          }
          renderItem={({ item: row }) => (
            <XStack gap="$md" paddingHorizontal={SCREEN_GUTTER} paddingBottom="$md">
              {row.map((album) => (
                <AlbumTile key={album.id} album={album} size={tileSize} />
              ))}
            </XStack>
          )}
        />
      </KeyboardAvoidingView>
      {!isCoverVisible && (
        <View
          position="absolute"
          top={0}
          width="100%"
          height={topInset}
          backgroundColor="$background"
        />
      )}
      {origin && !isSearching && (
        <OriginCapsule
          origin={origin}
          onChange={(nextOrigin) => {
            onOriginChange(nextOrigin);
            scrollToTop();
          }}
        />
      )}
    </View>
  );
}
