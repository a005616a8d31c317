import type { ScoreParts } from './score';

export type Verdict = 'pick' | 'alternate' | 'delete';

export type Reason =
  | 'blurry'
  | 'closedEyes'
  | 'overexposed'
  | 'underexposed'
  | 'sharp'
  | 'bestOfGroup'
  | 'onlyShot'
  | 'closeSecond'
  | 'weakerDuplicate'
  /** In the group, but not directly similar to any kept photo. */
  | 'differentShot'
  | 'rawPair'
  | 'favorite'
  | 'unscored'
  | 'userPick'
  | 'userKeep'
  | 'userDelete'
  | 'inAlbum'
  | 'oldestCopy'
  | 'exactCopy';

/** The user's override of a photo's verdict. */
export type VerdictOverride = 'keep' | 'delete';

/** What the verdict rules need to know about a photo. */
export interface CullPhoto {
  id: string;
  filename: string;
  createdAt: number;
  width: number;
  height: number;
  isFavorite: boolean;
  isPending: boolean;
  /** False until recognition has run; `composition` and `aesthetics` are 0 until then. */
  isScored: boolean;
  parts: ScoreParts;
  exposureFault: 'over' | 'under' | null;
  override: VerdictOverride | null;
  /** When the user made this photo the pick. */
  pickedAt: number | null;
}

export interface CullVerdict {
  assetId: string;
  groupId: string;
  verdict: Verdict;
  /** 0–100, or null until recognition has run. */
  score: number | null;
  /** Never empty. The first one explains the verdict best. */
  reasons: Reason[];
}

/** What the rules decide about a photo, before its group is stored. */
export interface PhotoJudgment extends Pick<CullVerdict, 'assetId' | 'verdict' | 'reasons'> {
  /** "Queue suggested" may queue it. */
  isSuggested: boolean;
  /** "Keep best, queue rest" may queue it. Unlike `isSuggested`, this includes alternates. */
  isRedundant: boolean;
}

export function isKeptByUser({ override, pickedAt }: CullPhoto): boolean {
  return override === 'keep' || pickedAt !== null;
}

export function canQueueInBulk(photo: CullPhoto): boolean {
  return photo.isScored && !photo.isFavorite && !photo.isPending && !isKeptByUser(photo);
}
