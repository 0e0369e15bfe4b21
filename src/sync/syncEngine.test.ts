import { createSecret, launchDevice } from '../../test/simulation/testDevice';
import { DAY_MS, MINUTE_MS } from '../core/time';

const SECRET = createSecret(1);

async function launchPair() {
  const phone = await launchDevice();
  const tablet = await phone.launchPeer();
  const { id } = await phone.addEntry('Shop', SECRET);
  return { phone, tablet, id };
}

describe('two devices', () => {
  test('an added entry arrives with its secret', async () => {
    const { tablet, id } = await launchPair();

    expect([tablet.names, await tablet.secrets.readSecret(id)]).toEqual([['Shop'], SECRET]);
  });

  test('a rename arrives although the clock of its device is behind', async () => {
    const { phone, tablet, id } = await launchPair();
    tablet.services.device.state.clockOffsetMs = -DAY_MS;

    await tablet.renameEntry(id, 'Store');

    expect(phone.names).toEqual(['Store']);
  });

  test('a deletion is recoverable for 30 days from its arrival', async () => {
    const { phone, tablet, id } = await launchPair();
    await tablet.setConnected(false);
    await phone.deleteEntry(id);
    await phone.scheduler.advanceTime(40 * DAY_MS);

    await tablet.setConnected(true);

    const purgeAt = tablet.scheduler.getTime() + 30 * DAY_MS;
    expect(tablet.entries).toMatchObject({
      entries: [],
      deletedEntries: [{ entry: { id }, purgeAt }],
    });
  });

  test('a later offline rename does not revive a deleted entry', async () => {
    const { phone, tablet, id } = await launchPair();
    await tablet.setConnected(false);
    await phone.deleteEntry(id);
    await phone.scheduler.advanceTime(MINUTE_MS);
    await tablet.renameEntry(id, 'Store');

    await tablet.setConnected(true);

    expect([phone.names, tablet.names]).toEqual([[], []]);
  });

  test('a reinstall keeps the name from the last rename', async () => {
    const { phone, id } = await launchPair();
    await phone.renameEntry(id, 'Store');

    await phone.reinstall();

    expect(phone.names).toEqual(['Store']);
  });
});

describe('a run', () => {
  test('uploads an edit that was made during the upload', async () => {
    const { phone, id } = await launchPair();
    const { calls } = phone.services.cloudDatabase;
    calls.intercept(({ records }) => {
      if (records?.[0].record.name === 'First') void phone.renameEntry(id, 'Second');
      return null;
    });

    await phone.renameEntry(id, 'First');

    expect(phone.cloudRecords[0].name).toBe('Second');
  });

  test('does not pass a page whose commit failed', async () => {
    const { phone, tablet, id } = await launchPair();
    tablet.services.database.calls.failNext('executeBatch');
    await phone.renameEntry(id, 'Store');

    await tablet.triggerSync();

    expect(tablet.names).toEqual(['Store']);
  });

  test('continues past the lock under a background task', async () => {
    const { phone, id } = await launchPair();
    const { cloudDatabase } = phone.services;
    await phone.entries.editEntry(id, { name: 'Store', accountName: null });
    expect(cloudDatabase.getBackgroundTaskCount()).toBe(1);

    await phone.lock();

    expect([phone.cloudRecords[0].name, cloudDatabase.getBackgroundTaskCount()]).toEqual([
      'Store',
      0,
    ]);
  });

  test('stops when the app returns from the background, where the account may have changed', async () => {
    const { phone, id } = await launchPair();
    const { appLifecycle, deviceAuthentication } = phone.services;
    deviceAuthentication.prompt.hold();
    await phone.entries.editEntry(id, { name: 'Store', accountName: null });
    appLifecycle.moveToBackground();

    await phone.unlock();

    expect(phone.cloudRecords[0].name).toBe('Shop');
  });

  test('does not start while locked', async () => {
    const { phone, tablet, id } = await launchPair();
    await tablet.lock();

    await phone.renameEntry(id, 'Store');

    expect(tablet.names).toEqual(['Shop']);
  });

  test('starts on unlock', async () => {
    const { phone, tablet, id } = await launchPair();
    await tablet.lock();
    await phone.renameEntry(id, 'Store');

    await tablet.unlock();

    expect(tablet.names).toEqual(['Store']);
  });

  test('is not retried while locked', async () => {
    const { phone } = await launchPair();
    phone.services.cloudDatabase.calls.failWhen(() => true);
    await phone.triggerSync();
    expect(phone.app.getActiveTimerCount()).toBe(1);

    await phone.lock();

    expect(phone.app.getActiveTimerCount()).toBe(0);
  });

  test('records when it succeeded', async () => {
    const { phone } = await launchPair();
    await phone.scheduler.advanceTime(MINUTE_MS);

    await phone.triggerSync();

    expect(phone.sync.lastSyncAt).toBe(new Date(phone.scheduler.getTime()).toISOString());
  });
});

test('offline changes are counted as pending', async () => {
  const { phone } = await launchPair();
  await phone.setConnected(false);

  await phone.addEntry('Bank');

  expect(phone.sync).toMatchObject({ status: 'offline', pendingCount: 1 });
});
