import type { Day as Weekday } from 'date-fns';

/** What a typed date leaves to the user's region. */
export interface DateConventions {
  /** The order of day, month and year in a date such as 5/1/26. */
  fieldOrder: 'mdy' | 'dmy' | 'ymd';
  /** 0 is Sunday. */
  weekStartsOn: Weekday;
  hemisphere: 'north' | 'south';
}

/** For callers without a device locale, such as the report. */
export const US_DATE_CONVENTIONS: DateConventions = {
  fieldOrder: 'mdy',
  weekStartsOn: 0,
  hemisphere: 'north',
};

/** ISO 3166-1 codes of the southern regions that have a summer and a winter. */
const SOUTHERN_REGION_CODES = 'AR AU BO BR BW CL LS MG MZ NA NZ PE PY SZ UY ZA ZW'.split(' ');

export function getHemisphere(regionCode: string | null): DateConventions['hemisphere'] {
  return regionCode !== null && SOUTHERN_REGION_CODES.includes(regionCode) ? 'south' : 'north';
}

/** Reads the order from the way in which `languageTag` writes 22 November 2033. */
export function getFieldOrder(languageTag: string): DateConventions['fieldOrder'] {
  const text = new Intl.DateTimeFormat(languageTag).format(new Date(2033, 10, 22));
  if (/33.*11.*22/.test(text)) return 'ymd';
  return /11.*22/.test(text) ? 'mdy' : 'dmy';
}
