import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { useGoBack } from '@/hooks/useGoBack';
import { useLocale } from '@/i18n/LocaleProvider';
import { HEADER_HEIGHT } from '@/theme/metrics';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, actions }: ScreenHeaderProps): ReactNode {
  const { t } = useLocale();
  const goBack = useGoBack();
  return (
    <XStack minHeight={HEADER_HEIGHT} paddingHorizontal="$xs" alignItems="center">
      <XStack flex={1} minWidth={48}>
        <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
      </XStack>
      <YStack maxWidth={actions ? '52%' : '72%'} alignItems="center">
        <Text role="heading" variant="heading" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="$textHint" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </YStack>
      <XStack flex={1} minWidth={48} justifyContent="flex-end">
        {actions}
      </XStack>
    </XStack>
  );
}
