import { device, systemEvents } from '../../modules/apple-services';
import type { SystemEvent } from '../../modules/apple-services/specs/SystemEvents.nitro';
import { createUserInput } from './userInput';

jest.mock('../../modules/apple-services', () => ({
  device: { isMac: true },
  systemEvents: { addListener: jest.fn(), removeListener: jest.fn() },
}));
jest.useFakeTimers();

const addListener = jest.mocked(systemEvents.addListener);

function emitEvent(event: SystemEvent): void {
  addListener.mock.calls.find(([name]) => name === event)?.[1]();
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

test.each([
  ['searchCommand', 'search'],
  ['addEntryCommand', 'addEntry'],
  ['lockCommand', 'lock'],
  ['settingsCommand', 'settings'],
] as const)('maps %s to %s', (event, expected) => {
  const listener = jest.fn();
  createUserInput().onKeyCommand(listener);

  emitEvent(event);

  expect(listener.mock.calls).toEqual([[expected]]);
});

test('removes the listener of every command on unsubscribe', () => {
  addListener.mockImplementation(() => addListener.mock.calls.length);
  const unsubscribe = createUserInput().onKeyCommand(jest.fn());

  unsubscribe();

  expect(jest.mocked(systemEvents.removeListener).mock.calls).toEqual([[1], [2], [3], [4]]);
});

test.each([
  [999, 1],
  [1000, 2],
  [-60_000, 2],
])('reports two inputs that are %i ms apart %i times', (intervalMs, expectedCount) => {
  const listener = jest.fn();
  createUserInput().onActivity(listener);

  emitEvent('userInput');
  jest.setSystemTime(Date.now() + intervalMs);
  emitEvent('userInput');

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test('does not listen for input on an iPhone or iPad', () => {
  jest.replaceProperty(device, 'isMac', false);

  createUserInput().onActivity(jest.fn());

  expect(addListener).not.toHaveBeenCalled();
});
