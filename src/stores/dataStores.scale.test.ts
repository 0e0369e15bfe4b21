import { DEFAULT_ACCOUNT_ID } from '../../test/fakes/deviceState';
import type { KeychainCall } from '../../test/fakes/keychain';
import { createSecret, TestDevice } from '../../test/simulation/testDevice';
import { createRecord } from '../core/entry';

const ENTRY_COUNT = 10_000;
const VISIBLE_ROW_COUNT = 12;

/** Returns a device that has not launched yet, in an account with `entryCount` entries. */
function createNewDevice(entryCount: number): TestDevice {
  const device = new TestDevice();
  for (let index = 0; index < entryCount; index++) {
    const label = {
      name: `Service ${(index * 7919) % entryCount}`,
      issuer: null,
      accountName: null,
    };
    const record = createRecord(`id-${index}`, label, '2026-01-01T00:00:00.000Z');
    device.iCloud.server.writeRecord(DEFAULT_ACCOUNT_ID, record);
    device.replaceSharedSecret(record.id, createSecret(index));
  }
  return device;
}

function recordKeychainCalls(device: TestDevice): KeychainCall[] {
  const calls: KeychainCall[] = [];
  device.services.keychain.calls.intercept((call) => {
    calls.push(call);
    return null;
  });
  return calls;
}

function watchFirstRows(device: TestDevice): string[] {
  const entries = device.entries.entries.slice(0, VISIBLE_ROW_COUNT);
  for (const { id } of entries) device.secrets.watchSecret(id);
  return entries.map(({ secretRef }) => secretRef);
}

function countCalls({ services }: TestDevice) {
  const { keychain, database, cloudDatabase } = services;
  return [keychain, database, cloudDatabase].map(({ calls }) => calls.getCount());
}

/** Returns the calls that `action` makes to the keychain, the database and CloudKit. */
async function countCallsOf(device: TestDevice, action: (device: TestDevice) => Promise<unknown>) {
  const initialCounts = countCalls(device);
  await action(device);
  return countCalls(device).map((count, index) => count - initialCounts[index]);
}

afterEach(() => jest.restoreAllMocks());

describe('first sync', () => {
  test('makes at most 10 times the calls for 10 times the entries', async () => {
    const smallCounts = countCalls(await createNewDevice(200).launch());

    const largeCounts = countCalls(await createNewDevice(2000).launch());

    const ratios = largeCounts.map((count, index) => count / smallCounts[index]);
    expect(Math.max(...ratios)).toBeLessThanOrEqual(10);
  });

  test('stores the secrets of visible rows first', async () => {
    const device = createNewDevice(200);
    const calls = recordKeychainCalls(device);
    device.start();
    const visibleKeys: string[] = [];
    device.app.entries.subscribe(() => visibleKeys.push(...watchFirstRows(device)));

    await device.waitForStartup();

    const writtenKeys = calls
      .filter(({ method, key }) => method === 'setItem' && key?.startsWith('secret.'))
      .map(({ key }) => key);
    expect(writtenKeys.slice(0, VISIBLE_ROW_COUNT)).toEqual(visibleKeys);
  });
});

describe(`with ${ENTRY_COUNT} entries`, () => {
  const ACTIONS: [string, (device: TestDevice) => Promise<unknown>][] = [
    ['add', (device) => device.addEntry('New')],
    ['rename', (device) => device.renameEntry(device.entries.entries[5].id, 'Renamed')],
    ['delete', (device) => device.deleteEntry(device.entries.entries[5].id)],
  ];
  let smallDevice: TestDevice;
  let device: TestDevice;

  beforeAll(async () => {
    smallDevice = await createNewDevice(10).launch();
    device = await createNewDevice(ENTRY_COUNT).launch();
  });

  beforeEach(async () => {
    await smallDevice.relaunch();
    await device.relaunch();
  });

  test.each(ACTIONS)(
    '%s and its sync make the same calls as with 10 entries',
    async (_, action) => {
      expect(await countCallsOf(device, action)).toEqual(await countCallsOf(smallDevice, action));
    },
  );

  test.each(ACTIONS)('%s uploads one record', async (_, action) => {
    const batchSizes: number[] = [];
    device.services.cloudDatabase.calls.intercept(({ records }) => {
      if (records) batchSizes.push(records.length);
      return null;
    });

    await action(device);

    expect(batchSizes).toEqual([1]);
  });

  test.each(ACTIONS)('%s neither sorts nor reloads the list', async (_, action) => {
    const sortSpy = jest.spyOn(Array.prototype, 'sort');
    const previousEntries = new Set(device.entries.entries);

    await action(device);

    const sortedLengths = sortSpy.mock.contexts.map((array) => array.length);
    const newEntries = device.entries.entries.filter((entry) => !previousEntries.has(entry));
    expect(Math.max(newEntries.length, ...sortedLengths)).toBeLessThan(10);
  });

  test('an unlock reads the visible secrets and nothing else first', async () => {
    device.terminate();
    const calls = recordKeychainCalls(device);
    device.start();
    await device.scheduler.runUntilIdle();

    const visibleKeys = watchFirstRows(device);
    await device.scheduler.runUntilIdle();

    expect(calls.map(({ key }) => key)).toEqual(visibleKeys);
  });
});

describe('the pass over every secret', () => {
  /** Returns a device that is paused in its pass, and the keychain calls from that point. */
  async function launchIntoPass() {
    const device = await createNewDevice(100).launch();
    device.terminate();
    device.start();
    await device.scheduler.runUntilIdle();
    device.scheduler.holdResponses();
    // Reading every secret starts the pass without the timer, which would run it to its end.
    for (const { id } of device.entries.entries) device.secrets.watchSecret(id);
    await device.scheduler.runSteps(130);
    return { device, calls: recordKeychainCalls(device) };
  }

  test('keeps the status at syncing', async () => {
    const { device } = await launchIntoPass();

    expect(device.sync.status).toBe('syncing');
  });

  test('yields to visible rows', async () => {
    const { device, calls } = await launchIntoPass();
    const ids = Array.from({ length: VISIBLE_ROW_COUNT }, (_, index) => `row-${index}`);

    ids.forEach((id) => device.secrets.watchSecret(id));
    await device.scheduler.runUntilIdle();

    // The entry in progress may finish its one remaining read.
    const lastVisibleIndex = calls.findLastIndex(({ key }) => key?.startsWith('secret.row-'));
    expect(lastVisibleIndex).toBeLessThanOrEqual(VISIBLE_ROW_COUNT);
  });

  test('delays an edit by the keychain calls of one entry at most', async () => {
    const { device, calls } = await launchIntoPass();

    const callCount = device.entries
      .editEntry('id-99', { name: 'Renamed', accountName: null })
      .then(() => calls.length);
    await device.scheduler.runSteps(70);

    // One read ends the entry in progress, and one starts the next entry.
    expect(await callCount).toBeLessThanOrEqual(2);
  });

  test('yields to a new run', async () => {
    const { device } = await launchIntoPass();

    void device.entries.editEntry('id-99', { name: 'Renamed', accountName: null });
    await device.scheduler.runSteps(70);

    expect(device.cloudRecords.map(({ name }) => name)).toContain('Renamed');
  });

  test('continues when the network drops', async () => {
    const { device } = await launchIntoPass();
    device.replaceSharedSecret('id-99', null);

    await device.setConnected(false);

    expect(device.peekSecret('id-99', 'synchronizable')).toBe(createSecret(99));
  });

  test('pauses while locked', async () => {
    const { device, calls } = await launchIntoPass();

    await device.lock();

    expect(calls.length).toBeLessThanOrEqual(1);
  });

  test('resumes after the unlock', async () => {
    const { device } = await launchIntoPass();
    device.replaceSharedSecret('id-99', null);
    await device.lock();

    await device.unlock();

    expect(device.peekSecret('id-99', 'synchronizable')).toBe(createSecret(99));
  });
});
