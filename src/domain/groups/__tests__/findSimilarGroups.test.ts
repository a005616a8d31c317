import { range, sortBy } from 'es-toolkit';
import fc from 'fast-check';

import { scorePixels } from '@/domain/analysis/scorePixels';
import { drawScene, drawSolid } from '@test/fakes/analysis/drawScene';
import { buildCandidate, buildHash, buildParts } from '@test/fakes/groups/buildCandidate';

import { findSimilarGroups } from '../findSimilarGroups';
import { getHashDistance, parseHash } from '../hashDistance';
import type { GroupCandidate } from '../photoGroup';

const TEN_MINUTES_MS = 600_000;

function describeGroups(photos: GroupCandidate[]): string[] {
  return findSimilarGroups(photos)
    .filter(({ kind }) => kind !== 'lone')
    .map((group) => `${group.kind} ${group.photos.map(({ id }) => id).join()}`);
}

function getSuggestedIds(photos: GroupCandidate[]): string[] {
  return findSimilarGroups(photos)
    .flatMap(({ verdicts }) => verdicts)
    .filter(({ isSuggested, isRedundant }) => isSuggested || isRedundant)
    .map(({ assetId }) => assetId);
}

describe('similar photos', () => {
  it.each([
    { distance: 10, createdAt: TEN_MINUTES_MS, expected: ['similar a,b'] },
    { distance: 11, createdAt: 5000, expected: [] },
    { distance: 0, createdAt: TEN_MINUTES_MS + 1, expected: [] },
  ])('gives $expected at distance $distance after $createdAt ms', (row) => {
    const second = buildCandidate({
      id: 'b',
      createdAt: row.createdAt,
      hash: buildHash(row.distance),
    });

    expect(describeGroups([buildCandidate({ id: 'a' }), second])).toEqual(row.expected);
  });

  it('measures the distance over all 64 bits', () => {
    expect(getHashDistance(parseHash('ffffffffffffffff'), parseHash('0000000000000001'))).toBe(63);
  });

  it('does not group solid navy and solid black taken 5 s apart', () => {
    const photos = [15, 0].map((luminance, index) => {
      const { dHash, isUniform } = scorePixels(drawSolid(luminance));
      const hash = parseHash(dHash);
      return buildCandidate({ id: `solid-${index}`, createdAt: index * 5000, hash, isUniform });
    });

    expect(describeGroups(photos)).toEqual([]);
  });

  it('does not suggest C when A~B and B~C but the pick A is unlike C', () => {
    const photos = [
      buildCandidate({ id: 'A', createdAt: 0, hash: buildHash(0), parts: buildParts(95) }),
      buildCandidate({ id: 'B', createdAt: 5000, hash: buildHash(8), parts: buildParts(70) }),
      buildCandidate({ id: 'C', createdAt: 10_000, hash: buildHash(16), parts: buildParts(60) }),
    ];

    expect(getSuggestedIds(photos)).toEqual(['B']);
  });

  it('splits a 3,000-frame time-lapse into groups of 200', () => {
    const photos = range(3000).map((index) =>
      buildCandidate({ id: `frame-${index}`, createdAt: index * 200 }),
    );

    const sizes = findSimilarGroups(photos).map((group) => group.photos.length);

    expect(sizes).toEqual(Array(15).fill(200));
  });
});

describe('bursts', () => {
  /** Neighbouring shots are `distance` apart. */
  function buildShots(times: number[], distance: number): GroupCandidate[] {
    return times.map((createdAt, index) =>
      buildCandidate({ id: String(index), createdAt, hash: buildHash(index * distance) }),
    );
  }

  it('groups 3 shots within 2 s whose neighbours are at distance 20', () => {
    expect(describeGroups(buildShots([0, 1000, 2000], 20))).toEqual(['burst 0,1,2']);
  });

  it('continues a burst beyond 2 s while each next shot follows closely', () => {
    expect(describeGroups(buildShots([0, 900, 1800, 2700], 15))).toEqual(['burst 0,1,2,3']);
  });

  it.each([
    ['2 shots', [0, 500], 15],
    ['3 shots in more than 2 s', [0, 1000, 2001], 15],
    ['neighbours at distance 21', [0, 500, 1000], 21],
  ])('finds no burst in %s', (_condition, times, distance) => {
    expect(describeGroups(buildShots(times, distance))).toEqual([]);
  });

  it('finds no burst without real capture times', () => {
    const photos = buildShots([0, 100, 200], 15).map((shot) => ({
      ...shot,
      hasCaptureTime: false,
    }));

    expect(describeGroups(photos)).toEqual([]);
  });

  it('finds no burst in thirty unrelated pictures saved in one second', () => {
    const photos = range(30).map((seed) => {
      const hash = parseHash(scorePixels(drawScene({ seed })).dHash);
      return buildCandidate({ id: `chat-${seed}`, createdAt: seed * 30, hash });
    });

    expect(describeGroups(photos)).toEqual([]);
  });

  it('suggests a shot that is in one burst with the pick but not similar to it', () => {
    expect(getSuggestedIds(buildShots([0, 500, 1000], 15))).toEqual(['1', '2']);
  });
});

describe('recognised text', () => {
  const PAGE = 'The tenant shall pay the rent on the first day of each month';

  function buildPages(firstText: string, secondText: string): GroupCandidate[] {
    return [
      buildCandidate({ id: 'first', text: firstText }),
      buildCandidate({ id: 'second', createdAt: 5000, text: secondText, parts: buildParts(50) }),
    ];
  }

  it.each([
    ['two pages of one contract', PAGE, 'The landlord shall keep the property in good repair'],
    ['two Chinese pages', '甲方应于每月一日支付租金', '乙方应保持房屋状况良好'],
    ['receipts that differ in a number', `${PAGE} 1250`, `${PAGE} 1980`],
    ['a written and a blank page', PAGE, ''],
  ])('suggests neither of %s', (_condition, firstText, secondText) => {
    expect(getSuggestedIds(buildPages(firstText, secondText))).toEqual([]);
  });

  it.each([
    ['one misread letter', PAGE, PAGE.replace('rent', 'renl')],
    ['a short sign read in only one photo', 'EXIT', ''],
  ])('still suggests the weaker photo despite %s', (_condition, firstText, secondText) => {
    expect(getSuggestedIds(buildPages(firstText, secondText))).toEqual(['second']);
  });
});

describe('RAW and JPEG', () => {
  function buildPair(baseName: string, createdAt: number, score: number): GroupCandidate[] {
    return [
      buildCandidate({
        id: `${baseName}.JPG`,
        filename: `${baseName}.JPG`,
        createdAt,
        parts: buildParts(score),
      }),
      buildCandidate({
        id: `${baseName}.DNG`,
        filename: `${baseName}.DNG`,
        createdAt,
        parts: buildParts(45),
      }),
    ];
  }

  it('does not group a RAW file with its JPEG', () => {
    expect(describeGroups(buildPair('IMG_1', 0, 90))).toEqual([]);
  });

  it('keeps the RAW file of the pick when another shot joins them', () => {
    const photos = [...buildPair('IMG_1', 0, 90), ...buildPair('IMG_2', 5000, 60)];

    expect(getSuggestedIds(photos)).toEqual(['IMG_2.JPG', 'IMG_2.DNG']);
  });

  it('counts the two files as one shot of a burst', () => {
    const photos = [...buildPair('IMG_1', 0, 90), ...buildPair('IMG_2', 500, 60)];

    expect(findSimilarGroups(photos).map(({ kind }) => kind)).toEqual(['similar']);
  });
});

describe('any library', () => {
  const libraryArbitrary = fc
    .array(
      fc.record({
        createdAt: fc.oneof(fc.nat(4000), fc.nat(3 * TEN_MINUTES_MS)),
        hash: fc.nat(32).map((bitCount) => buildHash(bitCount)),
        parts: fc.integer({ min: 40, max: 100 }).map((score) => buildParts(score)),
        isFavorite: fc.constantFrom(false, false, true),
        isPending: fc.constantFrom(false, false, true),
        isScored: fc.constantFrom(true, true, true, false),
        override: fc.constantFrom(null, null, null, 'keep' as const, 'delete' as const),
        pickedAt: fc.constantFrom(null, null, null, 1),
      }),
      { minLength: 2, maxLength: 30, size: 'max' },
    )
    .map((specs) =>
      sortBy(specs, ['createdAt']).map((spec, index) =>
        buildCandidate({ id: `p${index}`, ...spec }),
      ),
    );

  function checkProperty(assertInvariant: (photos: GroupCandidate[]) => void): void {
    fc.assert(fc.property(libraryArbitrary, assertInvariant), { seed: 20260501, numRuns: 300 });
  }

  it('has exactly one pick in every group', () => {
    checkProperty((photos) => {
      for (const { kind, verdicts } of findSimilarGroups(photos)) {
        if (kind !== 'lone')
          expect(verdicts.filter(({ verdict }) => verdict === 'pick')).toHaveLength(1);
      }
    });
  });

  it('gives every photo one verdict with a reason', () => {
    checkProperty((photos) => {
      const verdicts = findSimilarGroups(photos).flatMap((group) => group.verdicts);
      expect(verdicts.filter(({ reasons }) => reasons.length > 0)).toHaveLength(photos.length);
    });
  });

  it('never offers a favourite, an unscored photo or a kept photo', () => {
    checkProperty((photos) => {
      const suggestedIds = getSuggestedIds(photos);
      const protectedPhotos = photos.filter(
        (photo) =>
          photo.isFavorite || !photo.isScored || photo.override === 'keep' || photo.pickedAt,
      );
      expect(protectedPhotos.filter(({ id }) => suggestedIds.includes(id))).toEqual([]);
    });
  });

  it('never offers the last member of a group that is not pending', () => {
    checkProperty((photos) => {
      const suggestedIds = getSuggestedIds(photos);
      for (const group of findSimilarGroups(photos)) {
        const remainingPhotos = group.photos.filter(({ isPending }) => !isPending);
        if (group.kind === 'lone' || remainingPhotos.length === 0) continue;
        expect(remainingPhotos.some(({ id }) => !suggestedIds.includes(id))).toBe(true);
      }
    });
  });
});
