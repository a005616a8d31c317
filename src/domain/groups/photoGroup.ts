import type { AssetRef } from '../asset';
import type { ScoreParts } from '../culling/score';
import type { CullPhoto, CullVerdict, PhotoJudgment, VerdictOverride } from '../culling/verdict';
import type { Day } from '../day';
import type { HashWords } from './hashDistance';

/** Three independent partitions: a photo is in at most one group of each. */
export type GroupCollection = 'similar' | 'retake' | 'duplicate';

/** `lone` is a photo of the `similar` collection that resembles no other. */
export type GroupKind = 'burst' | 'similar' | 'lone' | 'retake' | 'duplicate';

/** A hashed photo with everything that grouping and judging read. */
export interface GroupCandidate extends CullPhoto {
  day: Day;
  mediaType: AssetRef['mediaType'];
  fileSize: number | null;
  hasCaptureTime: boolean;
  albumCount: number;
  hash: HashWords;
  isUniform: boolean;
  signature: Uint8Array;
  /** All recognised text, or an empty string. */
  text: string;
}

export interface JudgedGroup {
  kind: GroupKind;
  /** In capture order. */
  photos: GroupCandidate[];
  /** Best first. */
  verdicts: PhotoJudgment[];
}

export interface GroupMember extends CullVerdict, PhotoJudgment {
  asset: AssetRef;
  /** Null until recognition has run. */
  parts: ScoreParts | null;
  override: VerdictOverride | null;
}

export interface SimilarGroup {
  id: string;
  kind: GroupKind;
  /** Best first. */
  assetIds: string[];
  /** The pick, or a lone photo whatever its verdict. */
  bestId: string;
}

/** A group with the members and totals that its card shows. */
export interface PhotoGroup extends SimilarGroup {
  /** Day and time of the earliest member. */
  day: Day;
  createdAt: number;
  best: GroupMember;
  /** In the order of `assetIds`. */
  members: GroupMember[];
  /** What "keep best, queue rest" would queue. */
  redundantCount: number;
  redundantByteCount: number;
  /** Every member is scored and none is left to queue. */
  isResolved: boolean;
}

export interface SuggestionTotals {
  assetCount: number;
  /** Sum of the known file sizes. */
  byteCount: number;
}

export interface GroupSummary extends SuggestionTotals {
  /** Groups that are not resolved. */
  groupCount: number;
  /** The first two members of the newest such group. */
  coverIds: string[];
}
