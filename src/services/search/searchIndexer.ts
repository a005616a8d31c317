import type { Workflow, WorkflowContext } from '../workflow';

export type SearchIndexer = Workflow;

export function createSearchIndexer(_context: WorkflowContext): SearchIndexer {
  return { start: () => undefined, stop: () => Promise.resolve() };
}
