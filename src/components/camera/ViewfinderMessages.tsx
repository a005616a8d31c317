import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { Badge, Icon, Text } from '@/components/ui';
import type { FramingState } from '@/domain/camera/framing';
import type { ShootingStyle } from '@/domain/camera/shootingStyle';
import { useAnnouncement } from '@/hooks/camera/useAnnouncement';
import type { CameraOutcome } from '@/hooks/camera/useCameraOutcome';
import { useLocale } from '@/i18n/LocaleProvider';
import { ROW_LABEL_MAX_SCALE } from '@/theme/typography';

import { METERING_COLOR } from './overlayColors';

const OUTCOME_ICONS = {
  saved: 'checkmark-circle',
  savedCropped: 'crop',
  captureFailed: 'alert-circle',
  controlFailed: 'alert-circle',
} as const;

export function FramingHint({ framing }: { framing: StoreApi<FramingState> }): ReactNode {
  const { t } = useLocale();
  const phase = useStore(framing, (state) => state.phase);
  const isAligned = phase === 'aligned';
  const message = t(`camera.framing.${phase}`);
  useAnnouncement(isAligned ? message : null);
  return (
    <XStack
      minHeight={32}
      maxWidth="100%"
      paddingHorizontal={10}
      paddingVertical="$xs"
      gap="$xs"
      alignItems="center"
      borderRadius="$card"
      backgroundColor={isAligned ? '$accent' : '$overlay'}
    >
      {isAligned && <Icon name="checkmark" size={16} color="$onAccent" />}
      <Text
        variant="label"
        weight={isAligned ? 600 : 500}
        color={isAligned ? '$onAccent' : '$white'}
        textAlign="center"
        flexShrink={1}
        maxFontSizeMultiplier={ROW_LABEL_MAX_SCALE}
      >
        {message}
      </Text>
    </XStack>
  );
}

export function LockLabel(): ReactNode {
  const title = useLocale().t('camera.locked');
  useAnnouncement(title);
  return (
    <Badge
      title={title}
      tone="accent"
      icon="lock-closed"
      alignSelf="center"
      backgroundColor={METERING_COLOR}
    />
  );
}

interface TipCardProps {
  style: ShootingStyle;
  outcome: CameraOutcome | null;
}

/** The style's tip, which gives way to the outcome of a shot or a failed control. */
export function TipCard({ style, outcome }: TipCardProps): ReactNode {
  const { t } = useLocale();
  const outcomeMessage = outcome && t(`camera.outcome.${outcome}`);
  useAnnouncement(outcomeMessage);
  return (
    <XStack
      paddingHorizontal="$md"
      paddingVertical="$sm"
      gap="$sm"
      alignItems="center"
      borderRadius="$md"
      backgroundColor="$overlay"
    >
      {outcome && <Icon name={OUTCOME_ICONS[outcome]} size={18} color="$accent" />}
      <Text
        variant="label"
        weight={outcome ? 600 : 400}
        color="$white"
        flex={1}
        maxFontSizeMultiplier={ROW_LABEL_MAX_SCALE}
      >
        {outcomeMessage ?? t(`camera.styles.${style}.tip`)}
      </Text>
    </XStack>
  );
}
