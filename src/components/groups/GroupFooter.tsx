import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { Button, Icon, Text, type IconName } from '@/components/ui';
import type { PhotoGroup } from '@/domain/groups/photoGroup';
import { useGroupActions } from '@/hooks/groups/useGroupActions';
import { useSuggestionTotals } from '@/hooks/groups/useGroups';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useLocale } from '@/i18n/LocaleProvider';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

interface GroupStatusProps {
  icon: IconName;
  message: string;
  action?: { title: string; onPress(): void };
}

/** The actions of an open group, or what became of a resolved one. */
export function GroupFooter({ group }: { group: PhotoGroup }): ReactNode {
  const { t } = useLocale();
  const actions = useGroupActions();
  const { id: groupId, members } = group;

  if (members.some(({ score }) => score === null)) {
    return <GroupStatus icon="hourglass-outline" message={t('similar.stillChecking')} />;
  }
  if (!group.isResolved) return <OpenGroupActions group={group} />;

  const pendingIds = members.filter(({ asset }) => asset.isPending).map(({ assetId }) => assetId);
  if (pendingIds.length > 0) {
    return (
      <GroupStatus
        icon="trash-outline"
        message={t('similar.pendingCount', { count: pendingIds.length })}
        action={{
          title: t('similar.restore'),
          onPress: () => actions.restoreSuggestions(pendingIds),
        }}
      />
    );
  }
  if (members.some(({ override }) => override === 'keep')) {
    return (
      <GroupStatus
        icon="checkmark-circle-outline"
        message={t('similar.keepingAll')}
        action={{ title: t('similar.reviewAgain'), onPress: () => actions.clearOverrides(groupId) }}
      />
    );
  }
  return <GroupStatus icon="checkmark-circle-outline" message={t('similar.nothingToRemove')} />;
}

function OpenGroupActions({ group }: { group: PhotoGroup }): ReactNode {
  const { t } = useLocale();
  const actions = useGroupActions();
  const isStacked = useHasLargeText();
  const groupId = group.id;
  const { data: queueable } = useSuggestionTotals({ groupId });
  const withheldMember =
    queueable?.assetCount === 0 && group.members.find(({ isRedundant }) => isRedundant);

  if (withheldMember) {
    return (
      <GroupStatus
        icon="shield-checkmark-outline"
        message={t('similar.lastOfOtherGroup')}
        action={{
          title: t('similar.keep'),
          onPress: () => actions.overrideVerdict(groupId, withheldMember.assetId, 'keep'),
        }}
      />
    );
  }
  return (
    <View flexDirection={isStacked ? 'column-reverse' : 'row'} gap="$xs">
      <Button
        variant="plain"
        size="small"
        paddingHorizontal="$md"
        title={t('similar.keepAll')}
        onPress={() => actions.keepGroup(groupId)}
      />
      <Button
        variant="secondary"
        size="small"
        flex={isStacked ? undefined : 1}
        paddingHorizontal="$sm"
        title={t(group.kind === 'duplicate' ? 'similar.queueCopies' : 'similar.queueRest')}
        isLoading={actions.isQueueing}
        onPress={() => actions.queueSuggestions({ groupId })}
      />
    </View>
  );
}

function GroupStatus({ icon, message, action }: GroupStatusProps): ReactNode {
  return (
    <XStack minHeight={MIN_TOUCH_SIZE} paddingLeft={2} gap="$sm" alignItems="center">
      <Icon name={icon} size={18} color="$textSecondary" />
      <Text variant="label" color="$textSecondary" flex={1}>
        {message}
      </Text>
      {action && <Button variant="link" size="small" marginRight={-6} {...action} />}
    </XStack>
  );
}
