export const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

/** The source of a pattern for a Chinese numeral from 1 to 99. 两 is the 2 of a count. */
export const CHINESE_NUMERAL = '[二三四五六七八九]?十[一二三四五六七八九]?|[一二两三四五六七八九]';

const CHINESE_DIGITS = '一二三四五六七八九';
const ENGLISH_NUMERALS = 'one two three four five six seven eight nine ten'.split(' ');

/** The source of a pattern for everything that `parseNumber` reads. */
export const NUMBER = ['\\d{1,3}', CHINESE_NUMERAL, ...ENGLISH_NUMERALS].join('|');

export function parseNumber(text: string): number {
  if (/^\d/.test(text)) return Number(text);
  if (ENGLISH_NUMERALS.includes(text)) return ENGLISH_NUMERALS.indexOf(text) + 1;
  if (!text.includes('十')) return parseChineseDigit(text);
  const [tens, units] = text.split('十');
  return 10 * (tens ? parseChineseDigit(tens) : 1) + (units ? parseChineseDigit(units) : 0);
}

/** 1–12 for an English month name or its abbreviation, in lower case, and otherwise 0. */
export function parseMonthName(text: string): number {
  const index = MONTH_NAMES.findIndex((name) =>
    [3, 4, name.length].some((length) => name.toLowerCase().slice(0, length) === text),
  );
  return index + 1;
}

function parseChineseDigit(digit: string): number {
  return digit === '两' ? 2 : CHINESE_DIGITS.indexOf(digit) + 1;
}
