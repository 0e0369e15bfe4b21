import type { Anchor } from '../services/anchor';
import type { DialogRequest, Dialogs } from '../services/dialogs';
import type { LockStore } from './lockStore';

export interface DialogMessage {
  title: string;
  message?: string;
}

export interface Confirmation extends DialogMessage {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** System dialogs that never open while locked and resolve as cancelled on lock. */
export interface DialogActions {
  showMessage: (message: DialogMessage) => Promise<void>;
  askConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  showMenu: <ActionId extends string>(
    request: Omit<DialogRequest<ActionId>, 'cancelLabel'>,
    anchor: Anchor,
  ) => Promise<ActionId | null>;
  /** Resolves whether `operation` succeeded, and shows `failureTitle` if it did not. */
  reportFailure: (operation: Promise<unknown>, failureTitle: string) => Promise<boolean>;
}

export function createDialogActions(dialogs: Dialogs, lock: LockStore): DialogActions {
  function showUntilLock<ActionId>(show: () => Promise<ActionId | null>): Promise<ActionId | null> {
    const { unlockSignal } = lock.getState();
    if (unlockSignal === null) return Promise.resolve(null);
    return new Promise((resolve, reject) => {
      const cancel = (): void => resolve(null);
      unlockSignal.addEventListener('abort', cancel);
      show()
        .finally(() => unlockSignal.removeEventListener('abort', cancel))
        .then(resolve, reject);
    });
  }

  async function showMessage(message: DialogMessage): Promise<void> {
    await showUntilLock(() => dialogs.showAlert({ ...message, actions: [], cancelLabel: 'OK' }));
  }

  return {
    showMessage,
    async askConfirmation({ confirmLabel, cancelLabel = 'Cancel', isDestructive, ...message }) {
      const actions = [{ id: 'confirm', label: confirmLabel, isDestructive }];
      const actionId = await showUntilLock(() =>
        dialogs.showAlert({ ...message, actions, cancelLabel }),
      );
      return actionId !== null;
    },
    showMenu: (request, anchor) =>
      showUntilLock(() => dialogs.showActionSheet({ ...request, cancelLabel: 'Cancel' }, anchor)),
    async reportFailure(operation, failureTitle) {
      try {
        await operation;
        return true;
      } catch {
        void showMessage({ title: failureTitle, message: 'Please try again.' });
        return false;
      }
    },
  };
}
