import { createStore, type StoreApi } from 'zustand/vanilla';

export interface TaskState {
  isRunning: boolean;
  /** Why the last run failed; null after a run that succeeded. */
  error: unknown;
}

export interface BackgroundTask {
  state: StoreApi<TaskState>;
  /** Starts a run, or one more after the current one. Resolves when idle and never rejects. */
  requestRun(): Promise<void>;
  /** Like `requestRun`, but rejects if the last run failed. */
  runUntilIdle(): Promise<void>;
  /** Aborts the current run and drops a requested one. A later `requestRun` starts afresh. */
  cancel(): Promise<void>;
}

/** Runs `work` at most once at a time, and merges the requests that arrive during a run. */
export function createBackgroundTask(work: (signal: AbortSignal) => Promise<void>): BackgroundTask {
  const state = createStore<TaskState>(() => ({ isRunning: false, error: null }));
  let isRunRequested = false;
  let abortController = new AbortController();
  let activeRuns: Promise<void> = Promise.resolve();

  async function runWhileRequested(): Promise<void> {
    state.setState({ isRunning: true });
    while (isRunRequested) {
      isRunRequested = false;
      abortController = new AbortController();
      const { signal } = abortController;
      try {
        await work(signal);
        state.setState({ error: null });
      } catch (error) {
        if (!signal.aborted) state.setState({ error });
      }
    }
    state.setState({ isRunning: false });
  }

  function requestRun(): Promise<void> {
    isRunRequested = true;
    if (!state.getState().isRunning) activeRuns = runWhileRequested();
    return activeRuns;
  }

  return {
    state,
    requestRun,
    async runUntilIdle() {
      await requestRun();
      const { error } = state.getState();
      if (error) throw error;
    },
    cancel() {
      isRunRequested = false;
      abortController.abort();
      return activeRuns;
    },
  };
}
