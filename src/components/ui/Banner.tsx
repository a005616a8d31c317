import { XStack, YStack, type XStackProps } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { SPACE } from '@/theme/metrics';

import { Button } from './Button';
import { CARD_STYLE } from './Card';
import { Icon, type IconName } from './Icon';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface BannerAction {
  title: string;
  onPress(): void;
}

interface BannerProps extends XStackProps {
  icon: IconName;
  message: string;
  /** 0–1; adds a bar beneath the message. */
  progress?: number;
  action?: BannerAction;
  /** Moves both actions beneath the message. */
  secondaryAction?: BannerAction;
}

export function Banner({
  icon,
  message,
  progress,
  action,
  secondaryAction,
  ...props
}: BannerProps): ReactNode {
  const areActionsStacked = useHasLargeText() || secondaryAction !== undefined;
  const actionButton = action && <Button variant="link" size="small" {...action} />;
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
        {action && areActionsStacked && (
          <XStack marginVertical={-SPACE.sm} gap="$sm" justifyContent="flex-end" flexWrap="wrap">
            {secondaryAction && <Button variant="link" size="small" {...secondaryAction} />}
            {actionButton}
          </XStack>
        )}
      </YStack>
      {!areActionsStacked && actionButton}
    </XStack>
  );
}
