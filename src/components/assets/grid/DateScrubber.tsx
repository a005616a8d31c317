import { throttle } from 'es-toolkit/function/throttle';
import { clamp } from 'es-toolkit/math/clamp';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore, type StoreApi } from 'zustand';

import { Icon, Text } from '@/components/ui';
import {
  findStopIndex,
  getScrubberFraction,
  getScrubberOffset,
  type ScrubberStop,
} from '@/domain/grid/scrubberScale';
import { useLocale } from '@/i18n/LocaleProvider';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

const HANDLE_HEIGHT = 48;
const HIDE_DELAY_MS = 2000;
/** Each jump replaces every row and loads a page, so the list follows a drag at this interval. */
const JUMP_INTERVAL_MS = 150;

interface DateScrubberProps {
  stops: readonly ScrubberStop[];
  offsetStore: StoreApi<number>;
  /** The content offset at which the stops begin. */
  headerHeight: number;
  height: number;
  scrollToOffset(offset: number): void;
}

/** A handle that appears while the list moves, names the month on top and drags to any other. */
export function DateScrubber({
  stops,
  offsetStore,
  headerHeight,
  height,
  scrollToOffset,
}: DateScrubberProps): ReactNode {
  const { t, formatDate } = useLocale();
  const { surface } = useColors();
  const offset = useStore(offsetStore) - headerHeight;
  const [idleOffset, setIdleOffset] = useState(offset);
  const [drag, setDrag] = useState<{ startFraction: number; fraction: number } | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setIdleOffset(offset), HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [offset, drag]);

  const requestJump = useMemo(() => throttle(scrollToOffset, JUMP_INTERVAL_MS), [scrollToOffset]);
  useEffect(() => requestJump.cancel, [requestJump]);

  const trackLength = height - HANDLE_HEIGHT;
  const fraction = drag?.fraction ?? getScrubberFraction(stops, offset);
  const targetOffset = drag ? getScrubberOffset(stops, drag.fraction) : offset;
  const stopIndex = findStopIndex(stops, 'offset', targetOffset + 1);
  const month = stops[stopIndex]?.month;
  const isVisible = drag !== null || (offset !== idleOffset && offset > 0);

  const gesture = Gesture.Pan()
    .withTestId('date-scrubber')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => setDrag({ startFraction: fraction, fraction }))
    .onUpdate(({ translationY }) => {
      const startFraction = drag?.startFraction ?? fraction;
      const nextFraction = clamp(startFraction + translationY / trackLength, 0, 1);
      setDrag({ startFraction, fraction: nextFraction });
      requestJump(nextFraction === 0 ? 0 : headerHeight + getScrubberOffset(stops, nextFraction));
    })
    .onFinalize(() => {
      requestJump.flush();
      setDrag(null);
    });

  if (!month) return null;
  const monthText = formatDate(month, 'shortMonth');
  return (
    <View
      style={[
        styles.scrubber,
        { transform: [{ translateY: fraction * trackLength }] },
        !isVisible && styles.hidden,
      ]}
    >
      {isVisible && (
        <View aria-hidden style={[styles.bubble, { backgroundColor: surface }]}>
          <Text variant="label" weight={600}>
            {monthText}
          </Text>
        </View>
      )}
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          role="slider"
          aria-label={t('grid.scrubber')}
          aria-valuetext={monthText}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) => {
            const stop = stops[stopIndex + (nativeEvent.actionName === 'increment' ? -1 : 1)];
            if (stop) scrollToOffset(headerHeight + stop.offset);
          }}
          style={styles.target}
        >
          {isVisible && (
            <View style={[styles.handle, { backgroundColor: surface }]}>
              <Icon name="chevron-expand" size={18} />
            </View>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  scrubber: {
    position: 'absolute',
    top: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // Empty and untouchable, but still there for a screen reader.
  hidden: { pointerEvents: 'none' },
  bubble: {
    paddingHorizontal: SPACE.md,
    paddingVertical: 7,
    borderRadius: RADIUS.full,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  target: { width: MIN_TOUCH_SIZE, height: HANDLE_HEIGHT, alignItems: 'flex-end' },
  handle: {
    flex: 1,
    width: 34,
    paddingLeft: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: HANDLE_HEIGHT / 2,
    borderBottomLeftRadius: HANDLE_HEIGHT / 2,
    boxShadow: FLOATING_SHADOW,
  },
});
