import { View } from '@tamagui/core';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';

import type { GroupMember } from '@/domain/groups/photoGroup';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { SCREEN_GUTTER, SPACE } from '@/theme/metrics';

export const GROUP_CARD_PADDING = SPACE.md;

const CARD_BORDER_WIDTH = 1;
const TILE_GAP = SPACE.sm;
const PEEK_FRACTION = 0.2;
/** In a narrower card, a tile's badge would overlap its button. */
const MIN_WIDTH_FOR_THREE_TILES = 300;

interface MemberStripProps {
  members: readonly GroupMember[];
  renderMember(member: GroupMember): ReactElement;
}

/** A windowed row of tiles in a group card. With more than fit, part of the next one shows. */
export function MemberStrip({ members, renderMember }: MemberStripProps): ReactNode {
  const contentWidth =
    useWindowDimensions().width - 2 * (SCREEN_GUTTER + CARD_BORDER_WIDTH + GROUP_CARD_PADDING);
  const maxCount = useHasLargeText() || contentWidth < MIN_WIDTH_FOR_THREE_TILES ? 2 : 3;
  const visibleCount =
    members.length > maxCount ? maxCount + PEEK_FRACTION : Math.max(2, members.length);
  const tileWidth = (contentWidth + TILE_GAP) / visibleCount - TILE_GAP;
  return (
    <FlatList
      horizontal
      data={members}
      keyExtractor={({ assetId }) => assetId}
      renderItem={({ item }) => <View width={tileWidth}>{renderMember(item)}</View>}
      initialNumToRender={4}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -GROUP_CARD_PADDING }}
      contentContainerStyle={{ gap: TILE_GAP, paddingHorizontal: GROUP_CARD_PADDING }}
    />
  );
}
