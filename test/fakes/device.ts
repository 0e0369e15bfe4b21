import { type CloudServer, createCloudServer } from './cloudServer';
import { createDatabaseFile, type DatabaseFile } from './databaseFile';
import { createDeviceState, type DeviceState } from './deviceState';
import { createICloudKeychain, type ICloudKeychain } from './iCloudKeychain';

/** Apple's servers. Devices that share one instance sync with each other. */
export interface FakeICloud {
  server: CloudServer;
  keychain: ICloudKeychain;
}

/** A device, across launches of the app. */
export interface FakeDevice {
  state: DeviceState;
  databaseFile: DatabaseFile;
  iCloud: FakeICloud;
}

export function createFakeICloud(): FakeICloud {
  return { server: createCloudServer(), keychain: createICloudKeychain() };
}

export function createFakeDevice(
  options: Partial<DeviceState> & { iCloud?: FakeICloud } = {},
): FakeDevice {
  const { iCloud = createFakeICloud(), ...stateOverrides } = options;
  const state = createDeviceState(stateOverrides);
  iCloud.keychain.addDevice(state);
  return { state, databaseFile: createDatabaseFile(), iCloud };
}

/** Deletes the app's container. Keychain items survive. */
export function uninstallApp({ state, databaseFile }: FakeDevice): void {
  databaseFile.replaceBytes(null);
  state.temporaryFiles.clear();
  state.inboxFileUrls = [];
  state.cameraAccess = 'notAsked';
}

/** Restores an iCloud Backup, which has the database and no local keychain item. */
export function restoreBackup(device: FakeDevice, databaseBytes: Uint8Array | null): void {
  device.databaseFile.replaceBytes(databaseBytes);
  device.state.localItems.clear();
}
