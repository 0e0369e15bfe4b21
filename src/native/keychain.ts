import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  type BaseOptions,
} from 'react-native-keychain';

import type { Keychain, KeychainScope } from '../services/keychain';

/** Without an `accessGroup`, a new item belongs to the first group in the app's entitlements. */
function getItemOptions(key: string, scope: KeychainScope): BaseOptions {
  return { service: key, cloudSync: scope === 'synchronizable' };
}

export function createKeychain(): Keychain {
  return {
    async getItem(key, scope) {
      const credentials = await getGenericPassword(getItemOptions(key, scope));
      if (credentials === false) return null;
      return { username: credentials.username, value: credentials.password };
    },
    async setItem(key, item, scope) {
      const result = await setGenericPassword(item.username, item.value, {
        ...getItemOptions(key, scope),
        accessible: ACCESSIBLE.WHEN_UNLOCKED,
      });
      if (result === false) throw new Error(`Failed to write the ${scope} keychain item ${key}`);
    },
    async deleteItem(key, scope) {
      await resetGenericPassword(getItemOptions(key, scope));
    },
    listLocalKeys: () => getAllGenericPasswordServices(),
  };
}
