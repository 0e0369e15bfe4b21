import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFakeServices, type FakeServices } from '../../test/fakes/createFakeServices';
import { seedEntries } from '../../test/fakes/seeding';
import { getSecretRef, type NewEntry } from '../core/entry';
import { createDataStores } from './dataStores';
import { createExportStore, type ExportFormat } from './exportStore';
import { createLockStore } from './lockStore';

const BANK = { name: 'Bank', issuer: null, accountName: null, secret: 'GEZDGNBVGY3TQOJQ' };
const SHOP = { name: 'Shop', issuer: 'Shop', accountName: 'ann', secret: 'JBSWY3DPEHPK3PXP' };

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

afterEach(() => services.appProcess.terminate());

async function completePendingWork(): Promise<void> {
  await flushPromises();
  services.clock.fireTimers();
  await flushPromises();
}

async function launchStores() {
  const lock = createLockStore(services);
  const { entries, secrets } = createDataStores(services, lock);
  const store = createExportStore(services, { lock, entries, secrets });
  lock.getState().observeLifecycle();
  await flushPromises();

  async function startExport(format: ExportFormat = 'csv'): Promise<void> {
    void store.getState().startExport(format, null);
    await completePendingWork();
  }
  return { lock, entries, store, startExport };
}

async function launchWithEntries(newEntries: NewEntry[] = [SHOP, BANK]) {
  await seedEntries(services.device, newEntries, { shouldSync: false });
  services.device.state.iCloudAccountId = null;
  const launch = await launchStores();
  await completePendingWork();
  return launch;
}

type Launch = Awaited<ReturnType<typeof launchStores>>;

function deleteSecret({ entries }: Launch, index: number): void {
  services.keychain.replaceItem(entries.getState().entries[index].secretRef, null, 'local');
}

function getSharedLines(): string[] | undefined {
  return services.fileSharing.shareSheet.openRequest.getValue()?.contents.split(/\r?\n/);
}

async function getOutcome({ store }: Launch) {
  await flushPromises();
  const fileCount = services.fileSharing.listTemporaryFileUrls().length;
  return { status: store.getState().step.status, fileCount };
}

describe('a complete export', () => {
  test('shares a CSV file with a header and one row per entry', async () => {
    await (await launchWithEntries()).startExport('csv');

    expect(getSharedLines()).toEqual([
      'name,issuer,secret,algorithm,digits,period,createdAt,accountName',
      expect.stringMatching(/^Bank,,GEZDGNBVGY3TQOJQ,SHA1,6,30,[\dT:.-]+Z,$/),
      expect.stringMatching(/^Shop,Shop,JBSWY3DPEHPK3PXP,SHA1,6,30,[\dT:.-]+Z,ann$/),
    ]);
  });

  test('shares a list with one URI per entry', async () => {
    await (await launchWithEntries()).startExport('uriList');

    expect(getSharedLines()).toEqual([
      expect.stringContaining(`otpauth://totp/Bank:?secret=${BANK.secret}`),
      expect.stringContaining(`otpauth://totp/Shop:ann?secret=${SHOP.secret}`),
    ]);
  });

  test('includes the entries that a reinstall is still recovering', async () => {
    await seedEntries(services.device, [SHOP, BANK], { shouldSync: false });
    services.device.databaseFile.replaceBytes(null);
    services.deviceAuthentication.prompt.hold();
    const { lock, startExport } = await launchStores();
    lock.subscribe(() => void startExport('uriList'));

    services.deviceAuthentication.prompt.answer('succeeded');
    await completePendingWork();

    expect(getSharedLines()).toHaveLength(2);
  });

  test('reports the progress of 300 entries in steps of 3', async () => {
    const { store, startExport } = await launchWithEntries(Array(300).fill(SHOP));
    const counts = new Set<number>();
    store.subscribe(({ step }) => step.status === 'reading' && counts.add(step.completedCount));

    await startExport();

    expect([...counts]).toEqual(Array.from({ length: 100 }, (_, index) => index * 3));
  });
});

describe('an export that lacks a secret', () => {
  test('names the entry instead of sharing', async () => {
    const launch = await launchWithEntries();
    deleteSecret(launch, 0);

    await launch.startExport();

    expect(launch.store.getState().step).toMatchObject({
      status: 'incomplete',
      missingEntries: [{ name: 'Bank' }],
      exportableCount: 1,
    });
  });

  test('shares the other entries on request', async () => {
    const launch = await launchWithEntries();
    deleteSecret(launch, 0);
    await launch.startExport('uriList');

    void launch.store.getState().shareIncompleteExport(null);
    await flushPromises();

    expect(getSharedLines()).toEqual([expect.stringContaining(SHOP.secret)]);
  });

  test('shares nothing after a lock', async () => {
    const launch = await launchWithEntries();
    deleteSecret(launch, 0);
    await launch.startExport();
    launch.lock.getState().lock();

    await launch.store.getState().shareIncompleteExport(null);

    expect(await getOutcome(launch)).toEqual({ status: 'idle', fileCount: 0 });
  });
});

describe('the temporary file', () => {
  test.each<[string, string, (launch: Launch) => void]>([
    ['sharing', 'shared', () => services.fileSharing.shareSheet.answer('shared')],
    ['a cancelled share sheet', 'idle', () => services.fileSharing.shareSheet.answer('cancelled')],
    ['cancelExport', 'idle', ({ store }) => store.getState().cancelExport()],
    ['a lock', 'idle', () => services.appLifecycle.moveToBackground()],
  ])('is deleted after %s', async (_description, status, endExport) => {
    const launch = await launchWithEntries();
    await launch.startExport();

    endExport(launch);

    expect(await getOutcome(launch)).toEqual({ status, fileCount: 0 });
  });

  test('is deleted at launch', async () => {
    await services.fileSharing.writeTemporaryFile('earlier.csv', SHOP.secret);
    services.deviceAuthentication.prompt.hold();

    expect(await getOutcome(await launchStores())).toEqual({ status: 'idle', fileCount: 0 });
  });

  test('is deleted if the app locks while it is being written', async () => {
    const launch = await launchWithEntries();
    const { writeTemporaryFile } = services.fileSharing;
    services.fileSharing.writeTemporaryFile = async (fileName, contents) => {
      launch.lock.getState().lock();
      await flushPromises();
      return writeTemporaryFile(fileName, contents);
    };

    await launch.store.getState().startExport('csv', null);

    expect(await getOutcome(launch)).toEqual({ status: 'idle', fileCount: 0 });
  });

  test('is kept if the share of an earlier export settles late', async () => {
    const launch = await launchWithEntries();
    let settleShare = () => {};
    jest
      .spyOn(services.fileSharing, 'shareFile')
      .mockReturnValueOnce(new Promise((resolve) => (settleShare = () => resolve('cancelled'))));
    await launch.startExport('csv');
    await launch.startExport('uriList');

    settleShare();

    expect(await getOutcome(launch)).toEqual({ status: 'sharing', fileCount: 1 });
  });
});

test.each<[string, () => void]>([
  ['a secret is unreadable', () => services.keychain.calls.failNext('getItem')],
  ['the file cannot be written', () => services.fileSharing.calls.failNext('writeTemporaryFile')],
  ['the share sheet cannot open', () => services.fileSharing.calls.failNext('shareFile')],
])('fails and leaves no file if %s', async (_description, injectFault) => {
  const launch = await launchWithEntries();
  injectFault();

  await launch.startExport();

  expect(await getOutcome(launch)).toEqual({ status: 'failed', fileCount: 0 });
});

describe('after a reinstall that could not recover an entry', () => {
  async function launchWithUnrecoveredEntry(): Promise<Launch> {
    const [{ id }] = await seedEntries(services.device, [SHOP, BANK], { shouldSync: false });
    services.device.databaseFile.replaceBytes(null);
    services.device.state.iCloudAccountId = null;
    services.keychain.calls.failWhen(({ key }) => key === getSecretRef(id));
    const launch = await launchStores();
    await completePendingWork();
    return launch;
  }

  test('fails instead of omitting the entry', async () => {
    const launch = await launchWithUnrecoveredEntry();

    await launch.startExport();

    expect(await getOutcome(launch)).toEqual({ status: 'failed', fileCount: 0 });
  });

  test('includes the entry once it is readable', async () => {
    const launch = await launchWithUnrecoveredEntry();
    services.keychain.calls.intercept(null);

    await launch.startExport('uriList');

    expect(getSharedLines()).toHaveLength(2);
  });
});

test('fails instead of sharing an empty file', async () => {
  const launch = await launchWithEntries([]);

  await launch.startExport();

  expect(await getOutcome(launch)).toEqual({ status: 'failed', fileCount: 0 });
});

test('reads no further secret after cancelExport', async () => {
  const { store } = await launchWithEntries();
  services.keychain.calls.resetCounts();

  const exportPromise = store.getState().startExport('csv', null);
  store.getState().cancelExport();
  await exportPromise;

  expect(services.keychain.calls.getCount('getItem')).toBe(1);
});

test('does not start while locked', async () => {
  const launch = await launchWithEntries();
  launch.lock.getState().lock();

  await launch.startExport();

  expect(await getOutcome(launch)).toEqual({ status: 'idle', fileCount: 0 });
});
