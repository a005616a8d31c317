import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { Text, Touchable } from '@/components/ui';
import type { Period } from '@/domain/culling/period';
import {
  buildDayRows,
  buildMonthRows,
  type CalendarCell,
  type CalendarSection,
} from '@/domain/culling/periodCalendar';
import type { Day } from '@/domain/day';
import { useLocale } from '@/i18n/LocaleProvider';
import { RADIUS } from '@/theme/metrics';
import { ROW_LABEL_MAX_SCALE } from '@/theme/typography';

const TITLE_HEIGHT = 48;
const ROW_HEIGHT = 52;

interface SelectionProps {
  period: Period;
  onSelectDay(day: Day): void;
}

export function getSectionHeight({ rowCount }: CalendarSection): number {
  return TITLE_HEIGHT + rowCount * ROW_HEIGHT;
}

export function CalendarSectionView({
  section,
  ...selectionProps
}: SelectionProps & { section: CalendarSection }): ReactNode {
  const { formatDate, weekStartsOn } = useLocale();
  const isYear = selectionProps.period.granularity === 'month';
  const rows = isYear ? buildMonthRows(section) : buildDayRows(section, weekStartsOn);
  return (
    <YStack>
      <View
        height={TITLE_HEIGHT}
        paddingHorizontal="$xl"
        paddingBottom="$sm"
        justifyContent="flex-end"
      >
        <Text role="heading" variant="heading">
          {isYear ? section.key : formatDate(section.key, 'longMonth')}
        </Text>
      </View>
      {rows.map((cells, rowIndex) => (
        <XStack key={rowIndex} height={ROW_HEIGHT} paddingHorizontal={isYear ? 18 : 6}>
          {cells.map((cell, columnIndex) => (
            <View key={columnIndex} flex={1}>
              {cell && <CalendarCellView cell={cell} {...selectionProps} />}
            </View>
          ))}
        </XStack>
      ))}
    </YStack>
  );
}

function CalendarCellView({
  cell: { day, photoCount, newestDay },
  period,
  onSelectDay,
}: SelectionProps & { cell: CalendarCell }): ReactNode {
  const { t, formatDate, formatCount } = useLocale();
  const isMonth = period.granularity === 'month';
  const isSelected = day >= period.fromDay && day <= period.toDay;
  // The days of a selected week form one band.
  const isInBand = isSelected && period.granularity === 'week';
  const joinsPrevious = isInBand && day > period.fromDay;
  const joinsNext = isInBand && day < period.toDay;
  const leftRadius = joinsPrevious ? 0 : RADIUS.md;
  const rightRadius = joinsNext ? 0 : RADIUS.md;
  const textProps = { maxFontSizeMultiplier: ROW_LABEL_MAX_SCALE, numberOfLines: 1 };
  const title = isMonth ? formatDate(day, 'shortMonthName') : Number(day.slice(-2));
  const unselectedColor = newestDay ? '$text' : '$textHint';
  const unselectedBackground = newestDay ? '$accentTint' : 'transparent';

  const content = (
    <YStack
      flex={1}
      alignItems="center"
      justifyContent="center"
      marginVertical={2}
      marginLeft={joinsPrevious ? 0 : 2}
      marginRight={joinsNext ? 0 : 2}
      borderTopLeftRadius={leftRadius}
      borderBottomLeftRadius={leftRadius}
      borderTopRightRadius={rightRadius}
      borderBottomRightRadius={rightRadius}
      backgroundColor={isSelected ? '$accent' : unselectedBackground}
    >
      <Text
        {...textProps}
        weight={newestDay ? 600 : 400}
        color={isSelected ? '$onAccent' : unselectedColor}
      >
        {title}
      </Text>
      <Text {...textProps} variant="caption" color={isSelected ? '$onAccent' : '$textSecondary'}>
        {newestDay ? formatCount(photoCount) : '\u00A0'}
      </Text>
    </YStack>
  );
  if (!newestDay) return content;

  const date = formatDate(day, isMonth ? 'longMonth' : 'longDate');
  return (
    <Touchable
      flex={1}
      label={`${date}, ${t('common.photoCount', { count: photoCount })}`}
      isSelected={isSelected}
      onPress={() => onSelectDay(newestDay)}
    >
      {content}
    </Touchable>
  );
}
