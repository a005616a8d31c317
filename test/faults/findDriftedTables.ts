import type { SqlExecutor } from '@/database/Database';
import { SqlQuery } from '@/database/sql';

const LOCATED_ASSETS = 'assets WHERE is_accessible AND geo_key IS NOT NULL';

/** For each table that triggers keep: its rows, and the same rows computed from their source. */
const RECOUNTS: Record<string, [stored: string, recounted: string]> = {
  day_counts: [
    'SELECT * FROM day_counts WHERE asset_count <> 0',
    'SELECT day, count(*) FROM assets WHERE is_accessible GROUP BY 1',
  ],
  month_totals: [
    `SELECT * FROM month_totals
      WHERE (asset_count, byte_count, unsized_count, reviewed_count) <> (0, 0, 0, 0)`,
    `SELECT substr(day, 1, 7), kind, count(*), total(file_size), sum(file_size IS NULL), sum(is_reviewed)
      FROM assets WHERE is_accessible GROUP BY 1, 2`,
  ],
  album_day_counts: [
    'SELECT * FROM album_day_counts WHERE asset_count <> 0',
    `SELECT album_id, day, count(*) FROM album_assets JOIN assets ON id = asset_id
      WHERE is_accessible GROUP BY 1, 2`,
  ],
  geo_totals: [
    'SELECT geo_key, asset_count, round(lat_sum, 6), round(lon_sum, 6) FROM geo_totals',
    `SELECT geo_key, count(*), round(sum(lat), 6), round(sum(lon), 6) FROM ${LOCATED_ASSETS} GROUP BY 1`,
  ],
  geo_day_totals: [
    'SELECT * FROM geo_day_totals',
    `SELECT day, geo_key, count(*) FROM ${LOCATED_ASSETS} GROUP BY 1, 2`,
  ],
  analysis_backlog: [
    'SELECT asset_row_id, state, created_at FROM analysis_backlog',
    `SELECT row_id, ifnull(status, iif(kind IN ('video', 'screenshot'), 'hashed', 'unhashed')), created_at
      FROM assets LEFT JOIN asset_analyses ON asset_id = id WHERE is_accessible AND status IS NOT 'done'`,
  ],
  analysis_backlog_counts: [
    'SELECT * FROM analysis_backlog_counts WHERE asset_count <> 0',
    'SELECT state, count(*) FROM analysis_backlog GROUP BY 1',
  ],
  group_candidates: [
    'SELECT asset_id, created_at, d_hash, file_size FROM group_candidates',
    'SELECT id, created_at, d_hash, file_size FROM groupable_photos',
  ],
  photo_groups: ['SELECT id FROM photo_groups', 'SELECT group_id FROM group_members'],
  search_postings: [
    'SELECT * FROM search_postings',
    `SELECT value, assets.day, row_id
      FROM search_documents JOIN assets ON row_id = asset_row_id, json_each(terms) WHERE is_accessible`,
  ],
  search_term_counts: [
    'SELECT * FROM search_term_counts WHERE asset_count <> 0',
    `SELECT term, count(*) FROM search_postings WHERE term NOT GLOB 'w:*' GROUP BY 1`,
  ],
};

const DRIFT_QUERY = new SqlQuery(
  Object.entries(RECOUNTS)
    .map(
      ([name, [stored, recounted]]) => `SELECT '${name}' AS name
        WHERE EXISTS (${stored} EXCEPT ${recounted}) OR EXISTS (${recounted} EXCEPT ${stored})`,
    )
    .join(' UNION ALL '),
);

/** The names of the trigger-kept tables that differ from a recount. */
export async function findDriftedTables(executor: SqlExecutor): Promise<string[]> {
  return (await executor.getAll<{ name: string }>(DRIFT_QUERY)).map(({ name }) => name);
}
