import { buildCandidate, buildParts } from '@test/fakes/groups/buildCandidate';

import { judgeGroup, judgeLonePhoto } from '../judgePhotos';
import type { CullPhoto, PhotoJudgment } from '../verdict';

function buildPhoto(id: string, score: number, overrides: Partial<CullPhoto> = {}): CullPhoto {
  return buildCandidate({ id, parts: buildParts(score), ...overrides });
}

function judgeSimilarPhotos(...photos: CullPhoto[]): PhotoJudgment[] {
  return judgeGroup(photos, () => true);
}

const BEST = buildPhoto('best', 90);
const BLURRY_PARTS = buildParts(80, { sharpness: 0.19 });

describe('judgeGroup', () => {
  it('picks the highest score', () => {
    const [pick] = judgeSimilarPhotos(buildPhoto('weak', 70), BEST);

    expect(pick).toMatchObject({ assetId: 'best', verdict: 'pick', reasons: ['sharp'] });
  });

  it('makes a photo 8 points below the pick an alternate', () => {
    const [, other] = judgeSimilarPhotos(BEST, buildPhoto('close', 82));

    expect(other).toMatchObject({
      verdict: 'alternate',
      reasons: ['closeSecond'],
      isSuggested: false,
      isRedundant: true,
    });
  });

  it('suggests deleting a photo 9 points below the pick', () => {
    const [, other] = judgeSimilarPhotos(BEST, buildPhoto('weak', 81));

    expect(other).toMatchObject({
      verdict: 'delete',
      reasons: ['weakerDuplicate'],
      isSuggested: true,
    });
  });

  it.each<[string, Partial<CullPhoto>]>([
    ['blurry', { parts: BLURRY_PARTS }],
    ['closedEyes', { parts: buildParts(80, { eyesOpen: 0 }) }],
    ['overexposed', { exposureFault: 'over' }],
    ['underexposed', { exposureFault: 'under' }],
  ])('lists the reason %s first', (reason, fault) => {
    const [, other] = judgeSimilarPhotos(BEST, buildPhoto('faulty', 70, fault));

    expect(other?.reasons).toEqual([reason, 'weakerDuplicate']);
  });

  it('has one pick even when every photo is blurry', () => {
    const verdicts = judgeSimilarPhotos(
      buildPhoto('first', 0, { parts: BLURRY_PARTS }),
      buildPhoto('second', 0, { parts: BLURRY_PARTS }),
    );

    expect(verdicts.map(({ verdict }) => verdict)).toEqual(['pick', 'alternate']);
  });

  it('breaks a tie by resolution', () => {
    const [pick] = judgeSimilarPhotos(
      BEST,
      buildPhoto('larger', 90, { width: 8064, createdAt: 5 }),
    );

    expect(pick?.assetId).toBe('larger');
  });

  it('breaks a tie at equal resolution by the earliest time', () => {
    const [pick] = judgeSimilarPhotos(BEST, buildPhoto('earlier', 90, { createdAt: -5 }));

    expect(pick?.assetId).toBe('earlier');
  });

  it.each<[string, Partial<CullPhoto>]>([
    ['favorite', { isFavorite: true }],
    ['userKeep', { override: 'keep' }],
    ['unscored', { isScored: false }],
  ])('shows a weak photo as an alternate with the reason %s', (reason, protection) => {
    const [, other] = judgeSimilarPhotos(BEST, buildPhoto('weak', 50, protection));

    expect(other).toMatchObject({ verdict: 'alternate', reasons: [reason], isRedundant: false });
  });

  it('picks the photo that the user chose last', () => {
    const [pick] = judgeSimilarPhotos(
      buildPhoto('earlierChoice', 90, { pickedAt: 1 }),
      buildPhoto('laterChoice', 50, { pickedAt: 2 }),
    );

    expect(pick).toMatchObject({ assetId: 'laterChoice', reasons: ['userPick'] });
  });

  it('does not pick a pending photo', () => {
    const [pick] = judgeSimilarPhotos({ ...BEST, isPending: true }, buildPhoto('weak', 50));

    expect(pick?.assetId).toBe('weak');
  });

  it('keeps one photo when the user marks all of them delete', () => {
    const verdicts = judgeSimilarPhotos(
      { ...BEST, override: 'delete' },
      buildPhoto('close', 89, { override: 'delete' }),
    );

    expect(verdicts.map(({ verdict }) => verdict)).toEqual(['pick', 'delete']);
  });
});

describe('judgeLonePhoto', () => {
  it('picks a photo with sharpness 0.2', () => {
    const photo = buildPhoto('lone', 0, { parts: buildParts(50, { sharpness: 0.2 }) });

    expect(judgeLonePhoto(photo)).toMatchObject({ verdict: 'pick', reasons: ['onlyShot'] });
  });

  it('suggests deleting a photo with sharpness below 0.2', () => {
    expect(judgeLonePhoto(buildPhoto('lone', 0, { parts: BLURRY_PARTS }))).toMatchObject({
      verdict: 'delete',
      reasons: ['blurry'],
      isSuggested: true,
    });
  });

  it('shows a blurry favourite as an alternate', () => {
    const photo = buildPhoto('lone', 0, { parts: BLURRY_PARTS, isFavorite: true });

    expect(judgeLonePhoto(photo)).toMatchObject({
      verdict: 'alternate',
      reasons: ['favorite', 'blurry'],
    });
  });

  it('does not suggest a blurry photo before it is scored', () => {
    const photo = buildPhoto('lone', 0, { parts: BLURRY_PARTS, isScored: false });

    expect(judgeLonePhoto(photo).isSuggested).toBe(false);
  });
});
