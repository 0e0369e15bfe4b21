import { getSecretRef, type EntryRecord } from '../../src/core/entry';
import { areRecordsEqual } from '../../src/core/merge';
import { createCodeGenerator } from '../../src/core/totp';
import type { History } from './history';
import type { SimulatedDevice } from './simulatedDevice';

const TIME_STEP = 1;

function generateCode(secret: string): string {
  return createCodeGenerator(secret)(TIME_STEP);
}

function getShownCode(device: SimulatedDevice, id: string): string | null {
  const secretState = device.secrets.getSecretState(id);
  return secretState.status === 'ready' ? secretState.getCode(TIME_STEP) : null;
}

function containsRecords(records: readonly EntryRecord[], subset: readonly EntryRecord[]): boolean {
  return subset.every((record) => records.some((other) => areRecordsEqual(record, other)));
}

function getServerSecret(device: SimulatedDevice, id: string): string | null {
  const accountId = device.state.iCloudAccountId ?? '';
  return device.iCloud.keychain.getServerItem(accountId, getSecretRef(id))?.value ?? null;
}

function getZoneRecords(device: SimulatedDevice): EntryRecord[] {
  return device.iCloud.server.listRecords(device.state.iCloudAccountId ?? '');
}

function isUpToDate(device: SimulatedDevice): boolean {
  return device.services.appProcess.isRunning() && device.sync.status === 'upToDate';
}

function getKeptSaves(device: SimulatedDevice, history: History) {
  return device.confirmedSaves.filter(({ id, secret }) => !history.isDiscarded(id, secret));
}

export function getLiveSecrets(device: SimulatedDevice): { id: string; secret: string }[] {
  return device.entries.entries.flatMap(({ id }) => {
    const secret = device.peekSecret(id, 'local');
    return secret === null ? [] : [{ id, secret }];
  });
}

/** The first value under an id is legitimate by definition. Any other must have been injected. */
export function recordFirstSecrets(device: SimulatedDevice, history: History): void {
  for (const [id, secret] of device.readLocalSecrets()) {
    if (history.secretsById.get(id)?.length === 0) history.secretsById.set(id, [secret]);
  }
}

/** Checks what holds at every moment, also during faults. Invariant 5 is checked at each write. */
export function checkSafety(device: SimulatedDevice, history: History): void {
  const { label } = device;
  const records = device.readRecords();
  const localSecrets = device.readLocalSecrets();

  for (const { secret } of getKeptSaves(device, history)) {
    history.check(1, [...localSecrets.values()].includes(secret), `${label} lost a saved secret`);
  }
  for (const { id, name } of device.entries.entries) {
    const code = getShownCode(device, id);
    const ownCodes = history.secretsById.get(id)?.map(generateCode) ?? [];
    history.check(2, code === null || ownCodes.includes(code), `${label}: foreign code in ${name}`);
  }
  if (isUpToDate(device)) {
    const { pendingCount, missingSecretCount } = device.sync;
    history.check(
      4,
      pendingCount + missingSecretCount === 0,
      `${label} is up to date with work left`,
    );
  }
  for (const { id, name, deletedAt, isPending } of records) {
    // Unless the device is idle, the file may hold a commit whose response the app still awaits.
    if (isUpToDate(device) && device.scheduler.isIdle()) {
      history.check(4, !isPending, `${label} is up to date with ${name} pending`);
      const hasSecret = deletedAt !== null || localSecrets.has(id);
      history.check(4, hasSecret, `${label} is up to date without the secret of ${name}`);
    }
    if (deletedAt !== null) device.tombstoneIds.add(id);
    else history.check(6, !device.tombstoneIds.has(id), `${label} revived ${name}`);
  }
}

/** Checks an idle device after faults have stopped. Only a launch notices a silent change. */
export function checkIdleDevice(
  device: SimulatedDevice,
  history: History,
  { hasRelaunched }: { hasRelaunched: boolean },
): void {
  const { label } = device;
  for (const { id, secret } of getLiveSecrets(device)) {
    const code = getShownCode(device, id);
    history.check(2, code === null || code === generateCode(secret), `${label} shows a stale code`);
  }
  if (!isUpToDate(device)) return;

  const hasRecords = containsRecords(getZoneRecords(device), device.readRecords());
  history.check(4, hasRecords, `${label} is up to date, but iCloud lacks a record`);
  if (!hasRelaunched && history.hasSilentKeychainChange()) return;
  for (const { id, secret } of getLiveSecrets(device)) {
    const hasSecret = getServerSecret(device, id) === secret;
    history.check(4, hasSecret, `${label} is up to date, but iCloud lacks a secret`);
  }
}

/** Checks a device that has relaunched after faults have stopped. */
export function checkSavedSecrets(device: SimulatedDevice, history: History): void {
  const { entries, deletedEntries } = device.entries;
  const reachableSecrets = [...entries, ...deletedEntries.map(({ entry }) => entry)].map(({ id }) =>
    device.peekSecret(id, 'local'),
  );
  for (const { secret } of getKeptSaves(device, history)) {
    const message = `${device.label} has no entry for a saved secret`;
    history.check(1, reachableSecrets.includes(secret), message);
  }
}

/** Checks a syncing device that has relaunched, against its zone and `expectedSecrets`. */
export function checkConvergence(
  device: SimulatedDevice,
  history: History,
  expectedSecrets: readonly string[],
): void {
  const { label } = device;
  const zoneRecords = getZoneRecords(device);
  const records = device.readRecords();
  const hasSameRecords =
    containsRecords(records, zoneRecords) && containsRecords(zoneRecords, records);
  history.check(3, hasSameRecords, `${label} and its zone have different records`);

  const liveSecrets = getLiveSecrets(device).map(({ secret }) => secret);
  for (const secret of expectedSecrets) {
    history.check(3, liveSecrets.includes(secret), `${label} lacks a secret that a device held`);
  }
  for (const { id, name } of device.entries.entries) {
    const isShared = device.peekSecret(id, 'local') === getServerSecret(device, id);
    history.check(3, isShared, `${label} and iCloud have different secrets for ${name}`);
  }
  for (const { id, name, deletedAt } of zoneRecords) {
    if (deletedAt === null) continue;
    history.check(6, !device.entries.getEntry(id), `${label} shows the deleted ${name}`);
    history.check(6, getServerSecret(device, id) === null, `iCloud keeps the secret of ${name}`);
  }
}
