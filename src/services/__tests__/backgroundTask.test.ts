import { createBackgroundTask } from '../backgroundTask';
import { createScheduler } from '../scheduler';

describe('a background task', () => {
  it('merges the requests that arrive during a run into one more run', async () => {
    const work = jest.fn(() => Promise.resolve());
    const task = createBackgroundTask(work);

    await Promise.all([task.requestRun(), task.requestRun(), task.requestRun()]);

    expect(work).toHaveBeenCalledTimes(2);
  });

  it('records a failure in place of rejecting', async () => {
    const error = new Error('work failed');
    const task = createBackgroundTask(() => Promise.reject(error));

    await task.requestRun();

    expect(task.state.getState()).toEqual({ isRunning: false, error });
  });

  it('rejects from runUntilIdle when the run fails', async () => {
    const task = createBackgroundTask(() => Promise.reject(new Error('work failed')));

    await expect(task.runUntilIdle()).rejects.toThrow('work failed');
  });

  it('ends without an error when it is cancelled while paused', async () => {
    const scheduler = createScheduler();
    scheduler.setPaused('background', true);
    const task = createBackgroundTask((signal) => scheduler.waitForIdle(signal));
    void task.requestRun();

    await task.cancel();

    expect(task.state.getState()).toEqual({ isRunning: false, error: null });
  });
});
