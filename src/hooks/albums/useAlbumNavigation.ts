import { useRouter } from 'expo-router';

import { useLocale } from '@/i18n/LocaleProvider';

import { useAssetNavigation } from '../useAssetNavigation';

interface AlbumNavigation {
  openAlbum(albumId: string): void;
  /** Opens the whole library, whose selection bar adds to an album. */
  choosePhotos(): void;
}

export function useAlbumNavigation(): AlbumNavigation {
  const { t } = useLocale();
  const router = useRouter();
  const { openAssetList } = useAssetNavigation();
  return {
    openAlbum: (id) => router.navigate({ pathname: '/album', params: { id } }),
    choosePhotos: () => openAssetList({}, t('albums.choosePhotos')),
  };
}
