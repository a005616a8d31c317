import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import * as Haptics from 'expo-haptics';
import type { ReactNode } from 'react';

import { Icon, ProgressBar, Text, Touchable, type IconName } from '@/components/ui';
import type { AssetRef } from '@/domain/asset';
import type { ReviewDecision } from '@/domain/review/reviewDecision';
import { usePlaceName } from '@/hooks/places/usePlaceName';
import type { ReviewSession } from '@/hooks/review/useReviewSession';
import { useAsset } from '@/hooks/useAsset';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useLocale } from '@/i18n/LocaleProvider';
import type { ColorToken } from '@/theme/colors';
import { ROW_LABEL_MAX_SCALE } from '@/theme/typography';

import { CardStack } from './CardStack';
import { DECISION_STYLES } from './decisionStyles';

export function ReviewDeck({ session }: { session: ReviewSession }): ReactNode {
  const { t } = useLocale();
  const { remainingIds, progress, undoableEntry, applyDecision, undoDecision } = session;
  const topAsset = useAsset(remainingIds[0]);

  function decideTopCard(decision: ReviewDecision): void {
    if (!topAsset) return;
    void Haptics.selectionAsync();
    applyDecision({ asset: topAsset, decision });
  }

  return (
    <YStack
      flex={1}
      paddingHorizontal="$lg"
      paddingTop="$xs"
      paddingBottom={useBottomClearance()}
      gap="$md"
    >
      <ProgressBar value={progress} label={t('review.progress')} height={4} />
      <CardStack session={session} topAsset={topAsset} onSwipe={decideTopCard} />
      <Caption asset={topAsset} />
      <XStack>
        <DeckButton
          title={t('common.undo')}
          icon="arrow-undo"
          background="$fill"
          foreground="$text"
          isDisabled={!undoableEntry}
          onPress={undoDecision}
        />
        {DECISION_STYLES.map(({ decision, icon, swipeIcon, background, foreground }) => (
          <DeckButton
            key={decision}
            icon={icon}
            swipeIcon={swipeIcon}
            background={background}
            foreground={foreground}
            title={t(`review.decisions.${decision}`)}
            isDisabled={!topAsset}
            onPress={() => decideTopCard(decision)}
          />
        ))}
      </XStack>
    </YStack>
  );
}

function Caption({ asset }: { asset: AssetRef | undefined }): ReactNode {
  const { formatDate, formatTime, formatBytes } = useLocale();
  const place = usePlaceName(asset?.geoKey ?? null);
  const parts = asset && [
    formatDate(asset.day, 'monthDay'),
    formatTime(asset.createdAt),
    place?.city,
    formatBytes(asset.fileSize),
  ];
  return (
    <Text
      variant="label"
      color="$textSecondary"
      textAlign="center"
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {/* The space keeps the line's height while the asset loads. */}
      {parts?.filter(Boolean).join(' · ') ?? '\u00A0'}
    </Text>
  );
}

interface DeckButtonProps {
  title: string;
  icon: IconName;
  /** The direction of the swipe that has the same effect. */
  swipeIcon?: IconName;
  background: ColorToken;
  foreground: ColorToken;
  isDisabled?: boolean;
  onPress(): void;
}

function DeckButton({
  title,
  icon,
  swipeIcon,
  background,
  foreground,
  ...props
}: DeckButtonProps): ReactNode {
  return (
    <Touchable label={title} flex={1} flexBasis={0} alignItems="center" gap={6} {...props}>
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
      <XStack alignItems="center" gap={2}>
        {swipeIcon && <Icon name={swipeIcon} size={12} color="$textHint" />}
        <Text
          variant="caption"
          weight={500}
          color="$textSecondary"
          numberOfLines={1}
          flexShrink={1}
          maxFontSizeMultiplier={ROW_LABEL_MAX_SCALE}
        >
          {title}
        </Text>
      </XStack>
    </Touchable>
  );
}
