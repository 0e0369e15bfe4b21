import { addEventListener, configure } from '@react-native-community/netinfo';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('turns reachability requests off', () => {
  createNetwork();

  expect(jest.mocked(configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

test('configures the library before the first listener starts it', () => {
  createNetwork();

  expect(jest.mocked(configure).mock.invocationCallOrder[0]).toBeLessThan(
    jest.mocked(addEventListener).mock.invocationCallOrder[0],
  );
});

test('is connected before the first report', () => {
  expect(createNetwork().isConnected.getValue()).toBe(true);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('maps the reported isConnected %s to %s', (isConnected, expected) => {
  const network = createNetwork();

  (addEventListener as jest.Mock).mock.lastCall[0]({ isConnected });

  expect(network.isConnected.getValue()).toBe(expected);
});
