import { DEFAULT_ACCOUNT_ID } from '../../test/fakes/deviceState';
import { launchWithEntry, SECRET, type TestDevice } from '../../test/simulation/testDevice';
import { MINUTE_MS, SECOND_MS } from '../core/time';
import type { CloudErrorCode } from '../services/cloudDatabase';

/** Fails the next run, and counts calls from its end. */
async function failRun(device: TestDevice, error: CloudErrorCode, retryAfterSeconds?: number) {
  const { cloudDatabase } = device.services;
  cloudDatabase.setFaultError(error, retryAfterSeconds);
  cloudDatabase.calls.failNext();
  await device.triggerSync();
  cloudDatabase.calls.resetCounts();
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

describe('throttled', () => {
  test('makes no call before retryAfterSeconds, whatever triggers a run', async () => {
    const { device } = await launchWithEntry();
    const cloud = device.services.cloudDatabase;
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
    const { device } = await launchWithEntry();
    const { server } = device.iCloud;
    const cloud = device.services.cloudDatabase;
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
  const { device } = await launchWithEntry();
  const cloud = device.services.cloudDatabase;
  const startTime = device.scheduler.getTime();
  const callSeconds: number[] = [];
  cloud.setFaultError(error);
  cloud.calls.failWhen(() => callSeconds.push((device.scheduler.getTime() - startTime) / 1000) > 0);

  await device.triggerSync();
  await device.scheduler.advanceTime(200 * SECOND_MS);

  expect(callSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
});
