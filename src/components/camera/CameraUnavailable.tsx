import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState, Text } from '@/components/ui';
import type { CameraAvailability } from '@/hooks/camera/useCameraAvailability';
import { useAction } from '@/hooks/useAction';
import { useGoBack } from '@/hooks/useGoBack';
import { useServices } from '@/hooks/useServices';
import { useLocale } from '@/i18n/LocaleProvider';
import { HEADER_HEIGHT } from '@/theme/metrics';

import { CameraHeader } from './CameraHeader';

interface CameraUnavailableProps {
  status: Exclude<CameraAvailability['status'], 'available'>;
  onRetry(): void;
}

export function CameraUnavailable({ status, onRetry }: CameraUnavailableProps): ReactNode {
  const { t } = useLocale();
  const { openSystemSettings } = useServices();
  const runAction = useAction();
  const goBack = useGoBack();
  const actions = {
    denied: { title: t('common.openSettings'), onPress: () => runAction(openSystemSettings) },
    noCamera: { title: t('common.back'), onPress: goBack },
    failed: { title: t('common.retry'), onPress: onRetry },
  };
  return (
    <>
      <CameraHeader />
      {status === 'asking' && (
        // At the top, because the system dialog covers the middle of the screen.
        <YStack paddingHorizontal="$xxl" paddingTop="$sm" gap="$sm">
          <Text role="heading" variant="title" textAlign="center">
            {t('camera.asking.title')}
          </Text>
          <Text textAlign="center">{t('camera.asking.message')}</Text>
        </YStack>
      )}
      {status !== 'checking' && status !== 'asking' && (
        <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: HEADER_HEIGHT }}>
          <EmptyState
            icon={status === 'denied' ? 'lock-closed-outline' : 'camera-outline'}
            title={t(`camera.${status}.title`)}
            message={t(`camera.${status}.message`)}
            action={actions[status]}
          />
        </ScrollView>
      )}
    </>
  );
}
