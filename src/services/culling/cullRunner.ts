import type { AnalysisQueue } from '../analysis/analysisQueue';
import type { GroupUpdater } from '../groups/groupUpdater';
import type { Workflow, WorkflowContext } from '../workflow';

export type CullRunner = Workflow;

export function createCullRunner(
  _context: WorkflowContext,
  _analysisQueue: AnalysisQueue,
  _groupUpdater: GroupUpdater,
): CullRunner {
  return { start: () => undefined, stop: () => Promise.resolve() };
}
