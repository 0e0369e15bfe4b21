import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFakeServices, type FakeServices } from '../../test/fakes/createFakeServices';
import { uninstallApp } from '../../test/fakes/device';
import {
  launchStores,
  relaunchStores,
  type EntitlementLaunch,
} from '../../test/support/launchEntitlementStores';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../core/time';

const START = Date.UTC(2027, 0, 1, 12);
const EXPIRY = START + 7 * DAY_MS;
const START_KEY = 'entitlement.trialStartedAt';
const OBSERVED_KEY = 'entitlement.maxObservedAt';
const PURCHASE_KEY = 'entitlement.purchase';

function launchFreshInstall(arrange?: (services: FakeServices) => void) {
  const services = createFakeServices();
  services.clock.freezeTime(START);
  arrange?.(services);
  return launchStores(services);
}

function relaunchAt(previous: EntitlementLaunch, timeMs: number) {
  return relaunchStores(previous, ({ clock }) => clock.freezeTime(timeMs));
}

function observeTimeAt({ services, entitlement }: EntitlementLaunch, timeMs: number): void {
  services.clock.freezeTime(timeMs);
  entitlement.getState().observeTime();
}

async function readStoredTime({ services }: EntitlementLaunch, key: string): Promise<number> {
  await flushPromises();
  return Date.parse(services.keychain.peekItem(key, 'local')?.value ?? '');
}

function failCalls(method: 'getItem' | 'setItem', key: string) {
  return ({ keychain }: FakeServices) =>
    keychain.calls.failWhen((call) => call.method === method && call.key === key);
}

describe('at launch', () => {
  test('starts a seven-day trial on a fresh install', async () => {
    const { entitlement } = await launchFreshInstall();

    expect(entitlement.getState()).toMatchObject({ access: 'trial', daysLeft: 7 });
  });

  test('loads while the authentication prompt is open', async () => {
    const { entitlement } = await launchFreshInstall(({ deviceAuthentication }) =>
      deviceAuthentication.prompt.hold(),
    );

    expect(entitlement.getState().access).toBe('trial');
  });

  test('does not read the keychain in the background', async () => {
    const { services } = await launchFreshInstall(({ appLifecycle }) =>
      appLifecycle.moveToBackground(),
    );

    expect(services.keychain.calls.getCount()).toBe(0);
  });

  test.each([
    ['after one day', START + DAY_MS, 'trial', 6],
    ['1 ms before expiry', EXPIRY - 1, 'trial', 1],
    ['at expiry', EXPIRY, 'expired', 0],
    ['before the start', START - 30 * DAY_MS, 'trial', 7],
  ])('continues the stored trial %s', async (_description, timeMs, access, daysLeft) => {
    const { entitlement } = await relaunchAt(await launchFreshInstall(), timeMs);

    expect(entitlement.getState()).toMatchObject({ access, daysLeft });
  });

  test('does not reset the trial after a reinstall', async () => {
    const firstLaunch = await launchFreshInstall();
    uninstallApp(firstLaunch.services.device);

    const { entitlement } = await relaunchAt(firstLaunch, EXPIRY);

    expect(entitlement.getState().access).toBe('expired');
  });

  test('does not extend the trial if the clock was set back', async () => {
    const expiredLaunch = await relaunchAt(await launchFreshInstall(), EXPIRY);

    const { entitlement } = await relaunchAt(expiredLaunch, START);

    expect(entitlement.getState().access).toBe('expired');
  });

  test('does not rewrite an unchanged item', async () => {
    const { services } = await relaunchAt(await launchFreshInstall(), START);

    expect(services.keychain.calls.getCount('setItem')).toBe(0);
  });
});

describe('while the app runs', () => {
  test('expires on the tick at the boundary', async () => {
    const launch = await launchFreshInstall();

    observeTimeAt(launch, EXPIRY);

    expect(launch.entitlement.getState().access).toBe('expired');
  });

  test('stays expired if the clock is set back', async () => {
    const launch = await launchFreshInstall();
    observeTimeAt(launch, EXPIRY);

    observeTimeAt(launch, START);

    expect(launch.entitlement.getState().access).toBe('expired');
  });

  test('has expired before a later subscriber sees the unlock', async () => {
    const { services, lock, entitlement } = await launchFreshInstall();
    lock.getState().lock();
    services.clock.freezeTime(EXPIRY);
    const accessByStatus: Record<string, string> = {};
    lock.subscribe(({ status }) => (accessByStatus[status] = entitlement.getState().access));

    await lock.getState().unlock();

    expect(accessByStatus.unlocked).toBe('expired');
  });

  test('does not notify subscribers on a tick within a day', async () => {
    const launch = await launchFreshInstall();
    const listener = jest.fn();
    launch.entitlement.subscribe(listener);

    observeTimeAt(launch, START + DAY_MS - 1);

    expect(listener).not.toHaveBeenCalled();
  });

  test.each([
    [59, START],
    [60, START + 60 * MINUTE_MS],
  ])('persists the time hourly (tick after %i minutes)', async (minutes, expectedTime) => {
    const launch = await launchFreshInstall();

    observeTimeAt(launch, START + minutes * MINUTE_MS);

    expect(await readStoredTime(launch, OBSERVED_KEY)).toBe(expectedTime);
  });

  test('persists the time at expiry', async () => {
    const launch = await relaunchAt(await launchFreshInstall(), EXPIRY - SECOND_MS);

    observeTimeAt(launch, EXPIRY);

    expect(await readStoredTime(launch, OBSERVED_KEY)).toBe(EXPIRY);
  });

  test('persists the time on lock', async () => {
    const launch = await launchFreshInstall();
    launch.services.clock.shiftTime(SECOND_MS);

    launch.services.appLifecycle.moveToBackground();

    expect(await readStoredTime(launch, OBSERVED_KEY)).toBe(START + SECOND_MS);
  });
});

describe('after a keychain error', () => {
  const keys = [START_KEY, OBSERVED_KEY, PURCHASE_KEY];

  test.each(keys)('starts no trial if %s is unreadable', async (key) => {
    const { services } = await launchFreshInstall(failCalls('getItem', key));

    expect(services.keychain.calls.getCount('setItem')).toBe(0);
  });

  test.each(keys)('reports failed, not expired, if %s is unreadable', async (key) => {
    const expiredLaunch = await relaunchAt(await launchFreshInstall(), EXPIRY);

    const { entitlement } = await relaunchStores(expiredLaunch, failCalls('getItem', key));

    expect(entitlement.getState().access).toBe('failed');
  });

  test('recovers when loadEntitlement is called again', async () => {
    const { services, entitlement } = await launchFreshInstall(failCalls('getItem', START_KEY));
    services.keychain.calls.intercept(null);

    await entitlement.getState().loadEntitlement();

    expect(entitlement.getState().access).toBe('trial');
  });

  test('trusts a readable purchase if the trial is unreadable', async () => {
    const firstLaunch = await launchFreshInstall();
    await firstLaunch.purchase.getState().buyUnlock();

    const { entitlement } = await relaunchStores(firstLaunch, (services) => {
      services.purchases.setAvailability('unreachable');
      failCalls('getItem', START_KEY)(services);
    });

    expect(entitlement.getState().access).toBe('purchased');
  });

  test('runs the trial if its start cannot be written', async () => {
    const { entitlement } = await launchFreshInstall(failCalls('setItem', START_KEY));

    expect(entitlement.getState().access).toBe('trial');
  });

  test('writes the original start again on lock', async () => {
    const launch = await launchFreshInstall(failCalls('setItem', START_KEY));
    launch.services.keychain.calls.intercept(null);
    launch.services.clock.shiftTime(MINUTE_MS);

    launch.lock.getState().lock();

    expect(await readStoredTime(launch, START_KEY)).toBe(START);
  });
});
