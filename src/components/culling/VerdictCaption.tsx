import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { ReasonLabel } from '@/components/groups/ReasonLabel';
import { Icon, Touchable } from '@/components/ui';
import type { GroupMember } from '@/domain/groups/photoGroup';
import { useLocale } from '@/i18n/LocaleProvider';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

interface VerdictCaptionProps {
  member: GroupMember;
  /** Shows only the first reason, on a line of its own. */
  isCompact?: boolean;
  onPress(): void;
  children?: ReactNode;
}

/** The score and reasons beneath a picture, as the button that opens its verdict. */
export function VerdictCaption({
  member,
  isCompact,
  onPress,
  children,
}: VerdictCaptionProps): ReactNode {
  const { t, formatTime } = useLocale();
  const { asset, verdict, score, reasons } = member;
  const summary = [
    t(`similar.verdict.${verdict}`),
    ...(score === null ? [] : [score]),
    ...reasons.map((reason) => t(`similar.reason.${reason}`)),
  ].join(', ');
  return (
    <Touchable
      label={t('culling.openVerdict', { time: formatTime(asset.createdAt), summary })}
      onPress={onPress}
      minHeight={MIN_TOUCH_SIZE}
      paddingTop="$xs"
      paddingBottom="$sm"
    >
      <XStack gap={2} paddingRight="$sm" alignItems="center">
        <View flex={1}>
          <ReasonLabel score={score} reasons={isCompact ? [] : reasons} numberOfLines={2} />
        </View>
        <Icon name="ellipsis-horizontal" size={15} color="$textHint" />
      </XStack>
      {isCompact && <ReasonLabel reasons={reasons.slice(0, 1)} numberOfLines={2} />}
      {children}
    </Touchable>
  );
}
