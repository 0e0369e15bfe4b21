import {
  createSecret,
  launchDevice,
  launchWithEntry,
  SECRET,
  type TestDevice,
} from '../../test/simulation/testDevice';
import { MINUTE_MS } from '../core/time';

const OTHER_SECRET = createSecret(2);

function getSecretsByName(device: TestDevice): [string, string | null][] {
  return device.entries.entries.map(({ id, name }) => [name, device.peekSecret(id, 'local')]);
}

function getSyncStates(device: TestDevice): string[] {
  return device.entries.entries.map(({ syncState }) => syncState);
}

describe('a secret that has not arrived', () => {
  async function launchWaitingPeer() {
    const { device, id } = await launchWithEntry();
    const peer = await device.launchPeer({ keychainDelivery: 'manual' });
    const deliverSecrets = () => peer.iCloud.keychain.deliverItems(peer.services.device.state);
    return { peer, id, deliverSecrets };
  }

  test('keeps the status at syncing', async () => {
    const { peer } = await launchWaitingPeer();

    expect(peer.sync).toMatchObject({ status: 'syncing', missingSecretCount: 1 });
  });

  test('is found by the retry timer', async () => {
    const { peer, deliverSecrets } = await launchWaitingPeer();
    deliverSecrets();

    await peer.scheduler.advanceTime(MINUTE_MS);

    expect(peer.sync).toMatchObject({ status: 'upToDate', missingSecretCount: 0 });
  });

  test('is recoverable if it arrives just before its entry is deleted', async () => {
    const { peer, id, deliverSecrets } = await launchWaitingPeer();
    deliverSecrets();

    await peer.deleteEntry(id);

    expect([peer.deletedNames, peer.peekSecret(id, 'local')]).toEqual([['Shop'], SECRET]);
  });
});

describe('the synchronizable secret of a deleted entry', () => {
  test('stays until the server has the tombstone', async () => {
    const { device, id } = await launchWithEntry();
    device.services.cloudDatabase.setRecordError(id, 'unknown');

    await device.deleteEntry(id);

    expect(device.peekSecret(id, 'synchronizable')).toBe(SECRET);
  });

  test('is deleted after the upload', async () => {
    const { device, id } = await launchWithEntry();

    await device.deleteEntry(id);

    expect(device.peekSecret(id, 'synchronizable')).toBeNull();
  });
});

test.each([
  ['has disappeared', null],
  ['is not a secret', 'not Base32!'],
])('a launch publishes the secret again if its copy %s', async (_, value) => {
  const { device, id } = await launchWithEntry();
  device.replaceSharedSecret(id, value);

  await device.relaunch();

  expect([device.names, device.peekSecret(id, 'synchronizable')]).toEqual([['Shop'], SECRET]);
});

test('a restored backup receives its secrets from iCloud Keychain', async () => {
  const { device } = await launchWithEntry();

  await device.restoreBackup();

  expect(getSecretsByName(device)).toEqual([['Shop', SECRET]]);
});

test('an unreadable local secret is not replaced', async () => {
  const { device, id, secretRef } = await launchWithEntry();
  device.replaceSharedSecret(id, OTHER_SECRET);
  device.services.keychain.calls.failWhen(
    ({ method, key, scope }) => method === 'getItem' && key === secretRef && scope === 'local',
  );

  await device.renameEntry(id, 'Store');

  expect(device.peekSecret(id, 'local')).toBe(SECRET);
});

test('the status is not up to date while a secret cannot be published', async () => {
  const device = await launchDevice();
  device.services.keychain.calls.failWhen(({ scope }) => scope === 'synchronizable');

  await device.addEntry('Shop');

  expect(device.sync).toMatchObject({ status: 'syncing', pendingCount: 0 });
});

describe('a conflict', () => {
  const EXPECTED_SECRETS = [
    ['Shop', OTHER_SECRET],
    ['Shop (conflict)', SECRET],
  ];

  async function launchWithConflict() {
    const { device, id } = await launchWithEntry();
    device.replaceSharedSecret(id, OTHER_SECRET);
    return { device: await device.relaunch(), id };
  }

  test('keeps both secrets', async () => {
    const { device } = await launchWithConflict();

    expect(getSecretsByName(device)).toEqual(EXPECTED_SECRETS);
  });

  test('reaches a new device with both secrets', async () => {
    const { device } = await launchWithConflict();

    expect(getSecretsByName(await device.launchPeer())).toEqual(EXPECTED_SECRETS);
  });

  test('marks both entries, also after their upload and a relaunch', async () => {
    const { device } = await launchWithConflict();

    await device.relaunch();

    expect([getSyncStates(device), device.sync.status]).toEqual([
      ['conflict', 'conflict'],
      'upToDate',
    ]);
  });

  test('is resolved by renaming one entry', async () => {
    const { device, id } = await launchWithConflict();

    await device.renameEntry(id, 'Store');

    expect(getSyncStates(device)).toEqual(['synced', 'synced']);
  });

  test('is resolved by deleting one entry on another device', async () => {
    const { device, id } = await launchWithConflict();
    const peer = await device.launchPeer();

    await peer.deleteEntry(id);

    expect(getSyncStates(device)).toEqual(['synced']);
  });

  test('makes one copy although two devices held the old secret', async () => {
    const { device, id } = await launchWithEntry();
    const peer = await device.launchPeer();
    device.replaceSharedSecret(id, OTHER_SECRET);
    await device.relaunch();

    await peer.relaunch();

    expect(getSecretsByName(peer)).toEqual(EXPECTED_SECRETS);
  });

  test.each([0, 1, 2])(
    'survives termination after %i steps of the replacement',
    async (completedStepCount) => {
      const { device, id, secretRef } = await launchWithEntry();
      device.replaceSharedSecret(id, OTHER_SECRET);
      device.terminate();
      device.services.keychain.calls.intercept(({ method, key }) =>
        method === 'setItem' && key === secretRef
          ? { type: 'terminate', completedStepCount }
          : null,
      );
      await device.launch();

      await device.relaunch();

      expect(getSecretsByName(device)).toEqual(EXPECTED_SECRETS);
    },
  );
});
