import { round } from 'es-toolkit';

import { getAssetAnalysis } from '@/database/analysis/assetAnalysisRepository';
import { getFirstAssets } from '@/database/assetListRepository';
import type { SqlExecutor } from '@/database/Database';
import { getAllAssetVerdicts, type AssetVerdict } from '@/database/groups/groupListRepository';
import type { AssetRef } from '@/domain/asset';
import type { Day } from '@/domain/day';
import { mirrorAlbums } from '@/services/albums/mirrorAlbums';
import { createAnalysisQueue } from '@/services/analysis/analysisQueue';
import { createWorkflowContext } from '@/services/createWorkflowContext';
import { createGroupUpdater } from '@/services/groups/groupUpdater';
import { createPlaceResolver } from '@/services/places/placeResolver';
import { resolveSearchQuery } from '@/services/search/resolveSearchQuery';
import { createSearchIndexer } from '@/services/search/searchIndexer';
import { createLibrarySync } from '@/services/sync/librarySync';
import type { WorkflowContext } from '@/services/workflow';
import { syncLibrary } from '@test/syncLibrary';

import { readLibraryDirectory } from '../library/readLibraryDirectory';
import { createReportServices } from './createReportServices';

/** A field that does not apply, such as the verdict of a video, is null. */
interface ReportedAsset {
  file: string;
  day: Day;
  hasLocation: boolean;
  sharpness: number | null;
  exposure: number | null;
  groupId: string | null;
  retakeGroupId: string | null;
  verdict: AssetVerdict['verdict'] | null;
  score: number | null;
  reasons: AssetVerdict['reasons'] | null;
}

export interface Report {
  /** Newest first. */
  assets: ReportedAsset[];
  /** The files that each query finds. */
  searches: Record<string, string[]>;
}

export async function createReport(directory: string, queries: readonly string[]): Promise<Report> {
  const contents = await readLibraryDirectory(directory);
  const context = await createWorkflowContext(createReportServices(contents));
  const { database } = context;
  const limit = contents.entries.length;

  async function searchFiles(query: string): Promise<[string, string[]]> {
    const { filter } = await resolveSearchQuery(database, query);
    return [query, (await getFirstAssets(database, filter, limit)).map(({ id }) => id)];
  }

  try {
    await runWorkflows(context);
    const verdicts = await getAllAssetVerdicts(database);
    const verdictsById = new Map(verdicts.map((verdict) => [verdict.assetId, verdict]));
    const assets = await getFirstAssets(database, {}, limit);
    return {
      assets: await Promise.all(
        assets.map((asset) => describeAsset(database, asset, verdictsById.get(asset.id))),
      ),
      searches: Object.fromEntries(await Promise.all(queries.map(searchFiles))),
    };
  } finally {
    context.changes.dispose();
    await database.close();
  }
}

async function runWorkflows(
  context: WorkflowContext<'photoLibrary' | 'analyzer' | 'placeLookup' | 'network'>,
): Promise<void> {
  await syncLibrary({ librarySync: createLibrarySync(context) });
  await mirrorAlbums(context, new AbortController().signal);
  await createAnalysisQueue(context).runUntilIdle();
  await createGroupUpdater(context).runUntilIdle();
  await createPlaceResolver(context).resolvePlaces();
  await createSearchIndexer(context).runUntilIdle();
}

async function describeAsset(
  executor: SqlExecutor,
  asset: AssetRef,
  verdict: AssetVerdict | undefined,
): Promise<ReportedAsset> {
  const analysis = await getAssetAnalysis(executor, asset.id);
  return {
    file: asset.id,
    day: asset.day,
    hasLocation: asset.lat !== null,
    sharpness: analysis && round(analysis.sharpness, 4),
    exposure: analysis && round(analysis.exposure, 4),
    groupId: verdict?.groupId ?? null,
    retakeGroupId: verdict?.retakeGroupId ?? null,
    verdict: verdict?.verdict ?? null,
    score: verdict?.score ?? null,
    reasons: verdict?.reasons ?? null,
  };
}
