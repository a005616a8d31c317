import type { ReactNode } from 'react';
import { XStack, YStack, type XStackProps } from 'tamagui';

import { Button } from './Button';
import { CARD_STYLE } from './Card';
import { Icon, type IconName } from './Icon';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface BannerProps extends XStackProps {
  icon: IconName;
  message: string;
  /** 0–1; adds a bar beneath the message. */
  progress?: number;
  action?: { title: string; onPress(): void };
}

export function Banner({ icon, message, progress, action, ...props }: BannerProps): ReactNode {
  return (
    <XStack
      {...CARD_STYLE}
      minHeight={48}
      paddingLeft="$md"
      paddingRight={action ? '$xs' : '$md'}
      gap="$md"
      alignItems="center"
      {...props}
    >
      <Icon name={icon} size={20} color="$accentText" />
      <YStack flex={1} paddingVertical="$sm" gap={6}>
        <Text variant="label" color="$textSecondary">
          {message}
        </Text>
        {progress !== undefined && <ProgressBar value={progress} label={message} height={4} />}
      </YStack>
      {action && (
        <Button variant="link" size="small" title={action.title} onPress={action.onPress} />
      )}
    </XStack>
  );
}
