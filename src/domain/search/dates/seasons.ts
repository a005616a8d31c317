import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';

import type { DateConventions } from './dateConventions';
import { buildGlob, buildRangePeriod, type SearchPeriod, type Season } from './searchPeriod';

/** Meteorological seasons. `firstMonthIndex` is for the northern hemisphere, and 0 is January. */
const SEASONS: readonly { season: Season; pattern: RegExp; firstMonthIndex: number }[] = [
  { season: 'spring', pattern: /^(spring|春[天季])$/, firstMonthIndex: 2 },
  { season: 'summer', pattern: /^(summer|夏[天季])$/, firstMonthIndex: 5 },
  { season: 'autumn', pattern: /^(autumn|fall|秋[天季])$/, firstMonthIndex: 8 },
  { season: 'winter', pattern: /^(winter|冬[天季])$/, firstMonthIndex: 11 },
];

const MONTH_OFFSETS = [0, 1, 2];
const PHRASE_PATTERN = /^(?:(last |上个)|(this |这个))?(.*)$/;

/**
 * A season alone is that of any year, so "summer 2025" and 去年夏天 are two terms each. "Last
 * summer" is the latest that has ended, and "this summer" the latest that has begun.
 */
export function parseSeason(
  phraseKey: string,
  today: Date,
  { hemisphere }: DateConventions,
): SearchPeriod | null {
  const [, lastPrefix, thisPrefix, name = ''] = PHRASE_PATTERN.exec(phraseKey) ?? [];
  const entry = SEASONS.find(({ pattern }) => pattern.test(name));
  if (!entry) return null;

  const firstMonthIndex = (entry.firstMonthIndex + (hemisphere === 'south' ? 6 : 0)) % 12;
  if (!lastPrefix && !thisPrefix) {
    const globs = MONTH_OFFSETS.map((offset) =>
      buildGlob({ month: ((firstMonthIndex + offset) % 12) + 1 }),
    );
    return { type: 'season', season: entry.season, globs };
  }

  const latestStart = lastPrefix ? addMonths(today, -MONTH_OFFSETS.length) : today;
  const startYear = latestStart.getFullYear() - (firstMonthIndex > latestStart.getMonth() ? 1 : 0);
  const firstDate = new Date(startYear, firstMonthIndex, 1);
  return buildRangePeriod(firstDate, endOfMonth(addMonths(firstDate, MONTH_OFFSETS.length - 1)));
}
