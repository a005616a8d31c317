import { sumTotals, type AssetKind, type MonthTotals } from '../asset';
import { getKindShares, getTotalsByKind, getTotalsByYear } from '../totalsBreakdown';

function buildMonth(month: string, kind: AssetKind, byteCount: number): MonthTotals {
  return { month, kind, byteCount, assetCount: 1, unsizedCount: 0, reviewedCount: 0 };
}

const MONTHS = [
  buildMonth('2026-05', 'video', 60),
  buildMonth('2026-01', 'photo', 10),
  buildMonth('2024-12', 'photo', 30),
];

describe('the breakdown of totals', () => {
  it('adds up to the same total by kind and by year', () => {
    const totals = [getTotalsByKind(MONTHS), getTotalsByYear(MONTHS)].map(
      (parts) => sumTotals(parts).byteCount,
    );

    expect(totals).toEqual([100, 100]);
  });

  it('orders years from the oldest', () => {
    expect(getTotalsByYear(MONTHS).map(({ year }) => year)).toEqual(['2024', '2026']);
  });

  it('gives a share only to the kinds that have bytes', () => {
    expect(getKindShares(getTotalsByKind(MONTHS), 'byteCount')).toEqual([
      { kind: 'photo', start: 0, end: 0.4 },
      { kind: 'video', start: 0.4, end: 1 },
    ]);
  });
});
