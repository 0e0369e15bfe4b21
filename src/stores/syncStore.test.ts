import { DEFAULT_ACCOUNT_ID } from '../../test/fakes/deviceState';
import {
  launchDevice,
  launchWithEntry,
  SECRET,
  TestDevice,
} from '../../test/simulation/testDevice';

describe('turning sync off', () => {
  test('stops a run before its next call', async () => {
    const { device } = await launchWithEntry();
    const { id } = await device.entries.addEntry({
      name: 'Bank',
      issuer: null,
      accountName: null,
      secret: SECRET,
    });

    await device.setSyncEnabled(false);

    expect([device.cloudRecords.length, device.peekSecret(id, 'synchronizable')]).toEqual([
      1,
      null,
    ]);
  });

  test('leaves the secret on the device and in iCloud', async () => {
    const { device, id } = await launchWithEntry();

    await device.setSyncEnabled(false);

    expect([device.peekSecret(id, 'local'), device.peekSecret(id, 'synchronizable')]).toEqual([
      SECRET,
      SECRET,
    ]);
  });

  test('rejects and keeps syncing if the setting cannot be saved', async () => {
    const { device } = await launchWithEntry();
    device.services.keychain.calls.failNext('setItem');

    await expect(device.setSyncEnabled(false)).rejects.toThrow('keychain failure');
    await device.scheduler.runUntilIdle();

    expect(device.sync).toMatchObject({ isEnabled: true, status: 'upToDate' });
  });
});

describe('accounts', () => {
  test('signing in again publishes the secrets that signing out removed', async () => {
    const device = await launchDevice({ keychainDelivery: 'never' });
    const { id } = await device.addEntry('Shop', SECRET);
    await device.setAccount(null);

    await device.setAccount(DEFAULT_ACCOUNT_ID);

    expect(device.peekSecret(id, 'synchronizable')).toBe(SECRET);
  });

  test('another account turns sync off and receives no secret', async () => {
    const { device, id } = await launchWithEntry();

    await device.setAccount('account-2');

    expect(device.sync).toMatchObject({ isEnabled: false, disabledReason: 'accountChanged' });
    expect(device.peekSecret(id, 'synchronizable')).toBeNull();
  });

  test('consent uploads everything to the other account', async () => {
    const { device, id } = await launchWithEntry();
    await device.setAccount('account-2');

    await device.setSyncEnabled(true);

    const peer = await device.launchPeer({ iCloudAccountId: 'account-2' });
    expect(await peer.secrets.readSecret(id)).toBe(SECRET);
  });

  test('consent while signed out does not pass to the next account', async () => {
    const { device } = await launchWithEntry();
    await device.setSyncEnabled(false);
    await device.setAccount(null);
    await device.setSyncEnabled(true);

    await device.setAccount('account-2');

    expect(device.sync.disabledReason).toBe('accountChanged');
  });
});

describe('isFirstFetchPending', () => {
  test.each([
    { outcome: 'is under way', fault: { type: 'hang' }, expected: true },
    { outcome: 'has failed', fault: { type: 'fail' }, expected: false },
    { outcome: 'has completed', fault: null, expected: false },
  ] as const)('is $expected when the first fetch $outcome', async ({ fault, expected }) => {
    const device = new TestDevice();
    device.services.cloudDatabase.calls.intercept(() => fault);

    await device.launch();

    expect(device.sync.isFirstFetchPending).toBe(expected);
  });

  test('is false during the fetch of a later launch', async () => {
    const device = await launchDevice();
    device.terminate();
    device.services.cloudDatabase.calls.intercept(() => ({ type: 'hang' }));

    await device.launch();

    expect(device.sync).toMatchObject({ status: 'syncing', isFirstFetchPending: false });
  });
});
