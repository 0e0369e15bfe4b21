import { AccessibilityInfo, AppState, Dimensions } from 'react-native';

import { device, systemEvents } from '../../modules/apple-services';
import type { SystemEvent } from '../../modules/apple-services/specs/SystemEvents.nitro';
import { createDisplay } from './display';

jest.mock('../../modules/apple-services', () => ({
  device: { getWindowSize: jest.fn(), isScreenCaptured: jest.fn() },
  systemEvents: { addListener: jest.fn() },
}));
jest.useFakeTimers();

const PHONE_WINDOW = { width: 393, height: 852, scale: 3, fontScale: 1 };

function emitSystemEvent(event: SystemEvent): void {
  const { calls } = jest.mocked(systemEvents.addListener).mock;
  calls.find(([subscribedEvent]) => subscribedEvent === event)?.[1]();
}

beforeEach(() => {
  jest.mocked(systemEvents.addListener).mockClear();
  Dimensions.set({ window: PHONE_WINDOW });
  jest.mocked(device.getWindowSize).mockResolvedValue(undefined);
  jest.mocked(device.isScreenCaptured).mockResolvedValue(false);
});

describe('windowMetrics', () => {
  test('loads the size of a window that is smaller than the screen', async () => {
    jest.mocked(device.getWindowSize).mockResolvedValue({ width: 320, height: 600 });

    const { windowMetrics } = createDisplay();
    await jest.runAllTimersAsync();

    expect(windowMetrics.getValue()).toEqual({ width: 320, height: 600, fontScale: 1 });
  });

  test('follows a resize that Dimensions does not report', async () => {
    const { windowMetrics } = createDisplay();
    jest.mocked(device.getWindowSize).mockResolvedValue({ width: 1024, height: 768 });

    emitSystemEvent('windowSizeChange');
    await jest.runAllTimersAsync();

    expect(windowMetrics.getValue()).toEqual({ width: 1024, height: 768, fontScale: 1 });
  });

  test('takes only the font scale from a Dimensions event', () => {
    const { windowMetrics } = createDisplay();

    Dimensions.set({ window: { ...PHONE_WINDOW, width: 320, fontScale: 2 } });

    expect(windowMetrics.getValue()).toEqual({ width: 393, height: 852, fontScale: 2 });
  });

  test('keeps its reference if an event changes nothing', () => {
    const { windowMetrics } = createDisplay();
    const previousValue = windowMetrics.getValue();

    Dimensions.set({ window: { ...PHONE_WINDOW } });

    expect(windowMetrics.getValue()).toBe(previousValue);
  });
});

describe('isReduceMotionEnabled', () => {
  test('loads the initial setting', async () => {
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(true);

    const { isReduceMotionEnabled } = createDisplay();
    await jest.runAllTimersAsync();

    expect(isReduceMotionEnabled.getValue()).toBe(true);
  });

  test('follows the setting', () => {
    const { isReduceMotionEnabled } = createDisplay();

    (AccessibilityInfo.addEventListener as jest.Mock).mock.lastCall[1](true);

    expect(isReduceMotionEnabled.getValue()).toBe(true);
  });
});

describe('isCaptured', () => {
  test('loads the initial state', async () => {
    jest.mocked(device.isScreenCaptured).mockResolvedValue(true);

    const { isCaptured } = createDisplay();
    await jest.runAllTimersAsync();

    expect(isCaptured.getValue()).toBe(true);
  });

  test.each([
    ['the capture notification', systemEvents.addListener as jest.Mock],
    ['a change of the app state', AppState.addEventListener as jest.Mock],
  ])('reloads after %s', async (_, addListener) => {
    const { isCaptured } = createDisplay();
    jest.mocked(device.isScreenCaptured).mockResolvedValue(true);

    addListener.mock.lastCall[1]();
    await jest.runAllTimersAsync();

    expect(isCaptured.getValue()).toBe(true);
  });
});
