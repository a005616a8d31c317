import { XStack, YStack } from '@tamagui/stacks';
import { useRouter, type Href } from 'expo-router';
import type { ReactNode } from 'react';

import { AssetImage } from '@/components/assets/AssetImage';
import { CARD_STYLE, Icon, Skeleton, Text, Touchable, type IconName } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';

interface ToolCardProps {
  href: Href;
  icon: IconName;
  title: string;
  /** Undefined while it loads. */
  detail: string | undefined;
  /** The picture above the title. */
  children: ReactNode;
}

export function ToolCard({ href, icon, title, detail, children }: ToolCardProps): ReactNode {
  const router = useRouter();
  return (
    <Touchable
      {...CARD_STYLE}
      onPress={() => router.navigate(href)}
      flexGrow={1}
      flexBasis={useHasLargeText() ? '100%' : '40%'}
      padding={10}
      gap="$sm"
    >
      <XStack height={66} gap={2} borderRadius="$sm" overflow="hidden">
        {children}
      </XStack>
      <YStack paddingHorizontal={2} gap={1}>
        <XStack alignItems="center" gap={6}>
          <Icon name={icon} size={17} color="$accentText" />
          <Text weight={600} flex={1}>
            {title}
          </Text>
        </XStack>
        {detail === undefined ? (
          <Skeleton width="70%" height={12} marginVertical={3} />
        ) : (
          <Text variant="label" color="$textHint">
            {detail}
          </Text>
        )}
      </YStack>
    </Touchable>
  );
}

/** Up to two photos side by side, or the tool's icon when it has none to show. */
export function ToolCovers({
  assetIds = [],
  icon,
}: {
  assetIds?: readonly string[];
  icon: IconName;
}): ReactNode {
  if (assetIds.length === 0) {
    return (
      <YStack flex={1} alignItems="center" justifyContent="center" backgroundColor="$accentTint">
        <Icon name={icon} size={28} color="$accentText" />
      </YStack>
    );
  }
  return assetIds.map((id) => <AssetImage key={id} assetId={id} style={{ flex: 1 }} />);
}
