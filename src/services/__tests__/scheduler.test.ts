import { createScheduler } from '../scheduler';

jest.useFakeTimers();

describe('waitForIdle', () => {
  it('waits while any pause reason remains', async () => {
    const scheduler = createScheduler();
    const onIdle = jest.fn();
    scheduler.setPaused('touch', true);
    scheduler.setPaused('background', true);
    void scheduler.waitForIdle(new AbortController().signal).then(onIdle);

    scheduler.setPaused('touch', false);
    await jest.runAllTimersAsync();

    expect(onIdle).not.toHaveBeenCalled();
  });

  it('resolves once the finger lifts', async () => {
    const scheduler = createScheduler();
    scheduler.setPaused('touch', true);
    const idle = scheduler.waitForIdle(new AbortController().signal);
    await jest.runAllTimersAsync();

    scheduler.setPaused('touch', false);

    await expect(idle).resolves.toBeUndefined();
  });
});
