import { findRestingStop, getSheetTops } from '../sheetStops';

it('keeps the header and one row above the tab bar on a small phone', () => {
  expect(getSheetTops(568, 28, 92)).toEqual({ full: 28, half: 307, collapsed: 376 });
});

it.each([
  [430, 0, 'half'],
  [430, -2000, 'full'],
  [480, 900, 'collapsed'],
])('rests a sheet released at %i with velocity %i at %s', (top, velocity, expected) => {
  expect(findRestingStop({ full: 55, half: 456, collapsed: 634 }, top, velocity)).toBe(expected);
});
