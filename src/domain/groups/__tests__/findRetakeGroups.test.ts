import { scorePixels } from '@/domain/analysis/scorePixels';
import { drawScene, type SceneOptions } from '@test/fakes/analysis/drawScene';
import { buildCandidate } from '@test/fakes/groups/buildCandidate';

import { findRetakeGroups } from '../findRetakeGroups';
import { findSimilarGroups } from '../findSimilarGroups';
import { parseHash } from '../hashDistance';
import type { GroupCandidate } from '../photoGroup';

function buildShot(id: string, seconds: number, scene: SceneOptions): GroupCandidate {
  const { dHash, signature } = scorePixels(drawScene(scene));
  return buildCandidate({ id, createdAt: seconds * 1000, hash: parseHash(dHash), signature });
}

function getRetakeIds(...photos: GroupCandidate[]): string[][] {
  return findRetakeGroups(photos, findSimilarGroups(photos)).map((group) =>
    group.photos.map(({ id }) => id),
  );
}

const FIRST = buildShot('first', 0, { seed: 1 });
const RETAKE = buildShot('retake', 5, { seed: 1, shiftX: 32, shiftY: -12 });

describe('findRetakeGroups', () => {
  it('groups a shifted shot of the same scene', () => {
    expect(getRetakeIds(FIRST, RETAKE)).toEqual([['first', 'retake']]);
  });

  it('groups a shifted shot that is also blurred and darker', () => {
    const retake = buildShot('retake', 5, { seed: 1, shiftX: -32, blur: 4, exposure: -1 });

    expect(getRetakeIds(FIRST, retake)).toEqual([['first', 'retake']]);
  });

  it('does not group another scene', () => {
    expect(getRetakeIds(FIRST, buildShot('other', 5, { seed: 2 }))).toEqual([]);
  });

  it('does not repeat a similar group', () => {
    expect(getRetakeIds(FIRST, buildShot('same', 5, { seed: 1, shiftX: 1 }))).toEqual([]);
  });

  it.each<[string, Partial<GroupCandidate>]>([
    ['is more than 10 minutes later', { createdAt: 600_001 }],
    ['has no real capture time', { hasCaptureTime: false }],
    ['shows different text', { text: 'The tenant shall pay the rent' }],
  ])('does not group a shot that %s', (_condition, overrides) => {
    expect(getRetakeIds(FIRST, { ...RETAKE, ...overrides })).toEqual([]);
  });
});
