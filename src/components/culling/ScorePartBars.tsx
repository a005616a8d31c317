import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { ProgressBar, Text } from '@/components/ui';
import type { ScoreParts } from '@/domain/culling/score';
import { useLocale } from '@/i18n/LocaleProvider';
import { ROW_LABEL_MAX_SCALE } from '@/theme/typography';

const PART_NAMES = ['sharpness', 'exposure', 'composition', 'aesthetics', 'eyesOpen'] as const;

/** The five parts side by side. */
export function ScorePartBars({ parts }: { parts: ScoreParts }): ReactNode {
  const { t } = useLocale();
  return (
    <XStack gap={6}>
      {PART_NAMES.map((name) => (
        <YStack key={name} flexGrow={1} flexShrink={1} minWidth="17%" gap={3}>
          <Text
            variant="caption"
            color="$textHint"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={ROW_LABEL_MAX_SCALE}
          >
            {t(`culling.part.${name}`)}
          </Text>
          <ProgressBar
            value={parts[name]}
            label={t(`culling.part.${name}`)}
            color="$text"
            height={4}
          />
        </YStack>
      ))}
    </XStack>
  );
}

/** The five parts as rows, each with its value out of 100. */
export function ScorePartRows({ parts }: { parts: ScoreParts }): ReactNode {
  const { t } = useLocale();
  return (
    <YStack gap="$sm" padding="$md" borderRadius="$card" backgroundColor="$background">
      {PART_NAMES.map((name) => (
        <XStack key={name} gap="$md" alignItems="center">
          <Text
            variant="label"
            color="$textSecondary"
            style={{ width: '30%' }}
            maxFontSizeMultiplier={ROW_LABEL_MAX_SCALE}
          >
            {t(`culling.part.${name}`)}
          </Text>
          <View flex={1}>
            <ProgressBar value={parts[name]} label={t(`culling.part.${name}`)} color="$text" />
          </View>
          <Text
            variant="label"
            weight={600}
            textAlign="right"
            style={{ minWidth: '13%' }}
            maxFontSizeMultiplier={ROW_LABEL_MAX_SCALE}
          >
            {Math.round(parts[name] * 100)}
          </Text>
        </XStack>
      ))}
    </YStack>
  );
}
