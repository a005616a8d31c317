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
  return (
    <YStack {...CARD_STYLE} {...props}>
      <XStack minHeight={46} paddingHorizontal="$md" gap="$md" alignItems="center">
        <Icon name={icon} size={20} color="$accentText" />
        <YStack flex={1} paddingVertical="$sm" gap={6}>
          <Text variant="label" color="$textSecondary">
            {message}
          </Text>
          {progress !== undefined && <ProgressBar value={progress} label={message} height={4} />}
        </YStack>
        {action && !areActionsStacked && <ActionButton {...action} />}
      </XStack>
      {action && areActionsStacked && (
        <XStack
          marginTop={-SPACE.md}
          paddingHorizontal="$md"
          columnGap="$xxl"
          justifyContent="flex-end"
          flexWrap="wrap"
        >
          {secondaryAction && <ActionButton {...secondaryAction} />}
          <ActionButton {...action} />
        </XStack>
      )}
    </YStack>
  );
}

/** The margin cancels the button's padding, which aligns its title with the banner's content. */
function ActionButton(action: BannerAction): ReactNode {
  return <Button variant="link" size="small" marginHorizontal={-SPACE.sm} {...action} />;
}
