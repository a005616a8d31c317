import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, FlatList, useWindowDimensions } from 'react-native';

import { ErrorState, Icon, ListRow, SearchField, Skeleton, Text } from '@/components/ui';
import type { Album } from '@/domain/albums/album';
import { canAddToAlbum } from '@/domain/albums/albumTitle';
import type { AlbumEdit } from '@/hooks/albums/useAlbumEdit';
import { useAlbums, useContainingAlbums } from '@/hooks/albums/useAlbums';
import { useAlbumSearch } from '@/hooks/albums/useAlbumSearch';
import { useFloatingBarOffset } from '@/hooks/useBottomClearance';
import { useServices } from '@/hooks/useServices';
import { useLocale } from '@/i18n/LocaleProvider';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { AlbumCover } from './AlbumCover';
import { SyncFailureBanner } from './AlbumStates';
import { EditFailure } from './EditFailure';

const COVER_SIZE = 52;
const MAX_HEIGHT_FRACTION = 0.55;
const MAX_COUNT_WITHOUT_SEARCH = 6;

interface AlbumPickerProps {
  assetIds: readonly string[];
  edit: AlbumEdit;
  onPick(album: Album): void;
  onCreate(): void;
}

export function AlbumPicker({ assetIds, edit, onPick, onCreate }: AlbumPickerProps): ReactNode {
  const { t } = useLocale();
  const { accentText } = useColors();
  const { albumModel } = useServices().photoLibrary;
  const maxListHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const paddingBottom = useFloatingBarOffset();
  const [query, setQuery] = useState('');
  const [pickedId, setPickedId] = useState<string | null>(null);
  const { albums, isSyncing, isError, refetch } = useAlbums();
  const targets = useMemo(
    () => albums?.filter((album) => canAddToAlbum(album, albumModel)) ?? [],
    [albumModel, albums],
  );
  const matches = useAlbumSearch(targets, query);
  const containingIds = useContainingAlbums(assetIds).map(({ id }) => id);
  const savingId = edit.status === 'running' ? pickedId : null;

  function renderAlbum(album: Album): ReactElement {
    const { id, title, assetCount } = album;
    const leading = <AlbumCover album={album} size={COVER_SIZE} borderRadius={RADIUS.md} />;
    const row = { title, leading };
    if (containingIds.includes(id)) {
      const checkmark = <Icon name="checkmark-circle" color="$accentText" />;
      return <ListRow {...row} subtitle={t('albums.alreadyAdded')} trailing={checkmark} />;
    }
    return (
      <ListRow
        {...row}
        subtitle={t('common.itemCount', { count: assetCount })}
        trailing={id === savingId ? <ActivityIndicator color={accentText} /> : undefined}
        onPress={() => {
          setPickedId(savingId ?? id);
          onPick(album);
        }}
      />
    );
  }

  if (isError) return <ErrorState onRetry={refetch} />;
  return (
    <>
      <YStack paddingHorizontal="$xl" paddingBottom="$xs" gap="$sm">
        <EditFailure edit={edit} />
        <SyncFailureBanner />
        {targets.length > MAX_COUNT_WITHOUT_SEARCH && (
          <SearchField placeholder={t('albums.search')} value={query} onChangeText={setQuery} />
        )}
      </YStack>
      <FlatList
        data={matches}
        keyExtractor={({ id }) => id}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        style={{ flexGrow: 0, maxHeight: maxListHeight + paddingBottom }}
        contentContainerStyle={{ paddingHorizontal: SPACE.xl, paddingBottom }}
        ListHeaderComponent={
          <ListRow title={t('albums.newAlbum')} leading={<NewAlbumIcon />} onPress={onCreate} />
        }
        ListEmptyComponent={
          query === '' ? null : <Text color="$textHint">{t('albums.noMatchesTitle')}</Text>
        }
        ListFooterComponent={isSyncing ? <Skeleton height={COVER_SIZE} marginTop="$sm" /> : null}
        renderItem={({ item }) => renderAlbum(item)}
      />
    </>
  );
}

function NewAlbumIcon(): ReactNode {
  return (
    <View
      width={COVER_SIZE}
      height={COVER_SIZE}
      alignItems="center"
      justifyContent="center"
      borderRadius="$md"
      backgroundColor="$accentTint"
    >
      <Icon name="add" size={26} color="$accentText" />
    </View>
  );
}
