import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AddToAlbumSheet } from '@/components/albums/AddToAlbumSheet';
import type { AssetRef } from '@/domain/asset';
import type { Size } from '@/domain/geometry';
import { useAnalyzeOnOpen } from '@/hooks/viewer/useAnalyzeOnOpen';
import { useDismissGesture } from '@/hooks/viewer/useDismissGesture';
import { useReviewAfterViewing } from '@/hooks/viewer/useReviewAfterViewing';
import type { ViewerSequence } from '@/hooks/viewer/useViewerSequence';
import { HEADER_HEIGHT, SPACE } from '@/theme/metrics';

import { AssetPage } from './AssetPage';
import { AssetPager } from './AssetPager';
import { FadingView } from './FadingView';
import { Filmstrip } from './Filmstrip';
import { InfoSheet } from './InfoSheet';
import { MoreMenu } from './MoreMenu';
import { FILMSTRIP_HEIGHT, TOOLBAR_HEIGHT, type PageMode, type ViewerState } from './viewerState';
import { ViewerHeader } from './ViewerHeader';
import { ViewerToolbar } from './ViewerToolbar';
import type { ZoomableImageHandle } from './ZoomableImage';

/** Dark enough for the coral labels to read over a white screenshot. */
const BAR_STYLE = { width: '100%', backgroundColor: 'rgba(0,0,0,0.8)' } as const;

interface ViewerContentProps {
  /** The open asset. */
  asset: AssetRef;
  sequence: ViewerSequence;
  viewport: Size;
  onClose(): void;
}

export function ViewerContent({
  asset,
  sequence,
  viewport,
  onClose,
}: ViewerContentProps): ReactNode {
  const insets = useSafeAreaInsets();
  const zoomRef = useRef<ZoomableImageHandle>(null);
  const [isChromeVisible, setIsChromeVisible] = useState(true);
  const [mode, setMode] = useState<PageMode>('normal');
  const [openPanel, setOpenPanel] = useState<'menu' | 'info' | 'albums' | null>(null);
  const dismissal = useDismissGesture(mode === 'normal', onClose);
  useReviewAfterViewing(asset.id);
  useAnalyzeOnOpen(asset);

  const bottomInset = Math.max(insets.bottom, SPACE.xs);
  const { isDragging } = dismissal;
  const viewerState = useMemo<ViewerState>(
    () => ({
      viewport,
      chromeInsets: {
        top: insets.top + HEADER_HEIGHT,
        bottom: bottomInset + TOOLBAR_HEIGHT + FILMSTRIP_HEIGHT,
      },
      isChromeVisible: isChromeVisible && !isDragging,
      toggleChrome: () => setIsChromeVisible((isVisible) => !isVisible),
    }),
    [viewport, insets.top, bottomInset, isChromeVisible, isDragging],
  );
  const openInfo = useCallback(() => setOpenPanel('info'), []);
  const closePanel = (): void => setOpenPanel(null);

  return (
    <>
      <GestureDetector gesture={dismissal.gesture}>
        <Animated.View style={[viewport, dismissal.contentStyle]}>
          <AssetPager
            assets={sequence.assets}
            openIndex={sequence.openIndex}
            viewport={viewport}
            isEnabled={mode === 'normal'}
            onOpen={sequence.openAsset}
            renderPage={(pageAsset, isOpen) => (
              <AssetPage
                asset={pageAsset}
                viewerState={viewerState}
                isOpen={isOpen}
                zoomRef={isOpen ? zoomRef : undefined}
                onModeChange={setMode}
              />
            )}
          />
        </Animated.View>
      </GestureDetector>
      <FadingView
        isVisible={viewerState.isChromeVisible}
        top={0}
        {...BAR_STYLE}
        paddingTop={insets.top}
      >
        <ViewerHeader asset={asset} onBack={onClose} onMore={() => setOpenPanel('menu')} />
      </FadingView>
      <FadingView
        isVisible={viewerState.isChromeVisible}
        bottom={0}
        {...BAR_STYLE}
        paddingBottom={bottomInset}
      >
        <Filmstrip sequence={sequence} width={viewport.width} />
        <ViewerToolbar asset={asset} onInfo={openInfo} />
      </FadingView>
      {openPanel === 'menu' && (
        <MoreMenu
          asset={asset}
          top={viewerState.chromeInsets.top}
          isZoomed={mode === 'zoomed'}
          onToggleZoom={() => zoomRef.current?.toggleZoom()}
          onAddToAlbum={() => setOpenPanel('albums')}
          onClose={closePanel}
        />
      )}
      <InfoSheet asset={asset} isOpen={openPanel === 'info'} onClose={closePanel} />
      <AddToAlbumSheet assetIds={[asset.id]} isOpen={openPanel === 'albums'} onClose={closePanel} />
    </>
  );
}
