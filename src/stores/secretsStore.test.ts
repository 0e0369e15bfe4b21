import { hmac } from '@noble/hashes/hmac.js';
import { sha1 } from '@noble/hashes/legacy.js';

import { createSecret, launchDevice } from '../../test/simulation/testDevice';
import { createCodeGenerator } from '../core/totp';
import type { SecretState } from './secretsStore';

/** The SHA-1 key of RFC 6238, appendix B. */
const RFC_SECRET = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';

async function launchWithEntry() {
  const device = await launchDevice();
  const entry = await device.addEntry('Shop', RFC_SECRET);
  device.services.keychain.calls.resetCounts();
  return { device, keychain: device.services.keychain, ...entry };
}

function getCode(secretState: SecretState, timeStep: number): string | null {
  return secretState.status === 'ready' ? secretState.getCode(timeStep) : null;
}

afterEach(() => jest.restoreAllMocks());

describe('watchSecret', () => {
  test('loads the secret of the entry', async () => {
    const { device, id } = await launchWithEntry();

    device.secrets.watchSecret(id);
    await device.scheduler.runUntilIdle();

    expect(getCode(device.secrets.getSecretState(id), 1)).toBe('287082');
  });

  test('notifies subscribers when the secret has loaded', async () => {
    const { device, id } = await launchWithEntry();
    const listener = jest.fn();
    device.app.secrets.subscribe(listener);

    device.secrets.watchSecret(id);
    await device.scheduler.runUntilIdle();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reads a secret once per unlock', async () => {
    const { device, keychain, id } = await launchWithEntry();
    await device.secrets.loadSecretState(id);

    device.secrets.watchSecret(id);
    await device.scheduler.runUntilIdle();

    expect(keychain.calls.getCount()).toBe(1);
  });

  test('drops the queued reads of released rows', async () => {
    const { device, keychain } = await launchWithEntry();
    device.scheduler.holdResponses();
    const releases = Array.from({ length: 1000 }, (_, index) =>
      device.secrets.watchSecret(`${index}`),
    );
    await device.scheduler.runSteps(0);

    releases.forEach((releaseSecret) => releaseSecret());
    await device.scheduler.runUntilIdle();

    expect(keychain.calls.getCount()).toBe(4);
  });

  test('keeps a queued read while another watcher remains', async () => {
    const { device, id } = await launchWithEntry();
    device.secrets.watchSecret(id);

    device.secrets.watchSecret(id)();
    await device.scheduler.runUntilIdle();

    expect(device.secrets.getSecretState(id).status).toBe('ready');
  });

  test('changes from missing to ready when the secret arrives', async () => {
    const { device, id } = await launchWithEntry();
    const peer = await device.launchPeer({ keychainDelivery: 'manual' });
    peer.secrets.watchSecret(id);
    expect((await peer.secrets.loadSecretState(id)).status).toBe('missing');

    peer.iCloud.keychain.deliverItems(peer.services.device.state);
    await peer.triggerSync();

    expect(peer.secrets.getSecretState(id).status).toBe('ready');
  });

  test('shows the new code after a conflict replaces the secret', async () => {
    const { device, id } = await launchWithEntry();
    device.secrets.watchSecret(id);
    device.replaceSharedSecret(id, createSecret(2));

    await device.renameEntry(id, 'Store');

    expect(getCode(device.secrets.getSecretState(id), 1)).toBe(
      createCodeGenerator(createSecret(2))(1),
    );
  });
});

describe('loadSecretState', () => {
  test('resolves unreadable, not missing, for a read error', async () => {
    const { device, keychain, id } = await launchWithEntry();
    keychain.calls.failNext();

    expect(await device.secrets.loadSecretState(id)).toEqual({ status: 'unreadable' });
  });

  test('retries an unreadable secret', async () => {
    const { device, keychain, id } = await launchWithEntry();
    keychain.calls.failNext();
    await device.secrets.loadSecretState(id);

    expect((await device.secrets.loadSecretState(id)).status).toBe('ready');
  });

  test('getCode computes one HMAC for a period rollover', async () => {
    const { device, id } = await launchWithEntry();
    const secretState = await device.secrets.loadSecretState(id);
    [1, 2].forEach((timeStep) => getCode(secretState, timeStep));
    const digestSpy = jest.spyOn(
      Object.getPrototypeOf(hmac.create(sha1, new Uint8Array(1))),
      'digestInto',
    );

    [1, 2, 2, 3, 2, 3].forEach((timeStep) => getCode(secretState, timeStep));

    expect(digestSpy).toHaveBeenCalledTimes(1);
  });
});

describe('the lock', () => {
  test('clears cached secrets', async () => {
    const { device, id } = await launchWithEntry();
    await device.secrets.loadSecretState(id);

    await device.lock();

    expect(device.secrets.getSecretState(id).status).toBe('loading');
  });

  test('discards a read that is in flight', async () => {
    const { device, id } = await launchWithEntry();
    device.scheduler.holdResponses();
    device.secrets.watchSecret(id);
    await device.scheduler.runSteps(0);

    await device.lock();

    expect(device.secrets.getSecretState(id).status).toBe('loading');
  });

  test('prevents reads', async () => {
    const { device, keychain, id } = await launchWithEntry();
    await device.lock();

    await device.secrets.loadSecretState(id);

    expect(keychain.calls.getCount()).toBe(0);
  });
});

describe('readSecret', () => {
  test('resolves null if the secret is not on this device', async () => {
    const { device } = await launchWithEntry();

    expect(await device.secrets.readSecret('other-id')).toBeNull();
  });

  test('rejects on a read error', async () => {
    const { device, keychain, id } = await launchWithEntry();
    keychain.calls.failNext();

    await expect(device.secrets.readSecret(id)).rejects.toThrow('keychain failure');
  });

  test('rejects while locked', async () => {
    const { device, id } = await launchWithEntry();
    await device.lock();

    await expect(device.secrets.readSecret(id)).rejects.toThrow('while locked');
  });

  test('rejects if the app locks during the read', async () => {
    const { device, id } = await launchWithEntry();
    const secret = device.secrets.readSecret(id);

    device.app.lock.getState().lock();

    await expect(secret).rejects.toThrow('locked while reading');
  });
});
