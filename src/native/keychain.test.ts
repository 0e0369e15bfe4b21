import {
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { createKeychain } from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { WHEN_UNLOCKED: 'AccessibleWhenUnlocked' },
  getAllGenericPasswordServices: jest.fn(),
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const ITEM = { username: 'Shop', value: 'JBSWY3DPEHPK3PXP' };
const keychain = createKeychain();

beforeEach(() => jest.resetAllMocks());

describe.each([
  ['local', false],
  ['synchronizable', true],
] as const)('the %s scope', (scope, cloudSync) => {
  test('writes an item that is accessible only while the device is unlocked', async () => {
    await keychain.setItem('secret.1', ITEM, scope);

    expect(setGenericPassword).toHaveBeenCalledWith(ITEM.username, ITEM.value, {
      service: 'secret.1',
      cloudSync,
      accessible: 'AccessibleWhenUnlocked',
    });
  });

  test('reads from that scope', async () => {
    jest.mocked(getGenericPassword).mockResolvedValue(false);

    await keychain.getItem('secret.1', scope);

    expect(getGenericPassword).toHaveBeenCalledWith({ service: 'secret.1', cloudSync });
  });

  test('deletes from that scope', async () => {
    await keychain.deleteItem('secret.1', scope);

    expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'secret.1', cloudSync });
  });
});

test('resolves the username and value of an item', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue({
    username: ITEM.username,
    password: ITEM.value,
    service: 'secret.1',
    storage: 'keychain',
  });

  await expect(keychain.getItem('secret.1', 'local')).resolves.toEqual(ITEM);
});

test('resolves null for a missing item', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  await expect(keychain.getItem('secret.1', 'local')).resolves.toBeNull();
});

test('rejects a failed read instead of reporting a missing item', async () => {
  const error = new Error('User interaction is not allowed.');
  jest.mocked(getGenericPassword).mockRejectedValue(error);

  await expect(keychain.getItem('secret.1', 'local')).rejects.toBe(error);
});

test('rejects a refused write with a message that omits the value', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(keychain.setItem('secret.1', ITEM, 'local')).rejects.toEqual(
    new Error('Failed to write the local keychain item secret.1'),
  );
});

test('lists the services of the local items', async () => {
  jest.mocked(getAllGenericPasswordServices).mockResolvedValue(['secret.1']);

  await expect(keychain.listLocalKeys()).resolves.toEqual(['secret.1']);
});
