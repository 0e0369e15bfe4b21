import type {
  Product,
  PurchaseErrorCode,
  Purchases,
  Transaction,
} from '../../src/services/purchases';
import type { FakeAppLifecycle } from './appLifecycle';
import { type AppProcess, createUnsettledPromise } from './appProcess';
import { type CallMonitor, createCallMonitor } from './callMonitor';
import type { DeviceState } from './deviceState';
import { createEmitter } from './observable';
import { createSystemPrompt, type SystemPrompt } from './systemPrompt';

export const FAKE_PRODUCT: Product = { productId: 'unlock.lifetime', displayPrice: '$4.99' };

export const FAKE_TRANSACTION: Transaction = {
  productId: FAKE_PRODUCT.productId,
  transactionId: '2000000123',
  purchased: true,
};

export type PurchaseOutcome = 'purchased' | PurchaseErrorCode;

/** A `hanging` store never settles a call. An `unreachable` one rejects with `network`. */
export type StoreAvailability = 'available' | 'unreachable' | 'hanging';

interface PurchasesCall {
  method: Exclude<keyof Purchases, 'onTransaction'>;
}

export interface FakePurchases extends Purchases {
  /** A `fail` fault rejects with `network`. */
  calls: CallMonitor<PurchasesCall>;
  /** Answers `purchased` by default. */
  purchaseSheet: SystemPrompt<Product, PurchaseOutcome>;
  /** The request for credentials in `restore`. Answers `signedIn` by default. */
  signInPrompt: SystemPrompt<'signIn', 'signedIn' | 'cancelled'>;
  setAvailability: (availability: StoreAvailability) => void;
  /** Sets the App Store's record without an update, as after a purchase on another device. */
  setStoreTransaction: (transaction: Transaction | null) => void;
  /** Delivers a purchase as an update, as after an Ask to Buy approval. */
  sendPurchase: () => void;
  sendRefund: () => void;
  listUnfinishedTransactions: () => Transaction[];
}

function throwNetworkError(): never {
  throw new Error('network');
}

export function createFakePurchases(
  state: DeviceState,
  appLifecycle: FakeAppLifecycle,
  appProcess: AppProcess,
): FakePurchases {
  const { calls, runCall } = createCallMonitor<PurchasesCall>(appProcess);
  const updates = createEmitter<Transaction>();
  const purchaseSheet = createSystemPrompt<Product, PurchaseOutcome>({
    name: 'purchase sheet',
    automaticAnswer: 'purchased',
    onOpen: appLifecycle.beginInterruption,
  });
  const signInPrompt = createSystemPrompt<'signIn', 'signedIn' | 'cancelled'>({
    name: 'App Store sign-in prompt',
    automaticAnswer: 'signedIn',
    onOpen: appLifecycle.beginInterruption,
  });
  let storeAvailability: StoreAvailability = 'available';

  async function executeCall<Value>(
    method: PurchasesCall['method'],
    finalStep: () => Value | Promise<Value>,
  ): Promise<Value> {
    return runCall({ method }, { finalStep, fail: throwNetworkError });
  }

  function sendRequest<Value>(
    method: PurchasesCall['method'],
    productId: string,
    request: () => Value | Promise<Value>,
  ): Promise<Value> {
    return executeCall(method, () => {
      if (storeAvailability === 'hanging') return createUnsettledPromise();
      if (storeAvailability === 'unreachable' || !state.isConnected) throwNetworkError();
      if (productId !== FAKE_PRODUCT.productId) throwNetworkError();
      return request();
    });
  }

  function recordTransaction(transaction: Transaction): Transaction {
    state.storeTransaction = transaction;
    state.unfinishedTransactions = [transaction];
    return transaction;
  }

  return {
    calls,
    purchaseSheet,
    signInPrompt,
    loadProduct: (productId) => sendRequest('loadProduct', productId, () => FAKE_PRODUCT),
    purchase: (productId) =>
      sendRequest('purchase', productId, async () => {
        const outcome = await purchaseSheet.show(FAKE_PRODUCT);
        if (outcome !== 'purchased') throw new Error(outcome);
        return recordTransaction(FAKE_TRANSACTION);
      }),
    getLatestTransaction: (productId) =>
      sendRequest('getLatestTransaction', productId, () => state.storeTransaction),
    restore: (productId) =>
      sendRequest('restore', productId, async () => {
        if ((await signInPrompt.show('signIn')) === 'cancelled') throw new Error('cancelled');
        return state.storeTransaction;
      }),
    finishTransaction: (transactionId) =>
      executeCall('finishTransaction', () => {
        state.unfinishedTransactions = state.unfinishedTransactions.filter(
          (transaction) => transaction.transactionId !== transactionId,
        );
      }),
    onTransaction(listener) {
      const unsubscribe = appProcess.scopeSubscribe(updates.subscribe)(listener);
      for (const transaction of state.unfinishedTransactions) {
        void Promise.resolve(transaction).then(listener);
      }
      return unsubscribe;
    },
    setAvailability(availability) {
      storeAvailability = availability;
    },
    setStoreTransaction(transaction) {
      state.storeTransaction = transaction;
    },
    sendPurchase: () => updates.emit(recordTransaction(FAKE_TRANSACTION)),
    sendRefund: () => updates.emit(recordTransaction({ ...FAKE_TRANSACTION, purchased: false })),
    listUnfinishedTransactions: () => [...state.unfinishedTransactions],
  };
}
