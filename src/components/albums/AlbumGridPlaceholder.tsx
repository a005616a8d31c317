import { XStack } from '@tamagui/stacks';
import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAlbums, useCanAccessAlbums } from '@/hooks/albums/useAlbums';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocale } from '@/i18n/LocaleProvider';

import { AlbumNotice } from './AlbumNotice';
import { FullAccessRequiredState, LoadErrorState, NoMatchesState } from './AlbumStates';
import { AlbumTileSkeleton } from './AlbumTile';

const SKELETON_COUNT = 4;

interface AlbumGridPlaceholderProps {
  isOriginLoading: boolean;
  hasQuery: boolean;
  tileSize: number;
  onCreate(): void;
}

/** Says why the grid has no albums to show. */
export function AlbumGridPlaceholder(props: AlbumGridPlaceholderProps): ReactNode {
  const { isOriginLoading, hasQuery, tileSize, onCreate } = props;
  const { t } = useLocale();
  const { albumSync } = useRuntime();
  const syncStatus = useStore(albumSync.status);
  const { albums, isError, refetch } = useAlbums();
  const canAccessAlbums = useCanAccessAlbums();

  if (isError) return <LoadErrorState onRetry={refetch} />;
  if (isOriginLoading || !albums || syncStatus === 'loading') {
    return (
      <XStack aria-label={t('common.loading')} flexWrap="wrap" gap="$md" paddingHorizontal="$lg">
        {range(SKELETON_COUNT).map((index) => (
          <AlbumTileSkeleton key={index} size={tileSize} />
        ))}
      </XStack>
    );
  }
  if (hasQuery) return <NoMatchesState />;
  if (!canAccessAlbums) return <FullAccessRequiredState isBeneathCover />;
  if (syncStatus === 'failed')
    return <LoadErrorState onRetry={() => void albumSync.requestSync()} />;
  return (
    <AlbumNotice
      icon="albums-outline"
      title={t('albums.emptyTitle')}
      message={t('albums.emptyMessage')}
      action={{ title: t('albums.newAlbum'), onPress: onCreate }}
    />
  );
}
