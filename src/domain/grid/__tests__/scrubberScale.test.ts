import { buildOutline } from '../../assetListOutline';
import { buildGridLayout } from '../gridLayout';
import { buildScrubberStops, getScrubberFraction, getScrubberOffset } from '../scrubberScale';

const OUTLINE = buildOutline([
  ['2026-05-02', 98],
  ['2026-04-01', 1],
  ['2026-03-01', 1],
]);
const LAYOUT = buildGridLayout(OUTLINE, {
  periodLength: 10,
  headerHeight: 0,
  columnCount: 1,
  getRowHeight: () => 10,
});
const STOPS = buildScrubberStops(OUTLINE, LAYOUT);

describe('the scrubber scale', () => {
  it('gives a month of one photo a usable share of the track', () => {
    const share = getScrubberFraction(STOPS, 990) - getScrubberFraction(STOPS, 980);

    expect(share).toBeCloseTo(0.172, 3);
  });

  it('reaches the end of the list at the end of the track', () => {
    expect(getScrubberOffset(STOPS, 1)).toBe(1000);
  });

  it('converts an offset to a fraction and back', () => {
    expect(getScrubberOffset(STOPS, getScrubberFraction(STOPS, 437))).toBeCloseTo(437);
  });
});
