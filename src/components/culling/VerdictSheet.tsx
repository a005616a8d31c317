import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AssetImage } from '@/components/assets/AssetImage';
import { ReasonLabel } from '@/components/groups/ReasonLabel';
import { VerdictBadge } from '@/components/groups/VerdictBadge';
import { Badge, Button, Sheet, Text } from '@/components/ui';
import type { GroupMember, PhotoGroup } from '@/domain/groups/photoGroup';
import { useGroupActions } from '@/hooks/groups/useGroupActions';
import { useGroup } from '@/hooks/groups/useGroups';
import { useLocale } from '@/i18n/LocaleProvider';
import { RADIUS } from '@/theme/metrics';

import { ScorePartRows } from './ScorePartBars';

export interface MemberKey {
  groupId: string;
  assetId: string;
}

interface VerdictSheetProps {
  memberKey: MemberKey;
  isOpen: boolean;
  onClose(): void;
}

export function VerdictSheet({ memberKey, isOpen, onClose }: VerdictSheetProps): ReactNode {
  const { t } = useLocale();
  const { data: group } = useGroup(memberKey.groupId);
  const member = group?.members.find(({ assetId }) => assetId === memberKey.assetId);
  if (!group || !member) return null;
  const { asset, verdict, score, parts, reasons } = member;
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('culling.verdictTitle')}
      footer={<VerdictActions group={group} member={member} onClose={onClose} />}
    >
      <XStack paddingTop="$xs" gap="$lg" alignItems="center">
        <View>
          <AssetImage assetId={asset.id} version={asset.modifiedAt} style={styles.picture} />
          <VerdictBadge verdict={verdict} />
        </View>
        <YStack flex={1} gap="$xs">
          {score !== null && (
            <XStack alignItems="baseline" columnGap="$sm" flexWrap="wrap">
              <Text variant="display">{score}</Text>
              <Text variant="label" color="$textHint">
                {t('culling.scoreOutOf')}
              </Text>
            </XStack>
          )}
          <ReasonLabel reasons={reasons} />
          {asset.isPending && (
            <Badge tone="neutral" icon="trash" title={t('culling.pendingMark')} />
          )}
        </YStack>
      </XStack>
      {parts && <ScorePartRows parts={parts} />}
      {asset.isFavorite && (
        <Text variant="label" color="$textHint">
          {t('culling.favoriteHint')}
        </Text>
      )}
    </Sheet>
  );
}

interface VerdictActionsProps {
  group: PhotoGroup;
  member: GroupMember;
  onClose(): void;
}

function VerdictActions({ group, member, onClose }: VerdictActionsProps): ReactNode {
  const { t } = useLocale();
  const { choosePick, overrideVerdict } = useGroupActions();
  const { assetId, asset, verdict, score, override, reasons } = member;
  const isKeepOffered = verdict === 'delete' || asset.isPending;
  const actions = [
    {
      isOffered: isKeepOffered,
      title: t('culling.keepPhoto'),
      applyAction: () => overrideVerdict(group.id, assetId, 'keep'),
    },
    {
      isOffered: assetId !== group.bestId,
      title: t('culling.makePick'),
      applyAction: () => choosePick(group.id, assetId),
    },
    {
      isOffered: !isKeepOffered && !asset.isFavorite && score !== null,
      title: t('culling.suggestDeleting'),
      applyAction: () => overrideVerdict(group.id, assetId, 'delete'),
    },
    {
      isOffered: override !== null || reasons.includes('userPick'),
      title: t('culling.clearOverride'),
      applyAction: () => overrideVerdict(group.id, assetId, null),
    },
  ];
  return (
    <YStack gap="$sm">
      {actions
        .filter(({ isOffered }) => isOffered)
        .map(({ title, applyAction }, index) => (
          <Button
            key={title}
            variant={index === 0 && isKeepOffered ? 'primary' : 'secondary'}
            size="small"
            title={title}
            onPress={() => {
              onClose();
              applyAction();
            }}
          />
        ))}
    </YStack>
  );
}

const styles = StyleSheet.create({ picture: { width: 120, height: 100, borderRadius: RADIUS.md } });
