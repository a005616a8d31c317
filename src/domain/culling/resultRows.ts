import { chunk } from 'es-toolkit/array/chunk';
import { partition } from 'es-toolkit/array/partition';

import type { PhotoGroup } from '../groups/photoGroup';

export const LONE_PHOTOS_PER_ROW = 3;

export type ResultRow =
  | { key: string; type: 'title'; section: 'blurry' | 'lone'; photoCount: number }
  | { key: string; type: 'group'; groupId: string }
  | { key: string; type: 'lonePhotos'; groupIds: string[] };

/**
 * Blurry lone photos, then groups, then the other lone photos, so that every suggestion precedes the
 * photos that need no decision. The order ignores overrides, so an override moves no tile.
 */
export function buildResultRows(
  outline: readonly Pick<PhotoGroup, 'id' | 'kind'>[],
  blurryGroupIds: ReadonlySet<string>,
): ResultRow[] {
  const [loneGroups, groups] = partition(outline, ({ kind }) => kind === 'lone');
  const [blurryIds, otherIds] = partition(
    loneGroups.map(({ id }) => id),
    (id) => blurryGroupIds.has(id),
  );
  return [
    ...buildLoneSection('blurry', blurryIds),
    ...groups.map(({ id }): ResultRow => ({ key: id, type: 'group', groupId: id })),
    ...buildLoneSection('lone', otherIds),
  ];
}

function buildLoneSection(section: 'blurry' | 'lone', ids: readonly string[]): ResultRow[] {
  if (ids.length === 0) return [];
  return [
    { key: section, type: 'title', section, photoCount: ids.length },
    ...chunk(ids, LONE_PHOTOS_PER_ROW).map((groupIds, index): ResultRow => ({
      key: `${section}:${index}`,
      type: 'lonePhotos',
      groupIds,
    })),
  ];
}
