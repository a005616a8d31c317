import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { narrowToPeriod } from '@/domain/assetFilter';
import type { GridSection } from '@/domain/grid/gridLayout';
import { useGridContext } from '@/hooks/grid/useGridContext';
import { useSectionSelection } from '@/hooks/grid/useSectionSelection';
import { useDayCity } from '@/hooks/places/usePlaceName';
import { useAssetTotals } from '@/hooks/useAssetTotals';
import { useLocale } from '@/i18n/LocaleProvider';
import { SCREEN_GUTTER, SPACE } from '@/theme/metrics';

import { SelectionMark } from './SelectionMark';

export function DayHeader({ section }: { section: GridSection }): ReactNode {
  const { formatRelativeDay, formatCount } = useLocale();
  const city = useDayCity(useGridContext().filter, section.period);
  const count = formatCount(section.count);
  return (
    <SectionHeader
      section={section}
      title={formatRelativeDay(section.period)}
      detail={city ? `${city} · ${count}` : count}
    />
  );
}

export function MonthHeader({ section }: { section: GridSection }): ReactNode {
  const { t, formatDate } = useLocale();
  return (
    <SectionHeader
      section={section}
      title={formatDate(section.period, 'longMonth')}
      detail={t('common.itemCount', { count: section.count })}
    />
  );
}

export function MonthSizeHeader({ section }: { section: GridSection }): ReactNode {
  const { formatDate, formatItemsAndSize } = useLocale();
  const { data: totals } = useAssetTotals(narrowToPeriod(useGridContext().filter, section.period));
  return (
    <SectionHeader
      section={section}
      title={formatDate(section.period, 'shortMonth')}
      detail={totals ? formatItemsAndSize(totals) : ''}
    />
  );
}

interface SectionHeaderProps {
  section: GridSection;
  title: string;
  detail: string;
}

function SectionHeader({ section, title, detail }: SectionHeaderProps): ReactNode {
  const { t } = useLocale();
  const { isSelecting, isSelected, toggleSection } = useSectionSelection(section);

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="heading" weight={700} numberOfLines={1}>
          {title}
        </Text>
        <Text variant="label" color="$textHint" numberOfLines={1} flex={1}>
          {detail}
        </Text>
      </View>
      <Touchable
        role="checkbox"
        label={t('grid.selectSection', { title })}
        isChecked={isSelected}
        onPress={toggleSection}
        width="$touch"
        height="$touch"
        alignItems="center"
        justifyContent="center"
      >
        <SelectionMark isSelected={isSelected} style={!isSelecting && styles.idleMark} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_GUTTER,
    paddingRight: 6,
    paddingTop: 2,
  },
  titles: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm },
  idleMark: { opacity: 0.8, transform: [{ scale: 0.85 }] },
});
