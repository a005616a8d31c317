import { partition, sumBy } from 'es-toolkit';

import type { AlbumDigest } from '@/platform/PhotoLibrary';

export function buildAlbumDigest(
  albumId: string,
  memberIds: readonly string[],
  newIds: ReadonlySet<string>,
): AlbumDigest {
  const [newMemberIds, otherIds] = partition(memberIds, (id) => newIds.has(id));
  const otherHash = sumBy(otherIds, computeHash);
  return {
    albumId,
    digest: String(otherHash + sumBy(newMemberIds, computeHash)),
    newMemberIds,
    otherDigest: String(otherHash),
    otherCount: otherIds.length,
  };
}

/** FNV-1a, with a shift that keeps the sums of similar ids apart. */
function computeHash(id: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < id.length; index++) {
    hash = Math.imul(hash ^ id.charCodeAt(index), 0x01000193);
    hash ^= hash >>> 15;
  }
  return hash >>> 0;
}
