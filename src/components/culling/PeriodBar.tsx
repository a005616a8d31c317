import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { Icon, IconButton, Text, Touchable } from '@/components/ui';
import type { PeriodSummary } from '@/domain/culling/cullRun';
import type { Period } from '@/domain/culling/period';
import type { Day } from '@/domain/day';
import { usePeriodTitle } from '@/hooks/culling/usePeriodTitle';
import { useLocale } from '@/i18n/LocaleProvider';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { ROW_LABEL_MAX_SCALE } from '@/theme/typography';

interface PeriodBarProps {
  period: Period;
  /** Undefined while it loads. */
  summary: PeriodSummary | undefined;
  onSelectDay(day: Day): void;
  onOpenPicker(): void;
}

export function PeriodBar({
  period,
  summary,
  onSelectDay,
  onOpenPicker,
}: PeriodBarProps): ReactNode {
  const { t } = useLocale();
  const periodTitle = usePeriodTitle(period);
  // With a no-break space, a long title wraps before the count rather than inside it.
  const countText =
    summary && t('common.photoCount', { count: summary.photoCount }).replace(' ', '\u00A0');
  const title = countText ? `${periodTitle} · ${countText}` : periodTitle;
  const { previousDay, nextDay } = summary ?? {};
  return (
    <XStack paddingTop="$xs" paddingHorizontal="$sm" alignItems="center">
      <IconButton
        icon="chevron-back"
        iconSize={20}
        label={t('culling.previous')}
        isDisabled={!previousDay}
        onPress={() => previousDay && onSelectDay(previousDay)}
      />
      <Touchable
        label={`${title}, ${t(`culling.choose.${period.granularity}`)}`}
        onPress={onOpenPicker}
        flex={1}
        minHeight={MIN_TOUCH_SIZE}
        flexDirection="row"
        gap={6}
        alignItems="center"
        justifyContent="center"
      >
        <Text
          weight={600}
          textAlign="center"
          flexShrink={1}
          maxFontSizeMultiplier={ROW_LABEL_MAX_SCALE}
        >
          {title}
        </Text>
        <Icon name="caret-down" size={12} color="$accentText" />
      </Touchable>
      <IconButton
        icon="chevron-forward"
        iconSize={20}
        label={t('culling.next')}
        isDisabled={!nextDay}
        onPress={() => nextDay && onSelectDay(nextDay)}
      />
    </XStack>
  );
}
