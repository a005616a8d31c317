import {
  getDirtyDocuments,
  markAllDocumentsDirty,
  saveDocumentTerms,
} from '@/database/search/searchIndexRepository';
import { getStoredValue, setStoredValue } from '@/database/storedValueRepository';
import { getDocumentTerms, SEARCH_INDEX_VERSION } from '@/domain/search/documentTerms';

import { createBackgroundTask } from '../backgroundTask';
import type { ChangeTopic } from '../changeBus';
import { createTaskWorkflow, type Workflow, type WorkflowContext } from '../workflow';

const BATCH_SIZE = 50;
const VERSION_KEY = 'searchIndexVersion';
const SOURCE_TOPICS: readonly ChangeTopic[] = [
  'assets',
  'assetDetails',
  'analysis',
  'places',
  'albums',
];

export interface SearchIndexer extends Workflow {
  /** Resolves once every change made so far is searchable, and rejects if indexing fails. */
  runUntilIdle(): Promise<void>;
}

/** Indexes the assets that the triggers of the search migration have marked dirty. */
export function createSearchIndexer({
  database,
  changes,
  scheduler,
}: WorkflowContext): SearchIndexer {
  async function invalidateOutdatedIndex(): Promise<void> {
    if ((await getStoredValue(database, VERSION_KEY)) === SEARCH_INDEX_VERSION) return;
    await markAllDocumentsDirty(database);
    await setStoredValue(database, VERSION_KEY, SEARCH_INDEX_VERSION);
  }

  /** One transaction, so that a change made between the read and the write keeps its dirty mark. */
  function indexBatch(): Promise<{ documentCount: number; changedCount: number }> {
    return database.runTransaction(async (transaction) => {
      const documents = (await getDirtyDocuments(transaction, BATCH_SIZE)).map((document) => ({
        assetRowId: document.assetRowId,
        terms: getDocumentTerms(document),
      }));
      const changedCount = await saveDocumentTerms(transaction, documents);
      return { documentCount: documents.length, changedCount };
    });
  }

  const task = createBackgroundTask(async (signal) => {
    await invalidateOutdatedIndex();
    let batch;
    do {
      await scheduler.waitForIdle(signal);
      batch = await indexBatch();
      if (batch.changedCount > 0) changes.publishThrottled('searchIndex');
    } while (batch.documentCount === BATCH_SIZE);
  });

  return {
    ...createTaskWorkflow(task, changes, SOURCE_TOPICS),
    runUntilIdle: task.runUntilIdle,
  };
}
