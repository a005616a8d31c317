import fc from 'fast-check';

import { buildOutline } from '../../assetListOutline';
import {
  buildGridLayout,
  findTargetAt,
  getAssetIndexAt,
  getAssetOffset,
  getVisibleRows,
  type GridMetrics,
} from '../gridLayout';

const DAY_METRICS: GridMetrics = {
  periodLength: 10,
  headerHeight: 40,
  columnCount: 3,
  getRowHeight: () => 100,
};
const OUTLINE = buildOutline([
  ['2026-05-02', 7],
  ['2026-05-01', 2],
  ['2025-12-31', 1],
]);

describe('buildGridLayout', () => {
  it('adds up the headers and rows of every day', () => {
    expect(buildGridLayout(OUTLINE, DAY_METRICS).height).toBe(620);
  });

  it('merges the days of one month into one section', () => {
    const { sections } = buildGridLayout(OUTLINE, { ...DAY_METRICS, periodLength: 7 });

    expect(sections).toEqual([
      { period: '2026-05', startIndex: 0, count: 9, top: 0 },
      { period: '2025-12', startIndex: 9, count: 1, top: 340 },
    ]);
  });

  it('gives a list without days a single section', () => {
    const { sections } = buildGridLayout(
      { count: 5, days: [] },
      { ...DAY_METRICS, periodLength: 0 },
    );

    expect(sections).toEqual([{ period: '', startIndex: 0, count: 5, top: 0 }]);
  });
});

describe('getVisibleRows', () => {
  it('returns only the rows inside the span, with their header', () => {
    const rows = getVisibleRows(buildGridLayout(OUTLINE, DAY_METRICS), 150, 230);

    expect(rows.map(({ key }) => key)).toEqual(['2026-05-02', '2026-05-02:1']);
  });

  it('covers each asset exactly once over the whole height', () => {
    const counts = fc.array(fc.integer({ min: 1, max: 20 }), { maxLength: 28 });
    fc.assert(
      fc.property(counts, fc.constantFrom(1, 3, 5, Infinity), (dayCounts, columnCount) => {
        const outline = buildOutline(
          dayCounts.map((count, index) => [`2026-05-${38 - index}`, count]),
        );
        const layout = buildGridLayout(outline, { ...DAY_METRICS, columnCount });

        const indexes = getVisibleRows(layout, 0, layout.height).flatMap(({ startIndex, count }) =>
          Array.from({ length: count }, (_, column) => startIndex + column),
        );

        expect(indexes).toEqual(Array.from({ length: outline.count }, (_, index) => index));
      }),
      { seed: 1 },
    );
  });
});

describe('getAssetIndexAt', () => {
  const layout = buildGridLayout(OUTLINE, DAY_METRICS);

  it('finds the tile under a point', () => {
    expect(getAssetIndexAt(layout, 150, 0.5)).toBe(4);
  });

  it('picks the last asset of a day for the empty part of its last row', () => {
    expect(getAssetIndexAt(layout, 250, 0.9)).toBe(6);
  });
});

describe('findTargetAt', () => {
  const layout = buildGridLayout(OUTLINE, DAY_METRICS);

  it('finds the tile under a point', () => {
    expect(findTargetAt(layout, 150, 0.5)).toEqual({ assetIndex: 4 });
  });

  it('finds the section of a header', () => {
    expect(findTargetAt(layout, 350, 0.5)).toMatchObject({ section: { period: '2026-05-01' } });
  });

  it('finds nothing in the empty part of a row', () => {
    expect(findTargetAt(layout, 250, 0.9)).toBeNull();
  });

  it.each([-10, 630])('finds nothing at offset %i, outside the list', (offset) => {
    expect(findTargetAt(layout, offset, 0.1)).toBeNull();
  });
});

describe('getAssetOffset', () => {
  const layout = buildGridLayout(OUTLINE, DAY_METRICS);

  it('includes the header for an asset in the first row of a section', () => {
    expect(getAssetOffset(layout, 8)).toBe(340);
  });

  it('is the top of the row for a later asset', () => {
    expect(getAssetOffset(layout, 4)).toBe(140);
  });
});
