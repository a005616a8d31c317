import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { useMemo, type ReactNode } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';

import { ErrorState, Sheet, Skeleton, Text } from '@/components/ui';
import type { Period } from '@/domain/culling/period';
import { buildCalendarSections, getSectionKey } from '@/domain/culling/periodCalendar';
import type { Day, DayCount } from '@/domain/day';
import { usePhotoDayCounts } from '@/hooks/culling/usePeriodQueries';
import { useFloatingBarOffset } from '@/hooks/useBottomClearance';
import { useLocale } from '@/i18n/LocaleProvider';

import { CalendarSectionView, getSectionHeight } from './CalendarSectionView';

const WINDOW_HEIGHT_RATIO = 0.65;

interface PickerProps {
  period: Period;
  onSelectDay(day: Day): void;
}

export function PeriodPickerSheet({
  isOpen,
  onClose,
  ...pickerProps
}: PickerProps & { isOpen: boolean; onClose(): void }): ReactNode {
  const { t } = useLocale();
  const { height } = useWindowDimensions();
  const { granularity } = pickerProps.period;
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`culling.choose.${granularity}`)}
      isScrollDisabled
    >
      {granularity !== 'month' && <WeekdayRow />}
      <View height={height * WINDOW_HEIGHT_RATIO} flexShrink={1}>
        <PeriodPicker {...pickerProps} />
      </View>
    </Sheet>
  );
}

function WeekdayRow(): ReactNode {
  const { t, weekStartsOn } = useLocale();
  const initials = [...t('culling.weekdayInitials')];
  return (
    <XStack
      aria-hidden
      paddingHorizontal={6}
      paddingVertical="$sm"
      borderBottomWidth={1}
      borderColor="$fill"
    >
      {[...initials.slice(weekStartsOn), ...initials.slice(0, weekStartsOn)].map((text, index) => (
        <Text
          key={index}
          variant="caption"
          weight={600}
          color="$textHint"
          textAlign="center"
          flex={1}
        >
          {text}
        </Text>
      ))}
    </XStack>
  );
}

/** Mounted only while the sheet shows, so that the counts load on demand. */
function PeriodPicker(props: PickerProps): ReactNode {
  const { data: dayCounts, isError, refetch } = usePhotoDayCounts();
  if (isError) return <ErrorState onRetry={() => void refetch()} />;
  if (!dayCounts) return <Skeleton flex={1} margin="$lg" />;
  return <CalendarList dayCounts={dayCounts} {...props} />;
}

function CalendarList({
  dayCounts,
  period,
  onSelectDay,
}: PickerProps & { dayCounts: DayCount[] }): ReactNode {
  const { weekStartsOn } = useLocale();
  const paddingBottom = useFloatingBarOffset();
  const { granularity, toDay } = period;
  const items = useMemo(() => {
    const measuredItems = [];
    let offset = 0;
    for (const section of buildCalendarSections(dayCounts, granularity, weekStartsOn)) {
      const length = getSectionHeight(section);
      measuredItems.push({ section, length, offset });
      offset += length;
    }
    return measuredItems;
  }, [dayCounts, granularity, weekStartsOn]);
  const selectedKey = getSectionKey(granularity, toDay);
  const selectedIndex = items.findIndex(({ section }) => section.key <= selectedKey);

  return (
    <FlatList
      data={items}
      keyExtractor={({ section }) => section.key}
      getItemLayout={(_items, index) => {
        const { length = 0, offset = 0 } = items[index] ?? {};
        return { index, length, offset };
      }}
      initialScrollIndex={Math.max(0, selectedIndex)}
      initialNumToRender={3}
      maxToRenderPerBatch={3}
      windowSize={5}
      contentContainerStyle={{ paddingBottom }}
      renderItem={({ item }) => (
        <CalendarSectionView section={item.section} period={period} onSelectDay={onSelectDay} />
      )}
    />
  );
}
