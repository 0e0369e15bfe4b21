import { AppState, type AppStateStatus } from 'react-native';

import { presentation } from '../../modules/apple-services';
import { createAppLifecycle } from './appLifecycle';

jest.mock('../../modules/apple-services', () => ({
  presentation: { notifyLockScreenRendered: jest.fn() },
}));
jest.useFakeTimers();

function emitAppState(appState: AppStateStatus): void {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](appState);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.clearAllTimers();
  AppState.currentState = 'background';
});

test.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'inactive'],
] as const)('maps the initial state %s to %s', (appState, expected) => {
  AppState.currentState = appState;

  expect(createAppLifecycle().status.getValue()).toBe(expected);
});

test('reports each change once', () => {
  const listener = jest.fn();
  createAppLifecycle().status.subscribe(listener);

  emitAppState('active');
  emitAppState('active');
  emitAppState('inactive');

  expect(listener.mock.calls).toEqual([['active'], ['inactive']]);
});

test('keeps the overlay during the task that renders the lock screen', () => {
  createAppLifecycle().notifyLockScreenRendered();

  expect(presentation.notifyLockScreenRendered).not.toHaveBeenCalled();
});

test('releases the overlay in the task after the lock screen has rendered', () => {
  createAppLifecycle().notifyLockScreenRendered();

  jest.advanceTimersByTime(0);

  expect(presentation.notifyLockScreenRendered).toHaveBeenCalledTimes(1);
});

test.each([
  [999, 0],
  [1000, 1],
])('without a lock screen, %i ms of activity release the overlay %i times', (elapsedMs, count) => {
  createAppLifecycle();
  emitAppState('active');

  jest.advanceTimersByTime(elapsedMs);

  expect(presentation.notifyLockScreenRendered).toHaveBeenCalledTimes(count);
});

test('keeps the overlay if the app leaves again before the timeout', () => {
  createAppLifecycle();
  emitAppState('active');
  emitAppState('inactive');

  jest.runAllTimers();

  expect(presentation.notifyLockScreenRendered).not.toHaveBeenCalled();
});
