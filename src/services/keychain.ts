/** A local and a synchronizable item with the same key are independent items. */
export type KeychainScope = 'local' | 'synchronizable';

export interface KeychainItem {
  username: string;
  value: string;
}

/** Items are accessible only while the device is unlocked. A failed call rejects. */
export interface Keychain {
  /** Resolves `null` only if the item does not exist. */
  getItem: (key: string, scope: KeychainScope) => Promise<KeychainItem | null>;
  /** Deletes the previous item and then adds the new one, so a failure can leave no item. */
  setItem: (key: string, item: KeychainItem, scope: KeychainScope) => Promise<void>;
  deleteItem: (key: string, scope: KeychainScope) => Promise<void>;
  /** The library leaks the result, so call this once per launch. */
  listLocalKeys: () => Promise<string[]>;
}
