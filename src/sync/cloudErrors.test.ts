import { DEFAULT_ACCOUNT_ID } from '../../test/fakes/deviceState';
import { createSecret, launchDevice, type TestDevice } from '../../test/simulation/testDevice';
import { createRecord } from '../core/entry';
import { MINUTE_MS, SECOND_MS } from '../core/time';
import type { CloudErrorCode } from '../services/cloudDatabase';

const SECRET = createSecret(1);

async function launchWithEntry() {
  const device = await launchDevice();
  const entry = await device.addEntry('Shop', SECRET);
  return { device, server: device.iCloud.server, cloud: device.services.cloudDatabase, ...entry };
}

/** Fails the next run, and counts calls from its end. */
async function failRun(device: TestDevice, error: CloudErrorCode, retryAfterSeconds?: number) {
  const { cloudDatabase } = device.services;
  cloudDatabase.setFaultError(error, retryAfterSeconds);
  cloudDatabase.calls.failNext();
  await device.triggerSync();
  cloudDatabase.calls.resetCounts();
}

function getCloudNames(device: TestDevice): string[] {
  return device.cloudRecords.map(({ name }) => name).sort();
}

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

test.each([
  ['networkUnavailable', 'offline', null],
  ['notAuthenticated', 'cloudUnavailable', 'signedOut'],
  ['accountTemporarilyUnavailable', 'cloudUnavailable', 'accountUnavailable'],
  ['quotaExceeded', 'cloudUnavailable', 'storageFull'],
  ['throttled', 'syncing', null],
  ['unknown', 'syncing', null],
] as const)(
  '%s sets the status %s with the reason %s',
  async (error, status, unavailableReason) => {
    const { device } = await launchWithEntry();

    await failRun(device, error);

    expect(device.sync).toMatchObject({ status, unavailableReason });
  },
);

describe('serverRecordChanged', () => {
  test.each([
    { winner: 'Local', offsetMs: -MINUTE_MS },
    { winner: 'Remote', offsetMs: MINUTE_MS },
  ])('converges on the later edit, $winner, within the run', async ({ winner, offsetMs }) => {
    const { device, server, cloud, id } = await launchWithEntry();
    const updatedAt = new Date(device.scheduler.getTime() + offsetMs).toISOString();
    const remoteRecord = { ...device.cloudRecords[0], name: 'Remote', updatedAt };
    cloud.setPushEnabled(false);
    callBeforeNextSave(device, () => server.writeRecord(DEFAULT_ACCOUNT_ID, remoteRecord));

    await device.renameEntry(id, 'Local');

    expect([device.names, getCloudNames(device)]).toEqual([[winner], [winner]]);
  });
});

test('unknownItem uploads the record again without its change tag', async () => {
  const { device, server, id } = await launchWithEntry();
  callBeforeNextSave(device, () => {
    server.deleteZone(DEFAULT_ACCOUNT_ID, 'zoneNotFound');
    server.createZone(DEFAULT_ACCOUNT_ID);
  });

  await device.renameEntry(id, 'Store');

  expect(getCloudNames(device)).toEqual(['Store']);
});

describe('userDeletedZone', () => {
  async function launchAfterPurge() {
    const { device, server } = await launchWithEntry();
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

    expect([device.names, getCloudNames(device)]).toEqual([['Shop'], []]);
  });

  test('uploads everything once the user turns sync on', async () => {
    const device = await launchAfterPurge();

    await device.setSyncEnabled(true);

    expect([device.sync.status, getCloudNames(device)]).toEqual(['upToDate', ['Shop']]);
  });
});

describe('zoneNotFound', () => {
  test('uploads records, tombstones and secrets again', async () => {
    const { device, server, id } = await launchWithEntry();
    await device.deleteEntry((await device.addEntry('Old')).id);
    server.deleteZone(DEFAULT_ACCOUNT_ID, 'zoneNotFound');
    device.replaceSharedSecret(id, null);

    await device.triggerSync();

    expect(getCloudNames(device)).toEqual(['Old', 'Shop']);
    expect(device.peekSecret(id, 'synchronizable')).toBe(SECRET);
  });

  test('is handled during an upload too', async () => {
    const { device, server } = await launchWithEntry();
    callBeforeNextSave(device, () => server.deleteZone(DEFAULT_ACCOUNT_ID, 'zoneNotFound'));

    await device.addEntry('Bank');

    expect(getCloudNames(device)).toEqual(['Bank', 'Shop']);
  });
});

describe('changeTokenExpired', () => {
  test('uploads what a zone that another device recreated lacks', async () => {
    const { device, server, createdAt } = await launchWithEntry();
    server.deleteZone(DEFAULT_ACCOUNT_ID, 'zoneNotFound');
    const label = { name: 'Bank', issuer: null, accountName: null };
    server.writeRecord(DEFAULT_ACCOUNT_ID, createRecord('other-id', label, createdAt));

    await device.triggerSync();

    expect(getCloudNames(device)).toEqual(['Bank', 'Shop']);
  });

  test('neither creates the zone nor uploads records that the zone has', async () => {
    const { device, server, cloud } = await launchWithEntry();
    server.expireTokens(DEFAULT_ACCOUNT_ID);
    cloud.calls.resetCounts();

    await device.triggerSync();

    expect(device.sync.status).toBe('upToDate');
    expect(cloud.calls.getCount('createZone') + cloud.calls.getCount('saveRecords')).toBe(0);
  });
});

test('limitExceeded halves the batch', async () => {
  const { device, server } = await launchWithEntry();
  await device.setConnected(false);
  await Promise.all(['A', 'B', 'C'].map((name) => device.addEntry(name)));
  server.state.maxBatchSize = 1;

  await device.setConnected(true);

  expect(getCloudNames(device)).toEqual(['A', 'B', 'C', 'Shop']);
});

describe('throttled', () => {
  test('makes no call before retryAfterSeconds, whatever triggers a run', async () => {
    const { device, cloud } = await launchWithEntry();
    await failRun(device, 'throttled', 90);

    await device.addEntry('Bank');
    await device.lock();
    await device.unlock();
    await device.scheduler.advanceTime(89 * SECOND_MS);

    expect(cloud.calls.getCount()).toBe(0);
  });

  test('retries after retryAfterSeconds', async () => {
    const { device } = await launchWithEntry();
    await failRun(device, 'throttled', 90);

    await device.scheduler.advanceTime(90 * SECOND_MS);

    expect(device.sync.status).toBe('upToDate');
  });
});

describe('quotaExceeded', () => {
  async function launchWithFullStorage() {
    const { device, server, cloud } = await launchWithEntry();
    const peer = await device.launchPeer();
    await device.setConnected(false);
    const { id } = await peer.addEntry('Remote', SECRET);
    await device.addEntry('Local');
    server.getAccount(DEFAULT_ACCOUNT_ID).isQuotaExceeded = true;
    await device.setConnected(true);
    return { device, cloud, remoteId: id };
  }

  test('leaves the change pending without a rapid retry', async () => {
    const { device, cloud } = await launchWithFullStorage();
    cloud.calls.resetCounts();

    await device.scheduler.advanceTime(9 * MINUTE_MS);

    expect([device.sync.pendingCount, cloud.calls.getCount()]).toEqual([1, 0]);
  });

  test('still receives the secrets of fetched entries', async () => {
    const { device, remoteId } = await launchWithFullStorage();

    expect(device.peekSecret(remoteId, 'local')).toBe(SECRET);
  });
});

test.each(['notAuthenticated', 'accountTemporarilyUnavailable'] as const)(
  '%s starts no timer and resumes on the account event',
  async (error) => {
    const { device } = await launchWithEntry();
    await failRun(device, error);
    expect(device.app.getActiveTimerCount()).toBe(0);

    await device.setAccount(DEFAULT_ACCOUNT_ID);

    expect(device.sync.status).toBe('upToDate');
  },
);

test.each(['unknown', 'networkUnavailable'] as const)('%s retries with backoff', async (error) => {
  const { device, cloud } = await launchWithEntry();
  const startTime = device.scheduler.getTime();
  const callSeconds: number[] = [];
  cloud.setFaultError(error);
  cloud.calls.failWhen(() => callSeconds.push((device.scheduler.getTime() - startTime) / 1000) > 0);

  await device.triggerSync();
  await device.scheduler.advanceTime(200 * SECOND_MS);

  expect(callSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
});

test('a record that fails stays pending and does not hold back its batch', async () => {
  const { device, cloud, id } = await launchWithEntry();
  cloud.setRecordError(id, 'unknown');
  await device.renameEntry(id, 'Store');

  await device.addEntry('Bank');

  expect([device.sync.pendingCount, getCloudNames(device)]).toEqual([1, ['Bank', 'Shop']]);
});

test('a failed subscription does not stop an upload', async () => {
  const { device } = await launchWithEntry();
  device.terminate();
  device.services.cloudDatabase.calls.failWhen(({ method }) => method === 'saveSubscription');
  await device.launch();

  await device.addEntry('Bank');

  expect(getCloudNames(device)).toEqual(['Bank', 'Shop']);
});
