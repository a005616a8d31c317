import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { HEADER_HEIGHT } from '@/theme/metrics';

import { Logo } from './Logo';
import { Text } from './Text';

export function TabHeader({ title, actions }: { title: string; actions?: ReactNode }): ReactNode {
  return (
    <XStack
      height={HEADER_HEIGHT}
      paddingLeft="$lg"
      paddingRight="$sm"
      gap="$sm"
      alignItems="center"
    >
      <Logo />
      <Text role="heading" variant="subtitle" weight={300} numberOfLines={1} flex={1}>
        {title}
      </Text>
      <XStack alignItems="center">{actions}</XStack>
    </XStack>
  );
}
