import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '../services/database';
import { readSetting, writeSetting } from '../storage/settingsTable';
import type { Storage } from '../storage/storage';

const DEFAULT_AUTO_COPY = true;

export interface SettingsState {
  autoCopy: boolean;
  /** Rejects, and leaves `autoCopy` unchanged, if the setting cannot be saved. */
  setAutoCopy: (isEnabled: boolean) => Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(
  { database }: Storage,
  loadStorage: () => Promise<void>,
): SettingsStore {
  return createStore<SettingsState>((set) => ({
    autoCopy: DEFAULT_AUTO_COPY,
    async setAutoCopy(isEnabled) {
      await loadStorage();
      await writeSetting(database, 'autoCopy', isEnabled);
      set({ autoCopy: isEnabled });
    },
  }));
}

export async function loadSettings(store: SettingsStore, database: Database): Promise<void> {
  store.setState({ autoCopy: (await readSetting(database, 'autoCopy')) ?? DEFAULT_AUTO_COPY });
}
