import { XStack } from '@tamagui/stacks';
import { memo, type ReactNode } from 'react';

import { Card, RetryBanner, Skeleton } from '@/components/ui';
import type { GroupCollection, PhotoGroup } from '@/domain/groups/photoGroup';
import { useGroupActions } from '@/hooks/groups/useGroupActions';
import { useGroup } from '@/hooks/groups/useGroups';
import { useAssetNavigation } from '@/hooks/useAssetNavigation';
import { useLocale } from '@/i18n/LocaleProvider';

import { DuplicateMembers } from './DuplicateMembers';
import { GroupFooter } from './GroupFooter';
import { GroupHeader } from './GroupHeader';
import { GROUP_CARD_PADDING } from './MemberStrip';
import { SimilarMembers } from './SimilarMembers';

interface GroupCardProps {
  groupId: string;
  collection: GroupCollection;
}

/** Loads its own group, so that a list holds only ids. */
export const GroupCard = memo(function GroupCard({
  groupId,
  collection,
}: GroupCardProps): ReactNode {
  const { data: group, isError, refetch } = useGroup(groupId);
  if (group) return <LoadedGroupCard group={group} />;
  if (!isError) return <GroupCardSkeleton collection={collection} />;
  return <RetryBanner onRetry={() => void refetch()} />;
});

function LoadedGroupCard({ group }: { group: PhotoGroup }): ReactNode {
  const { t, formatDate, formatBytes } = useLocale();
  const { openViewer } = useAssetNavigation();
  const { choosePick } = useGroupActions();
  const isDuplicate = group.kind === 'duplicate';
  const Members = isDuplicate ? DuplicateMembers : SimilarMembers;
  const subtitle = [
    !isDuplicate && formatDate(group.day, 'shortDate'),
    group.redundantByteCount > 0 &&
      t('similar.freeable', { size: formatBytes(group.redundantByteCount) }),
  ];
  return (
    <Card padding={GROUP_CARD_PADDING} paddingTop="$sm" gap="$sm" overflow="hidden">
      <GroupHeader group={group} subtitle={subtitle.filter(Boolean).join(' · ')} />
      <Members
        group={group}
        onOpen={({ id }) => openViewer({ ids: group.assetIds }, id)}
        onChoosePick={(assetId) => choosePick(group.id, assetId)}
      />
      <GroupFooter group={group} />
    </Card>
  );
}

export function GroupCardSkeleton({ collection }: { collection: GroupCollection }): ReactNode {
  return (
    <Card padding={GROUP_CARD_PADDING} gap="$sm">
      <Skeleton width="50%" height={20} marginVertical={10} />
      {collection === 'duplicate' ? (
        <>
          <Skeleton height={72} />
          <Skeleton height={72} />
        </>
      ) : (
        <>
          <Skeleton aspectRatio={5 / 3} />
          <XStack gap="$sm" marginBottom={22}>
            <Skeleton flex={1} aspectRatio={6 / 5} />
            <Skeleton flex={1} aspectRatio={6 / 5} />
            <Skeleton flex={1} aspectRatio={6 / 5} />
          </XStack>
        </>
      )}
      <Skeleton height={44} borderRadius="$full" />
    </Card>
  );
}
