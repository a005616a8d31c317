import { getFirstAssets } from '@/database/assetListRepository';
import { sql } from '@/database/sql';
import type { AssetRef, PendingItem } from '@/domain/asset';
import type { AssetFilter } from '@/domain/assetFilter';
import type { WorkflowContext } from '@/services/workflow';

import { buildAsset, parseLocalTime } from './builders';
import type { FakeAsset } from './fakes/FakePhotoLibrary';

const HOUR_MS = 3_600_000;

/** `photo-0` is the newest, and each next one is an hour older. */
export function buildHourlyAssets(count: number): FakeAsset[] {
  const newestTime = parseLocalTime('2026-05-01T20:00');
  return Array.from({ length: count }, (_, index) =>
    buildAsset({ id: `photo-${index}`, capturedAt: newestTime - index * HOUR_MS }),
  );
}

/** What a screen would show for `filter`, newest first. */
export function getIndexedAssets(
  { database }: WorkflowContext,
  filter: AssetFilter = {},
): Promise<AssetRef[]> {
  return getFirstAssets(database, filter, Number.MAX_SAFE_INTEGER);
}

export async function getIndexedIds(
  context: WorkflowContext,
  filter: AssetFilter = {},
): Promise<string[]> {
  return (await getIndexedAssets(context, filter)).map(({ id }) => id);
}

export function getPendingItems({
  database,
}: WorkflowContext): Promise<Omit<PendingItem, 'assetCreatedAt'>[]> {
  return database.getAll(
    sql`SELECT asset_id AS assetId, added_at AS addedAt, source FROM pending_items`,
  );
}

/** Rows of `assets` inserted, updated or deleted while `task` runs. */
export async function countAssetWrites(
  { database }: WorkflowContext,
  task: () => Promise<void>,
): Promise<number> {
  const triggers = ['INSERT', 'UPDATE', 'DELETE'].map(
    (event) => `CREATE TEMP TRIGGER count_${event} AFTER ${event} ON assets
      BEGIN INSERT INTO asset_writes VALUES (1); END;`,
  );
  await database.executeScript(`CREATE TEMP TABLE asset_writes (marker); ${triggers.join('')}`);
  await task();
  return (await database.getAll(sql`SELECT 1 FROM asset_writes`)).length;
}
