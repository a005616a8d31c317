import type { LibraryAlbum } from '@/platform/PhotoLibrary';

import type { SqlExecutor } from '../Database';
import { sql, sqlList } from '../sql';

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

/** Compares an album's stored members, indexed or not, with `assetIds`. */
export async function getMemberChanges(
  executor: SqlExecutor,
  albumId: string,
  assetIds: readonly string[],
): Promise<{ addedIds: string[]; removedIds: string[] }> {
  const row = await executor.getFirst<{ added: string; removed: string }>(sql`
    WITH listed AS MATERIALIZED (SELECT value AS asset_id FROM json_each(${JSON.stringify(assetIds)})),
      stored AS MATERIALIZED (
        SELECT asset_id FROM album_assets WHERE album_id = ${albumId}
        UNION ALL SELECT asset_id FROM unindexed_album_assets WHERE album_id = ${albumId})
    SELECT
      (SELECT json_group_array(DISTINCT asset_id) FROM listed WHERE asset_id NOT IN stored) AS added,
      (SELECT json_group_array(asset_id) FROM stored WHERE asset_id NOT IN listed) AS removed`);
  return {
    addedIds: JSON.parse(row?.added ?? '[]') as string[],
    removedIds: JSON.parse(row?.removed ?? '[]') as string[],
  };
}

/** Call in a transaction, so that no asset is indexed between the two statements. */
export async function addMembers(
  transaction: SqlExecutor,
  albumId: string,
  assetIds: readonly string[],
): Promise<void> {
  const rows = sql`SELECT ${albumId}, value FROM json_each(${JSON.stringify(assetIds)})`;
  const isIndexed = sql`EXISTS (SELECT 1 FROM assets WHERE assets.id = value)`;
  await transaction.run(
    sql`INSERT INTO album_assets ${rows} WHERE ${isIndexed} ON CONFLICT DO NOTHING`,
  );
  await transaction.run(
    sql`INSERT INTO unindexed_album_assets ${rows} WHERE NOT ${isIndexed} ON CONFLICT DO NOTHING`,
  );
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

/** The members of `assetIds` that the album lacks. */
export async function findNonMemberIds(
  executor: SqlExecutor,
  albumId: string,
  assetIds: readonly string[],
): Promise<string[]> {
  const rows = await executor.getAll<{ value: string }>(sql`
    SELECT value FROM json_each(${JSON.stringify(assetIds)})
    WHERE NOT EXISTS (SELECT 1 FROM album_assets WHERE album_id = ${albumId} AND asset_id = value)`);
  return rows.map(({ value }) => value);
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
