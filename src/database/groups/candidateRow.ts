import type { TextBlock } from '@/domain/analysis/assetAnalysis';
import type { ScoreParts } from '@/domain/culling/score';
import type { GroupCandidate } from '@/domain/groups/photoGroup';
import { parseHash } from '@/domain/groups/hashDistance';

import { sql } from '../sql';

export interface ScoreRow extends ScoreParts {
  isScored: number;
}

/** The select list that yields a `ScoreRow` from a query over `asset_analyses`. */
export const SCORE_COLUMNS = sql`
  status = 'done' AS isScored, sharpness, exposure, ifnull(composition, 0) AS composition,
  ifnull(aesthetics, 0) AS aesthetics, eyes_closed IS NOT 1 AS eyesOpen`;

export function toScoreParts(row: ScoreRow): ScoreParts {
  const { sharpness, exposure, composition, aesthetics, eyesOpen } = row;
  return { sharpness, exposure, composition, aesthetics, eyesOpen };
}

type FlagName = 'hasCaptureTime' | 'isFavorite' | 'isPending' | 'isUniform';

export type CandidateRow = Omit<
  GroupCandidate,
  FlagName | 'isScored' | 'parts' | 'hash' | 'signature' | 'text'
> &
  Record<FlagName, number> &
  ScoreRow & { dHash: string; signatureHex: string; textBlocks: string | null };

/** Yields a `CandidateRow` per asset. The caller appends the `WHERE` clause. */
export const SELECT_CANDIDATES = sql`
  SELECT id, filename, media_type AS mediaType, created_at AS createdAt, day, width, height,
    file_size AS fileSize, has_capture_time AS hasCaptureTime, is_favorite AS isFavorite,
    EXISTS (SELECT 1 FROM pending_items WHERE asset_id = assets.id) AS isPending,
    (SELECT count(*) FROM album_assets WHERE asset_id = assets.id) AS albumCount,
    d_hash AS dHash, is_uniform AS isUniform, hex(signature) AS signatureHex,
    exposure_fault AS exposureFault, text_blocks AS textBlocks, override,
    picked_at AS pickedAt, ${SCORE_COLUMNS}
  FROM assets
  JOIN asset_analyses ON asset_analyses.asset_id = assets.id
  LEFT JOIN photo_decisions ON photo_decisions.asset_id = assets.id`;

export function toCandidate(row: CandidateRow): GroupCandidate {
  const textBlocks = JSON.parse(row.textBlocks ?? '[]') as TextBlock[];
  return {
    ...row,
    hasCaptureTime: row.hasCaptureTime === 1,
    isFavorite: row.isFavorite === 1,
    isPending: row.isPending === 1,
    isUniform: row.isUniform === 1,
    isScored: row.isScored === 1,
    parts: toScoreParts(row),
    hash: parseHash(row.dHash),
    signature: decodeHex(row.signatureHex),
    text: textBlocks.map(({ text }) => text).join(' '),
  };
}

/** Signatures are read as text, because expo-sqlite's WebAssembly build reuses a BLOB's memory for the next row. */
function decodeHex(hex: string): Uint8Array {
  const bytes = new Uint8Array(hex.length / 2);
  for (let index = 0; index < bytes.length; index++) {
    bytes[index] = parseInt(hex.slice(2 * index, 2 * index + 2), 16);
  }
  return bytes;
}
