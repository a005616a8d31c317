import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { clamp } from 'es-toolkit/math/clamp';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Button, Icon, Screen, Text, type IconName } from '@/components/ui';
import { useAccessActions } from '@/hooks/access/useAccessActions';
import { useFloatingBarOffset } from '@/hooks/useBottomClearance';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useLocale } from '@/i18n/LocaleProvider';
import { SPACE } from '@/theme/metrics';

import { PhotoStackIllustration } from './PhotoStackIllustration';

/** Window height that the text and the button need. The illustration takes the rest. */
const TEXT_AREA_HEIGHT = 470;
const ILLUSTRATION_HEIGHT = { min: 100, max: 270 };

export function AccessRequestScreen(): ReactNode {
  const { t } = useLocale();
  const { requestAccess } = useAccessActions();
  return (
    <AccessLayout
      title={t('access.title')}
      actionTitle={t('access.allow')}
      onAction={requestAccess}
    >
      <Reason icon="images-outline" name="browse" />
      <Reason icon="lock-closed-outline" name="privacy" />
      <Reason icon="shield-checkmark-outline" name="control" />
    </AccessLayout>
  );
}

export function AccessDeniedScreen(): ReactNode {
  const { t } = useLocale();
  const { openSettings } = useAccessActions();
  return (
    <AccessLayout
      title={t('access.deniedTitle')}
      actionTitle={t('common.openSettings')}
      onAction={openSettings}
    >
      <Text color="$textSecondary">{t('access.deniedMessage')}</Text>
      <Reason icon="lock-closed-outline" name="privacy" />
      <Reason icon="shield-checkmark-outline" name="control" />
    </AccessLayout>
  );
}

interface AccessLayoutProps extends PropsWithChildren {
  title: string;
  actionTitle: string;
  onAction(): void;
}

function AccessLayout({ title, actionTitle, onAction, children }: AccessLayoutProps): ReactNode {
  const { height } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const illustrationHeight = clamp(
    height - TEXT_AREA_HEIGHT,
    ILLUSTRATION_HEIGHT.min,
    ILLUSTRATION_HEIGHT.max,
  );
  return (
    <Screen paddingBottom={useFloatingBarOffset()}>
      <ScrollView
        contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', paddingVertical: SPACE.sm }}
      >
        {!hasLargeText && <PhotoStackIllustration height={illustrationHeight} />}
        <YStack gap="$lg" paddingTop={illustrationHeight / 8} paddingHorizontal="$xxl">
          <Text role="heading" variant={hasLargeText ? 'title' : 'display'}>
            {title}
          </Text>
          {children}
        </YStack>
      </ScrollView>
      <Button title={actionTitle} onPress={onAction} marginTop="$sm" marginHorizontal="$xl" />
    </Screen>
  );
}

interface ReasonProps {
  icon: IconName;
  name: 'browse' | 'privacy' | 'control';
}

function Reason({ icon, name }: ReasonProps): ReactNode {
  const { t } = useLocale();
  return (
    <XStack gap="$md" alignItems="center">
      <View
        width={44}
        height={44}
        alignItems="center"
        justifyContent="center"
        borderRadius="$md"
        backgroundColor="$accentTint"
      >
        <Icon name={icon} color="$accentText" />
      </View>
      <YStack flex={1}>
        <Text weight={600}>{t(`access.${name}Title`)}</Text>
        <Text variant="label" color="$textHint">
          {t(`access.${name}Message`)}
        </Text>
      </YStack>
    </XStack>
  );
}
