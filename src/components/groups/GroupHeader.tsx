import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { Button, Text } from '@/components/ui';
import type { PhotoGroup } from '@/domain/groups/photoGroup';
import { useLocale } from '@/i18n/LocaleProvider';

interface GroupHeaderProps {
  group: PhotoGroup;
  subtitle?: string;
}

/** "Burst of 4 · 16:05", with the link to Compare where the members differ. */
export function GroupHeader({ group, subtitle }: GroupHeaderProps): ReactNode {
  const { t, formatTime } = useLocale();
  const router = useRouter();
  const { id, kind, members, createdAt } = group;
  return (
    <XStack minHeight={44} paddingLeft={2} gap="$sm" alignItems="center">
      <YStack flex={1}>
        <Text role="heading" weight={600}>
          {t(`similar.groupTitle.${kind}`, { count: members.length })}
          {kind !== 'duplicate' && <Text color="$textHint"> · {formatTime(createdAt)}</Text>}
        </Text>
        {subtitle ? (
          <Text variant="label" color="$textHint">
            {subtitle}
          </Text>
        ) : null}
      </YStack>
      {kind !== 'duplicate' && kind !== 'lone' && (
        <Button
          variant="link"
          size="small"
          title={t('similar.compare')}
          marginRight={-6}
          onPress={() => router.push({ pathname: '/compare', params: { groupId: id } })}
        />
      )}
    </XStack>
  );
}
