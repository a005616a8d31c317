import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { Button, Card, Icon, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useLocale } from '@/i18n/LocaleProvider';

interface PermissionNoticeProps {
  /** The system no longer shows its dialog. */
  isBlocked: boolean;
  onAllow(): Promise<void>;
}

/** Gives the reason before Android's location dialog appears. */
export function PermissionNotice({ isBlocked, onAllow }: PermissionNoticeProps): ReactNode {
  const { t } = useLocale();
  const { openSystemSettings } = useServices();
  const runAction = useAction();
  return (
    <Card marginVertical="$sm" padding="$md" gap="$sm">
      <XStack gap="$sm" alignItems="center">
        <Icon name="location-outline" color="$accentText" />
        <Text role="heading" weight={600} flex={1}>
          {t('places.permission.title')}
        </Text>
      </XStack>
      <Text variant="label" color="$textSecondary">
        {t('places.permission.message')}
      </Text>
      <Button
        size="small"
        title={t(isBlocked ? 'common.openSettings' : 'places.permission.allow')}
        onPress={() => runAction(isBlocked ? openSystemSettings : onAllow)}
      />
    </Card>
  );
}
