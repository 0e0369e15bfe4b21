import { createSecret, launchDevice, TestDevice } from '../../test/simulation/testDevice';

const SECRET = createSecret(1);

/** Sync is off, so whatever returns comes from the local keychain. */
async function launchWithEntry() {
  const device = await launchDevice();
  await device.setSyncEnabled(false);
  const label = { name: 'Shop', issuer: 'Shop Inc.', accountName: 'ann' };
  const entry = await device.entries.addEntry({ ...label, secret: SECRET });
  return { device, entry };
}

test('a reinstall recovers an entry as it was first saved', async () => {
  const { device, entry } = await launchWithEntry();
  await device.renameEntry(entry.id, 'Renamed');

  await device.reinstall();

  expect(device.entries.entries).toEqual([entry]);
});

test('a save that was interrupted before its row is recovered', async () => {
  const device = await launchDevice();
  device.services.database.calls.intercept(() => ({ type: 'terminate' }));
  void device.addEntry('Shop');
  await device.scheduler.runUntilIdle();

  await device.relaunch();

  expect(device.names).toEqual(['Shop']);
});

test('a secret with a damaged label is recovered', async () => {
  const device = new TestDevice();
  device.services.keychain.replaceItem('secret.a', { username: '{', value: SECRET }, 'local');

  await device.launch();

  expect(device.names).toEqual(['Recovered entry']);
});

test('a row without a key stays and counts as missing its secret', async () => {
  const { device } = await launchWithEntry();

  await device.restoreBackup();

  expect([device.names, device.sync.missingSecretCount]).toEqual([['Shop'], 1]);
});

test('a deleted entry without a key is not listed as recoverable', async () => {
  const { device, entry } = await launchWithEntry();
  await device.deleteEntry(entry.id);

  await device.restoreBackup();

  expect(device.deletedNames).toEqual([]);
});

test('the secret of a deleted entry does not revive it', async () => {
  const { device, entry } = await launchWithEntry();
  await device.deleteEntry(entry.id);

  await device.relaunch();

  expect([device.names, device.deletedNames]).toEqual([[], ['Shop']]);
});

test('an unreadable item does not hide the others', async () => {
  const { device, entry } = await launchWithEntry();
  await device.addEntry('Bank', createSecret(2));
  device.uninstall();
  device.services.keychain.calls.failWhen(({ key }) => key === entry.secretRef);

  await device.launch();

  expect(device.names).toEqual(['Bank']);
});

test('the next unlock retries an unreadable item', async () => {
  const { device, entry } = await launchWithEntry();
  device.uninstall();
  device.services.keychain.calls.failWhen(({ key }) => key === entry.secretRef);
  await device.launch();
  device.services.keychain.calls.intercept(null);
  await device.lock();

  await device.unlock();

  expect(device.entries).toMatchObject({ loadStatus: 'ready', entries: [entry] });
});

test('a failed recovery without rows is an error, not an empty list', async () => {
  const { device } = await launchWithEntry();
  device.uninstall();
  device.services.keychain.calls.failNext('listLocalKeys');

  await device.launch();

  expect(device.entries.loadStatus).toBe('failed');
});

test('loadEntries retries a failed recovery', async () => {
  const { device, entry } = await launchWithEntry();
  device.uninstall();
  device.services.keychain.calls.failNext('listLocalKeys');
  await device.launch();

  await device.entries.loadEntries();

  expect(device.entries).toMatchObject({
    loadStatus: 'ready',
    isRecovering: false,
    entries: [entry],
  });
});

test('a failed recovery does not hide existing rows', async () => {
  const { device } = await launchWithEntry();
  device.terminate();
  device.services.keychain.calls.failNext('listLocalKeys');

  await device.launch();

  expect(device.entries.loadStatus).toBe('ready');
});

test('isRecovering is true while the keys are being listed', async () => {
  const device = new TestDevice();
  device.services.keychain.calls.intercept(({ method }) =>
    method === 'listLocalKeys' ? { type: 'hang' } : null,
  );

  await device.launch();

  expect(device.entries).toMatchObject({ loadStatus: 'ready', isRecovering: true });
});

test('the keys are listed once per launch', async () => {
  const { device } = await launchWithEntry();
  await device.lock();

  await device.unlock();

  expect(device.services.keychain.calls.getCount('listLocalKeys')).toBe(1);
});
