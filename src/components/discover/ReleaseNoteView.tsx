import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { Badge, Icon, Text } from '@/components/ui';
import type { ReleaseNote } from '@/domain/discover/releaseNotes';
import { useLocale } from '@/i18n/LocaleProvider';

export function ReleaseNoteView({ note }: { note: ReleaseNote }): ReactNode {
  const { t, language, formatDate } = useLocale();
  return (
    <YStack gap="$md">
      <XStack alignItems="center" columnGap="$sm" flexWrap="wrap">
        <Badge
          tone="accent"
          alignSelf="center"
          title={t('discover.version', { version: note.version })}
        />
        <Text variant="label" color="$textHint">
          {formatDate(note.date, 'longDate')}
        </Text>
      </XStack>
      {note.items[language].map((item) => (
        <XStack key={item} gap={10}>
          <View paddingTop={2}>
            <Icon name="checkmark-circle" size={18} color="$accentText" />
          </View>
          <Text color="$textSecondary" flex={1}>
            {item}
          </Text>
        </XStack>
      ))}
    </YStack>
  );
}
