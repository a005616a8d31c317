import { isExists } from 'date-fns/isExists';

import type { DateConventions } from './dateConventions';
import { CHINESE_NUMERAL, parseMonthName, parseNumber } from './numberWords';
import { buildGlobPeriod, type DateFields, type SearchPeriod } from './searchPeriod';

/** Stands in for an unspecified year, so that 29 February is a date. */
export const LEAP_YEAR = 2000;

const FOUR_DIGIT_YEAR = '(?:19|20)\\d\\d';
const YEAR = `(?<year>${FOUR_DIGIT_YEAR})`;
const ANY_YEAR = `(?<year>${FOUR_DIGIT_YEAR}|\\d\\d)`;
const MONTH = '(?<month>\\d\\d?)';
const MONTH_NAME = '(?<monthName>[a-z]{3,9})';
const DAY = '(?<day>\\d\\d?)';
const ORDINAL_DAY = `${DAY}(?:st|nd|rd|th)?`;
const CHINESE_MONTH = `(?<month>\\d\\d?|${CHINESE_NUMERAL}) ?月份?`;
const CHINESE_DAY = `(?<day>\\d\\d?|${CHINESE_NUMERAL}) ?[日号]`;

const UNAMBIGUOUS_PATTERNS = compilePatterns([
  YEAR,
  `${ANY_YEAR} ?年`,
  `${YEAR} ${MONTH}(?: ${DAY})?`,
  `${YEAR}(?<month>\\d\\d)(?<day>\\d\\d)`,
  `${MONTH} ${YEAR}`,
  `${YEAR} ${MONTH_NAME}`,
  `${MONTH_NAME} ${YEAR}`,
  `${MONTH_NAME} ${ORDINAL_DAY}(?: ${YEAR})?`,
  `${ORDINAL_DAY} (?:of )?${MONTH_NAME}(?: ${YEAR})?`,
  `(?:${YEAR} ?)?${CHINESE_MONTH}(?: ?${CHINESE_DAY})?`,
  `${ANY_YEAR} ?年 ?${CHINESE_MONTH}(?: ?${CHINESE_DAY})?`,
]);

const MONTH_FIRST = `${MONTH} ${DAY}(?: ${ANY_YEAR})?`;
const DAY_FIRST = `${DAY} ${MONTH}(?: ${ANY_YEAR})?`;

/** The first reading that is a date wins, so 25/12/2025 is understood in every region. */
const NUMERIC_PATTERNS: Record<DateConventions['fieldOrder'], RegExp[]> = {
  mdy: compilePatterns([MONTH_FIRST, DAY_FIRST]),
  dmy: compilePatterns([DAY_FIRST, MONTH_FIRST]),
  ymd: compilePatterns([`${ANY_YEAR} ${MONTH} ${DAY}`, MONTH_FIRST, DAY_FIRST]),
};

const YEAR_RANGE_PATTERN = new RegExp(
  `^(${FOUR_DIGIT_YEAR}) ?年? ?(?:to |[到至~] ?)?(${FOUR_DIGIT_YEAR}) ?年?$`,
);

/** `phraseKey` is normalised: `2025-05-01` has become `2025 05 01`. */
export function parseAbsoluteDate(
  phraseKey: string,
  today: Date,
  { fieldOrder }: DateConventions,
): SearchPeriod | null {
  const [, fromYear, toYear] = YEAR_RANGE_PATTERN.exec(phraseKey) ?? [];
  if (fromYear && toYear && fromYear <= toYear) {
    return { type: 'range', fromDay: `${fromYear}-01-01`, toDay: `${toYear}-12-31` };
  }
  for (const pattern of [...UNAMBIGUOUS_PATTERNS, ...NUMERIC_PATTERNS[fieldOrder]]) {
    const groups = pattern.exec(phraseKey)?.groups;
    const fields = groups && parseFields(groups, today);
    if (fields && isExistingDate(fields)) return buildGlobPeriod(fields);
  }
  return null;
}

function compilePatterns(sources: readonly string[]): RegExp[] {
  return sources.map((source) => new RegExp(`^${source}$`));
}

function parseFields(groups: Partial<Record<string, string>>, today: Date): DateFields {
  const fields: DateFields = {};
  if (groups.year) fields.year = parseYear(groups.year, today);
  if (groups.month) fields.month = parseNumber(groups.month);
  if (groups.monthName) fields.month = parseMonthName(groups.monthName);
  if (groups.day) fields.day = parseNumber(groups.day);
  return fields;
}

/** Two digits are the latest such year that is not in the future. */
function parseYear(text: string, today: Date): number {
  if (text.length === 4) return Number(text);
  const year = 2000 + Number(text);
  return year > today.getFullYear() ? year - 100 : year;
}

function isExistingDate({ year = LEAP_YEAR, month = 1, day = 1 }: DateFields): boolean {
  return isExists(year, month - 1, day);
}
