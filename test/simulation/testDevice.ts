import { base32nopad } from '@scure/base';

import { getSecretRef, type Entry, type EntryRecord } from '../../src/core/entry';
import type { KeychainScope } from '../../src/services/keychain';
import type { EntriesState } from '../../src/stores/entriesStore';
import { FIRST_SCREEN_TIMEOUT_MS } from '../../src/stores/firstScreen';
import type { SecretsState } from '../../src/stores/secretsStore';
import type { SyncStoreState } from '../../src/stores/syncStore';
import { createFakeServices, relaunchServices } from '../fakes/createFakeServices';
import { loadSqlite } from '../fakes/databaseFile';
import { createFakeDevice, createFakeICloud, restoreBackup, uninstallApp } from '../fakes/device';
import { DEFAULT_ACCOUNT_ID, type DeviceState } from '../fakes/deviceState';
import { launchDataLayer, type AppLaunch } from './appLaunch';
import { createScheduler } from './scheduler';

/** Returns a valid secret that differs for each `index`. */
export function createSecret(index: number): string {
  return base32nopad.encode(new TextEncoder().encode(`secret-${index}`.padEnd(15, '.')));
}

/** The secret of the entry that `launchWithEntry` adds. */
export const SECRET = createSecret(1);

/**
 * A device that runs the data layer, for tests. Each asynchronous method resolves once every
 * device that shares its scheduler is idle.
 */
export class TestDevice {
  services;
  app!: AppLaunch;

  constructor(
    state: Partial<DeviceState> = {},
    readonly iCloud = createFakeICloud(),
    readonly scheduler = createScheduler(),
  ) {
    this.services = createFakeServices({ device: createFakeDevice({ ...state, iCloud }) });
  }

  get entries(): EntriesState {
    return this.app.entries.getState();
  }

  get secrets(): SecretsState {
    return this.app.secrets.getState();
  }

  get sync(): SyncStoreState {
    return this.app.sync.getState();
  }

  get names(): string[] {
    return this.entries.entries.map(({ name }) => name);
  }

  get deletedNames(): string[] {
    return this.entries.deletedEntries.map(({ entry }) => entry.name);
  }

  get cloudRecords(): EntryRecord[] {
    return this.iCloud.server.listRecords(DEFAULT_ACCOUNT_ID);
  }

  get cloudNames(): string[] {
    return this.cloudRecords.map(({ name }) => name).sort();
  }

  peekSecret(id: string, scope: KeychainScope): string | null {
    return this.services.keychain.peekItem(getSecretRef(id), scope)?.value ?? null;
  }

  /** Writes a synchronizable item, as another device or iCloud Keychain would. */
  replaceSharedSecret(id: string, value: string | null): void {
    const item = value === null ? null : { username: 'secret', value };
    this.services.keychain.replaceItem(getSecretRef(id), item, 'synchronizable');
  }

  /** Ends the launch. Faults set on `services` afterwards apply to the next one. */
  terminate(): void {
    this.services = relaunchServices(this.services);
  }

  /** Launches without waiting for anything. */
  start(): void {
    this.app = launchDataLayer(this.services, this.scheduler);
  }

  /** Waits past the point where recovery and sync start although no row is mounted. */
  waitForStartup(): Promise<void> {
    return this.scheduler.advanceTime(FIRST_SCREEN_TIMEOUT_MS);
  }

  async launch(): Promise<this> {
    await loadSqlite();
    this.start();
    await this.waitForStartup();
    return this;
  }

  relaunch(): Promise<this> {
    this.terminate();
    return this.launch();
  }

  uninstall(): void {
    this.terminate();
    uninstallApp(this.services.device);
  }

  reinstall(): Promise<this> {
    this.uninstall();
    return this.launch();
  }

  /** Backs up now and restores that backup, which keeps the database and no local item. */
  restoreBackup(): Promise<this> {
    const { device } = this.services;
    this.terminate();
    restoreBackup(device, device.databaseFile.exportBytes());
    return this.launch();
  }

  /** Launches another device that uses the same iCloud servers. */
  launchPeer(state: Partial<DeviceState> = {}): Promise<TestDevice> {
    return new TestDevice(state, this.iCloud, this.scheduler).launch();
  }

  /** Awaits `action`, and then the work that it started. */
  async completeAction<Value>(action: Promise<Value>): Promise<Value> {
    const value = await action;
    await this.scheduler.runUntilIdle();
    return value;
  }

  addEntry(name: string, secret = createSecret(0)): Promise<Entry> {
    return this.completeAction(
      this.entries.addEntry({ name, issuer: null, accountName: null, secret }),
    );
  }

  renameEntry(id: string, name: string): Promise<void> {
    return this.completeAction(this.entries.editEntry(id, { name, accountName: null }));
  }

  deleteEntry(id: string): Promise<void> {
    return this.completeAction(this.entries.deleteEntry(id));
  }

  setSyncEnabled(isEnabled: boolean): Promise<void> {
    return this.completeAction(this.sync.setSyncEnabled(isEnabled));
  }

  setConnected(isConnected: boolean): Promise<void> {
    this.services.network.setConnected(isConnected);
    return this.scheduler.runUntilIdle();
  }

  setAccount(accountId: string | null): Promise<void> {
    this.services.cloudDatabase.setAccount(accountId);
    return this.scheduler.runUntilIdle();
  }

  lock(): Promise<void> {
    this.services.appLifecycle.moveToBackground();
    return this.scheduler.runUntilIdle();
  }

  unlock(): Promise<void> {
    this.services.appLifecycle.moveToForeground();
    return this.waitForStartup();
  }

  /** Starts a run, as a push does. */
  triggerSync(): Promise<void> {
    this.services.cloudDatabase.sendPush();
    return this.scheduler.runUntilIdle();
  }
}

export function launchDevice(state: Partial<DeviceState> = {}): Promise<TestDevice> {
  return new TestDevice(state).launch();
}

/** Resolves a synced device, with the fields of its only entry, "Shop". */
export async function launchWithEntry(): Promise<Entry & { device: TestDevice }> {
  const device = await launchDevice();
  return { device, ...(await device.addEntry('Shop', SECRET)) };
}
