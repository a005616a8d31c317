import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui';
import type { Rect } from '@/domain/geometry';
import { useLocale } from '@/i18n/LocaleProvider';
import { MIN_TOUCH_SIZE, SPACE } from '@/theme/metrics';

import { FadingLayer } from './FadingLayer';
import type { Stage } from './stage';

/** Keeps the top and bottom rows apart on a panorama. */
const MIN_OVERLAY_HEIGHT = 200;

export const MARK_STYLE = { alignSelf: 'center', minHeight: 28, paddingHorizontal: '$md' } as const;

interface PageOverlayProps {
  stage: Stage;
  /** The picture whose corners the marks follow. Without it they sit against the chrome. */
  imageFrame?: Rect;
  isPending: boolean;
  topLeft?: ReactNode;
  bottom?: ReactNode;
}

/** The marks and controls over one page. They hide with the chrome. */
export function PageOverlay({
  stage,
  imageFrame,
  isPending,
  topLeft,
  bottom,
}: PageOverlayProps): ReactNode {
  const { t } = useLocale();
  const { viewport, chromeInsets } = stage;
  const letterboxHeight = Math.min(imageFrame?.y ?? 0, (viewport.height - MIN_OVERLAY_HEIGHT) / 2);
  const bounds = {
    top: Math.max(letterboxHeight, chromeInsets.top),
    bottom: Math.max(letterboxHeight, chromeInsets.bottom),
  };
  return (
    <FadingLayer isVisible={stage.isChromeVisible}>
      <View style={[styles.area, bounds]}>
        <View style={styles.row}>
          <View style={styles.leading}>{topLeft}</View>
          {isPending && (
            <Badge {...MARK_STYLE} tone="danger" icon="trash" title={t('viewer.pendingMark')} />
          )}
        </View>
        <View style={styles.row}>{bottom}</View>
      </View>
    </FadingLayer>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    paddingVertical: SPACE.xs,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  row: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: MIN_TOUCH_SIZE,
    pointerEvents: 'box-none',
  },
  leading: { marginRight: 'auto' },
});
