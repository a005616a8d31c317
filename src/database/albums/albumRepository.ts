import type { LibraryAlbum } from '@/platform/PhotoLibrary';

import type { SqlExecutor } from '../Database';
import { getCount, getIds } from '../queryResults';
import { sql, sqlList, type SqlQuery } from '../sql';

/** Returns the number of albums inserted or changed. */
export function upsertAlbums(
  executor: SqlExecutor,
  albums: readonly LibraryAlbum[],
): Promise<number> {
  return executor.run(sql`
    INSERT INTO albums (id, title, origin)
    SELECT value ->> 'id', value ->> 'title', value ->> 'origin'
    FROM json_each(${JSON.stringify(albums)}) WHERE true
    ON CONFLICT (id) DO UPDATE SET title = excluded.title, origin = excluded.origin
    WHERE (title, origin) <> (excluded.title, excluded.origin)`);
}

export function removeAlbumsExcept(executor: SqlExecutor, ids: readonly string[]): Promise<number> {
  return executor.run(sql`DELETE FROM albums WHERE id NOT IN ${sqlList(ids)}`);
}

/** Selects `asset_id` of the album's stored members, indexed or not. */
function selectStoredMembers(albumId: string): SqlQuery {
  return sql`SELECT asset_id FROM album_assets WHERE album_id = ${albumId}
    UNION ALL SELECT asset_id FROM unindexed_album_assets WHERE album_id = ${albumId}`;
}

export function countStoredMembers(executor: SqlExecutor, albumId: string): Promise<number> {
  return getCount(executor, sql`SELECT count(*) AS count FROM (${selectStoredMembers(albumId)})`);
}

/** The album's stored members that are not in `assetIds`. */
export function findUnlistedMemberIds(
  executor: SqlExecutor,
  albumId: string,
  assetIds: readonly string[],
): Promise<string[]> {
  return getIds(
    executor,
    sql`WITH listed AS MATERIALIZED ${sqlList(assetIds)}
      SELECT asset_id AS id FROM (${selectStoredMembers(albumId)}) WHERE asset_id NOT IN listed`,
  );
}

/**
 * Skips the stored members, and returns the number added. Call it in a transaction, so that no asset
 * is indexed between the two statements.
 */
export async function addMembers(
  transaction: SqlExecutor,
  albumId: string,
  assetIds: readonly string[],
): Promise<number> {
  const newRows = sql`SELECT ${albumId}, value FROM json_each(${JSON.stringify(assetIds)})
    WHERE NOT EXISTS (SELECT 1 FROM album_assets WHERE album_id = ${albumId} AND asset_id = value)`;
  const indexedCount = await transaction.run(sql`INSERT INTO album_assets ${newRows}
    AND EXISTS (SELECT 1 FROM assets WHERE assets.id = value) ON CONFLICT DO NOTHING`);
  const unindexedCount = await transaction.run(
    sql`INSERT INTO unindexed_album_assets ${newRows} ON CONFLICT DO NOTHING`,
  );
  return indexedCount + unindexedCount;
}

/** Removes index rows only. The system library is not touched. */
export async function removeMembers(
  executor: SqlExecutor,
  albumId: string,
  assetIds: readonly string[],
): Promise<void> {
  const condition = sql`album_id = ${albumId} AND asset_id IN ${sqlList(assetIds)}`;
  await executor.run(sql`DELETE FROM unindexed_album_assets WHERE ${condition}`);
  await executor.run(sql`DELETE FROM album_assets WHERE ${condition}`);
}

export async function removeFromOtherAlbums(
  executor: SqlExecutor,
  albumId: string,
  assetIds: readonly string[],
): Promise<void> {
  await executor.run(
    sql`DELETE FROM album_assets WHERE asset_id IN ${sqlList(assetIds)} AND album_id <> ${albumId}`,
  );
}

/** Those of `assetIds` that are not in the album. */
export function findNonMemberIds(
  executor: SqlExecutor,
  albumId: string,
  assetIds: readonly string[],
): Promise<string[]> {
  return getIds(
    executor,
    sql`SELECT value AS id FROM ${sqlList(assetIds)}
      WHERE NOT EXISTS (SELECT 1 FROM album_assets WHERE album_id = ${albumId} AND asset_id = value)`,
  );
}

/** The albums that contain every one of `assetIds`. */
export function getContainingAlbums(
  executor: SqlExecutor,
  assetIds: readonly string[],
): Promise<LibraryAlbum[]> {
  return executor.getAll<LibraryAlbum>(sql`
    SELECT id, title, origin FROM albums WHERE id IN (
      SELECT album_id FROM album_assets WHERE asset_id IN ${sqlList(assetIds)}
      GROUP BY album_id HAVING count(*) = ${assetIds.length})
    ORDER BY origin DESC, title`);
}
