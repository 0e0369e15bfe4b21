import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '../services/database';
import type { Keychain } from '../services/keychain';
import { readSetting, writeSetting, type SyncSettings } from './settingsTable';

const MIRROR_KEY = 'syncSettings';
/**
 * Written once, before the first mirror. An interrupted keychain write can delete the mirror, and
 * this item distinguishes that from a first installation.
 */
const MARKER_KEY = 'syncSettingsMarker';
const USERNAME = 'settings';

const DEFAULT_SETTINGS: SyncSettings = {
  isEnabled: true,
  accountId: null,
  disabledReason: null,
  shouldResetZone: false,
};

/** No account has the empty id, so only the user's consent can bind one. */
const LOST_MIRROR_SETTINGS: SyncSettings = { ...DEFAULT_SETTINGS, isEnabled: false, accountId: '' };

/**
 * Keeps the sync settings in the database and mirrors them in the local keychain. A reinstall keeps
 * only the keychain and a restored backup only the database; neither may turn sync on.
 */
export interface SyncSettingsRepository {
  store: Pick<StoreApi<SyncSettings>, 'getState' | 'subscribe'>;
  loadSettings: () => Promise<void>;
  /** `beforeWrite` runs after every earlier update, and cancels this one by throwing. */
  updateSettings: (changes: Partial<SyncSettings>, beforeWrite?: () => void) => Promise<void>;
  /** Rewrites a mirror that is absent or stale. Once it agrees, this makes no keychain call. */
  repairMirror: () => Promise<void>;
}

export function createSyncSettingsRepository(
  database: Database,
  keychain: Keychain,
): SyncSettingsRepository {
  const store = createStore(() => DEFAULT_SETTINGS);
  const runExclusive = pLimit(1);
  let mirroredSettings: SyncSettings | null = null;

  async function hasMarker(): Promise<boolean> {
    return (await keychain.getItem(MARKER_KEY, 'local')) !== null;
  }

  async function readMirror(): Promise<SyncSettings> {
    const item = await keychain.getItem(MIRROR_KEY, 'local');
    if (item !== null) return JSON.parse(item.value) as SyncSettings;
    return (await hasMarker()) ? LOST_MIRROR_SETTINGS : DEFAULT_SETTINGS;
  }

  async function writeMirror(settings: SyncSettings): Promise<void> {
    if (settings === mirroredSettings) return;
    mirroredSettings = null;
    const value = JSON.stringify(settings);
    if ((await keychain.getItem(MIRROR_KEY, 'local'))?.value !== value) {
      if (!(await hasMarker())) {
        await keychain.setItem(MARKER_KEY, { username: USERNAME, value: 'true' }, 'local');
      }
      await keychain.setItem(MIRROR_KEY, { username: USERNAME, value }, 'local');
    }
    mirroredSettings = settings;
  }

  async function loadSettings(): Promise<void> {
    let settings = await readSetting(database, 'sync');
    if (settings === null) {
      settings = await readMirror();
      await writeSetting(database, 'sync', settings);
    }
    store.setState(settings, true);
  }

  return {
    store,
    loadSettings,
    updateSettings: (changes, beforeWrite) =>
      runExclusive(async () => {
        beforeWrite?.();
        const settings = { ...store.getState(), ...changes };
        // In this order, an interruption cannot leave sync on in the mirror and off in the database.
        if (!settings.isEnabled) await writeMirror(settings);
        await writeSetting(database, 'sync', settings);
        store.setState(settings, true);
        // The change has taken effect. A run calls `repairMirror` before it writes to iCloud.
        await writeMirror(settings).catch(() => undefined);
      }),
    repairMirror: () => runExclusive(() => writeMirror(store.getState())),
  };
}
