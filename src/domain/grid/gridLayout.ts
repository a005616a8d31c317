import { clamp } from 'es-toolkit/math/clamp';

import { findContainingIndex, type AssetListOutline } from '../assetListOutline';

/** Consecutive assets of one period. */
export interface GridSection {
  /** A year, month or day; empty when the list has no sections. */
  period: string;
  startIndex: number;
  count: number;
  top: number;
}

export interface GridMetrics {
  /** How many leading characters of a day name its section: 4, 7 or 10; 0 for a single section. */
  periodLength: number;
  headerHeight: number;
  /** `Infinity` makes each section one row, which is drawn as a card. */
  columnCount: number;
  getRowHeight(sectionCount: number): number;
}

/** The position of every row, computed from per-day counts alone. */
export interface GridLayout {
  metrics: GridMetrics;
  sections: readonly GridSection[];
  assetCount: number;
  height: number;
}

export interface GridRow {
  key: string;
  section: GridSection;
  top: number;
  height: number;
  startIndex: number;
  /** 0 for a section's header. */
  count: number;
}

export function buildGridLayout(outline: AssetListOutline, metrics: GridMetrics): GridLayout {
  const buckets =
    outline.days.length > 0 ? outline.days : [{ day: '', startIndex: 0, count: outline.count }];
  const sections: GridSection[] = [];
  let current: GridSection | undefined;
  for (const { day, startIndex, count } of buckets) {
    if (current && day.startsWith(current.period)) {
      current.count += count;
    } else if (count > 0) {
      const top = current ? getSectionBottom(current, metrics) : 0;
      current = { period: day.slice(0, metrics.periodLength), startIndex, count, top };
      sections.push(current);
    }
  }
  return {
    metrics,
    sections,
    assetCount: outline.count,
    height: current ? getSectionBottom(current, metrics) : 0,
  };
}

function getColumnCount(section: GridSection, metrics: GridMetrics): number {
  return Math.min(metrics.columnCount, section.count);
}

function getRowCount(section: GridSection, metrics: GridMetrics): number {
  return Math.ceil(section.count / getColumnCount(section, metrics));
}

function getRowTop(section: GridSection, metrics: GridMetrics, rowIndex: number): number {
  return section.top + metrics.headerHeight + rowIndex * metrics.getRowHeight(section.count);
}

function getSectionBottom(section: GridSection, metrics: GridMetrics): number {
  return getRowTop(section, metrics, getRowCount(section, metrics));
}

/** The nearest row of the section, so a header or an offset outside it still has one. */
function getRowIndexAt(section: GridSection, metrics: GridMetrics, offset: number): number {
  const rowIndex = Math.floor(
    (offset - getRowTop(section, metrics, 0)) / metrics.getRowHeight(section.count),
  );
  return clamp(rowIndex, 0, getRowCount(section, metrics) - 1);
}

function findSectionIndex({ sections }: GridLayout, offset: number): number {
  return findContainingIndex(sections, offset, (section) => section.top);
}

function findSectionAt(layout: GridLayout, offset: number): GridSection | undefined {
  return layout.sections[findSectionIndex(layout, offset)];
}

/** The headers and rows that reach into the span from `top` to `bottom`. */
export function getVisibleRows(layout: GridLayout, top: number, bottom: number): GridRow[] {
  const { metrics } = layout;
  const rows: GridRow[] = [];
  for (const section of layout.sections.slice(
    findSectionIndex(layout, top),
    findSectionIndex(layout, bottom) + 1,
  )) {
    const { period, startIndex, count } = section;
    if (metrics.headerHeight > 0) {
      rows.push({
        key: period,
        section,
        top: section.top,
        height: metrics.headerHeight,
        startIndex,
        count: 0,
      });
    }
    const columnCount = getColumnCount(section, metrics);
    const lastRowIndex = getRowIndexAt(section, metrics, bottom);
    for (
      let rowIndex = getRowIndexAt(section, metrics, top);
      rowIndex <= lastRowIndex;
      rowIndex++
    ) {
      rows.push({
        key: `${period}:${rowIndex}`,
        section,
        top: getRowTop(section, metrics, rowIndex),
        height: metrics.getRowHeight(count),
        startIndex: startIndex + rowIndex * columnCount,
        count: Math.min(columnCount, count - rowIndex * columnCount),
      });
    }
  }
  return rows;
}

/** The index of the asset nearest to a point. `xFraction` is 0 at the left edge and 1 at the right. */
export function getAssetIndexAt(layout: GridLayout, offset: number, xFraction = 0): number {
  const { metrics } = layout;
  const section = findSectionAt(layout, offset);
  if (!section) return 0;
  const columnCount = getColumnCount(section, metrics);
  const column =
    xFraction > 0 ? Math.min(Math.floor(xFraction * metrics.columnCount), columnCount - 1) : 0;
  const indexInSection = getRowIndexAt(section, metrics, offset) * columnCount + column;
  return section.startIndex + Math.min(indexInSection, section.count - 1);
}

/** The header or the asset exactly under a point; null in an empty cell and outside the list. */
export function findTargetAt(
  layout: GridLayout,
  offset: number,
  xFraction: number,
): { section: GridSection } | { assetIndex: number } | null {
  const row = getVisibleRows(layout, offset, offset).find(
    ({ top, height }) => offset >= top && offset < top + height,
  );
  if (!row) return null;
  if (row.count === 0) return { section: row.section };
  const column = Math.floor(xFraction * layout.metrics.columnCount);
  return column < row.count ? { assetIndex: row.startIndex + column } : null;
}

/** The offset that puts an asset's row on top, beneath its header when it is the first row. */
export function getAssetOffset({ sections, metrics }: GridLayout, assetIndex: number): number {
  const section =
    sections[findContainingIndex(sections, assetIndex, ({ startIndex }) => startIndex)];
  if (!section) return 0;
  const rowIndex = Math.floor((assetIndex - section.startIndex) / getColumnCount(section, metrics));
  return rowIndex === 0 ? section.top : getRowTop(section, metrics, rowIndex);
}
