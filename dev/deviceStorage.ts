import type { FakeDevice } from '../test/fakes/device';
import { deserializeDevice, serializeDevice } from '../test/fakes/deviceSerialization';
import type { PreviewOptions } from './previewOptions';

const savingController = new AbortController();

/** Identifies the options that a device was seeded from. */
function getStorageKey({ scenario, entries, time, mac }: PreviewOptions): string {
  return JSON.stringify({ scenario, entries, time, mac });
}

export function loadDevice(options: PreviewOptions): FakeDevice | null {
  const json = sessionStorage.getItem(getStorageKey(options));
  return json === null ? null : deserializeDevice(json);
}

export function saveDeviceOnUnload(device: FakeDevice, options: PreviewOptions): void {
  function saveDevice(): void {
    sessionStorage.clear();
    try {
      sessionStorage.setItem(getStorageKey(options), serializeDevice(device));
    } catch (error) {
      console.warn('The device exceeds the sessionStorage quota and will be seeded again', error);
    }
  }

  window.addEventListener('pagehide', saveDevice, { signal: savingController.signal });
}

/** The next load seeds a new device. */
export function discardDevice(): void {
  savingController.abort();
  sessionStorage.clear();
}
