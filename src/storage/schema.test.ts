import { readFileSync } from 'node:fs';

import { loadSqlite } from '../../test/fakes/databaseFile';
import keychainItems from '../../test/fixtures/formatVersion1Keychain.json';
import { TestDevice } from '../../test/simulation/testDevice';

const VERSION_1_SQL = readFileSync(
  require.resolve('../../test/fixtures/formatVersion1.sql'),
  'utf8',
);

async function launchWithDatabase(sql: string): Promise<TestDevice> {
  await loadSqlite();
  const device = new TestDevice({ localItems: new Map(Object.entries(keychainItems)) });
  device.services.device.databaseFile.getConnection().run(sql);
  return device.launch();
}

describe('format version 1', () => {
  test('opens the live entry', async () => {
    const device = await launchWithDatabase(VERSION_1_SQL);

    expect(device.entries.entries).toMatchObject([
      {
        name: 'Café',
        issuer: 'Shop',
        accountName: 'ann',
        createdAt: '2026-01-05T08:00:00.000Z',
        updatedAt: '2026-01-06T09:00:00.000Z',
      },
    ]);
  });

  test('opens the deleted entry', async () => {
    const device = await launchWithDatabase(VERSION_1_SQL);

    expect(device.entries.deletedEntries).toMatchObject([
      { entry: { name: 'Old mail' }, purgeAt: Date.parse('2026-03-22T00:00:00.000Z') },
    ]);
  });

  test('finds a secret by its stored digest', async () => {
    const device = await launchWithDatabase(VERSION_1_SQL);

    expect((await device.entries.findEntryBySecret('JBSWY3DPEHPK3PXP'))?.name).toBe('Café');
  });

  test('opens the settings', async () => {
    const device = await launchWithDatabase(VERSION_1_SQL);

    expect({ ...device.app.settings.getState(), ...device.sync }).toMatchObject({
      autoCopy: false,
      isEnabled: false,
      disabledReason: 'accountChanged',
      pendingCount: 1,
      lastSyncAt: '2026-01-06T09:00:01.000Z',
    });
  });

  test('recovers the entries and the sync setting from the keychain items alone', async () => {
    const device = await launchWithDatabase('');

    expect([device.names, device.sync.disabledReason]).toEqual([
      ['Old mail', 'Shop'],
      'accountChanged',
    ]);
  });
});

describe('a newer format', () => {
  const NEWER_SQL = 'PRAGMA user_version = 2';

  test('is reported', async () => {
    const device = await launchWithDatabase(NEWER_SQL);

    expect(device.entries.loadStatus).toBe('newerFormat');
  });

  test('is left untouched, as are the keychain and iCloud', async () => {
    const device = await launchWithDatabase(NEWER_SQL);
    const { database, keychain, cloudDatabase } = device.services;

    await expect(device.addEntry('Shop')).rejects.toThrow('Expected user_version <= 1, received 2');

    expect(database.calls.getCount('executeBatch')).toBe(0);
    expect(keychain.calls.getCount() + cloudDatabase.calls.getCount()).toBe(0);
  });
});
