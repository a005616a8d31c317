import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ChoosePhotosBar } from '@/components/albums/ChoosePhotosBar';
import { AssetGrid } from '@/components/assets/AssetGrid';
import { EmptyLibraryState } from '@/components/assets/EmptyLibraryState';
import { Screen, ScreenHeader } from '@/components/ui';
import { useAlbums } from '@/hooks/albums/useAlbums';
import { useServices } from '@/hooks/useServices';
import { useLocale } from '@/i18n/LocaleProvider';

/** Picks the assets for the album `albumId`, or without one for a new album. */
export default function ChoosePhotosScreen(): ReactNode {
  const { t } = useLocale();
  const { albumId } = useLocalSearchParams<{ albumId?: string }>();
  const { albums } = useAlbums();
  // Adding to a directory album moves files, which needs the confirmation of `AddToAlbumSheet`.
  const isCollection = useServices().photoLibrary.albumModel === 'collection';
  const album = isCollection ? albums?.find(({ id }) => id === albumId) : undefined;
  return (
    <Screen>
      <ScreenHeader
        title={t('albums.choosePhotos')}
        subtitle={album?.title ?? t('albums.newAlbum')}
      />
      <AssetGrid
        filter={{}}
        mode="day"
        empty={<EmptyLibraryState />}
        pickerBar={<ChoosePhotosBar album={album} />}
      />
    </Screen>
  );
}
