import { DEFAULT_ACCOUNT_ID } from '../../test/fakes/deviceState';
import { launchWithEntry, SECRET, type TestDevice } from '../../test/simulation/testDevice';
import { createRecord } from '../core/entry';
import { MINUTE_MS } from '../core/time';

/** Runs `callback` once, between the fetch and the upload of a run. */
function callBeforeNextSave(device: TestDevice, callback: () => void): void {
  const { calls } = device.services.cloudDatabase;
  calls.intercept(({ method }) => {
    if (method !== 'saveRecords') return null;
    calls.intercept(null);
    callback();
    return null;
  });
}

describe('serverRecordChanged', () => {
  test.each([
    { winner: 'Local', offsetMs: -MINUTE_MS },
    { winner: 'Remote', offsetMs: MINUTE_MS },
  ])('converges on the later edit, $winner, within the run', async ({ winner, offsetMs }) => {
    const { device, id } = await launchWithEntry();
    const { server } = device.iCloud;
    const cloud = device.services.cloudDatabase;
    const updatedAt = new Date(device.scheduler.getTime() + offsetMs).toISOString();
    const remoteRecord = { ...device.cloudRecords[0], name: 'Remote', updatedAt };
    cloud.setPushEnabled(false);
    callBeforeNextSave(device, () => server.writeRecord(DEFAULT_ACCOUNT_ID, remoteRecord));

    await device.renameEntry(id, 'Local');

    expect([device.names, device.cloudNames]).toEqual([[winner], [winner]]);
  });
});

test('unknownItem uploads the record again without its change tag', async () => {
  const { device, id } = await launchWithEntry();
  const { server } = device.iCloud;
  callBeforeNextSave(device, () => {
    server.deleteZone(DEFAULT_ACCOUNT_ID, 'zoneNotFound');
    server.createZone(DEFAULT_ACCOUNT_ID);
  });

  await device.renameEntry(id, 'Store');

  expect(device.cloudNames).toEqual(['Store']);
});

describe('userDeletedZone', () => {
  async function launchAfterPurge() {
    const { device } = await launchWithEntry();
    const { server } = device.iCloud;
    server.deleteZone(DEFAULT_ACCOUNT_ID, 'userDeletedZone');
    await device.triggerSync();
    return device;
  }

  test('turns sync off with a reason that survives a relaunch', async () => {
    const device = await launchAfterPurge();

    await device.relaunch();

    expect(device.sync).toMatchObject({ isEnabled: false, disabledReason: 'cloudDataDeleted' });
  });

  test('keeps local data and uploads nothing', async () => {
    const device = await launchAfterPurge();

    expect([device.names, device.cloudNames]).toEqual([['Shop'], []]);
  });

  test('uploads everything once the user turns sync on', async () => {
    const device = await launchAfterPurge();

    await device.setSyncEnabled(true);

    expect([device.sync.status, device.cloudNames]).toEqual(['upToDate', ['Shop']]);
  });
});

describe('zoneNotFound', () => {
  test('uploads records, tombstones and secrets again', async () => {
    const { device, id } = await launchWithEntry();
    const { server } = device.iCloud;
    await device.deleteEntry((await device.addEntry('Old')).id);
    server.deleteZone(DEFAULT_ACCOUNT_ID, 'zoneNotFound');
    device.replaceSharedSecret(id, null);

    await device.triggerSync();

    expect(device.cloudNames).toEqual(['Old', 'Shop']);
    expect(device.peekSecret(id, 'synchronizable')).toBe(SECRET);
  });

  test('is handled during an upload too', async () => {
    const { device } = await launchWithEntry();
    const { server } = device.iCloud;
    callBeforeNextSave(device, () => server.deleteZone(DEFAULT_ACCOUNT_ID, 'zoneNotFound'));

    await device.addEntry('Bank');

    expect(device.cloudNames).toEqual(['Bank', 'Shop']);
  });
});

describe('changeTokenExpired', () => {
  test('uploads what a zone that another device recreated lacks', async () => {
    const { device, createdAt } = await launchWithEntry();
    const { server } = device.iCloud;
    server.deleteZone(DEFAULT_ACCOUNT_ID, 'zoneNotFound');
    const label = { name: 'Bank', issuer: null, accountName: null };
    server.writeRecord(DEFAULT_ACCOUNT_ID, createRecord('other-id', label, createdAt));

    await device.triggerSync();

    expect(device.cloudNames).toEqual(['Bank', 'Shop']);
  });

  test('neither creates the zone nor uploads records that the zone has', async () => {
    const { device } = await launchWithEntry();
    const { server } = device.iCloud;
    const cloud = device.services.cloudDatabase;
    server.expireTokens(DEFAULT_ACCOUNT_ID);
    cloud.calls.resetCounts();

    await device.triggerSync();

    expect(device.sync.status).toBe('upToDate');
    expect(cloud.calls.getCount('createZone') + cloud.calls.getCount('saveRecords')).toBe(0);
  });
});

test('limitExceeded halves the batch', async () => {
  const { device } = await launchWithEntry();
  const { server } = device.iCloud;
  await device.setConnected(false);
  await Promise.all(['A', 'B', 'C'].map((name) => device.addEntry(name)));
  server.state.maxBatchSize = 1;

  await device.setConnected(true);

  expect(device.cloudNames).toEqual(['A', 'B', 'C', 'Shop']);
});

test('a record that fails stays pending and does not hold back its batch', async () => {
  const { device, id } = await launchWithEntry();
  const cloud = device.services.cloudDatabase;
  cloud.setRecordError(id, 'unknown');
  await device.renameEntry(id, 'Store');

  await device.addEntry('Bank');

  expect([device.sync.pendingCount, device.cloudNames]).toEqual([1, ['Bank', 'Shop']]);
});

test('a failed subscription does not stop an upload', async () => {
  const { device } = await launchWithEntry();
  device.terminate();
  device.services.cloudDatabase.calls.failWhen(({ method }) => method === 'saveSubscription');
  await device.launch();

  await device.addEntry('Bank');

  expect(device.cloudNames).toEqual(['Bank', 'Shop']);
});
