import type { DialogMessage } from '../../stores/dialogActions';
import type { PurchaseOutcome, RestoreOutcome } from '../../stores/purchaseStore';
import { useStoreContext } from '../../stores/storeContext';
import { OUTCOME_MESSAGES } from './purchaseText';

interface PurchaseActions {
  buyUnlock: () => Promise<void>;
  restorePurchase: () => Promise<void>;
}

/** Reports a success in a toast, and passes any other outcome to `showMessage` or to an alert. */
export function usePurchaseActions(
  showMessage?: (message: DialogMessage) => void,
): PurchaseActions {
  const { services, stores, dialogs } = useStoreContext();

  function reportOutcome(outcome: PurchaseOutcome | RestoreOutcome): void {
    const message = OUTCOME_MESSAGES[outcome];
    if (message) {
      if (showMessage) showMessage(message);
      else void dialogs.showMessage(message);
    } else if (outcome === 'purchased' || outcome === 'restored') {
      services.haptics.playFeedback('success');
      stores.toast
        .getState()
        .showToast(outcome === 'purchased' ? 'Purchase complete' : 'Purchase restored');
    }
  }

  return {
    buyUnlock: () => stores.purchase.getState().buyUnlock().then(reportOutcome),
    restorePurchase: () => stores.purchase.getState().restorePurchase().then(reportOutcome),
  };
}
