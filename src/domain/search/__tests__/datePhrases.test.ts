import { parseDatePhrase } from '../datePhrases';

const TODAY = '2026-01-01';

it.each([
  ['2025', '2025-*-*'],
  ['2025年', '2025-*-*'],
  ['sept 2025', '2025-09-*'],
  ['2025年十二月25日', '2025-12-25'],
  ['十月', '*-10-*'],
  ['3rd may', '*-05-03'],
  ['2025 5 1', '2025-05-01'],
  ['yesterday', '2025-12-31'],
  ['上个月', '2025-12-*'],
  ['去年', '2025-*-*'],
  ['前天', '2025-12-30'],
  ['前年', '2024-*-*'],
  ['20250501', '2025-05-01'],
  ['last january', '2025-01-*'],
])('reads %s as %s', (phrase, expectedGlob) => {
  expect(parseDatePhrase(phrase, TODAY)).toBe(expectedGlob);
});

it('reads last May as this year once May has ended', () => {
  expect(parseDatePhrase('last may', '2026-06-01')).toBe('2026-05-*');
});

it.each(['last supper', '1234', '13月', 'beach 2025', 'may 32', '2025 02 29', 'market 2025'])(
  'reads %s as no date',
  (phrase) => {
    expect(parseDatePhrase(phrase, TODAY)).toBeNull();
  },
);
