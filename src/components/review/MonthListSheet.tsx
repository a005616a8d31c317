import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { Icon, ListRow, ProgressRing, Sheet } from '@/components/ui';
import { getReviewedPercent } from '@/domain/asset';
import type { Month } from '@/domain/day';
import type { ReviewMonth } from '@/domain/review/reviewDecision';
import { useFloatingBarOffset } from '@/hooks/useBottomClearance';
import { useLocale } from '@/i18n/LocaleProvider';
import { SPACE } from '@/theme/metrics';

interface MonthListSheetProps {
  months: readonly ReviewMonth[];
  isOpen: boolean;
  onClose(): void;
  onSelect(month: Month): void;
}

export function MonthListSheet({
  months,
  isOpen,
  onClose,
  onSelect,
}: MonthListSheetProps): ReactNode {
  const { t, formatDate, formatItemsAndSize } = useLocale();
  const paddingBottom = useFloatingBarOffset();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('review.months')} isScrollDisabled>
      <FlatList
        data={months}
        keyExtractor={({ month }) => month}
        windowSize={5}
        contentContainerStyle={{ paddingHorizontal: SPACE.xl, paddingBottom }}
        renderItem={({ item }) => (
          <ListRow
            leading={<ProgressRing percent={getReviewedPercent(item)} size={44} />}
            title={formatDate(item.month, 'longMonth')}
            subtitle={formatItemsAndSize(item)}
            {...(item.remainingCount > 0
              ? {
                  value: t('review.remaining', { count: item.remainingCount }),
                  onPress: () => onSelect(item.month),
                }
              : { trailing: <Icon name="checkmark-circle" color="$accentText" /> })}
          />
        )}
      />
    </Sheet>
  );
}
