const MIN_TIME = Date.UTC(1800, 0, 1);
const MAX_TIME = Date.UTC(9999, 0, 1);

interface AssetTimes {
  capturedAt: number | null;
  modifiedAt: number | null;
  addedAt: number | null;
}

/** Whole milliseconds, or null for 0 and for corrupt values. Times before 1970 are valid. */
export function toValidTime(time: number | null): number | null {
  return time && time > MIN_TIME && time < MAX_TIME ? Math.round(time) : null;
}

/** The capture time, else the earlier of the modified and added times, else null. */
export function getCreationTime(times: AssetTimes): number | null {
  const capturedAt = toValidTime(times.capturedAt);
  if (capturedAt !== null) return capturedAt;
  const fallbacks = [times.modifiedAt, times.addedAt].flatMap((time) => toValidTime(time) ?? []);
  return fallbacks.length > 0 ? Math.min(...fallbacks) : null;
}
