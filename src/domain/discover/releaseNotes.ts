import { compareVersions } from 'compare-versions';

import type { Day } from '../day';
import releaseNotes from './releaseNotes.json';

export interface ReleaseNote {
  version: string;
  date: Day;
  items: Record<'en' | 'zh', string[]>;
}

/** Newest first. */
export const RELEASE_NOTES: readonly ReleaseNote[] = releaseNotes;

/** False on a first install, which has no `lastSeenVersion`, and after a downgrade. */
export function isUpgrade(appVersion: string, lastSeenVersion: string | null): boolean {
  return lastSeenVersion !== null && compareVersions(appVersion, lastSeenVersion) > 0;
}

/** The notes since `lastSeenVersion`, or the latest one for a release that has none of its own. */
export function getUnseenNotes(
  notes: readonly ReleaseNote[],
  lastSeenVersion: string,
): ReleaseNote[] {
  const unseenNotes = notes.filter(({ version }) => isUpgrade(version, lastSeenVersion));
  return unseenNotes.length > 0 ? unseenNotes : notes.slice(0, 1);
}
