import { parseISO } from 'date-fns/parseISO';

import { getNameKey } from '../../tokens';
import { US_DATE_CONVENTIONS, type DateConventions } from '../dateConventions';
import { parseDatePhrase } from '../parseDatePhrase';
import type { SearchPeriod } from '../searchPeriod';

/** A Thursday. */
const TODAY = '2026-01-01';

function parsePhrase(
  phrase: string,
  { today = TODAY, ...conventions }: Partial<DateConventions> & { today?: string } = {},
): SearchPeriod | null {
  const phraseKey = getNameKey(phrase);
  return parseDatePhrase(phraseKey, parseISO(today), { ...US_DATE_CONVENTIONS, ...conventions });
}

it.each([
  ['2025', '2025-*-*'],
  ['2025年', '2025-*-*'],
  ['25年5月', '2025-05-*'],
  ['Sept 2025', '2025-09-*'],
  ['5/2025', '2025-05-*'],
  ['2026年5月1日', '2026-05-01'],
  ['2025年十二月二十五日', '2025-12-25'],
  ['十月', '*-10-*'],
  ['3rd May', '*-05-03'],
  ['1st of May 2025', '2025-05-01'],
  ['2025/5/1', '2025-05-01'],
  ['20250501', '2025-05-01'],
  ['5/1/99', '1999-05-01'],
  ['yesterday', '2025-12-31'],
  ['前天', '2025-12-30'],
  ['last Friday', '2025-12-26'],
  ['上周日', '2025-12-28'],
  ['这个星期二', '2025-12-30'],
  ['3 days ago', '2025-12-29'],
  ['this month', '2026-01-*'],
  ['上个月', '2025-12-*'],
  ['两个月前', '2025-11-*'],
  ['last January', '2025-01-*'],
  ['去年', '2025-*-*'],
  ['前年', '2024-*-*'],
  ['a year ago', '2025-*-*'],
  ['ten years ago', '2016-*-*'],
])('reads %s as %s', (phrase, glob) => {
  expect(parsePhrase(phrase)).toEqual({ type: 'glob', glob });
});

it.each([
  ['this week', '2025-12-28', '2026-01-03'],
  ['last week', '2025-12-21', '2025-12-27'],
  ['上个星期', '2025-12-21', '2025-12-27'],
  ['last weekend', '2025-12-27', '2025-12-28'],
  ['上周末', '2025-12-27', '2025-12-28'],
  ['past week', '2025-12-25', '2026-01-01'],
  ['last 30 days', '2025-12-02', '2026-01-01'],
  ['最近三个月', '2025-10-01', '2026-01-01'],
  ['last summer', '2025-06-01', '2025-08-31'],
  ['last winter', '2024-12-01', '2025-02-28'],
  ['this winter', '2025-12-01', '2026-02-28'],
  ['2022-2024', '2022-01-01', '2024-12-31'],
  ['2022年到2024年', '2022-01-01', '2024-12-31'],
])('reads %s as the days from %s to %s', (phrase, fromDay, toDay) => {
  expect(parsePhrase(phrase)).toEqual({ type: 'range', fromDay, toDay });
});

it.each([
  ['5/1/2026', 'mdy', '2026-05-01'],
  ['5/1/2026', 'dmy', '2026-01-05'],
  ['25/12/2025', 'mdy', '2025-12-25'],
  ['25.5.1', 'ymd', '2025-05-01'],
  ['5/1', 'ymd', '*-05-01'],
] as const)('reads %s in the order %s as %s', (phrase, fieldOrder, glob) => {
  expect(parsePhrase(phrase, { fieldOrder })).toEqual({ type: 'glob', glob });
});

it('starts last week on the first weekday of the region', () => {
  expect(parsePhrase('上周', { weekStartsOn: 1 })).toMatchObject({ fromDay: '2025-12-22' });
});

it('reads last May as this year once May has ended', () => {
  expect(parsePhrase('last May', { today: '2026-06-01' })).toMatchObject({ glob: '2026-05-*' });
});

it.each([
  ['this weekend', '2026-01-03'],
  ['last weekend', '2025-12-27'],
])('starts %s on %s when today is a Sunday', (phrase, fromDay) => {
  expect(parsePhrase(phrase, { today: '2026-01-04' })).toMatchObject({ fromDay });
});

it.each([
  ['north', ['*-06-*', '*-07-*', '*-08-*']],
  ['south', ['*-12-*', '*-01-*', '*-02-*']],
] as const)('gives summer the months of the %s', (hemisphere, globs) => {
  expect(parsePhrase('summer', { hemisphere })).toEqual({
    type: 'season',
    season: 'summer',
    globs,
  });
});

it.each([
  'last supper',
  '1234',
  '13月',
  'beach 2025',
  'May 32',
  '2025-02-29',
  '13/13/2025',
  'market 2025',
])('reads %s as no date', (phrase) => {
  expect(parsePhrase(phrase)).toBeNull();
});
