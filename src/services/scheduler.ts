export type PauseReason = 'background' | 'camera' | 'screenLoad' | 'touch';

/** Keeps background work off the JavaScript thread while the user needs it. */
export interface Scheduler {
  /** Yields to the event loop, then waits until nothing pauses work. Throws once `signal` aborts. */
  waitForIdle(signal: AbortSignal): Promise<void>;
  setPaused(reason: PauseReason, isPaused: boolean): void;
}

export function createScheduler(): Scheduler {
  const pauseReasons = new Set<PauseReason>();
  const resumeListeners = new Set<() => void>();

  function waitForResume(signal: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      function endWait(): void {
        resumeListeners.delete(endWait);
        signal.removeEventListener('abort', endWait);
        resolve();
      }
      resumeListeners.add(endWait);
      signal.addEventListener('abort', endWait);
    });
  }

  return {
    async waitForIdle(signal) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      if (pauseReasons.size > 0 && !signal.aborted) await waitForResume(signal);
      if (signal.aborted) throw new Error('Background work was aborted');
    },
    setPaused(reason, isPaused) {
      if (isPaused) pauseReasons.add(reason);
      else pauseReasons.delete(reason);
      if (pauseReasons.size === 0) resumeListeners.forEach((listener) => listener());
    },
  };
}
