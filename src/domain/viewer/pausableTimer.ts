export interface PausableTimer {
  resume(): void;
  pause(): void;
}

/** Calls `onElapsed` once, after `durationMs` of running time in total. Starts paused. */
export function createPausableTimer(durationMs: number, onElapsed: () => void): PausableTimer {
  let remainingMs = durationMs;
  let hasElapsed = false;
  let run: { startedAt: number; timeout: ReturnType<typeof setTimeout> } | null = null;

  function handleTimeout(): void {
    hasElapsed = true;
    run = null;
    onElapsed();
  }

  return {
    resume() {
      if (run || hasElapsed) return;
      run = { startedAt: Date.now(), timeout: setTimeout(handleTimeout, remainingMs) };
    },
    pause() {
      if (!run) return;
      clearTimeout(run.timeout);
      remainingMs -= Date.now() - run.startedAt;
      run = null;
    },
  };
}
