import type { SqlExecutor } from '../Database';
import { getIds } from '../queryResults';
import { sql, sqlList } from '../sql';
import { getStoredValue, setStoredValue } from '../storedValueRepository';

const DIGESTS_KEY = 'albumSync.memberDigests';

/** By album id: the library's digest of the members that were last stored. */
export type StoredDigests = Record<string, string>;

export async function getStoredDigests(executor: SqlExecutor): Promise<StoredDigests> {
  return (await getStoredValue<StoredDigests>(executor, DIGESTS_KEY)) ?? {};
}

export function setStoredDigests(executor: SqlExecutor, digests: StoredDigests): Promise<void> {
  return setStoredValue(executor, DIGESTS_KEY, digests);
}

/** By album id: the number of stored members, indexed or not. */
export async function getMemberCounts(executor: SqlExecutor): Promise<Record<string, number>> {
  const row = await executor.getFirst<{ json: string }>(sql`
    SELECT json_group_object(id,
      (SELECT count(*) FROM album_assets WHERE album_id = albums.id) +
      (SELECT count(*) FROM unindexed_album_assets WHERE album_id = albums.id)) AS json
    FROM albums`);
  return JSON.parse(row?.json ?? '{}') as Record<string, number>;
}

/** The members of `assetIds` that no stored album holds. */
export function findIdsInNoAlbum(
  executor: SqlExecutor,
  assetIds: readonly string[],
): Promise<string[]> {
  return getIds(
    executor,
    sql`SELECT value AS id FROM ${sqlList(assetIds)}
      WHERE NOT EXISTS (SELECT 1 FROM album_assets WHERE asset_id = value)
        AND NOT EXISTS (SELECT 1 FROM unindexed_album_assets WHERE asset_id = value)`,
  );
}
