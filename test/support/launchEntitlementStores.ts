import { setImmediate as flushPromises } from 'node:timers/promises';

import { DAY_MS } from '../../src/core/time';
import { createEntitlementStore, type EntitlementStore } from '../../src/stores/entitlementStore';
import { createLockStore, type LockStore } from '../../src/stores/lockStore';
import { createPurchaseStore, type PurchaseStore } from '../../src/stores/purchaseStore';
import {
  createFakeServices,
  relaunchServices,
  type FakeServices,
} from '../fakes/createFakeServices';

export interface EntitlementLaunch {
  services: FakeServices;
  lock: LockStore;
  entitlement: EntitlementStore;
  purchase: PurchaseStore;
}

const launchedServices: FakeServices[] = [];

afterEach(() => {
  for (const { appProcess } of launchedServices.splice(0)) appProcess.terminate();
});

/** Starts the lock, entitlement and purchase stores and waits for their launch calls. */
export async function launchStores(services: FakeServices): Promise<EntitlementLaunch> {
  launchedServices.push(services);
  const lock = createLockStore(services);
  const entitlement = createEntitlementStore(services, lock);
  const purchase = createPurchaseStore(services, entitlement);
  lock.getState().observeLifecycle();
  await flushPromises();
  return { services, lock, entitlement, purchase };
}

/** Lets pending writes complete, terminates `previous` and launches again on its device. */
export async function relaunchStores(
  previous: EntitlementLaunch,
  arrange?: (services: FakeServices) => void,
): Promise<EntitlementLaunch> {
  await flushPromises();
  const services = relaunchServices(previous.services);
  arrange?.(services);
  return launchStores(services);
}

/** Launches the app on a device whose trial started eight days ago. */
export async function launchAfterExpiry(
  arrange?: (services: FakeServices) => void,
): Promise<EntitlementLaunch> {
  const firstLaunch = await launchStores(createFakeServices());
  firstLaunch.services.clock.shiftTime(8 * DAY_MS);
  return relaunchStores(firstLaunch, arrange);
}
