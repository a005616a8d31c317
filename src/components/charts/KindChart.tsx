import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View as NativeView } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle } from 'react-native-svg';

import { Card, Text, Touchable } from '@/components/ui';
import { sumTotals } from '@/domain/asset';
import { getKindShares, type KindTotals, type Measure } from '@/domain/totalsBreakdown';
import { useChartFormat } from '@/hooks/charts/useChartFormat';
import { useOpenSegment } from '@/hooks/charts/useOpenSegment';
import { useLocale } from '@/i18n/LocaleProvider';
import { useColors } from '@/theme/useColors';

const RING_SIZE = 136;
const CENTER = RING_SIZE / 2;
const STROKE_WIDTH = 21;
const RING_RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const SEGMENT_GAP = 2;
/** Below this window width, per unit of font scale, the legend goes beneath the ring. */
const MIN_WIDTH_FOR_SIDE_LEGEND = 370;

interface KindChartProps {
  kinds: readonly KindTotals[];
  measure: Measure;
}

/** A ring of the library's kinds, with a legend. A segment or its legend row opens its assets. */
export function KindChart({ kinds, measure }: KindChartProps): ReactNode {
  const { t } = useLocale();
  const { fill } = useColors();
  const { width, fontScale } = useWindowDimensions();
  const { kindColors, formatValue } = useChartFormat(measure);
  const openSegment = useOpenSegment(measure);
  const shares = getKindShares(kinds, measure);
  const libraryTotals = sumTotals(kinds);
  const [total, byteUnit] = formatValue(libraryTotals).split(/\s/);
  const unit =
    measure === 'byteCount' ? byteUnit : t('cleanup.itemUnit', { count: libraryTotals.assetCount });
  const hasSideLegend = width >= MIN_WIDTH_FOR_SIDE_LEGEND * Math.min(fontScale, 1.5);
  const ring = { cx: CENTER, cy: CENTER, r: RING_RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

  const tapGesture = Gesture.Tap()
    .withTestId('kind-ring')
    .runOnJS(true)
    .onStart(({ x, y }) => {
      if (Math.hypot(x - CENTER, y - CENTER) < RING_RADIUS - STROKE_WIDTH) return;
      const clockwiseFraction = (Math.atan2(x - CENTER, CENTER - y) / (2 * Math.PI) + 1) % 1;
      const share = shares.find(({ end }) => clockwiseFraction < end);
      if (share) openSegment({ kind: share.kind });
    });

  return (
    <Card
      flexDirection={hasSideLegend ? 'row' : 'column'}
      alignItems="center"
      gap={hasSideLegend ? '$lg' : '$sm'}
      paddingTop={hasSideLegend ? '$xs' : '$lg'}
      paddingBottom="$xs"
    >
      <GestureDetector gesture={tapGesture} touchAction="pan-y">
        <NativeView collapsable={false} style={styles.ring}>
          <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
            {shares.length === 0 && <Circle {...ring} stroke={fill} />}
            {shares.map(({ kind, start, end }) => (
              <Circle
                key={kind}
                {...ring}
                stroke={kindColors[kind]}
                strokeDasharray={[
                  Math.max(
                    1,
                    (end - start) * CIRCUMFERENCE - (shares.length > 1 ? SEGMENT_GAP : 0),
                  ),
                  CIRCUMFERENCE,
                ]}
                transform={`rotate(${start * 360 - 90} ${CENTER} ${CENTER})`}
              />
            ))}
          </Svg>
          <Text
            variant={(total?.length ?? 0) > 6 ? 'heading' : 'title'}
            weight={700}
            allowFontScaling={false}
          >
            {total}
          </Text>
          <Text variant="caption" color="$textHint" allowFontScaling={false}>
            {unit}
          </Text>
        </NativeView>
      </GestureDetector>
      <YStack {...(hasSideLegend ? { flex: 1 } : { alignSelf: 'stretch' })}>
        {kinds.map((totals) => (
          <Touchable
            key={totals.kind}
            label={`${t(`common.kinds.${totals.kind}`)}, ${formatValue(totals)}`}
            onPress={() => openSegment({ kind: totals.kind })}
            minHeight="$touch"
            flexDirection="row"
            alignItems="center"
            gap="$sm"
          >
            <View
              width={9}
              height={9}
              borderRadius={3}
              style={{ backgroundColor: kindColors[totals.kind] }}
            />
            <Text variant="label" numberOfLines={1} flex={1}>
              {t(`common.kinds.${totals.kind}`)}
            </Text>
            <Text variant="label" weight={700}>
              {formatValue(totals)}
            </Text>
          </Touchable>
        ))}
      </YStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
});
