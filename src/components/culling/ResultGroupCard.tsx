import { YStack } from '@tamagui/stacks';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AssetThumbnail } from '@/components/assets/AssetThumbnail';
import { GroupCardSkeleton } from '@/components/groups/GroupCard';
import { GroupHeader } from '@/components/groups/GroupHeader';
import { GROUP_CARD_PADDING, MemberStrip } from '@/components/groups/MemberStrip';
import { VerdictBadge } from '@/components/groups/VerdictBadge';
import { Card, RetryBanner } from '@/components/ui';
import type { AssetRef } from '@/domain/asset';
import { useGroup } from '@/hooks/groups/useGroups';
import { useAssetNavigation } from '@/hooks/useAssetNavigation';
import { useLocale } from '@/i18n/LocaleProvider';
import { RADIUS } from '@/theme/metrics';

import { ScorePartBars } from './ScorePartBars';
import { VerdictCaption } from './VerdictCaption';
import type { MemberKey } from './VerdictSheet';
import { VerdictTile } from './VerdictTile';

interface ResultGroupCardProps {
  groupId: string;
  showsDay: boolean;
  onOpenVerdict(memberKey: MemberKey): void;
}

export const ResultGroupCard = memo(function ResultGroupCard({
  groupId,
  showsDay,
  onOpenVerdict,
}: ResultGroupCardProps): ReactNode {
  const { formatRelativeDay } = useLocale();
  const { openViewer } = useAssetNavigation();
  const { data: group, isError, refetch } = useGroup(groupId);
  if (isError) {
    return <RetryBanner onRetry={() => void refetch()} />;
  }
  if (!group) return <GroupCardSkeleton collection="similar" />;

  const { best, members } = group;
  const openAsset = ({ id }: AssetRef): void => openViewer({ ids: group.assetIds }, id);
  return (
    <Card paddingHorizontal={GROUP_CARD_PADDING} paddingVertical="$xs" overflow="hidden">
      <YStack paddingBottom="$xs">
        <GroupHeader group={group} subtitle={showsDay ? formatRelativeDay(group.day) : undefined} />
      </YStack>
      <AssetThumbnail asset={best.asset} size="full" onPress={openAsset} style={styles.hero}>
        <VerdictBadge verdict={best.verdict} score={best.score} />
      </AssetThumbnail>
      <YStack paddingBottom="$xs">
        <VerdictCaption
          member={best}
          onPress={() => onOpenVerdict({ groupId, assetId: best.assetId })}
        >
          {best.parts && (
            <YStack paddingTop="$xs">
              <ScorePartBars parts={best.parts} />
            </YStack>
          )}
        </VerdictCaption>
      </YStack>
      <MemberStrip
        members={members.slice(1)}
        renderMember={(member) => (
          <VerdictTile
            member={member}
            onOpenAsset={openAsset}
            onOpenVerdict={() => onOpenVerdict({ groupId, assetId: member.assetId })}
          />
        )}
      />
    </Card>
  );
});

const styles = StyleSheet.create({ hero: { aspectRatio: 5 / 3, borderRadius: RADIUS.md } });
