import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { XStack } from 'tamagui';

import { UncroppedImage } from '@/components/assets/UncroppedImage';
import { Badge, Icon, Text } from '@/components/ui';
import type { AssetRef } from '@/domain/asset';
import type { Point } from '@/domain/geometry';
import {
  getSwipeDecision,
  SWIPE_DISTANCE,
  type ReviewDecision,
} from '@/domain/review/reviewDecision';
import { usePlaceName } from '@/hooks/places/usePlaceName';
import { useCardMotion } from '@/hooks/review/useCardMotion';
import { useAsset } from '@/hooks/useAsset';
import { useAssetLabel } from '@/hooks/useAssetLabel';
import { useAssetNavigation } from '@/hooks/useAssetNavigation';
import { useLocale } from '@/i18n/LocaleProvider';
import { RADIUS } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { DECISION_STYLES, type DecisionStyle } from './decisionStyles';

const STAMP_START_DISTANCE = 24;

interface ReviewCardProps {
  assetId: string;
  depth: number;
  decision: ReviewDecision | null;
  onSwipe(decision: ReviewDecision): void;
}

export function ReviewCard({ assetId, ...motionOptions }: ReviewCardProps): ReactNode {
  const { background } = useColors();
  const { openViewer } = useAssetNavigation();
  const asset = useAsset(assetId);
  const label = useAssetLabel(asset);
  const isTopCard = motionOptions.depth === 0 && motionOptions.decision === null;
  const { gesture, translation, style } = useCardMotion({
    ...motionOptions,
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
        style={[
          styles.card,
          { borderColor: background, pointerEvents: isTopCard ? 'auto' : 'none' },
          style,
        ]}
      >
        <UncroppedImage asset={asset} />
        {asset && <CardDetails asset={asset} />}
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

function CardDetails({ asset }: { asset: AssetRef }): ReactNode {
  const { t, formatDate, formatTime, formatBytes, formatDuration } = useLocale();
  const place = usePlaceName(asset.geoKey);
  return (
    <>
      <XStack gap={6} flexWrap="wrap">
        {asset.isPending && <Badge tone="danger" icon="trash" title={t('grid.pendingMark')} />}
        {asset.isFavorite && <Badge icon="heart" title={t('grid.favorite')} />}
        {asset.mediaType === 'video' && (
          <Badge icon="play" title={formatDuration(asset.duration ?? 0)} />
        )}
      </XStack>
      <XStack gap={6} flexWrap="wrap">
        <Badge
          minHeight={28}
          paddingHorizontal={10}
          title={`${formatDate(asset.day, 'monthDay')} · ${formatTime(asset.createdAt)}`}
        />
        {place && (
          <Badge minHeight={28} paddingHorizontal={10} icon="location" title={place.city} />
        )}
        <Badge minHeight={28} paddingHorizontal={10} title={formatBytes(asset.fileSize)} />
      </XStack>
    </>
  );
}

function DecisionStamp({
  decision,
  icon,
  background,
  foreground,
  translation,
}: DecisionStyle & { translation: SharedValue<Point> }): ReactNode {
  const { t } = useLocale();
  const style = useAnimatedStyle(() => {
    const point = translation.get();
    const isShown = getSwipeDecision(point, STAMP_START_DISTANCE) === decision;
    return { opacity: isShown ? Math.min(1, Math.hypot(point.x, point.y) / SWIPE_DISTANCE) : 0 };
  });
  return (
    <Animated.View aria-hidden style={[styles.stamp, style]}>
      <XStack
        gap="$sm"
        paddingHorizontal="$xl"
        minHeight={52}
        alignItems="center"
        borderRadius="$full"
        backgroundColor={background}
      >
        <Icon name={icon} size={24} color={foreground} />
        <Text variant="subtitle" color={foreground}>
          {t(`review.decisions.${decision}`)}
        </Text>
      </XStack>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    inset: 0,
    padding: 14,
    justifyContent: 'space-between',
    borderRadius: RADIUS.hero,
    borderWidth: 1,
    overflow: 'hidden',
  },
  stamp: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
