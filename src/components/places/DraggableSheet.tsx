import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { findRestingStop, type SheetStop, type SheetTops } from '@/domain/places/sheetStops';
import { easeOut } from '@/theme/easing';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

interface DraggableSheetProps {
  tops: SheetTops;
  stop: SheetStop;
  onStopChange(stop: SheetStop): void;
  /** The part that can be dragged. */
  header: ReactNode;
  /** As tall as at the `full` stop, so its bottom is off the screen at the others. */
  children: ReactNode;
}

const SETTLE_ANIMATION = { duration: 280, easing: easeOut };
const DRAG_THRESHOLD = 6;

/** A sheet that is always present and leaves the content behind it usable. */
export function DraggableSheet({
  tops,
  stop,
  onStopChange,
  header,
  children,
}: DraggableSheetProps): ReactNode {
  const { surface, fill, textHint } = useColors();
  const restingTop = tops[stop];
  const top = useSharedValue(restingTop);
  useEffect(() => top.set(withTiming(restingTop, SETTLE_ANIMATION)), [top, restingTop]);

  const drag = Gesture.Pan()
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onChange(({ changeY }) => top.set(clamp(top.get() + changeY, tops.full, tops.collapsed)))
    .onEnd(({ velocityY }) => {
      const nextStop = findRestingStop(tops, top.get(), velocityY);
      top.set(withTiming(tops[nextStop], SETTLE_ANIMATION));
      scheduleOnRN(onStopChange, nextStop);
    });
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: top.get() - tops.full }] }));

  return (
    <Animated.View
      style={[
        styles.sheet,
        { top: tops.full, backgroundColor: surface, borderColor: fill },
        position,
      ]}
    >
      <GestureDetector gesture={drag}>
        <View collapsable={false}>
          <View style={[styles.grabber, { backgroundColor: textHint }]} />
          {header}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    // Only the top of the border shows.
    left: -StyleSheet.hairlineWidth,
    right: -StyleSheet.hairlineWidth,
    bottom: 0,
    borderWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    boxShadow: '0 -4px 20px rgba(0,0,0,0.1)',
  },
  grabber: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: SPACE.sm,
    borderRadius: RADIUS.full,
    opacity: 0.35,
  },
});
