import { XStack, YStack } from '@tamagui/stacks';
import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Skeleton } from '@/components/ui';
import {
  CARD_GAP,
  CARD_MARGIN,
  getGridMetrics,
  TILE_GAP,
  type GridMode,
} from '@/domain/grid/gridMetrics';
import { useLocale } from '@/i18n/LocaleProvider';

export function GridSkeleton({ mode }: { mode: GridMode }): ReactNode {
  const { t } = useLocale();
  const { width, height } = useWindowDimensions();
  const { columnCount, headerHeight, getRowHeight } = getGridMetrics(mode, { width, fontScale: 1 });
  const rowHeight = getRowHeight(Infinity);
  return (
    <YStack
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      flex={1}
      overflow="hidden"
    >
      {headerHeight > 0 && (
        <Skeleton
          width={140}
          height={18}
          marginHorizontal={CARD_MARGIN}
          marginVertical={(headerHeight - 18) / 2}
        />
      )}
      {range(Math.ceil(height / rowHeight)).map((rowIndex) => (
        <RowSkeleton key={rowIndex} mode={mode} columnCount={columnCount} height={rowHeight} />
      ))}
    </YStack>
  );
}

interface RowSkeletonProps {
  mode: GridMode;
  columnCount: number;
  height: number;
}

function RowSkeleton({ mode, columnCount, height }: RowSkeletonProps): ReactNode {
  if (mode === 'list') {
    return (
      <XStack height={height} paddingHorizontal={CARD_MARGIN} gap="$md" alignItems="center">
        <Skeleton width={52} height={52} borderRadius="$sm" />
        <YStack flex={1} gap="$sm">
          <Skeleton width="40%" height={14} />
          <Skeleton width="55%" height={11} />
        </YStack>
        <Skeleton width={44} height={14} />
      </XStack>
    );
  }
  if (columnCount > 1 && Number.isFinite(columnCount)) {
    return (
      <XStack height={height} paddingBottom={TILE_GAP} gap={TILE_GAP}>
        {range(columnCount).map((column) => (
          <Skeleton key={column} flex={1} borderRadius={0} />
        ))}
      </XStack>
    );
  }
  return (
    <Skeleton
      height={height - CARD_GAP}
      marginHorizontal={CARD_MARGIN}
      marginBottom={CARD_GAP}
      borderRadius="$card"
    />
  );
}
