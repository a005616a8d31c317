import type { Workflow, WorkflowContext } from '../workflow';

export type PlaceResolver = Workflow;

export function createPlaceResolver(_context: WorkflowContext): PlaceResolver {
  return { start: () => undefined, stop: () => Promise.resolve() };
}
