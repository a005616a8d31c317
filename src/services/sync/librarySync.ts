import type { Workflow, WorkflowContext } from '../workflow';

export type LibrarySync = Workflow;

export function createLibrarySync(_context: WorkflowContext): LibrarySync {
  return { start: () => undefined, stop: () => Promise.resolve() };
}
