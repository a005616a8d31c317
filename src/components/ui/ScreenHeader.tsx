import { XStack, YStack } from '@tamagui/stacks';
import { useState, type ReactNode } from 'react';

import { useGoBack } from '@/hooks/useGoBack';
import { useLocale } from '@/i18n/LocaleProvider';
import { HEADER_HEIGHT } from '@/theme/metrics';
import { ROW_LABEL_MAX_SCALE } from '@/theme/typography';

import { IconButton } from './IconButton';
import { Text } from './Text';

const MIN_SIDE_WIDTH = 48;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, actions }: ScreenHeaderProps): ReactNode {
  const { t } = useLocale();
  const goBack = useGoBack();
  const [actionsWidth, setActionsWidth] = useState(0);
  return (
    <XStack minHeight={HEADER_HEIGHT} paddingHorizontal="$xs" alignItems="center">
      <XStack flex={1} minWidth={MIN_SIDE_WIDTH}>
        <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
      </XStack>
      <YStack flexShrink={1} alignItems="center">
        <Text role="heading" variant="heading" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="$textHint"
            numberOfLines={1}
            maxFontSizeMultiplier={ROW_LABEL_MAX_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </YStack>
      {/* The title is centred while it has room, and then gives way to the actions. */}
      <XStack flex={1} minWidth={Math.max(MIN_SIDE_WIDTH, actionsWidth)} justifyContent="flex-end">
        <XStack onLayout={({ nativeEvent }) => setActionsWidth(nativeEvent.layout.width)}>
          {actions}
        </XStack>
      </XStack>
    </XStack>
  );
}
