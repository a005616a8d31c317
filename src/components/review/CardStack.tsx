import { View } from '@tamagui/core';
import { useState, type ReactNode } from 'react';

import type { AssetRef } from '@/domain/asset';
import type { Size } from '@/domain/geometry';
import { getCardSize } from '@/domain/review/cardLayout';
import type { ReviewDecision } from '@/domain/review/reviewDecision';
import type { ReviewSession } from '@/hooks/review/useReviewSession';

import { ReviewCard } from './ReviewCard';

/** The cards behind the top one are mounted, which preloads their photos. */
const VISIBLE_CARD_COUNT = 3;

interface CardStackProps {
  session: ReviewSession;
  topAsset: AssetRef | undefined;
  onSwipe(decision: ReviewDecision): void;
}

/** The next cards, and the one last decided, which stays off the screen until an undo. */
export function CardStack({ session, topAsset, onSwipe }: CardStackProps): ReactNode {
  const [bounds, setBounds] = useState<Size>({ width: 1, height: 1 });
  const lastEntry = session.undoableEntry;
  const cards = [
    ...(lastEntry ? [{ assetId: lastEntry.asset.id, depth: 0, decision: lastEntry.decision }] : []),
    ...session.remainingIds
      .slice(0, VISIBLE_CARD_COUNT)
      .map((assetId, depth) => ({ assetId, depth, decision: null })),
  ];
  return (
    <View
      flex={1}
      marginVertical="$xs"
      zIndex={1}
      onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}
    >
      {cards.reverse().map((card) => (
        <ReviewCard
          key={card.assetId}
          {...card}
          bounds={bounds}
          topCardSize={getCardSize(topAsset, bounds)}
          onSwipe={onSwipe}
        />
      ))}
    </View>
  );
}
