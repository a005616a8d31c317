import { parseAbsoluteDate } from './absoluteDates';
import type { DateConventions } from './dateConventions';
import { parseRelativeDate } from './relativeDates';
import type { SearchPeriod } from './searchPeriod';
import { parseSeason } from './seasons';

/** Null unless the whole of the normalised `phraseKey` is a date. */
export function parseDatePhrase(
  phraseKey: string,
  today: Date,
  conventions: DateConventions,
): SearchPeriod | null {
  return (
    parseRelativeDate(phraseKey, today, conventions) ??
    parseSeason(phraseKey, today, conventions) ??
    parseAbsoluteDate(phraseKey, today, conventions)
  );
}
