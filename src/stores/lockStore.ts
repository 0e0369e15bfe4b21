import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppStatus } from '../services/appLifecycle';
import type { AuthenticationResult, BiometryType } from '../services/deviceAuthentication';
import type { Services } from '../services/services';

const UNLOCK_REASON = 'Unlock your codes';

export type LockStatus = 'locked' | 'authenticating' | 'unlocked';

export interface LockState {
  status: LockStatus;
  /** The signal of the current unlock, which aborts on lock. `null` unless `unlocked`. */
  unlockSignal: AbortSignal | null;
  /** The result of the last prompt, if it did not unlock the app. */
  failure: Exclude<AuthenticationResult, 'succeeded'> | null;
  biometryType: BiometryType | null;
  unlock: () => Promise<void>;
  /** Locks without prompting again until the app returns from the background. */
  lock: () => void;
  /** Prompts while unlocked. Resolves `false` if the prompt fails or the app locks meanwhile. */
  reauthenticate: (reason: string) => Promise<boolean>;
  /** Follows the app's life cycle and prompts as soon as the app is active. */
  observeLifecycle: () => void;
}

export type LockStore = StoreApi<LockState>;

type LockServices = Pick<Services, 'appLifecycle' | 'deviceAuthentication' | 'dialogs'>;

export function createLockStore(services: LockServices): LockStore {
  const { appLifecycle, deviceAuthentication, dialogs } = services;
  /** Replaced on every lock, so that the result of an earlier prompt is ignored. */
  let abortController = new AbortController();
  let shouldPromptWhenActive = true;
  let isPromptOpen = false;

  return createStore<LockState>((set, get) => {
    async function showPrompt(reason: string): Promise<AuthenticationResult> {
      const { signal } = abortController;
      isPromptOpen = true;
      const result = await deviceAuthentication.authenticate(reason).catch(() => 'failed' as const);
      if (signal.aborted) return 'cancelled';
      isPromptOpen = false;
      return result;
    }

    async function unlock(): Promise<void> {
      if (get().status !== 'locked') return;
      const { signal } = abortController;
      shouldPromptWhenActive = false;
      set({ status: 'authenticating' });
      const result = await showPrompt(UNLOCK_REASON);
      if (signal.aborted) return;
      if (result === 'succeeded') set({ status: 'unlocked', unlockSignal: signal, failure: null });
      else set({ status: 'locked', failure: result });
    }

    function lock(): void {
      abortController.abort();
      abortController = new AbortController();
      isPromptOpen = false;
      deviceAuthentication.cancelAuthentication();
      dialogs.dismissAll();
      set({ status: 'locked', unlockSignal: null, failure: null });
    }

    async function reauthenticate(reason: string): Promise<boolean> {
      if (get().status !== 'unlocked' || isPromptOpen) return false;
      const result = await showPrompt(reason);
      if (result === 'passcodeNotSet') {
        lock();
        set({ failure: result });
      }
      return result === 'succeeded';
    }

    async function loadBiometryType(): Promise<void> {
      // The type only selects the wording and icon of the lock screen.
      set({ biometryType: await deviceAuthentication.getBiometryType().catch(() => null) });
    }

    function handleAppStatus(appStatus: AppStatus): void {
      if (appStatus === 'background') {
        shouldPromptWhenActive = true;
        lock();
      } else if (appStatus === 'active' && shouldPromptWhenActive) {
        void loadBiometryType();
        void unlock();
      }
    }

    function observeLifecycle(): void {
      appLifecycle.status.subscribe(handleAppStatus);
      handleAppStatus(appLifecycle.status.getValue());
    }

    return {
      status: 'locked',
      unlockSignal: null,
      failure: null,
      biometryType: null,
      unlock,
      lock,
      reauthenticate,
      observeLifecycle,
    };
  });
}

/** Calls `listener` on every later unlock, with the signal that aborts on the following lock. */
export function onUnlock(lockStore: LockStore, listener: (signal: AbortSignal) => void): void {
  lockStore.subscribe(({ unlockSignal }, previousState) => {
    if (unlockSignal !== null && unlockSignal !== previousState.unlockSignal) {
      listener(unlockSignal);
    }
  });
}
