import { View } from '@tamagui/core';
import { memo, useState, type ReactNode } from 'react';

import { EmptyState } from '@/components/ui';
import { useIsAfterFirstFrame } from '@/hooks/viewer/useIsAfterFirstFrame';
import { useLocale } from '@/i18n/LocaleProvider';

import { PageOverlay } from './PageOverlay';
import { PhotoPage, type PhotoPageProps } from './PhotoPage';
import { VideoAssetView } from './VideoAssetView';

/** A photo or a video, or a placeholder with retry when it cannot be loaded. */
export const AssetPage = memo(function AssetPage(
  props: Omit<PhotoPageProps, 'onError'>,
): ReactNode {
  const { asset, viewerState, isOpen } = props;
  const { t } = useLocale();
  const [hasFailed, setHasFailed] = useState(false);
  const reportError = (): void => setHasFailed(true);
  // A neighbour is off the screen, so it mounts after the open page has been drawn.
  const isReady = useIsAfterFirstFrame() || isOpen;

  if (!isReady) return null;
  if (hasFailed) {
    return (
      <>
        <View
          flex={1}
          paddingTop={viewerState.chromeInsets.top}
          paddingBottom={viewerState.chromeInsets.bottom}
        >
          <EmptyState
            icon="image-outline"
            title={t('viewer.loadErrorTitle')}
            message={t('viewer.loadErrorMessage')}
            action={{ title: t('common.retry'), onPress: () => setHasFailed(false) }}
          />
        </View>
        <PageOverlay viewerState={viewerState} isPending={asset.isPending} />
      </>
    );
  }
  if (asset.mediaType === 'video') {
    return (
      <VideoAssetView
        asset={asset}
        viewerState={viewerState}
        isOpen={isOpen}
        onError={reportError}
      />
    );
  }
  return <PhotoPage {...props} onError={reportError} />;
});
