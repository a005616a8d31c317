import * as Haptics from 'expo-haptics';
import type { ReactNode } from 'react';
import { View, XStack, YStack } from 'tamagui';

import { Icon, ProgressBar, Text, Touchable, type IconName } from '@/components/ui';
import type { ReviewDecision } from '@/domain/review/reviewDecision';
import type { ReviewSession } from '@/hooks/review/useReviewSession';
import { useAsset } from '@/hooks/useAsset';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useLocale } from '@/i18n/LocaleProvider';
import type { ColorToken } from '@/theme/colors';

import { DECISION_STYLES } from './decisionStyles';
import { ReviewCard } from './ReviewCard';

/** The cards behind the top one are mounted, which preloads their photos. */
const VISIBLE_CARD_COUNT = 3;

export function ReviewDeck({ session }: { session: ReviewSession }): ReactNode {
  const { t } = useLocale();
  const { remainingIds, entries, decide, undo } = session;
  const topAsset = useAsset(remainingIds[0]);
  const lastEntry = entries.at(-1);
  const cards = [
    ...(lastEntry ? [{ assetId: lastEntry.asset.id, depth: 0, decision: lastEntry.decision }] : []),
    ...remainingIds
      .slice(0, VISIBLE_CARD_COUNT)
      .map((assetId, depth) => ({ assetId, depth, decision: null })),
  ];

  function decideTopCard(decision: ReviewDecision): void {
    if (!topAsset) return;
    void Haptics.selectionAsync();
    decide({ asset: topAsset, decision });
  }

  return (
    <YStack
      flex={1}
      paddingHorizontal="$lg"
      paddingTop="$xs"
      paddingBottom={useBottomClearance()}
      gap="$md"
      overflow="hidden"
    >
      <ProgressBar
        value={entries.length / (entries.length + remainingIds.length)}
        label={t('review.progress')}
        height={4}
      />
      <View flex={1} marginBottom="$xl" zIndex={1}>
        {cards.reverse().map((card) => (
          <ReviewCard key={card.assetId} {...card} onSwipe={decideTopCard} />
        ))}
      </View>
      <XStack>
        <DeckButton
          title={t('common.undo')}
          icon="arrow-undo"
          background="$fill"
          foreground="$text"
          isDisabled={!lastEntry}
          onPress={undo}
        />
        {DECISION_STYLES.map(({ decision, ...style }) => (
          <DeckButton
            key={decision}
            {...style}
            title={t(`review.decisions.${decision}`)}
            isDisabled={!topAsset}
            onPress={() => decideTopCard(decision)}
          />
        ))}
      </XStack>
    </YStack>
  );
}

interface DeckButtonProps {
  title: string;
  icon: IconName;
  background: ColorToken;
  foreground: ColorToken;
  isDisabled?: boolean;
  onPress(): void;
}

function DeckButton({ title, icon, background, foreground, ...props }: DeckButtonProps): ReactNode {
  return (
    <Touchable flex={1} flexBasis={0} alignItems="center" gap={6} {...props}>
      <View
        width={58}
        height={58}
        alignItems="center"
        justifyContent="center"
        borderRadius="$full"
        backgroundColor={background}
      >
        <Icon name={icon} size={26} color={foreground} />
      </View>
      <Text variant="caption" weight={500} color="$textSecondary" numberOfLines={1}>
        {title}
      </Text>
    </Touchable>
  );
}
