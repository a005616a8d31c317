import type { Workflow, WorkflowContext } from '../workflow';

export type GroupUpdater = Workflow;

export function createGroupUpdater(_context: WorkflowContext): GroupUpdater {
  return { start: () => undefined, stop: () => Promise.resolve() };
}
