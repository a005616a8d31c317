import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { Logo, Text } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useLocale } from '@/i18n/LocaleProvider';

export function VersionFooter(): ReactNode {
  const { t } = useLocale();
  const { appVersion } = useServices();
  return (
    <YStack alignItems="center" gap="$xs" paddingVertical="$md">
      <Logo />
      <Text variant="caption" color="$textHint">
        {t('common.appName')} {appVersion}
      </Text>
    </YStack>
  );
}
