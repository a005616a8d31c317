import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useLocale } from '@/i18n/LocaleProvider';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { title: string; onPress(): void };
}

/** In points at a font scale of 1. In a shorter window the text and the action need the room. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 500;
const MAX_MESSAGE_WIDTH = 300;
const CARD = { position: 'absolute', width: 84, height: 104, borderRadius: 20 } as const;

/** Fills and centres itself in the space that its parent has left. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  return (
    <YStack
      flexGrow={1}
      paddingHorizontal="$xl"
      paddingVertical="$lg"
      gap="$sm"
      alignItems="center"
      justifyContent="center"
    >
      {height / fontScale >= MIN_HEIGHT_FOR_ILLUSTRATION && <Illustration icon={icon} />}
      <Text role="heading" variant="subtitle" textAlign="center">
        {title}
      </Text>
      <Text
        color="$textHint"
        textAlign="center"
        textBreakStrategy="balanced"
        style={{ maxWidth: MAX_MESSAGE_WIDTH }}
      >
        {message}
      </Text>
      {action && (
        <Button title={action.title} onPress={action.onPress} marginTop="$lg" minWidth={180} />
      )}
    </YStack>
  );
}

function Illustration({ icon }: { icon: IconName }): ReactNode {
  return (
    <View width={170} height={120} marginBottom="$md" alignItems="center" justifyContent="center">
      <View {...CARD} x={-34} y={6} rotate="-12deg" scale={0.88} backgroundColor="$fill" />
      <View {...CARD} x={34} y={6} rotate="12deg" scale={0.88} backgroundColor="$accentTint" />
      <View
        {...CARD}
        alignItems="center"
        justifyContent="center"
        borderWidth={3}
        borderColor="$background"
        backgroundColor="$accent"
      >
        <Icon name={icon} size={38} color="$background" />
      </View>
    </View>
  );
}

/** For a read that failed. */
export function ErrorState({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useLocale();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.loadErrorTitle')}
      message={t('common.loadErrorMessage')}
      action={{ title: t('common.retry'), onPress: onRetry }}
    />
  );
}
