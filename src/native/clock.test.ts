import { createClock } from './clock';

jest.useFakeTimers();

test('returns the wall clock', () => {
  jest.setSystemTime(59_000);

  expect(createClock().getTime()).toBe(59_000);
});

test('calls the callback once, after the delay', () => {
  const clock = createClock();
  const startTime = clock.getTime();
  const delays: number[] = [];
  clock.startTimer(() => delays.push(clock.getTime() - startTime), 500);

  jest.runAllTimers();

  expect(delays).toEqual([500]);
});

test('does not call the callback of a cancelled timer', () => {
  const callback = jest.fn();
  const cancelTimer = createClock().startTimer(callback, 500);

  cancelTimer();
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});
