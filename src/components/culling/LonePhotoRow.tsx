import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { range as getIndexes } from 'es-toolkit/math/range';
import { memo, type ReactNode } from 'react';

import { Button } from '@/components/ui';
import { LONE_PHOTOS_PER_ROW } from '@/domain/culling/resultRows';
import type { DayRange } from '@/domain/day';
import { useGroup } from '@/hooks/groups/useGroups';
import { useAssetNavigation } from '@/hooks/useAssetNavigation';
import { useLocale } from '@/i18n/LocaleProvider';

import type { MemberKey } from './VerdictSheet';
import { VerdictTile, VerdictTileSkeleton } from './VerdictTile';

interface LonePhotoProps {
  /** The days that the viewer can page through. */
  range: DayRange;
  onOpenVerdict(memberKey: MemberKey): void;
}

export function LonePhotoRow({
  groupIds,
  ...props
}: LonePhotoProps & { groupIds: string[] }): ReactNode {
  return (
    <XStack gap="$sm">
      {getIndexes(LONE_PHOTOS_PER_ROW).map((index) => (
        <View key={index} flex={1}>
          {groupIds[index] !== undefined && <LonePhoto groupId={groupIds[index]} {...props} />}
        </View>
      ))}
    </XStack>
  );
}

const LonePhoto = memo(function LonePhoto({
  groupId,
  range,
  onOpenVerdict,
}: LonePhotoProps & { groupId: string }): ReactNode {
  const { t } = useLocale();
  const { openViewer } = useAssetNavigation();
  const { data: group, isError, refetch } = useGroup(groupId);
  if (isError) {
    return (
      <Button
        variant="link"
        size="small"
        title={t('common.retry')}
        onPress={() => void refetch()}
      />
    );
  }
  if (!group) return <VerdictTileSkeleton />;
  return (
    <VerdictTile
      member={group.best}
      onOpenAsset={({ id }) => openViewer(range, id)}
      onOpenVerdict={() => onOpenVerdict({ groupId, assetId: group.bestId })}
    />
  );
});
