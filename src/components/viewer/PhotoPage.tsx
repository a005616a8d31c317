import { useEffect, useState, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Badge, Touchable } from '@/components/ui';
import type { AssetRef } from '@/domain/asset';
import type { Point, Size } from '@/domain/geometry';
import { findTextBlockAt, getImageFrame } from '@/domain/viewer/imageGeometry';
import { useAssetRecognition } from '@/hooks/analysis/useAssetRecognition';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useServices } from '@/hooks/useServices';
import { useHoldGesture } from '@/hooks/viewer/useHoldGesture';
import { useLivePlayback } from '@/hooks/viewer/useLivePlayback';
import { useLocale } from '@/i18n/LocaleProvider';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

import { FullImage } from './FullImage';
import { MARK_STYLE, PageOverlay } from './PageOverlay';
import { PictureAccessibility } from './PictureAccessibility';
import type { PageMode, ViewerState } from './viewerState';
import { TextButtons } from './TextButtons';
import { TextHighlights } from './TextHighlights';
import { ZoomableImage, type ZoomableImageHandle } from './ZoomableImage';

export interface PhotoPageProps {
  asset: AssetRef;
  viewerState: ViewerState;
  /** False for the neighbours that wait beside the open page. */
  isOpen: boolean;
  /** Given to the open page only. */
  zoomRef?: RefObject<ZoomableImageHandle | null>;
  onModeChange(mode: PageMode): void;
  onError(): void;
}

export function PhotoPage({
  asset,
  viewerState,
  isOpen,
  zoomRef,
  onModeChange,
  onError,
}: PhotoPageProps): ReactNode {
  const { t } = useLocale();
  const { photoLibrary, TextSelectionLayer, LivePhotoPlayer } = useServices();
  const [loadedSize, setLoadedSize] = useState<Size | null>(null);
  const [isZoomed, setIsZoomed] = useState(false);
  const [isTextShown, setIsTextShown] = useState(false);
  const livePlayback = useLivePlayback(isOpen);
  const textBlocks = useAssetRecognition(asset.id)?.textBlocks ?? [];
  const hasText = textBlocks.length > 0;
  const isLive = asset.mediaType === 'live';
  const imageSize = asset.width > 0 && asset.height > 0 ? asset : (loadedSize ?? asset);
  const mode = isZoomed ? 'zoomed' : isTextShown && hasText ? 'text' : 'normal';

  useEffect(() => {
    if (!isOpen) return;
    onModeChange(mode);
    return () => onModeChange('normal');
  }, [isOpen, mode, onModeChange]);

  useBackHandler(isOpen && isTextShown, () => setIsTextShown(false));

  function startHoldAction(point: Point): void {
    const frame = zoomRef?.current?.getFrame();
    if (frame && findTextBlockAt(point, frame, textBlocks)) setIsTextShown(true);
    else if (isLive) livePlayback.playWhileHeld();
  }

  const hold = useHoldGesture({
    testId: `hold-${asset.id}`,
    onHold: startHoldAction,
    onRelease: livePlayback.stopIfHeld,
  });

  function handleTap(): void {
    if (hold.wasHeld) return;
    if (isTextShown) setIsTextShown(false);
    else viewerState.toggleChrome();
  }

  return (
    <>
      <GestureDetector gesture={hold.gesture}>
        <View collapsable={false}>
          <ZoomableImage
            ref={zoomRef}
            imageSize={imageSize}
            viewport={viewerState.viewport}
            onTap={handleTap}
            onZoomChange={setIsZoomed}
          >
            {(size) => (
              <>
                <FullImage
                  assetId={asset.id}
                  version={asset.modifiedAt}
                  onLoad={setLoadedSize}
                  onError={onError}
                />
                <PictureAccessibility asset={asset} onActivate={viewerState.toggleChrome} />
                {isOpen && hasText && (
                  <TextSelectionLayer
                    imageUri={photoLibrary.getImageUri(asset.id, 'full', asset.modifiedAt)}
                    size={size}
                    textBlocks={textBlocks}
                  />
                )}
                {isTextShown && <TextHighlights size={size} textBlocks={textBlocks} />}
                {livePlayback.isPlaying && (
                  <LivePhotoPlayer
                    assetId={asset.id}
                    onEnd={livePlayback.stop}
                    onError={livePlayback.reportError}
                  />
                )}
              </>
            )}
          </ZoomableImage>
        </View>
      </GestureDetector>
      <PageOverlay
        viewerState={isTextShown ? { ...viewerState, isChromeVisible: true } : viewerState}
        imageFrame={isZoomed ? undefined : getImageFrame(imageSize, viewerState.viewport)}
        isPending={asset.isPending}
        topLeft={
          isLive && (
            <Touchable
              label={t('viewer.live.play')}
              minHeight={MIN_TOUCH_SIZE}
              justifyContent="center"
              onPress={livePlayback.playOnce}
            >
              <Badge
                {...MARK_STYLE}
                tone={livePlayback.isPlaying ? 'accent' : 'overlay'}
                icon="radio-button-on"
                title={t('viewer.live.badge')}
              />
            </Touchable>
          )
        }
        bottomRight={
          hasText && (
            <TextButtons
              textBlocks={textBlocks}
              isTextShown={isTextShown}
              onToggle={() => setIsTextShown(!isTextShown)}
            />
          )
        }
      />
    </>
  );
}
