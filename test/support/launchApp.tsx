import { setImmediate as flushPromises } from 'node:timers/promises';

import { act, cleanup, render, type RenderResult } from '@testing-library/react-native';

import { App } from '../../src/app/App';
import type { NewEntry } from '../../src/core/entry';
import { SECOND_MS } from '../../src/core/time';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { loadSqlite } from '../fakes/databaseFile';
import { createFakeDevice, type FakeDevice } from '../fakes/device';
import { injectScenarioFaults, seedScenario, type ScenarioName } from '../fakes/scenarios';
import { seedEntries, seedTrial } from '../fakes/seeding';
import { captureConsole, throwIfConsoleWasUsed } from './consoleGuard';

/** The first millisecond of a 30-second period. Every test starts at this time. */
export const START_TIME = Date.UTC(2026, 2, 2, 12);

/** Long enough for the animation frames in which a list measures and mounts its rows. */
const RENDER_DURATION_MS = 50;

export interface LaunchOptions {
  /** The default is a new iPhone. */
  device?: FakeDevice;
  entries?: readonly NewEntry[];
  elapsedTrialDays?: number;
  /** Runs after `entries` and the trial are stored, and before the app renders. */
  arrange?: (services: FakeServices) => unknown;
}

export interface RunningApp extends FakeServices {
  /** The queries of this app. The global `screen` has those of the latest launch. */
  view: RenderResult;
}

const runningApps: FakeServices[] = [];

beforeAll(loadSqlite);

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME, doNotFake: ['nextTick', 'queueMicrotask'] });
  captureConsole();
});

afterEach(() => {
  cleanup();
  for (const { appProcess, device } of runningApps.splice(0)) {
    appProcess.terminate();
    device.databaseFile.replaceBytes(null);
  }
  jest.clearAllTimers();
  jest.useRealTimers();
  throwIfConsoleWasUsed();
});

/** Runs `action`, then every promise and render that follows from it. No timer fires. */
export async function performActionWithoutTimers(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
    await flushPromises();
  });
}

/** Advances the clock and the timers, and renders at least once per second. */
export async function advanceTime(durationMs: number): Promise<void> {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= SECOND_MS) {
    await performActionWithoutTimers(() =>
      jest.advanceTimersByTimeAsync(Math.min(remainingMs, SECOND_MS)),
    );
  }
}

/** Runs `action` and waits for the screen that results from it. */
export async function performAction(action: () => unknown): Promise<void> {
  await performActionWithoutTimers(action);
  await advanceTime(RENDER_DURATION_MS);
}

/** Renders the whole app. Unless `arrange` changes the prompt, the app unlocks. */
export async function launchApp({
  device = createFakeDevice(),
  entries,
  elapsedTrialDays,
  arrange,
}: LaunchOptions = {}): Promise<RunningApp> {
  if (entries !== undefined) await seedEntries(device, entries);
  if (elapsedTrialDays !== undefined) await seedTrial(device, elapsedTrialDays);
  const services = createFakeServices({ device });
  runningApps.push(services);
  await arrange?.(services);

  const view = render(<App services={services} />);
  await performAction(() => undefined);
  return { ...services, view };
}

/** Terminates `app` and launches again on its device. */
export function relaunchApp(app: RunningApp): Promise<RunningApp> {
  app.view.unmount();
  app.appProcess.terminate();
  return launchApp({ device: app.device });
}

/** Launches and leaves the first authentication prompt open. */
export function launchLockedApp({ arrange, ...options }: LaunchOptions = {}): Promise<RunningApp> {
  return launchApp({
    ...options,
    arrange(services) {
      services.deviceAuthentication.prompt.hold();
      return arrange?.(services);
    },
  });
}

/** Launches in one of the scenarios of the preview. */
export function launchScenario(name: ScenarioName): Promise<RunningApp> {
  return launchApp({
    async arrange(services) {
      await seedScenario(services.device, name);
      injectScenarioFaults(services, name);
    },
  });
}
