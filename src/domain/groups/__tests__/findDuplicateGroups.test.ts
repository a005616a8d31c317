import { buildCandidate, buildHash } from '@test/fakes/groups/buildCandidate';

import { findDuplicateGroups } from '../findDuplicateGroups';
import type { GroupCandidate } from '../photoGroup';

const OLDEST = buildCandidate({ id: 'oldest' });
const COPY = buildCandidate({ id: 'copy', createdAt: 1e10 });
const ALBUM_COPY = buildCandidate({ id: 'inAlbum', createdAt: 2e10, albumCount: 1 });
const FAVORITE_COPY = buildCandidate({ id: 'favorite', createdAt: 3e10, isFavorite: true });

describe('findDuplicateGroups', () => {
  it.each([
    ['favorite', 'favorite', [OLDEST, ALBUM_COPY, FAVORITE_COPY]],
    ['inAlbum', 'inAlbum', [OLDEST, COPY, ALBUM_COPY]],
    ['oldest', 'oldestCopy', [OLDEST, COPY]],
  ])('keeps the copy %s with the reason %s', (assetId, reason, photos) => {
    const [group] = findDuplicateGroups(photos);

    expect(group?.verdicts[0]).toMatchObject({ assetId, verdict: 'pick', reasons: [reason] });
  });

  it('does not offer a second favourite', () => {
    const [group] = findDuplicateGroups([{ ...OLDEST, isFavorite: true }, COPY, FAVORITE_COPY]);

    expect(group?.verdicts.filter(({ isRedundant }) => isRedundant)).toMatchObject([
      { assetId: 'copy' },
    ]);
  });

  it.each<[string, Partial<GroupCandidate>]>([
    ['hash', { hash: buildHash(1) }],
    ['dimensions', { width: 2016, height: 1512 }],
    ['file size', { fileSize: 3_000_001 }],
    ['thumbnail', { signature: new Uint8Array(256).fill(3, 100, 101) }],
    ['media type', { mediaType: 'live' }],
  ])('does not group a photo with a different %s', (_difference, overrides) => {
    expect(findDuplicateGroups([OLDEST, { ...COPY, ...overrides }])).toEqual([]);
  });

  it.each<[string, Partial<GroupCandidate>]>([
    ['of unknown size', { fileSize: null }],
    ['that are near-uniform', { isUniform: true }],
  ])('does not compare photos %s', (_condition, overrides) => {
    expect(
      findDuplicateGroups([OLDEST, COPY].map((photo) => ({ ...photo, ...overrides }))),
    ).toEqual([]);
  });
});
