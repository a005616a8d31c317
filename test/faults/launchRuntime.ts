import { sql } from '@/database/sql';
import type { Services } from '@/platform/Services';
import { openRuntime, type Runtime } from '@/services/runtime';

const openRuntimes: Runtime[] = [];

afterEach(() => openRuntimes.splice(0).forEach(({ changes }) => changes.dispose()));

/** Starts no workflow, so that a test decides when each one runs. */
export async function launchRuntime(services: Services): Promise<Runtime> {
  const runtime = await openRuntime(services);
  openRuntimes.push(runtime);
  return runtime;
}

export async function analyzeLibrary(runtime: Runtime): Promise<void> {
  await runtime.analysisQueue.runUntilIdle();
  await runtime.groupUpdater.runUntilIdle();
  await runtime.searchIndexer.runUntilIdle();
}

/** One asset's row, hidden or not, with everything that the user decided about it. */
export interface IndexedAsset {
  id: string;
  createdAt: number;
  modifiedAt: number;
  fileSize: number | null;
  isAccessible: 0 | 1;
  isPending: 0 | 1;
  isReviewed: 0 | 1;
  isKept: 0 | 1;
  isPicked: 0 | 1;
  analysisStatus: string | null;
  groupId: string | null;
}

export function readIndex({ database }: Runtime): Promise<IndexedAsset[]> {
  return database.getAll(sql`
    SELECT id, created_at AS createdAt, modified_at AS modifiedAt, file_size AS fileSize,
      is_accessible AS isAccessible, id IN (SELECT asset_id FROM pending_items) AS isPending,
      is_reviewed AS isReviewed, override IS 'keep' AS isKept, picked_at IS NOT NULL AS isPicked,
      status AS analysisStatus, group_id AS groupId
    FROM assets
    LEFT JOIN photo_decisions ON photo_decisions.asset_id = id
    LEFT JOIN asset_analyses ON asset_analyses.asset_id = id
    LEFT JOIN group_members ON group_members.asset_id = id AND collection = 'similar'
    ORDER BY id`);
}
