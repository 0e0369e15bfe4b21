import { getSecretRef } from '../../src/core/entry';
import { DEFAULT_ACCOUNT_ID } from '../fakes/deviceState';
import type { History } from './history';
import type { Action } from './operations';
import type { SimulatedDevice } from './simulatedDevice';
import { createSecret } from './testDevice';

const USER_ACTION_TYPES = ['add', 'rename', 'delete', 'restore', 'purge', 'setSyncEnabled'];

function selectEntryId(device: SimulatedDevice, history: History, action: Action) {
  if (!('entryIndex' in action)) return undefined;
  const { entries, deletedEntries } = device.entries;
  const isDeleted = action.type === 'restore' || action.type === 'purge';
  const candidates = isDeleted ? deletedEntries.map(({ entry }) => entry) : entries;
  const ids = candidates.map(({ id }) => id);
  return history.selectId(ids, action.entryIndex);
}

function confirmSave(device: SimulatedDevice, history: History, id: string, secret: string): void {
  device.confirmedSaves.push({ id, secret });
  history.secretsById.set(id, [secret, ...(history.secretsById.get(id)?.slice(1) ?? [])]);
}

async function applyUserAction(device: SimulatedDevice, history: History, action: Action) {
  const serialNumber = history.takeSerialNumber();
  const label = { name: `Entry ${serialNumber}`, issuer: null, accountName: null };
  if (action.type === 'setSyncEnabled') return device.toggleSync(action.isEnabled);
  if (action.type === 'add') {
    const secret = createSecret(serialNumber);
    const entry = await device.entries.addEntry({ ...label, secret });
    return confirmSave(device, history, entry.id, secret);
  }

  const id = selectEntryId(device, history, action);
  if (id === undefined) return;
  switch (action.type) {
    case 'rename':
      return device.entries.editEntry(id, label);
    case 'delete':
      history.deletedIds.add(id);
      return device.entries.deleteEntry(id);
    case 'purge':
      return device.entries.purgeEntry(id);
    case 'restore': {
      const secret = device.peekSecret(id, 'local');
      const entry = await device.entries.restoreEntry(id);
      if (secret !== null) confirmSave(device, history, entry.id, secret);
    }
  }
}

function applyKeychainAction(device: SimulatedDevice, history: History, action: Action): void {
  const { keychain } = device.iCloud;
  if (action.type === 'setDelivery') {
    history.hasDelayedKeychain ||= action.delivery !== 'immediate';
    return keychain.setDelivery(device.state, action.delivery);
  }

  const id = selectEntryId(device, history, action);
  if (id === undefined) return;
  if (action.type === 'deliverSecret') {
    return keychain.deliverItems(device.state, [getSecretRef(id)]);
  }
  const secret = createSecret(history.takeSerialNumber());
  history.secretsById.get(id)?.push(secret);
  history.hasForeignKeychainWrite = true;
  device.replaceSharedSecret(id, secret);
}

/** Starts `action` and does not wait for it. */
export function applyAction(device: SimulatedDevice, history: History, action: Action): void {
  const { services, state } = device;
  const { server } = device.iCloud;
  const accountId = state.iCloudAccountId ?? DEFAULT_ACCOUNT_ID;

  if (USER_ACTION_TYPES.includes(action.type)) {
    // A rejection is the app's report of an injected fault, and confirms nothing.
    if (device.isUnlocked) applyUserAction(device, history, action).catch(() => undefined);
    return;
  }
  switch (action.type) {
    case 'lock':
      state.isLocked = action.isDeviceLocked;
      return services.appLifecycle.moveToBackground();
    case 'unlock':
      state.isLocked = false;
      return services.appLifecycle.moveToForeground();
    case 'relaunch':
      device.terminate();
      return device.start();
    case 'reinstall':
      device.uninstall();
      return device.start();
    case 'backUp':
      return device.backUp();
    case 'restoreBackup':
      return device.startFromBackup();
    case 'setConnected':
      return services.network.setConnected(action.isConnected);
    case 'setAccount':
      if (!action.shouldRemoveItems) history.hasForeignKeychainWrite = true;
      return services.cloudDatabase.setAccount(action.accountId, action);
    case 'skewClock':
      state.clockOffsetMs = action.offsetMs;
      return;
    case 'expireToken':
      return server.expireTokens(accountId);
    case 'loseZone':
      return server.deleteZone(accountId, action.error);
    case 'setQuotaExceeded':
      server.getAccount(accountId).isQuotaExceeded = action.isExceeded;
      return;
    default:
      return applyKeychainAction(device, history, action);
  }
}
