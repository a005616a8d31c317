import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { FullAccessRequiredState } from '@/components/albums/AlbumStates';
import { AlbumView } from '@/components/albums/AlbumView';
import { GridSkeleton } from '@/components/assets/grid/GridSkeleton';
import { EmptyState, ErrorState, Screen, ScreenHeader } from '@/components/ui';
import { useAlbums, useCanAccessAlbums } from '@/hooks/albums/useAlbums';
import { useLocale } from '@/i18n/LocaleProvider';

export default function AlbumScreen(): ReactNode {
  const { t } = useLocale();
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { albums, isSyncing, isError, refetch } = useAlbums();
  const canAccessAlbums = useCanAccessAlbums();
  const album = albums?.find((candidate) => candidate.id === id);

  function renderPlaceholder(): ReactNode {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (!albums || isSyncing) return <GridSkeleton mode="flat" />;
    if (!canAccessAlbums) return <FullAccessRequiredState />;
    return (
      <EmptyState
        icon="albums-outline"
        title={t('albums.missingTitle')}
        message={t('albums.missingMessage')}
        action={{ title: t('albums.showAlbums'), onPress: () => router.dismissTo('/albums') }}
      />
    );
  }

  return (
    <Screen>
      {album ? (
        <AlbumView album={album} />
      ) : (
        <>
          <ScreenHeader title={t('common.tabs.albums')} />
          {renderPlaceholder()}
        </>
      )}
    </Screen>
  );
}
