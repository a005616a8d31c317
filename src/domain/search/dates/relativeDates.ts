import type { Day as Weekday } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { endOfWeek } from 'date-fns/endOfWeek';
import { previousDay } from 'date-fns/previousDay';
import { startOfWeek } from 'date-fns/startOfWeek';
import { sub } from 'date-fns/sub';

import { getDay } from '../../day';
import type { DateConventions } from './dateConventions';
import { NUMBER, parseMonthName, parseNumber } from './numberWords';
import { buildGlobPeriod, buildRangePeriod, type SearchPeriod } from './searchPeriod';

type Unit = 'days' | 'weeks' | 'months' | 'years';

const CHINESE_WEEK = '个?(?:周|星期|礼拜)';

/** Each phrase names the calendar unit that lies `count` units before today. */
const FIXED_PHRASES: readonly [pattern: RegExp, unit: Unit, count: number][] = [
  [/^(today|今天|今日)$/, 'days', 0],
  [/^(yesterday|昨天|昨日)$/, 'days', 1],
  [/^前天$/, 'days', 2],
  [new RegExp(`^(this week|[本这]${CHINESE_WEEK})$`), 'weeks', 0],
  [new RegExp(`^(last week|上${CHINESE_WEEK})$`), 'weeks', 1],
  [new RegExp(`^上上${CHINESE_WEEK}$`), 'weeks', 2],
  [/^(this month|本月|这个?月)$/, 'months', 0],
  [/^(last month|上个?月)$/, 'months', 1],
  [/^上上个?月$/, 'months', 2],
  [/^(this year|今年)$/, 'years', 0],
  [/^(last year|去年)$/, 'years', 1],
  [/^前年$/, 'years', 2],
];

const UNIT_NAMES: readonly [source: string, unit: Unit][] = [
  ['days?|天', 'days'],
  [`weeks?|${CHINESE_WEEK}`, 'weeks'],
  ['months?|个月', 'months'],
  ['years?|年', 'years'],
];

/** A duration without a number, as in "past week", is one unit. */
const DURATION_PATTERNS = UNIT_NAMES.map(([source, unit]) => {
  const duration = `(?:(${NUMBER}) ?)?(?:${source})`;
  return {
    unit,
    ago: new RegExp(`^(?:a )?${duration} ?(?:ago|以?前)$`),
    recent: new RegExp(`^(?:last |past |(?:最?近|过去) ?)${duration}$`),
  };
});

/** Sunday first, as in `Date`. */
const WEEKDAY_NAMES = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ');
const CHINESE_WEEKDAY_PATTERN = new RegExp(`^([本这上])${CHINESE_WEEK}([一二三四五六日天])$`);
const WEEKEND_PATTERN = /^((last|this) weekend|[本这上]个?周末)$/;
const SUNDAY = 0;
const SATURDAY = 6;

export function parseRelativeDate(
  phraseKey: string,
  today: Date,
  { weekStartsOn }: DateConventions,
): SearchPeriod | null {
  for (const [pattern, unit, count] of FIXED_PHRASES) {
    if (pattern.test(phraseKey)) {
      return buildUnitPeriod(unit, sub(today, { [unit]: count }), weekStartsOn);
    }
  }
  return (
    parseDuration(phraseKey, today, weekStartsOn) ??
    parseLastMonthOrWeekday(phraseKey, today) ??
    parseChineseWeekday(phraseKey, today) ??
    parseWeekend(phraseKey, today)
  );
}

/** The day, week, month or year that contains `date`. */
function buildUnitPeriod(unit: Unit, date: Date, weekStartsOn: Weekday): SearchPeriod {
  switch (unit) {
    case 'days':
      return buildDayPeriod(date);
    case 'weeks':
      return buildRangePeriod(
        startOfWeek(date, { weekStartsOn }),
        endOfWeek(date, { weekStartsOn }),
      );
    case 'months':
      return buildGlobPeriod({ year: date.getFullYear(), month: date.getMonth() + 1 });
    case 'years':
      return buildGlobPeriod({ year: date.getFullYear() });
  }
}

function buildDayPeriod(date: Date): SearchPeriod {
  return { type: 'glob', glob: getDay(date) };
}

/** "3 months ago" is that calendar month, and "last 3 months" runs up to today. */
function parseDuration(phraseKey: string, today: Date, weekStartsOn: Weekday): SearchPeriod | null {
  for (const { unit, ago, recent } of DURATION_PATTERNS) {
    const agoMatch = ago.exec(phraseKey);
    const match = agoMatch ?? recent.exec(phraseKey);
    if (!match) continue;
    const date = sub(today, { [unit]: parseNumber(match[1] ?? '1') });
    return agoMatch ? buildUnitPeriod(unit, date, weekStartsOn) : buildRangePeriod(date, today);
  }
  return null;
}

/** "Last May" and "last Friday" are the latest ones that have ended. */
function parseLastMonthOrWeekday(phraseKey: string, today: Date): SearchPeriod | null {
  const name = /^last ([a-z]+)$/.exec(phraseKey)?.[1];
  if (!name) return null;
  const weekday = WEEKDAY_NAMES.indexOf(name);
  if (weekday >= 0) return buildDayPeriod(previousDay(today, weekday as Weekday));
  const month = parseMonthName(name);
  if (month === 0) return null;
  const hasEndedThisYear = month <= today.getMonth();
  return buildGlobPeriod({ year: today.getFullYear() - (hasEndedThisYear ? 0 : 1), month });
}

/** Chinese numbers the weekdays from Monday, whichever day the phone's calendar starts on. */
function parseChineseWeekday(phraseKey: string, today: Date): SearchPeriod | null {
  const [, weekName, dayName] = CHINESE_WEEKDAY_PATTERN.exec(phraseKey) ?? [];
  if (!dayName) return null;
  const monday = startOfWeek(sub(today, { weeks: weekName === '上' ? 1 : 0 }), { weekStartsOn: 1 });
  const dayNumber = '日天'.includes(dayName) ? 7 : parseNumber(dayName);
  return buildDayPeriod(addDays(monday, dayNumber - 1));
}

/** "Last weekend" is the latest that has ended, and "this weekend" the latest that has begun. */
function parseWeekend(phraseKey: string, today: Date): SearchPeriod | null {
  if (!WEEKEND_PATTERN.test(phraseKey)) return null;
  const saturday = /^(last|上)/.test(phraseKey)
    ? addDays(previousDay(today, SUNDAY), -1)
    : startOfWeek(today, { weekStartsOn: SATURDAY });
  return buildRangePeriod(saturday, addDays(saturday, 1));
}
