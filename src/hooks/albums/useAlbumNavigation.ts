import { useRouter } from 'expo-router';

interface AlbumNavigation {
  openAlbum(albumId: string): void;
  /** Without `albumId`, the chosen assets start a new album. */
  choosePhotos(albumId?: string): void;
}

export function useAlbumNavigation(): AlbumNavigation {
  const router = useRouter();
  return {
    openAlbum: (id) => router.navigate({ pathname: '/album', params: { id } }),
    choosePhotos: (albumId) => router.navigate({ pathname: '/choose-photos', params: { albumId } }),
  };
}
