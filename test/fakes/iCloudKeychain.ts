import type { KeychainItem } from '../../src/services/keychain';
import type { DeviceState, KeychainDelivery, VersionedItem } from './deviceState';

export interface ICloudKeychainState {
  lastVersion: number;
  itemsByAccountId: Map<string, Map<string, VersionedItem>>;
}

/** Replicates synchronizable items between the devices of an account. The last write wins silently. */
export interface ICloudKeychain {
  state: ICloudKeychainState;
  addDevice: (device: DeviceState) => void;
  /** Writes on `device`, or deletes if `item` is `null`. */
  writeItem: (device: DeviceState, key: string, item: KeychainItem | null) => void;
  /** Returns the item that iCloud holds, whatever the devices hold. */
  getServerItem: (accountId: string, key: string) => KeychainItem | null;
  setDelivery: (device: DeviceState, delivery: KeychainDelivery) => void;
  /** Exchanges `keys`, or all pending keys, unless `device` is offline, signed out or `never`. */
  deliverItems: (device: DeviceState, keys?: readonly string[]) => void;
  /** Delivers the pending keys if delivery is `immediate`. Call after the account or network changes. */
  resumeDelivery: (device: DeviceState) => void;
}

export function createICloudKeychain(
  state: ICloudKeychainState = { lastVersion: 0, itemsByAccountId: new Map() },
): ICloudKeychain {
  const devices: DeviceState[] = [];

  function getServerItems(accountId: string): Map<string, VersionedItem> {
    const items = state.itemsByAccountId.get(accountId) ?? new Map<string, VersionedItem>();
    state.itemsByAccountId.set(accountId, items);
    return items;
  }

  function exchangeItem(device: DeviceState, key: string): void {
    const { iCloudAccountId, isConnected, keychainDelivery, synchronizableItems } = device;
    if (iCloudAccountId === null || !isConnected || keychainDelivery === 'never') return;
    const serverItems = getServerItems(iCloudAccountId);
    const serverItem = serverItems.get(key);
    const deviceItem = synchronizableItems.get(key);
    if (deviceItem !== undefined && deviceItem.version > (serverItem?.version ?? 0)) {
      serverItems.set(key, deviceItem);
      for (const other of devices) {
        if (other.keychainDelivery === 'immediate') exchangeItem(other, key);
      }
    } else if (serverItem !== undefined) {
      synchronizableItems.set(key, serverItem);
    }
  }

  /** Lists the keys whose version on `device` differs from iCloud's, in either direction. */
  function listPendingKeys({ iCloudAccountId, synchronizableItems }: DeviceState): string[] {
    if (iCloudAccountId === null) return [];
    const serverItems = getServerItems(iCloudAccountId);
    const keys = new Set([...serverItems.keys(), ...synchronizableItems.keys()]);
    return [...keys].filter(
      (key) => serverItems.get(key)?.version !== synchronizableItems.get(key)?.version,
    );
  }

  function deliverItems(
    device: DeviceState,
    keys: readonly string[] = listPendingKeys(device),
  ): void {
    for (const key of keys) exchangeItem(device, key);
  }

  function resumeDelivery(device: DeviceState): void {
    if (device.keychainDelivery === 'immediate') deliverItems(device);
  }

  return {
    state,
    addDevice(device) {
      devices.push(device);
      resumeDelivery(device);
    },
    writeItem(device, key, item) {
      if (item === null && !device.synchronizableItems.get(key)?.item) return;
      state.lastVersion += 1;
      device.synchronizableItems.set(key, { item, version: state.lastVersion });
      if (device.keychainDelivery === 'immediate') exchangeItem(device, key);
    },
    getServerItem: (accountId, key) => getServerItems(accountId).get(key)?.item ?? null,
    setDelivery(device, delivery) {
      device.keychainDelivery = delivery;
      resumeDelivery(device);
    },
    deliverItems,
    resumeDelivery,
  };
}
