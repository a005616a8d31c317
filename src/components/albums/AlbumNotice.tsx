import { XStack } from '@tamagui/stacks';
import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button, Card, EmptyState, Icon, Text } from '@/components/ui';

/** In points at a font scale of 1. With less, an illustration pushes the action behind the capsule. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 720;

/** An empty state, drawn as a compact card in a short window. */
export function AlbumNotice(props: ComponentProps<typeof EmptyState>): ReactNode {
  const { icon, title, message, action } = props;
  const { height, fontScale } = useWindowDimensions();
  if (height / fontScale >= MIN_HEIGHT_FOR_ILLUSTRATION) return <EmptyState {...props} />;
  return (
    <Card marginHorizontal="$lg" gap="$sm">
      <XStack gap="$sm" alignItems="center">
        <Icon name={icon} color="$accentText" />
        <Text role="heading" variant="heading" flex={1}>
          {title}
        </Text>
      </XStack>
      <Text variant="label" color="$textHint">
        {message}
      </Text>
      {action && (
        <Button title={action.title} size="small" marginTop="$xs" onPress={action.onPress} />
      )}
    </Card>
  );
}
