import { XStack, YStack } from '@tamagui/stacks';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Text } from '@/components/ui';
import type { PhotoGroup } from '@/domain/groups/photoGroup';
import { useLocale } from '@/i18n/LocaleProvider';
import { TITLE_MAX_SCALE } from '@/theme/typography';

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
    <YStack paddingLeft={2}>
      <XStack minHeight={44} gap="$sm" alignItems="center">
        <Text role="heading" weight={600} flex={1} maxFontSizeMultiplier={TITLE_MAX_SCALE}>
          {t(`similar.groupTitle.${kind}`, { count: members.length })}
          {kind !== 'duplicate' && (
            <Text color="$textHint" maxFontSizeMultiplier={TITLE_MAX_SCALE}>
              {' '}
              · {formatTime(createdAt)}
            </Text>
          )}
        </Text>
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
      {subtitle ? (
        <Text variant="label" color="$textHint" style={styles.subtitle}>
          {subtitle}
        </Text>
      ) : null}
    </YStack>
  );
}

// The negative margin overlaps the unused height of the 44 pt row above.
const styles = StyleSheet.create({
  subtitle: { marginTop: -10, marginBottom: 4, pointerEvents: 'none' },
});
