import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { LinearGradient } from 'expo-linear-gradient';
import { useRef, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Card, Text, Touchable } from '@/components/ui';
import { getKindShares, type Measure, type YearTotals } from '@/domain/totalsBreakdown';
import { useChartFormat } from '@/hooks/charts/useChartFormat';
import { useOpenSegment } from '@/hooks/charts/useOpenSegment';
import { useLocale } from '@/i18n/LocaleProvider';
import { MIN_TOUCH_SIZE, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

const BAR_WIDTH = 32;
const MAX_BAR_HEIGHT = 120;
const MIN_BAR_HEIGHT = 3;

interface YearChartProps {
  years: readonly YearTotals[];
  measure: Measure;
}

/** One stacked bar per year. It scrolls when there are many, and starts at the newest. */
export function YearChart({ years, measure }: YearChartProps): ReactNode {
  const { t } = useLocale();
  const scrollViewRef = useRef<ScrollView>(null);
  const maxValue = Math.max(1, ...years.map((totals) => totals[measure]));
  return (
    <Card paddingHorizontal={0} paddingBottom={0} overflow="hidden" gap="$lg">
      <XStack paddingHorizontal="$lg" alignItems="baseline" justifyContent="space-between">
        <Text role="heading" weight={600}>
          {t('cleanup.byYear')}
        </Text>
        {years.length > 1 && (
          <Text variant="caption" color="$textHint">
            {years[0]?.year}–{years.at(-1)?.year}
          </Text>
        )}
      </XStack>
      <View position="relative">
        <ScrollView
          ref={scrollViewRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
          contentContainerStyle={styles.bars}
        >
          {years.map((totals) => (
            <YearBar
              key={totals.year}
              totals={totals}
              measure={measure}
              height={Math.max(MIN_BAR_HEIGHT, (totals[measure] / maxValue) * MAX_BAR_HEIGHT)}
            />
          ))}
        </ScrollView>
        <EdgeFade edge="left" />
        <EdgeFade edge="right" />
      </View>
    </Card>
  );
}

/** Covers the padding, so that only a bar that scrolls out of view fades. */
function EdgeFade({ edge }: { edge: 'left' | 'right' }): ReactNode {
  const { surface } = useColors();
  const edgeX = edge === 'left' ? 0 : 1;
  return (
    <LinearGradient
      colors={[surface, `${surface}00`]}
      locations={[0.3, 1]}
      start={{ x: edgeX, y: 0 }}
      end={{ x: 1 - edgeX, y: 0 }}
      style={[styles.fade, { [edge]: 0 }]}
    />
  );
}

interface YearBarProps {
  totals: YearTotals;
  measure: Measure;
  height: number;
}

function YearBar({ totals, measure, height }: YearBarProps): ReactNode {
  const { t } = useLocale();
  const { kindColors, formatValue } = useChartFormat(measure);
  const openSegment = useOpenSegment(measure);
  const { surface } = useColors();
  const { year } = totals;
  const segments = getKindShares(totals.kinds, measure).map(({ kind, start, end }) => ({
    kind,
    top: (1 - end) * height,
    height: (end - start) * height,
  }));
  return (
    <View position="relative">
      <Touchable
        label={`${year}, ${formatValue(totals)}`}
        onPress={() => openSegment({ year })}
        minWidth="$touch"
        alignItems="center"
      >
        <Text variant="caption" weight={600} style={styles.value}>
          {formatValue(totals)}
        </Text>
        <View
          width={BAR_WIDTH}
          height={height}
          borderRadius={5}
          overflow="hidden"
          backgroundColor={segments.length === 0 ? '$fill' : undefined}
        >
          <Svg width={BAR_WIDTH} height={height}>
            {segments.map(({ kind, top, height: segmentHeight }) => (
              <Rect
                key={kind}
                y={top}
                width={BAR_WIDTH}
                height={segmentHeight > 3 ? segmentHeight - 1 : segmentHeight}
                fill={kindColors[kind]}
              />
            ))}
          </Svg>
        </View>
        <View height={MIN_TOUCH_SIZE} paddingTop="$sm" paddingHorizontal={2}>
          <Text variant="caption" color="$textHint">
            {year}
          </Text>
        </View>
      </Touchable>
      {/* A tap on a segment that is too thin to aim at opens the whole year. */}
      <View
        position="absolute"
        left={0}
        right={0}
        bottom={MIN_TOUCH_SIZE}
        height={height}
        pointerEvents="box-none"
      >
        {segments
          .filter((segment) => segment.height >= MIN_TOUCH_SIZE)
          .map(({ kind, ...frame }) => (
            <Pressable
              key={kind}
              role="button"
              aria-label={`${t(`common.kinds.${kind}`)}, ${year}`}
              onPress={() => openSegment({ kind, year })}
              style={({ pressed }) => [
                styles.segment,
                frame,
                pressed && { backgroundColor: surface, opacity: 0.4 },
              ]}
            />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    flexGrow: 1,
    minHeight: MAX_BAR_HEIGHT + MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'space-around',
    paddingHorizontal: SPACE.lg,
  },
  fade: { position: 'absolute', top: 0, bottom: 0, width: SPACE.lg, pointerEvents: 'none' },
  value: { fontSize: 11, marginBottom: SPACE.xs, marginHorizontal: SPACE.xs },
  segment: { position: 'absolute', left: 0, right: 0 },
});
