import type { Network } from '../../src/services/network';
import type { AppProcess } from './appProcess';
import type { FakeDevice } from './device';
import { createEmitter } from './observable';

export interface FakeNetwork extends Network {
  /** Also affects CloudKit, iCloud Keychain and the App Store. */
  setConnected: (isConnected: boolean) => void;
}

export function createFakeNetwork(device: FakeDevice, appProcess: AppProcess): FakeNetwork {
  const { state, iCloud } = device;
  const change = createEmitter<boolean>();
  return {
    isConnected: {
      getValue: () => state.isConnected,
      subscribe: appProcess.scopeSubscribe(change.subscribe),
    },
    setConnected(isConnected) {
      if (isConnected === state.isConnected) return;
      state.isConnected = isConnected;
      iCloud.keychain.resumeDelivery(state);
      change.emit(isConnected);
    },
  };
}
