import { bytesToHex } from '@noble/hashes/utils.js';

import {
  createSecret,
  launchDevice,
  launchWithEntry,
  SECRET,
  TestDevice,
} from '../../test/simulation/testDevice';
import { decodeSecret } from '../core/secret';
import { getSecretDigest } from '../storage/secretRepository';

describe('launch', () => {
  test('does not open the database in the background', async () => {
    const device = new TestDevice();
    device.services.appLifecycle.moveToBackground();

    await device.launch();

    expect(device.services.database.calls.getCount()).toBe(0);
  });

  test('loads rows, and no secret, while the prompt is showing', async () => {
    const { device } = await launchWithEntry();
    device.terminate();
    device.services.deviceAuthentication.prompt.hold();

    await device.launch();

    expect([device.names, device.services.keychain.calls.getCount()]).toEqual([['Shop'], 0]);
  });

  test('reports a database error, not an empty list', async () => {
    const { device } = await launchWithEntry();
    device.terminate();
    device.services.database.calls.failWhen(({ statements }) =>
      statements[0].sql.includes('FROM entries'),
    );

    await device.launch();

    expect(device.entries.loadStatus).toBe('failed');
  });

  test('loadEntries retries the load and then syncs', async () => {
    const device = new TestDevice();
    device.services.database.calls.failWhen(() => true);
    await device.launch();
    device.services.database.calls.intercept(null);

    await device.completeAction(device.entries.loadEntries());

    expect([device.entries.loadStatus, device.sync.status]).toEqual(['ready', 'upToDate']);
  });

  test('syncs without a delay once every secret has been read', async () => {
    const { device, id } = await launchWithEntry();
    device.terminate();
    device.start();

    device.secrets.watchSecret(id);
    await device.scheduler.runUntilIdle();

    expect(device.sync.status).toBe('upToDate');
  });
});

describe('autoCopy', () => {
  test('is on by default', async () => {
    expect((await launchDevice()).app.settings.getState().autoCopy).toBe(true);
  });

  test('has loaded when the entries become ready', async () => {
    const device = await launchDevice();
    await device.app.settings.getState().setAutoCopy(false);
    device.terminate();
    device.start();
    const { entries, settings } = device.app;

    const autoCopy = await new Promise((resolve) => {
      entries.subscribe(
        ({ loadStatus }) => loadStatus === 'ready' && resolve(settings.getState().autoCopy),
      );
    });

    expect(autoCopy).toBe(false);
  });

  test('is unchanged if it cannot be saved', async () => {
    const { app, services } = await launchDevice();
    services.database.calls.failNext('executeBatch');

    await expect(app.settings.getState().setAutoCopy(false)).rejects.toThrow('disk I/O error');

    expect(app.settings.getState().autoCopy).toBe(true);
  });
});

describe('confidentiality', () => {
  const ENCODINGS = [
    ['Base32', SECRET],
    ['hexadecimal', bytesToHex(decodeSecret(SECRET))],
    ['raw bytes', new TextDecoder().decode(decodeSecret(SECRET))],
  ];

  test.each(ENCODINGS)('the database file does not contain the secret as %s', async (_, text) => {
    const { device } = await launchWithEntry();

    const contents = Buffer.from(device.services.device.databaseFile.exportBytes() ?? []);

    expect([contents.includes(getSecretDigest(SECRET)), contents.includes(text)]).toEqual([
      true,
      false,
    ]);
  });

  test('a cloud record has only the label, the times and the id', async () => {
    const { device, id, createdAt } = await launchWithEntry();

    expect(device.cloudRecords).toEqual([
      {
        id,
        name: 'Shop',
        issuer: null,
        accountName: null,
        createdAt,
        updatedAt: createdAt,
        deletedAt: null,
      },
    ]);
  });

  test('the error of a failed read-back contains neither value', async () => {
    const device = await launchDevice();
    const { keychain } = device.services;
    keychain.calls.intercept(({ method, key }) => {
      const item = { username: '', value: createSecret(2) };
      if (method === 'getItem' && key !== null) keychain.replaceItem(key, item, 'local');
      return null;
    });

    await expect(device.addEntry('Shop', SECRET)).rejects.toThrow(
      /^Keychain item secret\.[\da-f-]{36} did not return the value that was written$/,
    );
  });
});
