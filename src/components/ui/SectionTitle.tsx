import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { Text } from './Text';

export function SectionTitle({ title, action }: { title: string; action?: ReactNode }): ReactNode {
  return (
    <XStack minHeight={32} alignItems="flex-end" justifyContent="space-between" gap="$sm">
      <Text role="heading" variant="heading" weight={700} flexShrink={1}>
        {title}
      </Text>
      {action}
    </XStack>
  );
}
