import type { DialogMessage } from '../../stores/dialogActions';
import type { PurchaseOutcome, RestoreOutcome } from '../../stores/purchaseStore';

export const STORE_UNAVAILABLE_MESSAGE: DialogMessage = {
  title: 'Store unavailable, try again',
  message: 'Check your connection to the internet.',
};

export const AWAITING_APPROVAL_MESSAGE: DialogMessage = {
  title: 'Waiting for approval',
  message: 'The app unlocks by itself once the purchase is approved.',
};

/** An outcome without a message is a success or needs no explanation. */
export const OUTCOME_MESSAGES: Partial<Record<PurchaseOutcome | RestoreOutcome, DialogMessage>> = {
  awaitingApproval: AWAITING_APPROVAL_MESSAGE,
  storeUnavailable: STORE_UNAVAILABLE_MESSAGE,
  unverified: {
    title: 'Couldn’t verify the purchase',
    message: 'If you were charged, Restore unlocks the app without charging you again.',
  },
  notAllowed: {
    title: 'Purchases are turned off',
    message: 'Allow in-app purchases in the Screen Time settings, then try again.',
  },
  nothingToRestore: {
    title: 'Nothing to restore',
    message: 'This Apple Account has not bought the app. Check that it is the one you paid with.',
  },
};
