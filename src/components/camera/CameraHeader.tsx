import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui';
import { useGoBack } from '@/hooks/useGoBack';
import { useLocale } from '@/i18n/LocaleProvider';

interface CameraHeaderProps {
  center?: ReactNode;
  trailing?: ReactNode;
}

export function CameraHeader({ center, trailing }: CameraHeaderProps): ReactNode {
  const { t } = useLocale();
  return (
    <XStack minHeight={48} paddingHorizontal="$xs" alignItems="center">
      <XStack flex={1}>
        <IconButton icon="close" label={t('common.close')} color="$white" onPress={useGoBack()} />
      </XStack>
      {center}
      <XStack flex={1} justifyContent="flex-end">
        {trailing}
      </XStack>
    </XStack>
  );
}
