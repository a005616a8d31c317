import type { SkipReason } from '@/domain/analysis/analysisProgress';
import type { AssetAnalysis, PixelMetrics, Recognition } from '@/domain/analysis/assetAnalysis';
import { ANALYSIS_VERSION } from '@/domain/analysis/scoreObservations';

import type { SqlExecutor } from '../Database';
import { sql } from '../sql';

import type { AssetRevision } from './analysisBacklogRepository';

export type AnalysisResult =
  | ({ status: 'hashed' } & PixelMetrics)
  | ({ status: 'done' } & PixelMetrics & Recognition)
  | { status: SkipReason };

type JsonField = 'faces' | 'labels' | 'textBlocks';

type AnalysisRow = Omit<AssetAnalysis, JsonField | 'isUniform' | 'eyesClosed' | 'hasText'> &
  Record<JsonField, string> & { isUniform: number; eyesClosed: number | null };

/** Writes nothing if the asset was edited or removed since `asset` was read. */
export async function saveAnalysisResult(
  executor: SqlExecutor,
  asset: AssetRevision,
  result: AnalysisResult,
): Promise<void> {
  const metrics = result.status === 'hashed' || result.status === 'done' ? result : null;
  const recognition = result.status === 'done' ? result : null;
  await executor.run(sql`
    INSERT INTO asset_analyses (
      asset_id, status, version, analyzed_at,
      d_hash, is_uniform, signature, sharpness, exposure, exposure_fault,
      composition, aesthetics, eyes_closed, faces, labels, text_blocks)
    SELECT id, ${result.status}, ${ANALYSIS_VERSION}, ${Date.now()},
      ${metrics && metrics.dHash}, ${metrics && metrics.isUniform}, ${metrics && metrics.signature},
      ${metrics && metrics.sharpness}, ${metrics && metrics.exposure},
      ${metrics && metrics.exposureFault},
      ${recognition && recognition.composition}, ${recognition && recognition.aesthetics},
      ${recognition && recognition.eyesClosed}, ${recognition && JSON.stringify(recognition.faces)},
      ${recognition && JSON.stringify(recognition.labels)},
      ${recognition && JSON.stringify(recognition.textBlocks)}
    FROM assets WHERE id = ${asset.id} AND modified_at = ${asset.modifiedAt}
    ON CONFLICT DO UPDATE SET
      status = excluded.status, version = excluded.version, analyzed_at = excluded.analyzed_at,
      d_hash = excluded.d_hash, is_uniform = excluded.is_uniform, signature = excluded.signature,
      sharpness = excluded.sharpness, exposure = excluded.exposure,
      exposure_fault = excluded.exposure_fault, composition = excluded.composition,
      aesthetics = excluded.aesthetics, eyes_closed = excluded.eyes_closed, faces = excluded.faces,
      labels = excluded.labels, text_blocks = excluded.text_blocks`);
}

/** A change of an asset's modification time that left its pixels as they were. */
export interface MetadataEdit {
  id: string;
  previousModifiedAt: number | null;
  modifiedAt: number | null;
}

/** Lets each result survive its edit, unless it was already outdated at `previousModifiedAt`. */
export async function retainAnalyses(
  executor: SqlExecutor,
  edits: readonly MetadataEdit[],
): Promise<void> {
  await executor.run(sql`
    UPDATE asset_analyses SET retained_modified_at = value ->> 'modifiedAt'
    FROM json_each(${JSON.stringify(edits)}) CROSS JOIN assets ON assets.id = value ->> 'id'
    WHERE asset_id = assets.id AND value ->> 'previousModifiedAt' IN (modified_at, retained_modified_at)`);
}

/** Null unless both passes have finished for the asset. */
export async function getAssetAnalysis(
  executor: SqlExecutor,
  assetId: string,
): Promise<AssetAnalysis | null> {
  const row = await executor.getFirst<AnalysisRow>(sql`
    SELECT asset_id AS assetId, version, analyzed_at AS analyzedAt, d_hash AS dHash,
      is_uniform AS isUniform, signature, sharpness, exposure, exposure_fault AS exposureFault,
      composition, aesthetics, eyes_closed AS eyesClosed, faces, labels, text_blocks AS textBlocks
    FROM asset_analyses WHERE asset_id = ${assetId} AND status = 'done'`);
  if (!row) return null;
  const textBlocks = JSON.parse(row.textBlocks) as Recognition['textBlocks'];
  return {
    ...row,
    isUniform: row.isUniform === 1,
    eyesClosed: row.eyesClosed === null ? null : row.eyesClosed === 1,
    faces: JSON.parse(row.faces) as Recognition['faces'],
    labels: JSON.parse(row.labels) as string[],
    hasText: textBlocks.length > 0,
    textBlocks,
  };
}

/** Deletes up to `limit` results, which queues their assets, and returns the count. */
export type DeleteAnalyses = (executor: SqlExecutor, limit: number) => Promise<number>;

export const deleteAllAnalyses: DeleteAnalyses = (executor, limit) =>
  executor.run(sql`
    DELETE FROM asset_analyses WHERE rowid IN (SELECT rowid FROM asset_analyses LIMIT ${limit})`);

export const deleteOutdatedAnalyses: DeleteAnalyses = (executor, limit) =>
  executor.run(sql`
    DELETE FROM asset_analyses WHERE rowid IN (
      SELECT rowid FROM asset_analyses WHERE version < ${ANALYSIS_VERSION} LIMIT ${limit})`);

export const deleteSkippedAnalyses: DeleteAnalyses = (executor, limit) =>
  executor.run(sql`
    DELETE FROM asset_analyses WHERE asset_id IN (
      SELECT id FROM analysis_backlog JOIN assets ON row_id = asset_row_id
      WHERE state IN ('failed', 'cloudOnly') LIMIT ${limit})`);
