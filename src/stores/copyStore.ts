import { createStore, type StoreApi } from 'zustand/vanilla';

import { getAutoCopyTimeStep, getTimeStep } from '../core/totp';
import type { Services } from '../services/services';
import { getUnixSeconds } from './countdownStore';
import type { DialogActions } from './dialogActions';
import { selectHasAccess } from './entitlementStore';
import { createExpiringSetter } from './expiringSetter';
import type { Stores } from './storeContext';
import { TOAST_DURATION_MS } from './toastStore';

const CLIPBOARD_EXPIRY_SECONDS = 60;

export interface CopiedCode {
  entryId: string;
  timeStep: number;
}

export interface CopyState {
  /** The code that was just copied, for as long as the toast shows. */
  copiedCode: CopiedCode | null;
  /** Copies the code of `timeStep`, or the current code if it is omitted. */
  copyCode: (entryId: string, timeStep?: number) => Promise<void>;
  /**
   * Copies if the setting is on and Add Entry is closed: the next code if the current one is about
   * to expire.
   */
  autoCopyCode: (entryId: string) => Promise<void>;
}

export type CopyStore = StoreApi<CopyState>;

export function createCopyStore(
  { clipboard, clock, haptics }: Pick<Services, 'clipboard' | 'clock' | 'haptics'>,
  stores: Pick<Stores, 'draft' | 'entitlement' | 'lock' | 'secrets' | 'settings' | 'toast'>,
  dialogs: DialogActions,
): CopyStore {
  return createStore<CopyState>((set) => {
    const setCopiedCode = createExpiringSetter<CopiedCode>(clock, TOAST_DURATION_MS, (copiedCode) =>
      set({ copiedCode }),
    );

    /**
     * `selectTimeStep` is called after the secret has loaded, which can take a while. It returns
     * `null` to copy nothing.
     */
    async function writeCode(
      entryId: string,
      selectTimeStep: (unixSeconds: number) => number | null,
    ): Promise<void> {
      const { unlockSignal } = stores.lock.getState();
      const secretState = await stores.secrets.getState().loadSecretState(entryId);
      const isAllowed =
        unlockSignal?.aborted === false && selectHasAccess(stores.entitlement.getState());
      if (!isAllowed || secretState.status !== 'ready') return;

      const timeStep = selectTimeStep(getUnixSeconds(clock));
      if (timeStep === null) return;
      const isCopied = await dialogs.reportFailure(
        clipboard.writeExpiringText(secretState.getCode(timeStep), CLIPBOARD_EXPIRY_SECONDS),
        'Couldn’t copy the code',
      );
      if (!isCopied) return;
      haptics.playFeedback('success');
      setCopiedCode({ entryId, timeStep });
      stores.toast.getState().showToast('Copied');
    }

    function selectAutoCopyTimeStep(unixSeconds: number): number | null {
      // With Add Entry open, the clipboard may hold the secret that the user is about to paste.
      return stores.draft.getState().draft === null ? getAutoCopyTimeStep(unixSeconds) : null;
    }

    return {
      copiedCode: null,
      copyCode: (entryId, timeStep) =>
        writeCode(entryId, (unixSeconds) => timeStep ?? getTimeStep(unixSeconds)),
      async autoCopyCode(entryId) {
        if (stores.settings.getState().autoCopy) await writeCode(entryId, selectAutoCopyTimeStep);
      },
    };
  });
}
