import type { SearchDocument } from '@/domain/search/documentTerms';

import type { SqlExecutor } from '../Database';
import { sql, sqlList } from '../sql';

export interface DirtyDocument extends SearchDocument {
  assetRowId: number;
}

export interface DocumentTerms {
  assetRowId: number;
  terms: readonly string[];
}

/** An asset that was deleted after it became dirty yields an empty document. */
export async function getDirtyDocuments(
  executor: SqlExecutor,
  limit: number,
): Promise<DirtyDocument[]> {
  const rows = await executor.getAll<{ json: string }>(sql`
    SELECT json_object(
      'assetRowId', dirty.asset_row_id,
      'labels', json(ifnull(analyses.labels, '[]')),
      'texts', json((SELECT json_group_array(value ->> 'text') FROM json_each(analyses.text_blocks))),
      'albumTitles', json((
        SELECT json_group_array(albums.title) FROM album_assets
        JOIN albums ON albums.id = album_assets.album_id WHERE album_assets.asset_id = assets.id)),
      'place', json((
        SELECT json_object('city', city, 'country', country, 'countryCode', country_code)
        FROM place_cache WHERE geo_key = assets.geo_key))
    ) AS json
    FROM search_dirty_assets AS dirty
    LEFT JOIN assets ON assets.row_id = dirty.asset_row_id
    LEFT JOIN asset_analyses AS analyses ON analyses.asset_id = assets.id
    LIMIT ${limit}`);
  return rows.map(({ json }) => JSON.parse(json) as DirtyDocument);
}

/** Clears the assets' dirty marks, and returns the number of documents that changed. */
export async function saveDocumentTerms(
  executor: SqlExecutor,
  documents: readonly DocumentTerms[],
): Promise<number> {
  const changedCount = await executor.run(sql`
    INSERT INTO search_documents (asset_row_id, day, terms)
    SELECT assets.row_id, assets.day, document.value -> 'terms'
    FROM json_each(${JSON.stringify(documents)}) AS document
    CROSS JOIN assets ON assets.row_id = document.value ->> 'assetRowId'
    WHERE assets.is_accessible
    ON CONFLICT DO UPDATE SET terms = excluded.terms WHERE terms <> excluded.terms`);
  const rowIds = documents.map(({ assetRowId }) => assetRowId);
  await executor.run(sql`DELETE FROM search_dirty_assets WHERE asset_row_id IN ${sqlList(rowIds)}`);
  return changedCount;
}

/** The documents stay searchable under their old terms until each is indexed again. */
export async function markAllDocumentsDirty(executor: SqlExecutor): Promise<void> {
  await executor.run(
    sql`INSERT OR IGNORE INTO search_dirty_assets SELECT asset_row_id FROM search_documents`,
  );
}
