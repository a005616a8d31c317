import { XStack, type XStackProps } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { ROW_LABEL_MAX_SCALE } from '@/theme/typography';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  overlay: { background: '$overlay', foreground: '$white' },
  danger: { background: '$danger', foreground: '$white' },
  pick: { background: '$pick', foreground: '$white' },
  alternate: { background: '$alternate', foreground: '$white' },
  accent: { background: '$accent', foreground: '$onAccent' },
  neutral: { background: '$fill', foreground: '$textSecondary' },
} as const;

interface BadgeProps extends XStackProps {
  title: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
}

export function Badge({ title, tone = 'overlay', icon, ...props }: BadgeProps): ReactNode {
  const { background, foreground } = TONES[tone];
  return (
    <XStack
      alignSelf="flex-start"
      alignItems="center"
      gap="$xs"
      minHeight={22}
      paddingHorizontal="$sm"
      borderRadius="$full"
      backgroundColor={background}
      {...props}
    >
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text
        variant="caption"
        weight={600}
        color={foreground}
        numberOfLines={1}
        flexShrink={1}
        maxFontSizeMultiplier={ROW_LABEL_MAX_SCALE}
      >
        {title}
      </Text>
    </XStack>
  );
}
