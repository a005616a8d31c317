import type { ReactNode } from 'react';

import { Badge } from '@/components/ui';
import type { Rect } from '@/domain/geometry';
import { useLocale } from '@/i18n/LocaleProvider';
import { MIN_TOUCH_SIZE, SPACE } from '@/theme/metrics';

import { FadingView } from './FadingView';
import type { ViewerState } from './viewerState';

/** Keeps the top and bottom rows apart on a panorama. */
const MIN_OVERLAY_HEIGHT = 200;

export const MARK_STYLE = { alignSelf: 'center', minHeight: 28, paddingHorizontal: '$md' } as const;

interface PageOverlayProps {
  viewerState: ViewerState;
  /** The picture whose corners the marks follow. Without it they sit against the chrome. */
  imageFrame?: Rect;
  isPending: boolean;
  topLeft?: ReactNode;
  bottomRight?: ReactNode;
  /** Spans the page's width. */
  bottomBar?: ReactNode;
}

/** The marks and controls over one page. They hide with the chrome. */
export function PageOverlay({
  viewerState,
  imageFrame,
  isPending,
  topLeft,
  bottomRight,
  bottomBar,
}: PageOverlayProps): ReactNode {
  const { t } = useLocale();
  const { viewport, chromeInsets } = viewerState;
  const letterboxHeight = Math.min(imageFrame?.y ?? 0, (viewport.height - MIN_OVERLAY_HEIGHT) / 2);
  const top = Math.max(letterboxHeight, chromeInsets.top) + SPACE.xs;
  const bottom = Math.max(letterboxHeight, chromeInsets.bottom) + SPACE.sm;
  const row = {
    isVisible: viewerState.isChromeVisible,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: MIN_TOUCH_SIZE,
  } as const;
  return (
    <>
      {topLeft && (
        <FadingView {...row} top={top} left={SPACE.md}>
          {topLeft}
        </FadingView>
      )}
      {isPending && (
        <FadingView {...row} top={top} right={SPACE.md}>
          <Badge {...MARK_STYLE} tone="danger" icon="trash" title={t('viewer.pendingMark')} />
        </FadingView>
      )}
      {bottomRight && (
        <FadingView {...row} bottom={bottom} right={SPACE.md}>
          {bottomRight}
        </FadingView>
      )}
      {bottomBar && (
        <FadingView {...row} bottom={bottom} left={SPACE.md} right={SPACE.md}>
          {bottomBar}
        </FadingView>
      )}
    </>
  );
}
