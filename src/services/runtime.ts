import type { Services } from '@/platform/Services';

import { createAlbumSync, type AlbumSync } from './albums/albumSync';
import { createAnalysisQueue, type AnalysisQueue } from './analysis/analysisQueue';
import { createWorkflowContext } from './createWorkflowContext';
import { createCullRunner, type CullRunner } from './culling/cullRunner';
import { createGroupUpdater, type GroupUpdater } from './groups/groupUpdater';
import { createPlaceResolver, type PlaceResolver } from './places/placeResolver';
import { createSearchIndexer, type SearchIndexer } from './search/searchIndexer';
import { createLibrarySync, type LibrarySync } from './sync/librarySync';
import type { WorkflowContext } from './workflow';

interface Workflows {
  librarySync: LibrarySync;
  albumSync: AlbumSync;
  analysisQueue: AnalysisQueue;
  groupUpdater: GroupUpdater;
  cullRunner: CullRunner;
  placeResolver: PlaceResolver;
  searchIndexer: SearchIndexer;
}

/** The open database and the workflows over it, for one launch of the app. */
export interface Runtime extends WorkflowContext<keyof Services>, Workflows {
  startWorkflows(): void;
  stopWorkflows(): Promise<void>;
  close(): Promise<void>;
}

export async function openRuntime(services: Services): Promise<Runtime> {
  const context = await createWorkflowContext(services);
  const analysisQueue = createAnalysisQueue(context);
  const groupUpdater = createGroupUpdater(context);
  const workflows: Workflows = {
    librarySync: createLibrarySync(context),
    albumSync: createAlbumSync(context),
    analysisQueue,
    groupUpdater,
    cullRunner: createCullRunner(context, analysisQueue, groupUpdater),
    placeResolver: createPlaceResolver(context),
    searchIndexer: createSearchIndexer(context),
  };
  const workflowList = Object.values({ ...workflows });

  async function stopWorkflows(): Promise<void> {
    await Promise.all(workflowList.map((workflow) => workflow.stop()));
  }

  return {
    ...context,
    ...workflows,
    startWorkflows: () => workflowList.forEach((workflow) => workflow.start()),
    stopWorkflows,
    async close() {
      await stopWorkflows();
      context.changes.dispose();
      await context.database.close();
    },
  };
}
