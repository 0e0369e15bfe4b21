import type { EntryRecord, NewEntry } from '../../src/core/entry';
import { DAY_MS } from '../../src/core/time';
import { createEntitlementRepository } from '../../src/storage/entitlementRepository';
import { migrateDatabase } from '../../src/storage/schema';
import { createStorage, type Storage } from '../../src/storage/storage';
import { reconcileSecrets } from '../../src/sync/reconcileSecrets';
import type { SyncContext } from '../../src/sync/syncContext';
import { runSync } from '../../src/sync/syncRun';
import { createFakeServices, type FakeServices } from './createFakeServices';
import { createFakeDevice, type FakeDevice } from './device';
import { DEFAULT_ACCOUNT_ID } from './deviceState';
import { FAKE_TRANSACTION } from './purchases';

// Each function runs the app's own storage and sync code in a separate launch, without timers.
// Call a `seed` function before the app renders: a running app does not reread its database.

interface SeedOptions {
  /** The default is `true`, which requires a device that is online and signed in. */
  shouldSync?: boolean;
}

async function runLaunch<Value>(
  device: FakeDevice,
  operation: (services: FakeServices) => Promise<Value>,
): Promise<Value> {
  const services = createFakeServices({ device });
  try {
    return await operation(services);
  } finally {
    services.appProcess.terminate();
  }
}

async function syncStorage(
  storage: Storage,
  { clock, cloudDatabase }: FakeServices,
): Promise<void> {
  const context: SyncContext = {
    storage,
    clock,
    cloudDatabase,
    visibleSecrets: { getIds: () => [], waitForReads: () => Promise.resolve() },
    unreconciledIds: new Set(),
    throwIfCancelled: () => undefined,
  };
  await runSync(context, {
    hasSubscription: false,
    shouldReconcileAll: false,
    isFetchComplete: false,
  });
  await reconcileSecrets(context, [...context.unreconciledIds]);
}

/** Runs `operation` on the storage of `device`, and then syncs. */
function seedStorage<Value>(
  device: FakeDevice,
  operation: (storage: Storage) => Promise<Value>,
  { shouldSync = true }: SeedOptions = {},
): Promise<Value> {
  return runLaunch(device, async (services) => {
    const storage = createStorage(services);
    await migrateDatabase(services.database);
    await storage.table.loadRows();
    await storage.syncSettings.loadSettings();
    const value = await operation(storage);
    if (shouldSync) await syncStorage(storage, services);
    return value;
  });
}

export function syncDevice(device: FakeDevice): Promise<void> {
  return seedStorage(device, () => Promise.resolve());
}

async function addEntries(storage: Storage, entries: readonly NewEntry[]): Promise<EntryRecord[]> {
  const records: EntryRecord[] = [];
  for (const entry of entries) records.push((await storage.entries.addEntry(entry)).record);
  return records;
}

/** Resolves the records in the order of `entries`. */
export function seedEntries(
  device: FakeDevice,
  entries: readonly NewEntry[],
  options?: SeedOptions,
): Promise<EntryRecord[]> {
  return seedStorage(device, (storage) => addEntries(storage, entries), options);
}

/** Puts `entries` under Recently Deleted. */
export function seedDeletedEntries(
  device: FakeDevice,
  entries: readonly NewEntry[],
): Promise<void> {
  return seedStorage(device, async (storage) => {
    for (const { id } of await addEntries(storage, entries)) await storage.entries.deleteEntry(id);
  });
}

/** Adds `entry` and gives iCloud Keychain `otherSecret` for it, which sync makes a conflict. */
export function seedConflict(
  device: FakeDevice,
  entry: NewEntry,
  otherSecret: string,
): Promise<void> {
  return seedStorage(device, async ({ entries, secrets }) => {
    const { record } = await entries.addEntry(entry);
    await secrets.publishSecret(record.id, otherSecret);
  });
}

export function seedTrial(device: FakeDevice, elapsedDays: number): Promise<void> {
  return runLaunch(device, ({ clock, keychain }) =>
    createEntitlementRepository(keychain).writeTrialTime(
      'trialStartedAt',
      clock.getTime() - elapsedDays * DAY_MS,
    ),
  );
}

/** Records the purchase in the App Store and in the keychain. */
export function seedPurchase(device: FakeDevice): Promise<void> {
  return runLaunch(device, ({ clock, keychain, purchases }) => {
    purchases.setStoreTransaction(FAKE_TRANSACTION);
    return createEntitlementRepository(keychain).writePurchase({
      ...FAKE_TRANSACTION,
      lastVerifiedAt: new Date(clock.getTime()).toISOString(),
    });
  });
}

function getAccountId(device: FakeDevice): string {
  return device.state.iCloudAccountId ?? DEFAULT_ACCOUNT_ID;
}

/** Returns the live records in the iCloud account of `device`. */
export function listCloudEntries(device: FakeDevice): EntryRecord[] {
  const records = device.iCloud.server.listRecords(getAccountId(device));
  return records.filter((record) => record.deletedAt === null);
}

/** Runs `operation` on a second, synced device with the same account and clock. */
async function runOnRemoteDevice<Value>(
  device: FakeDevice,
  operation: (remoteDevice: FakeDevice) => Promise<Value>,
): Promise<Value> {
  const remoteDevice = createFakeDevice({
    iCloud: device.iCloud,
    iCloudAccountId: getAccountId(device),
    clockOffsetMs: device.state.clockOffsetMs,
    frozenTime: device.state.frozenTime,
  });
  try {
    await syncDevice(remoteDevice);
    return await operation(remoteDevice);
  } finally {
    remoteDevice.databaseFile.replaceBytes(null);
  }
}

/** Adds `entries` on another device. A running app on `device` receives a push. */
export function addRemoteEntries(
  device: FakeDevice,
  entries: readonly NewEntry[],
  { shouldDeliverSecrets = true } = {},
): Promise<EntryRecord[]> {
  return runOnRemoteDevice(device, (remoteDevice) => {
    if (!shouldDeliverSecrets) device.iCloud.keychain.setDelivery(remoteDevice.state, 'never');
    return seedEntries(remoteDevice, entries);
  });
}

/** Deletes the entry `id` on another device. A running app on `device` receives a push. */
export function deleteRemoteEntry(device: FakeDevice, id: string): Promise<void> {
  return runOnRemoteDevice(device, (remoteDevice) =>
    seedStorage(remoteDevice, ({ entries }) => entries.deleteEntry(id)),
  );
}
