import { createSecret, launchDevice } from '../../test/simulation/testDevice';
import { DAY_MS } from '../core/time';

const SECRET = createSecret(1);

describe('addEntry', () => {
  test('resolves an entry with every field of the data model', async () => {
    const device = await launchDevice();
    const createdAt = new Date(device.scheduler.getTime()).toISOString();
    const label = { name: 'Shop', issuer: 'Shop Inc.', accountName: 'ann' };

    const entry = await device.entries.addEntry({ ...label, secret: SECRET });

    expect(entry).toEqual({
      ...label,
      id: expect.stringMatching(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/),
      secretRef: `secret.${entry.id}`,
      algorithm: 'SHA1',
      digits: 6,
      period: 30,
      createdAt,
      updatedAt: createdAt,
      deletedAt: null,
      syncState: 'pending',
    });
  });

  test('keeps the entry and its secret across a relaunch', async () => {
    const device = await launchDevice();
    const { id } = await device.addEntry('Shop', SECRET);

    await device.relaunch();

    expect([device.names, await device.secrets.readSecret(id)]).toEqual([['Shop'], SECRET]);
  });

  test('rejects and adds no row if the keychain write fails', async () => {
    const device = await launchDevice();
    device.services.keychain.calls.failNext('setItem');

    await expect(device.addEntry('Shop')).rejects.toThrow('keychain failure');

    expect(device.names).toEqual([]);
  });

  test('rejects if the keychain does not return the secret that was written', async () => {
    const device = await launchDevice();
    device.services.keychain.calls.intercept(({ method }) => {
      if (method === 'getItem') device.services.device.state.localItems.clear();
      return null;
    });

    await expect(device.addEntry('Shop')).rejects.toThrow('did not return the value');
  });

  test('leaves no duplicate to recover when a failed save is repeated', async () => {
    const device = await launchDevice();
    device.services.database.calls.failNext('executeBatch');
    await expect(device.addEntry('Shop')).rejects.toThrow('disk I/O error');
    await device.addEntry('Shop');

    await device.relaunch();

    expect(device.names).toEqual(['Shop']);
  });

  test('saves one secret twice as two entries', async () => {
    const device = await launchDevice();
    await device.addEntry('First', SECRET);

    await device.addEntry('Second', SECRET);

    expect(device.names).toEqual(['First', 'Second']);
  });
});

describe('editEntry', () => {
  test('moves a renamed entry to its sorted position', async () => {
    const device = await launchDevice();
    const { id } = await device.addEntry('apple');
    await device.addEntry('Bank');

    await device.renameEntry(id, 'cloud');

    expect(device.names).toEqual(['Bank', 'cloud']);
  });

  test('keeps the identity of the other entries', async () => {
    const device = await launchDevice();
    const { id } = await device.addEntry('Mail');
    await device.addEntry('Bank');
    const [bank] = device.entries.entries;

    await device.renameEntry(id, 'Shop');

    expect(device.entries.entries[0]).toBe(bank);
  });

  test('keeps the old name if the database write fails', async () => {
    const device = await launchDevice();
    const { id } = await device.addEntry('Mail');
    device.services.database.calls.failNext('executeBatch');

    await expect(device.renameEntry(id, 'Shop')).rejects.toThrow('disk I/O error');

    expect(device.names).toEqual(['Mail']);
  });

  test('rejects for a deleted entry', async () => {
    const device = await launchDevice();
    const { id } = await device.addEntry('Mail');
    await device.deleteEntry(id);

    await expect(device.renameEntry(id, 'Shop')).rejects.toThrow('Expected id of a live entry');
  });
});

describe('deleted entries', () => {
  async function launchWithDeletedEntry() {
    const device = await launchDevice();
    const entry = await device.addEntry('Shop', SECRET);
    await device.deleteEntry(entry.id);
    return { device, ...entry };
  }

  test('getEntry does not return a deleted entry', async () => {
    const { device, id } = await launchWithDeletedEntry();

    expect(device.entries.getEntry(id)).toBeUndefined();
  });

  test('lists the most recent deletion first', async () => {
    const { device } = await launchWithDeletedEntry();
    await device.scheduler.advanceTime(1000);

    await device.deleteEntry((await device.addEntry('Bank')).id);

    expect(device.deletedNames).toEqual(['Bank', 'Shop']);
  });

  test.each([
    { dayCount: 29, expectedNames: ['Shop'], expectedSecret: SECRET },
    { dayCount: 30, expectedNames: [], expectedSecret: null },
  ])('after $dayCount days, lists $expectedNames', async (row) => {
    const { device, id } = await launchWithDeletedEntry();
    await device.lock();
    await device.scheduler.advanceTime(row.dayCount * DAY_MS);

    await device.unlock();

    expect(device.deletedNames).toEqual(row.expectedNames);
    expect(device.peekSecret(id, 'local')).toBe(row.expectedSecret);
  });

  test('restoring moves the secret to a new id', async () => {
    const { device, id } = await launchWithDeletedEntry();

    const entry = await device.entries.restoreEntry(id);

    expect(device.peekSecret(entry.id, 'local')).toBe(SECRET);
    expect(device.peekSecret(id, 'local')).toBeNull();
  });

  test('restoring moves the entry from the deleted list to the live list', async () => {
    const { device, id } = await launchWithDeletedEntry();

    await device.entries.restoreEntry(id);

    expect([device.names, device.deletedNames]).toEqual([['Shop'], []]);
  });

  test('a failed restore leaves the entry recoverable', async () => {
    const { device, id } = await launchWithDeletedEntry();
    device.services.keychain.calls.failNext('setItem');

    await expect(device.entries.restoreEntry(id)).rejects.toThrow('keychain failure');

    expect([device.deletedNames, device.peekSecret(id, 'local')]).toEqual([['Shop'], SECRET]);
  });

  test('a purged entry does not return after a reinstall', async () => {
    const { device, id } = await launchWithDeletedEntry();
    await device.entries.purgeEntry(id);

    await device.reinstall();

    expect([device.names, device.deletedNames]).toEqual([[], []]);
  });

  test('purgeEntry rejects for a live entry', async () => {
    const device = await launchDevice();
    const { id } = await device.addEntry('Shop');

    await expect(device.entries.purgeEntry(id)).rejects.toThrow('Expected id of a deleted entry');
  });
});

describe('findEntryBySecret', () => {
  test('finds a secret that differs only in its discarded trailing bits', async () => {
    const device = await launchDevice();
    await device.addEntry('Shop', 'JBSWY3DPEHPK3PXPA');

    expect(await device.entries.findEntryBySecret('JBSWY3DPEHPK3PXPB')).toMatchObject({
      name: 'Shop',
    });
  });

  test('ignores a deleted entry', async () => {
    const device = await launchDevice();
    await device.deleteEntry((await device.addEntry('Shop', SECRET)).id);

    expect(await device.entries.findEntryBySecret(SECRET)).toBeNull();
  });

  test('ignores an entry whose secret is no longer in the keychain', async () => {
    const device = await launchDevice();
    const { secretRef } = await device.addEntry('Shop', SECRET);
    device.services.keychain.replaceItem(secretRef, null, 'local');

    expect(await device.entries.findEntryBySecret(SECRET)).toBeNull();
  });
});

test('keeps the identity of the list through a run that changes nothing', async () => {
  const device = await launchDevice();
  await device.addEntry('Shop');
  const { entries } = device.entries;

  await device.triggerSync();

  expect(device.entries.entries).toBe(entries);
});

test.each([
  { isEnabled: true, syncState: 'synced' },
  { isEnabled: false, syncState: 'local' },
])('syncState is $syncState when isEnabled is $isEnabled', async ({ isEnabled, syncState }) => {
  const device = await launchDevice();
  const { id } = await device.addEntry('Shop');

  await device.setSyncEnabled(isEnabled);

  expect(device.entries.getEntry(id)?.syncState).toBe(syncState);
});
