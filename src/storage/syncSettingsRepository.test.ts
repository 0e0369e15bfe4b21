import { launchDevice } from '../../test/simulation/testDevice';

async function launchWithSyncOff() {
  const device = await launchDevice();
  await device.setSyncEnabled(false);
  return device;
}

test('sync is on after a first installation', async () => {
  expect((await launchDevice()).sync.isEnabled).toBe(true);
});

describe.each(['relaunch', 'reinstall', 'restoreBackup'] as const)('%s', (method) => {
  test('does not turn sync on', async () => {
    const device = await launchWithSyncOff();

    await device[method]();

    expect(device.sync.isEnabled).toBe(false);
  });

  test('does not bind another account', async () => {
    const device = await launchDevice();
    device.terminate();
    await device.setAccount('account-2');

    await device[method]();

    expect(device.sync).toMatchObject({ isEnabled: false, disabledReason: 'accountChanged' });
  });
});

test('a reinstall after a restored backup does not turn sync on', async () => {
  const device = await launchWithSyncOff();
  await device.restoreBackup();

  await device.reinstall();

  expect(device.sync.isEnabled).toBe(false);
});

test('a reinstall does not turn sync on after an interrupted write deleted the mirror', async () => {
  const device = await launchDevice();
  device.services.keychain.calls.intercept(({ method }) =>
    method === 'setItem' ? { type: 'terminate', completedStepCount: 1 } : null,
  );
  void device.setSyncEnabled(false);
  await device.scheduler.runUntilIdle();

  await device.reinstall();

  expect(device.sync.isEnabled).toBe(false);
});

test('a reinstall does not turn sync on after turning it on has failed', async () => {
  const device = await launchWithSyncOff();
  device.services.database.calls.failNext('executeBatch');
  await expect(device.setSyncEnabled(true)).rejects.toThrow('disk I/O error');

  await device.reinstall();

  expect(device.sync.isEnabled).toBe(false);
});

test('an unreadable mirror after a reinstall is an error, not the default', async () => {
  const device = await launchWithSyncOff();
  device.uninstall();
  device.services.keychain.calls.failWhen(() => true);

  await device.launch();

  expect([device.entries.loadStatus, device.services.cloudDatabase.calls.getCount()]).toEqual([
    'failed',
    0,
  ]);
});
