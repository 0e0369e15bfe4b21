import type { Links } from '../../src/services/links';
import type { AppProcess } from './appProcess';
import { createEmitter } from './observable';

export interface FakeLinks extends Links {
  /** Call before rendering the app, for a cold launch. */
  setInitialUrl: (url: string | null) => void;
  /** Delivers `url` to the running app. Without a listener it is dropped. */
  openUrl: (url: string) => void;
  getOpenSettingsCount: () => number;
}

export function createFakeLinks(appProcess: AppProcess): FakeLinks {
  const urls = createEmitter<string>();
  let initialUrl: string | null = null;
  let openSettingsCount = 0;
  return {
    getInitialUrl: () => Promise.resolve(initialUrl),
    onUrl: appProcess.scopeSubscribe(urls.subscribe),
    async openSettings() {
      openSettingsCount += 1;
    },
    setInitialUrl(url) {
      initialUrl = url;
    },
    openUrl: urls.emit,
    getOpenSettingsCount: () => openSettingsCount,
  };
}
