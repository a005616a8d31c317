import type { Workflow, WorkflowContext } from '../workflow';

export type AlbumSync = Workflow;

export function createAlbumSync(_context: WorkflowContext): AlbumSync {
  return { start: () => undefined, stop: () => Promise.resolve() };
}
