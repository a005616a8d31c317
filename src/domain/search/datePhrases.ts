import { isExists } from 'date-fns/isExists';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';
import { subYears } from 'date-fns/subYears';

import { getDay, getMonth, getYear, type Day } from '../day';

export const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );
const CHINESE_MONTH_NUMERALS = '一 二 三 四 五 六 七 八 九 十 十一 十二'.split(' ');

/** Stands in for an unspecified year, so that 29 February is a date. */
export const LEAP_YEAR = '2000';

const YEAR = '(?<year>(?:19|20)\\d\\d)';
const MONTH_NAME = '(?<month>[a-z]{3,9})';
const CHINESE_MONTH = '(?<month>\\d\\d?|十?[一二三四五六七八九十]) ?月份?';
const DAY_OF_MONTH = '(?<day>\\d\\d?)(?:st|nd|rd|th)?';

/** These match normalised phrases, in which `2025-05-01` has become `2025 05 01`. */
const DATE_PATTERNS = [
  `${YEAR}(?: ?年)?`,
  `${YEAR} (?<month>\\d\\d?)(?: ${DAY_OF_MONTH})?`,
  `${YEAR}(?<month>\\d\\d)(?<day>\\d\\d)`,
  `${YEAR} ${MONTH_NAME}`,
  `${MONTH_NAME} ${YEAR}`,
  `${MONTH_NAME} ${DAY_OF_MONTH}(?: ${YEAR})?`,
  `${DAY_OF_MONTH} ${MONTH_NAME}(?: ${YEAR})?`,
  `(?:${YEAR} ?年? ?)?${CHINESE_MONTH}(?: ?${DAY_OF_MONTH} ?[日号])?`,
].map((source) => new RegExp(`^${source}$`));

const RELATIVE_DATES: readonly [RegExp, (today: Date) => string][] = [
  [/^(today|今天)$/, (today) => getDay(today)],
  [/^(yesterday|昨天)$/, (today) => getDay(subDays(today, 1))],
  [/^前天$/, (today) => getDay(subDays(today, 2))],
  [/^(this month|本月|这个月)$/, (today) => `${getMonth(getDay(today))}-*`],
  [/^(last month|上月|上个月)$/, (today) => `${getMonth(getDay(subMonths(today, 1)))}-*`],
  [/^(this year|今年)$/, (today) => `${getYear(getDay(today))}-*-*`],
  [/^(last year|去年)$/, (today) => `${getYear(getDay(subYears(today, 1)))}-*-*`],
  [/^前年$/, (today) => `${getYear(getDay(subYears(today, 2)))}-*-*`],
];

/** The glob over `YYYY-MM-DD` that `phraseKey` stands for, such as `2025-05-*`, or null. */
export function parseDatePhrase(phraseKey: string, today: Day): string | null {
  for (const [pattern, getGlob] of RELATIVE_DATES) {
    if (pattern.test(phraseKey)) return getGlob(parseISO(today));
  }
  const lastMonthName = /^last ([a-z]+)$/.exec(phraseKey)?.[1];
  if (lastMonthName) return getPastMonthGlob(parseMonthNumber(lastMonthName), parseISO(today));
  const parts = DATE_PATTERNS.map((pattern) => pattern.exec(phraseKey)?.groups).find(Boolean);
  if (!parts) return null;
  const month = parts.month ? parseMonthNumber(parts.month) : undefined;
  const day = parts.day ? Number(parts.day) : undefined;
  if (!isExists(Number(parts.year ?? LEAP_YEAR), (month ?? 1) - 1, day ?? 1)) return null;
  return `${parts.year ?? '*'}-${formatDatePart(month)}-${formatDatePart(day)}`;
}

/** The latest month numbered `month` that ended before `today`; null when `month` is 0. */
function getPastMonthGlob(month: number, today: Date): string | null {
  if (month === 0) return null;
  const year = today.getFullYear() - (month <= today.getMonth() ? 0 : 1);
  return `${year}-${formatDatePart(month)}-*`;
}

/** 1–12, or 0 when `text` is no month. */
function parseMonthNumber(text: string): number {
  if (/^\d/.test(text)) return Number(text);
  const englishIndex = MONTH_NAMES.findIndex((name) =>
    [3, 4, name.length].some((length) => name.toLowerCase().slice(0, length) === text),
  );
  return Math.max(englishIndex, CHINESE_MONTH_NUMERALS.indexOf(text)) + 1;
}

function formatDatePart(value: number | undefined): string {
  return value === undefined ? '*' : String(value).padStart(2, '0');
}
