import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AssetThumbnail } from '@/components/assets/AssetThumbnail';
import { VerdictBadge } from '@/components/groups/VerdictBadge';
import { Skeleton } from '@/components/ui';
import type { AssetRef } from '@/domain/asset';
import type { GroupMember } from '@/domain/groups/photoGroup';
import { RADIUS } from '@/theme/metrics';

import { VerdictCaption } from './VerdictCaption';

const ASPECT_RATIO = 6 / 5;
const CAPTION_HEIGHT = 46;

interface VerdictTileProps {
  member: GroupMember;
  onOpenAsset(asset: AssetRef): void;
  onOpenVerdict(): void;
}

/** The pending mark replaces the verdict's badge, since a narrow tile cannot fit both. */
export function VerdictTile({ member, onOpenAsset, onOpenVerdict }: VerdictTileProps): ReactNode {
  return (
    <>
      <AssetThumbnail asset={member.asset} onPress={onOpenAsset} style={styles.picture}>
        {!member.asset.isPending && (
          // Wider than the tile, so that the longest badge fits on a 320 pt screen.
          <View position="absolute" top={-2} left={-2} right={-4}>
            <VerdictBadge verdict={member.verdict} />
          </View>
        )}
      </AssetThumbnail>
      <VerdictCaption member={member} isCompact onPress={onOpenVerdict} />
    </>
  );
}

export function VerdictTileSkeleton(): ReactNode {
  return <Skeleton aspectRatio={ASPECT_RATIO} marginBottom={CAPTION_HEIGHT} />;
}

const styles = StyleSheet.create({
  picture: { aspectRatio: ASPECT_RATIO, borderRadius: RADIUS.md },
});
