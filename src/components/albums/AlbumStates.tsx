import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { EmptyState, RetryBanner } from '@/components/ui';
import type { Album } from '@/domain/albums/album';
import { useAccessActions } from '@/hooks/access/useAccessActions';
import { useAlbumNavigation } from '@/hooks/albums/useAlbumNavigation';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocale } from '@/i18n/LocaleProvider';

import { AlbumNotice } from './AlbumNotice';

export function FullAccessRequiredState({
  isBeneathCover = false,
}: {
  isBeneathCover?: boolean;
}): ReactNode {
  const { t } = useLocale();
  const { openSettings } = useAccessActions();
  const Notice = isBeneathCover ? AlbumNotice : EmptyState;
  return (
    <Notice
      icon="lock-closed-outline"
      title={t('albums.limitedTitle')}
      message={t('albums.limitedMessage')}
      action={{ title: t('common.openSettings'), onPress: openSettings }}
    />
  );
}

export function LoadErrorState({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useLocale();
  return (
    <AlbumNotice
      icon="alert-circle-outline"
      title={t('common.loadErrorTitle')}
      message={t('common.loadErrorMessage')}
      action={{ title: t('common.retry'), onPress: onRetry }}
    />
  );
}

export function NoMatchesState(): ReactNode {
  const { t } = useLocale();
  return (
    <AlbumNotice
      icon="search-outline"
      title={t('albums.noMatchesTitle')}
      message={t('albums.noMatchesMessage')}
    />
  );
}

export function EmptyAlbumState({ album }: { album: Album }): ReactNode {
  const { t } = useLocale();
  const { choosePhotos } = useAlbumNavigation();
  const router = useRouter();
  const isUserAlbum = album.origin === 'user';
  const systemMessage = t(
    album.id === 'favorites' ? 'albums.emptyFavoritesMessage' : 'albums.emptySystemAlbumMessage',
  );
  return (
    <EmptyState
      icon="images-outline"
      title={t('albums.emptyAlbumTitle')}
      message={isUserAlbum ? t('albums.emptyAlbumMessage') : systemMessage}
      action={
        isUserAlbum
          ? { title: t('albums.choosePhotos'), onPress: () => choosePhotos(album.id) }
          : { title: t('common.goHome'), onPress: () => router.dismissTo('/') }
      }
    />
  );
}

export function SyncFailureBanner(): ReactNode {
  const { t } = useLocale();
  const { albumSync } = useRuntime();
  if (useStore(albumSync.status) !== 'failed') return null;
  return (
    <RetryBanner message={t('albums.syncFailed')} onRetry={() => void albumSync.requestSync()} />
  );
}
