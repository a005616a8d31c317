import type { Workflow, WorkflowContext } from '../workflow';

export interface AnalysisQueue extends Workflow {
  /** Moves `assetIds` to the front. Resolves when each is analysed or skipped; rejects on abort. */
  analyzeFirst(assetIds: readonly string[], signal: AbortSignal): Promise<void>;
}

export function createAnalysisQueue(_context: WorkflowContext): AnalysisQueue {
  return {
    start: () => undefined,
    stop: () => Promise.resolve(),
    analyzeFirst: () => Promise.resolve(),
  };
}
