import { buildAsset } from '@test/builders';

import type { AssetRef } from '../../asset';
import {
  findUnfinishedMonth,
  getSwipeDecision,
  summarizeEntries,
  type ReviewMonth,
} from '../reviewDecision';

function buildMonth(month: string, remainingCount: number): ReviewMonth {
  return {
    month,
    remainingCount,
    assetCount: 9,
    reviewedCount: 9 - remainingCount,
    byteCount: 0,
    unsizedCount: 0,
  };
}

describe('getSwipeDecision', () => {
  it.each([
    [100, 20, 'keep'],
    [-100, 20, 'queue'],
    [-95, -100, 'favorite'],
    [-80, 0, null],
    [-100, 300, null],
  ])('reads a move of (%i, %i) as %s', (x, y, expected) => {
    expect(getSwipeDecision({ x, y }, 90)).toBe(expected);
  });
});

describe('summarizeEntries', () => {
  it('uses a file size that was read after the decision', () => {
    const asset: AssetRef = {
      ...buildAsset({ fileSize: null }),
      kind: 'photo',
      createdAt: 0,
      modifiedAt: 0,
      hasCaptureTime: true,
      day: '2026-05-01',
      geoKey: null,
      isPending: false,
    };

    const { queued } = summarizeEntries(
      [{ asset, decision: 'queue' }],
      [{ ...asset, isPending: true, fileSize: 500 }],
    );

    expect(queued).toEqual({ count: 1, byteCount: 500 });
  });
});

describe('findUnfinishedMonth', () => {
  const months = [
    buildMonth('2026-05', 1),
    buildMonth('2026-04', 0),
    buildMonth('2026-03', 2),
    buildMonth('2026-02', 0),
  ];

  it('selects the earlier month after a finished one', () => {
    expect(findUnfinishedMonth(months, '2026-04')).toBe('2026-03');
  });

  it('returns to the newest month after the oldest', () => {
    expect(findUnfinishedMonth(months, '2026-02')).toBe('2026-05');
  });
});
