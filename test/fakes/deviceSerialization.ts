import { base64 } from '@scure/base';

import { type CloudServerState, createCloudServer } from './cloudServer';
import { createFakeDevice, type FakeDevice } from './device';
import type { DeviceState } from './deviceState';
import { createICloudKeychain, type ICloudKeychainState } from './iCloudKeychain';

interface DeviceSnapshot {
  state: DeviceState;
  databaseBase64: string | null;
  serverState: CloudServerState;
  keychainState: ICloudKeychainState;
}

function replaceMap(_key: string, value: unknown): unknown {
  return value instanceof Map ? { mapEntries: [...value] } : value;
}

function reviveMap(_key: string, value: unknown): unknown {
  const isMap = typeof value === 'object' && value !== null && 'mapEntries' in value;
  return isMap ? new Map(value.mapEntries as [unknown, unknown][]) : value;
}

/** Returns JSON with the device and its iCloud, without the other devices of that iCloud. */
export function serializeDevice({ state, databaseFile, iCloud }: FakeDevice): string {
  const databaseBytes = databaseFile.exportBytes();
  const snapshot: DeviceSnapshot = {
    state,
    databaseBase64: databaseBytes && base64.encode(databaseBytes),
    serverState: iCloud.server.state,
    keychainState: iCloud.keychain.state,
  };
  return JSON.stringify(snapshot, replaceMap);
}

export function deserializeDevice(json: string): FakeDevice {
  const snapshot = JSON.parse(json, reviveMap) as DeviceSnapshot;
  const device = createFakeDevice({
    ...snapshot.state,
    iCloud: {
      server: createCloudServer(snapshot.serverState),
      keychain: createICloudKeychain(snapshot.keychainState),
    },
  });
  if (snapshot.databaseBase64 !== null) {
    device.databaseFile.replaceBytes(base64.decode(snapshot.databaseBase64));
  }
  return device;
}
