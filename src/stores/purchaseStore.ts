import { createStore, type StoreApi } from 'zustand/vanilla';

import { SECOND_MS } from '../core/time';
import type { Transaction } from '../services/purchases';
import type { Services } from '../services/services';
import type { Access, EntitlementStore, TransactionSource } from './entitlementStore';

export const PRODUCT_ID = 'unlock.lifetime';
const STORE_TIMEOUT_MS = 10 * SECOND_MS;

export type PurchaseOutcome =
  | 'purchased'
  | 'cancelled'
  | 'awaitingApproval'
  | 'unverified'
  | 'notAllowed'
  | 'storeUnavailable'
  | 'busy';

export type RestoreOutcome =
  'restored' | 'nothingToRestore' | 'cancelled' | 'unverified' | 'storeUnavailable' | 'busy';

export interface PurchaseState {
  price: string | null;
  priceStatus: 'loading' | 'ready' | 'unavailable';
  /** `awaitingApproval` allows another attempt, because StoreKit does not report a declined one. */
  activity: 'idle' | 'purchasing' | 'restoring' | 'awaitingApproval';
  /** Requests the price unless it is known. Never rejects. */
  loadPrice: () => Promise<void>;
  buyUnlock: () => Promise<PurchaseOutcome>;
  restorePurchase: () => Promise<RestoreOutcome>;
}

export type PurchaseStore = StoreApi<PurchaseState>;

type PurchaseServices = Pick<Services, 'clock' | 'network' | 'purchases'>;

function getPurchaseFailure(error: unknown): PurchaseOutcome {
  const code = error instanceof Error ? error.message : null;
  if (code === 'pending') return 'awaitingApproval';
  if (code === 'cancelled' || code === 'unverified' || code === 'notAllowed') return code;
  return 'storeUnavailable';
}

function getRestoreFailure(error: unknown): RestoreOutcome {
  const outcome = getPurchaseFailure(error);
  return outcome === 'cancelled' || outcome === 'unverified' ? outcome : 'storeUnavailable';
}

export function createPurchaseStore(
  { clock, network, purchases }: PurchaseServices,
  entitlementStore: EntitlementStore,
): PurchaseStore {
  let priceRequest: Promise<void> | null = null;

  const store = createStore<PurchaseState>(() => ({
    price: null,
    priceStatus: 'loading',
    activity: 'idle',
    loadPrice,
    buyUnlock,
    restorePurchase,
  }));

  /** Rejects after the timeout. `request` continues, so a late answer still takes effect. */
  function waitWithTimeout<Value>(request: Promise<Value>): Promise<Value> {
    return new Promise((resolve, reject) => {
      const cancelTimer = clock.startTimer(() => {
        reject(new Error(`Expected an App Store response within ${STORE_TIMEOUT_MS} ms`));
      }, STORE_TIMEOUT_MS);
      void request.then(resolve, reject).finally(cancelTimer);
    });
  }

  /** Resolves `true` if `transaction` is a purchase of the product that was not refunded. */
  async function processTransaction(
    transaction: Transaction | null,
    source: TransactionSource,
  ): Promise<boolean> {
    if (transaction?.productId !== PRODUCT_ID) return false;
    const isPersisted = await entitlementStore.getState().recordTransaction(transaction, source);
    // StoreKit delivers a transaction again at each launch until it is finished.
    if (isPersisted) purchases.finishTransaction(transaction.transactionId).catch(() => undefined);
    return transaction.purchased;
  }

  async function checkLatestTransaction(): Promise<void> {
    // After a failed or empty answer, the stored entitlement is trusted.
    const transaction = await purchases.getLatestTransaction(PRODUCT_ID).catch(() => null);
    await processTransaction(transaction, 'latest');
  }

  async function loadProduct(): Promise<void> {
    const { displayPrice } = await purchases.loadProduct(PRODUCT_ID);
    store.setState({ price: displayPrice, priceStatus: 'ready' });
  }

  async function requestPrice(): Promise<void> {
    store.setState({ priceStatus: 'loading' });
    await waitWithTimeout(loadProduct()).catch(() => {
      if (store.getState().price === null) store.setState({ priceStatus: 'unavailable' });
    });
    priceRequest = null;
  }

  async function loadPrice(): Promise<void> {
    if (store.getState().price === null) await (priceRequest ??= requestPrice());
  }

  async function requestPurchase(): Promise<PurchaseOutcome> {
    // The purchase sheet has no timeout, so loading the product first detects a silent store.
    await waitWithTimeout(loadProduct());
    const transaction = await purchases.purchase(PRODUCT_ID);
    return (await processTransaction(transaction, 'update')) ? 'purchased' : 'storeUnavailable';
  }

  async function requestRestore(): Promise<RestoreOutcome> {
    const transaction = await purchases.restore(PRODUCT_ID);
    return (await processTransaction(transaction, 'latest')) ? 'restored' : 'nothingToRestore';
  }

  async function runActivity<Outcome extends PurchaseOutcome | RestoreOutcome>(
    activity: 'purchasing' | 'restoring',
    request: () => Promise<Outcome>,
  ): Promise<Outcome | 'busy'> {
    const previousActivity = store.getState().activity;
    if (previousActivity === 'purchasing' || previousActivity === 'restoring') return 'busy';

    store.setState({ activity });
    const outcome = await request();
    const isAwaitingApproval =
      (outcome === 'awaitingApproval' || previousActivity === 'awaitingApproval') &&
      entitlementStore.getState().access !== 'purchased';
    store.setState({ activity: isAwaitingApproval ? 'awaitingApproval' : 'idle' });
    return outcome;
  }

  function buyUnlock(): Promise<PurchaseOutcome> {
    return runActivity('purchasing', () => requestPurchase().catch(getPurchaseFailure));
  }

  function restorePurchase(): Promise<RestoreOutcome> {
    return runActivity('restoring', () =>
      waitWithTimeout(requestRestore()).catch(getRestoreFailure),
    );
  }

  function handleAccess(access: Access): void {
    if (access === 'trial' || access === 'expired') {
      void loadPrice();
    } else if (access === 'purchased' && store.getState().activity === 'awaitingApproval') {
      store.setState({ activity: 'idle' });
    }
  }

  entitlementStore.subscribe(({ access }) => handleAccess(access));
  handleAccess(entitlementStore.getState().access);
  network.isConnected.subscribe((isConnected) => {
    if (isConnected) handleAccess(entitlementStore.getState().access);
  });
  purchases.onTransaction((transaction) => void processTransaction(transaction, 'update'));
  void checkLatestTransaction();

  return store;
}
