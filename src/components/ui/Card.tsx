import { styled } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';

/** Spread onto a `Touchable` for a card that can be pressed. */
export const CARD_STYLE = {
  backgroundColor: '$surface',
  borderColor: '$fill',
  borderWidth: 1,
  borderRadius: '$card',
} as const;

export const Card = styled(YStack, { ...CARD_STYLE, padding: '$lg' });
