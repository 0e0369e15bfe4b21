import type { Services } from '../services/services';
import { createCopyStore } from '../stores/copyStore';
import { createCountdownStore } from '../stores/countdownStore';
import { createDataStores } from '../stores/dataStores';
import { createDialogActions } from '../stores/dialogActions';
import { createDraftStore } from '../stores/draftStore';
import { createEntitlementStore } from '../stores/entitlementStore';
import { createExportStore } from '../stores/exportStore';
import { startIdleLock } from '../stores/idleLock';
import { createLinkHandler } from '../stores/linkHandler';
import { createListStore } from '../stores/listStore';
import { createLockStore, onUnlock } from '../stores/lockStore';
import { createPurchaseStore } from '../stores/purchaseStore';
import type { StoreContextValue, Stores } from '../stores/storeContext';
import { createToastStore } from '../stores/toastStore';
import { autoCopyOnlyEntry } from '../stores/unlockAutoCopy';

/** Creates and connects the stores of one launch. They live until the process ends. */
export function createStores(services: Services): StoreContextValue {
  const lock = createLockStore(services);
  const dialogs = createDialogActions(services.dialogs, lock);
  const dataStores = createDataStores(services, lock);
  const entitlement = createEntitlementStore(services, lock);
  const list = createListStore(services.clock, lock);
  const toast = createToastStore(services.clock);
  const draft = createDraftStore(services, { entries: dataStores.entries, list });
  const baseStores = { ...dataStores, draft, entitlement, list, lock, toast };
  const stores: Stores = {
    ...baseStores,
    copy: createCopyStore(services, baseStores, dialogs),
    countdown: createCountdownStore(services.clock, lock),
    export: createExportStore(services, baseStores),
    purchase: createPurchaseStore(services, entitlement),
  };

  stores.countdown.subscribe(() => entitlement.getState().observeTime());
  // A Mac window rarely enters the background.
  if (services.deviceInfo.isMac) startIdleLock(services, stores);

  const linkHandler = createLinkHandler(services, stores, dialogs);
  onUnlock(lock, (signal) => {
    const hasOpenedLink = linkHandler.openPendingLink();
    if (!hasOpenedLink) void autoCopyOnlyEntry(stores, signal);
  });

  return { services, stores, dialogs };
}
