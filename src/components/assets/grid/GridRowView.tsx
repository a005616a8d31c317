import { range } from 'es-toolkit/math/range';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GridRow } from '@/domain/grid/gridLayout';
import {
  getCaptionHeight,
  getTileSize,
  TILE_GAP,
  type GridMode,
  type GridViewport,
} from '@/domain/grid/gridMetrics';

import { ExpandedCard } from './ExpandedCard';
import { GridTile } from './GridTile';
import { JournalCard } from './JournalCard';
import { ListItem } from './ListItem';
import { DayHeader, MonthHeader, MonthSizeHeader } from './SectionHeader';
import { YearCard } from './YearCard';

interface GridRowViewProps extends Omit<GridRow, 'key'>, GridViewport {
  mode: GridMode;
  columnCount: number;
}

export const GridRowView = memo(function GridRowView(props: GridRowViewProps): ReactNode {
  return (
    <View style={[styles.row, { top: props.top, height: props.height }]}>
      <RowContent {...props} />
    </View>
  );
});

function RowContent({
  mode,
  section,
  startIndex,
  count,
  columnCount,
  width,
  fontScale,
}: GridRowViewProps): ReactNode {
  if (mode === 'year') return <YearCard section={section} />;
  if (mode === 'journal') return <JournalCard section={section} width={width} />;
  if (mode === 'expanded')
    return <ExpandedCard index={startIndex} captionHeight={getCaptionHeight(fontScale)} />;
  if (mode === 'list') return <ListItem index={startIndex} />;
  if (count === 0 && mode === 'day') return <DayHeader section={section} />;
  if (count === 0 && mode === 'monthSizes') return <MonthSizeHeader section={section} />;
  if (count === 0) return <MonthHeader section={section} />;
  return (
    <View style={styles.tiles}>
      {range(count).map((column) => (
        <GridTile
          key={column}
          index={startIndex + column}
          width={getTileSize(width, columnCount)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0 },
  tiles: { flex: 1, flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
});
