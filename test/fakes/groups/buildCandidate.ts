import type { ScoreParts } from '@/domain/culling/score';
import type { HashWords } from '@/domain/groups/hashDistance';
import type { GroupCandidate } from '@/domain/groups/photoGroup';

/** A hash with bits `startBit` to `startBit + bitCount` set: `bitCount` away from the default. */
export function buildHash(bitCount: number, startBit = 0): HashWords {
  const bits = ((1n << BigInt(bitCount)) - 1n) << BigInt(startBit);
  return { high: Number(BigInt.asIntN(32, bits >> 32n)), low: Number(BigInt.asIntN(32, bits)) };
}

/** Parts that add up to `score`, from 40 to 100, with full sharpness and open eyes. */
export function buildParts(score: number, overrides: Partial<ScoreParts> = {}): ScoreParts {
  const value = (score - 40) / 60;
  return {
    sharpness: 1,
    exposure: value,
    composition: value,
    aesthetics: value,
    eyesOpen: 1,
    ...overrides,
  };
}

export function buildCandidate(
  overrides: Partial<GroupCandidate> & Pick<GroupCandidate, 'id'>,
): GroupCandidate {
  return {
    filename: `${overrides.id}.jpg`,
    mediaType: 'photo',
    createdAt: 0,
    hasCaptureTime: true,
    day: '2026-05-01',
    width: 4032,
    height: 3024,
    fileSize: 3_000_000,
    albumCount: 0,
    isFavorite: false,
    isPending: false,
    isScored: true,
    parts: buildParts(80),
    exposureFault: null,
    override: null,
    pickedAt: null,
    hash: buildHash(0),
    isUniform: false,
    signature: new Uint8Array(256),
    text: '',
    ...overrides,
  };
}
