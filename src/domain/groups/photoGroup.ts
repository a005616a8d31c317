import type { AssetRef } from '../asset';
import type { ScoreParts } from '../culling/score';
import type { CullPhoto, CullVerdict, VerdictOverride } from '../culling/verdict';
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
  verdicts: CullVerdict[];
}

export interface GroupMember extends CullVerdict {
  asset: AssetRef;
  /** Null until recognition has run. */
  score: number | null;
  parts: ScoreParts | null;
  override: VerdictOverride | null;
}

export interface PhotoGroup {
  id: string;
  kind: GroupKind;
  /** Day and time of the earliest member. */
  day: Day;
  createdAt: number;
  /** `members[0]`: the pick, or a lone photo whatever its verdict. */
  best: GroupMember;
  /** Best first. */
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
