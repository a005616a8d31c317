import { createPausableTimer } from '../pausableTimer';

jest.useFakeTimers();

describe('createPausableTimer', () => {
  it('does not count the time that it is paused', () => {
    const onElapsed = jest.fn();
    const timer = createPausableTimer(1000, onElapsed);

    timer.resume();
    jest.advanceTimersByTime(600);
    timer.pause();
    jest.advanceTimersByTime(60_000);
    timer.resume();
    jest.advanceTimersByTime(399);

    expect(onElapsed).not.toHaveBeenCalled();
  });

  it('adds up the running time on both sides of a pause', () => {
    const onElapsed = jest.fn();
    const timer = createPausableTimer(1000, onElapsed);

    timer.resume();
    jest.advanceTimersByTime(600);
    timer.pause();
    timer.resume();
    jest.advanceTimersByTime(400);

    expect(onElapsed).toHaveBeenCalledTimes(1);
  });

  it('does not elapse again when it is resumed afterwards', () => {
    const onElapsed = jest.fn();
    const timer = createPausableTimer(1000, onElapsed);

    timer.resume();
    jest.advanceTimersByTime(1000);
    timer.resume();
    jest.advanceTimersByTime(1000);

    expect(onElapsed).toHaveBeenCalledTimes(1);
  });
});
