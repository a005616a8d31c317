import { orderBy } from 'es-toolkit/array/orderBy';

import { isRawPair } from './rawPair';
import { computeScore, isBlurry } from './score';
import {
  canQueueInBulk,
  isKeptByUser,
  type CullPhoto,
  type PhotoJudgment,
  type Reason,
  type Verdict,
} from './verdict';

const ALTERNATE_SCORE_MARGIN = 8;
const SHARP_THRESHOLD = 0.5;

/** Whether `photo` directly duplicates `keptPhoto`. The relation need not be transitive. */
type IsDuplicateOf<Photo> = (photo: Photo, keptPhoto: Photo) => boolean;

/** Sorts best first. `criteria` rank the photos that the user's decisions leave equal. */
export function rankPhotos<Photo extends CullPhoto>(
  photos: readonly Photo[],
  criteria: ((photo: Photo) => number)[],
): Photo[] {
  const descendingCriteria: ((photo: Photo) => number)[] = [
    (photo) => Number(!photo.isPending),
    (photo) => photo.pickedAt ?? 0,
    (photo) => Number(photo.override !== 'delete'),
    ...criteria,
    (photo) => -photo.createdAt,
  ];
  const photosById = orderBy(photos, ['id'], ['asc']);
  return orderBy(photosById, descendingCriteria, ['desc']);
}

/** Returns one verdict per photo, best first. The first is the group's only pick. */
export function judgeGroup<Photo extends CullPhoto>(
  photos: readonly Photo[],
  isDuplicateOf: IsDuplicateOf<Photo>,
): PhotoJudgment[] {
  const [pick, ...others] = rankPhotos(photos, [
    (photo) => Number(photo.isScored),
    (photo) => computeScore(photo.parts),
    (photo) => photo.width * photo.height,
  ]);
  if (!pick) return [];

  const minAlternateScore = computeScore(pick.parts) - ALTERNATE_SCORE_MARGIN;
  const isCloseSecond = (photo: Photo): boolean => computeScore(photo.parts) >= minAlternateScore;
  const keepReasons = findKeepReasons(pick, others, isDuplicateOf, isCloseSecond);
  const keepReasonsWithoutAlternates = findKeepReasons(pick, others, isDuplicateOf, () => false);

  const otherVerdicts = others.map((photo) => {
    const keepReason = keepReasons.get(photo);
    const verdict = keepReason
      ? buildVerdict(photo, 'alternate', [
          keepReasonsWithoutAlternates.get(photo) ?? keepReason,
          ...getFaults(photo),
        ])
      : buildVerdict(photo, 'delete', getDeleteReasons(photo, ['weakerDuplicate']));
    const isRedundant = canQueueInBulk(photo) && !keepReasonsWithoutAlternates.has(photo);
    return { ...verdict, isRedundant };
  });
  return [buildVerdict(pick, 'pick', getPickReasons(pick, 'bestOfGroup')), ...otherVerdicts];
}

export function judgeLonePhoto(photo: CullPhoto): PhotoJudgment {
  if (photo.override === 'delete' || (photo.isScored && isBlurry(photo.parts))) {
    const protection = getProtection(photo);
    if (!protection) return buildVerdict(photo, 'delete', getDeleteReasons(photo, []));
    const verdict = isKeptByUser(photo) ? 'pick' : 'alternate';
    return buildVerdict(photo, verdict, [protection, ...getFaults(photo)]);
  }
  return buildVerdict(photo, 'pick', getPickReasons(photo, 'onlyShot'));
}

export function buildVerdict(photo: CullPhoto, verdict: Verdict, reasons: Reason[]): PhotoJudgment {
  const isSuggested = verdict === 'delete' && canQueueInBulk(photo);
  return { assetId: photo.id, verdict, reasons, isSuggested, isRedundant: false };
}

/** The reason why no verdict may be `delete`, if there is one. */
export function getProtection(photo: CullPhoto): Reason | null {
  if (photo.isFavorite) return 'favorite';
  if (isKeptByUser(photo)) return 'userKeep';
  return photo.isScored ? null : 'unscored';
}

/** Maps each kept photo to its reason. A photo is left out only if it duplicates a kept one. */
function findKeepReasons<Photo extends CullPhoto>(
  pick: Photo,
  rankedOthers: readonly Photo[],
  isDuplicateOf: IsDuplicateOf<Photo>,
  isAlternate: (photo: Photo) => boolean,
): Map<Photo, Reason> {
  const keepReasons = new Map<Photo, Reason>();
  const keptPhotos: Photo[] = [];

  function keepPhoto(photo: Photo, reason: Reason): void {
    keepReasons.set(photo, reason);
    if (photo.isScored && !photo.isPending) keptPhotos.push(photo);
  }

  keepPhoto(pick, 'bestOfGroup');
  for (const photo of rankedOthers) {
    const reason =
      getProtection(photo) ??
      (photo.override !== 'delete' && isAlternate(photo) ? 'closeSecond' : null);
    if (reason) keepPhoto(photo, reason);
  }
  for (const photo of rankedOthers) {
    if (keepReasons.has(photo) || photo.override === 'delete') continue;
    if (keptPhotos.some((kept) => isRawPair(photo, kept))) keepPhoto(photo, 'rawPair');
    else if (!keptPhotos.some((kept) => isDuplicateOf(photo, kept)))
      keepPhoto(photo, 'differentShot');
  }
  return keepReasons;
}

function getPickReasons(photo: CullPhoto, defaultReason: Reason): Reason[] {
  if (photo.pickedAt !== null) return ['userPick', ...getFaults(photo)];
  if (!photo.isScored) return ['unscored'];
  const isSharp = photo.parts.sharpness >= SHARP_THRESHOLD;
  return [isSharp ? 'sharp' : defaultReason, ...getFaults(photo)];
}

function getDeleteReasons(photo: CullPhoto, defaultReasons: Reason[]): Reason[] {
  return photo.override === 'delete'
    ? ['userDelete', ...getFaults(photo)]
    : [...getFaults(photo), ...defaultReasons];
}

function getFaults({ parts, exposureFault }: CullPhoto): Reason[] {
  const faults: Reason[] = [];
  if (isBlurry(parts)) faults.push('blurry');
  if (parts.eyesOpen === 0) faults.push('closedEyes');
  if (exposureFault) faults.push(exposureFault === 'over' ? 'overexposed' : 'underexposed');
  return faults;
}
