import { getDirtyIds } from '@/database/groups/groupedPhotoRepository';

import { createBackgroundTask, type BackgroundTask } from '../backgroundTask';
import type { ChangeTopic } from '../changeBus';
import { createTaskWorkflow, type Workflow, type WorkflowContext } from '../workflow';
import { regroupNextBatch } from './regroupBatch';

const SOURCE_TOPICS: readonly ChangeTopic[] = [
  'analysis',
  'assets',
  'assetDetails',
  'favorites',
  'pending',
  'albums',
];

export interface GroupUpdater extends Workflow {
  state: BackgroundTask['state'];
  /** Starts an update, such as a retry. A failure is reported through `state`. */
  requestUpdate(): Promise<void>;
  /** Resolves when groups and verdicts reflect the stored analyses. Rejects if the update fails. */
  runUntilIdle(): Promise<void>;
}

export function createGroupUpdater({
  database,
  changes,
  scheduler,
}: WorkflowContext): GroupUpdater {
  const task = createBackgroundTask(async (signal) => {
    // Stops at the first partial batch, or a running analysis would cause batches of one photo.
    let hasMore = (await getDirtyIds(database, 1)).length > 0;
    while (hasMore) {
      await scheduler.waitForIdle(signal);
      hasMore = await database.runTransaction(regroupNextBatch);
      changes.publishThrottled('groups');
    }
  });

  return {
    ...createTaskWorkflow(task, changes, SOURCE_TOPICS),
    state: task.state,
    requestUpdate: task.requestRun,
    runUntilIdle: task.runUntilIdle,
  };
}
