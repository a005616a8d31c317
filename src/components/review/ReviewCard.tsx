import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon, Text } from '@/components/ui';
import { getFitScale, type Point, type Size } from '@/domain/geometry';
import { getCardSize } from '@/domain/review/cardLayout';
import {
  getSwipeDecision,
  SWIPE_DISTANCE,
  type ReviewDecision,
} from '@/domain/review/reviewDecision';
import { useCardMotion } from '@/hooks/review/useCardMotion';
import { useAsset } from '@/hooks/useAsset';
import { useAssetLabel } from '@/hooks/useAssetLabel';
import { useAssetNavigation } from '@/hooks/useAssetNavigation';
import { useLocale } from '@/i18n/LocaleProvider';

import { CardFace } from './CardFace';
import { DECISION_STYLES, type DecisionStyle } from './decisionStyles';

const STAMP_START_DISTANCE = 24;
/** The stamp moves this far against a swipe, which keeps it on the screen. */
const MAX_STAMP_OFFSET = 60;

interface ReviewCardProps {
  assetId: string;
  depth: number;
  decision: ReviewDecision | null;
  /** The area of the stack, all of which takes the top card's gestures. */
  bounds: Size;
  topCardSize: Size;
  onSwipe(decision: ReviewDecision): void;
}

export function ReviewCard(props: ReviewCardProps): ReactNode {
  const { assetId, depth, decision, bounds, topCardSize, onSwipe } = props;
  const { openViewer } = useAssetNavigation();
  const asset = useAsset(assetId);
  const label = useAssetLabel(asset);
  const size = getCardSize(asset, bounds);
  const isTopCard = depth === 0 && decision === null;
  const { gesture, translation, style } = useCardMotion({
    depth,
    decision,
    onSwipe,
    // A card of another shape would otherwise show around the top one.
    scale: depth === 0 ? 1 : getFitScale(size, topCardSize),
    isEnabled: isTopCard && asset !== undefined,
  });
  const openDetail = (): void => openViewer({ ids: [assetId] }, assetId);
  const tapGesture = Gesture.Tap()
    .enabled(isTopCard)
    .maxDistance(10)
    .runOnJS(true)
    .onStart(openDetail);

  return (
    <GestureDetector gesture={Gesture.Race(gesture, tapGesture)}>
      <Animated.View
        testID={`review-card-${assetId}`}
        accessible={isTopCard}
        aria-hidden={!isTopCard}
        role="button"
        aria-label={label}
        onAccessibilityTap={openDetail}
        style={[styles.layer, { pointerEvents: isTopCard ? 'auto' : 'none' }, style]}
      >
        <CardFace asset={asset} size={size} />
        {DECISION_STYLES.map((decisionStyle) => (
          <DecisionStamp
            key={decisionStyle.decision}
            {...decisionStyle}
            translation={translation}
          />
        ))}
      </Animated.View>
    </GestureDetector>
  );
}

function DecisionStamp({
  decision,
  icon,
  background,
  foreground,
  stampTextColor,
  translation,
}: DecisionStyle & { translation: SharedValue<Point> }): ReactNode {
  const { t } = useLocale();
  const style = useAnimatedStyle(() => {
    const point = translation.get();
    const isShown = getSwipeDecision(point, STAMP_START_DISTANCE) === decision;
    return {
      opacity: isShown ? Math.min(1, Math.hypot(point.x, point.y) / SWIPE_DISTANCE) : 0,
      transform: [{ translateX: clamp(-point.x, -MAX_STAMP_OFFSET, MAX_STAMP_OFFSET) }],
    };
  });
  return (
    <Animated.View aria-hidden style={[styles.layer, styles.stamp, style]}>
      <XStack
        gap="$sm"
        paddingHorizontal="$xl"
        minHeight={52}
        alignItems="center"
        borderRadius="$full"
        backgroundColor={background}
      >
        <Icon name={icon} size={24} color={foreground} />
        <Text variant="subtitle" color={stampTextColor}>
          {t(`review.decisions.${decision}`)}
        </Text>
      </XStack>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  stamp: { pointerEvents: 'none' },
});
