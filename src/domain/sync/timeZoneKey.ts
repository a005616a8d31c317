const SAMPLE_TIMES = [Date.UTC(2024, 0, 1), Date.UTC(2024, 6, 1)];

/**
 * Changes whenever `getDay` may give other results. The offsets are included because an engine
 * can keep `Date` in the previous zone until relaunch while `Intl` already reports the new one.
 */
export function getTimeZoneKey(): string {
  const offsets = SAMPLE_TIMES.map((time) => new Date(time).getTimezoneOffset());
  return [new Intl.DateTimeFormat().resolvedOptions().timeZone, ...offsets].join(' ');
}
