import { appStoreClient } from '../../modules/apple-services';
import type {
  StoreStatus,
  TransactionResponse,
  VerifiedTransaction,
} from '../../modules/apple-services/specs/AppStoreClient.nitro';
import type { PurchaseErrorCode, Purchases, Transaction } from '../services/purchases';

const ERROR_CODES: Record<Exclude<StoreStatus, 'succeeded'>, PurchaseErrorCode> = {
  userCancelled: 'cancelled',
  pending: 'pending',
  unverified: 'unverified',
  purchaseNotAllowed: 'notAllowed',
  productUnavailable: 'network',
  otherError: 'network',
};

function throwIfFailed(status: StoreStatus): void {
  if (status !== 'succeeded') throw new Error(ERROR_CODES[status]);
}

function toTransaction({ productId, transactionId, isRevoked }: VerifiedTransaction): Transaction {
  return { productId, transactionId, purchased: !isRevoked };
}

function readTransaction({ status, transaction }: TransactionResponse): Transaction | null {
  throwIfFailed(status);
  return transaction ? toTransaction(transaction) : null;
}

async function getLatestTransaction(productId: string): Promise<Transaction | null> {
  return readTransaction(await appStoreClient.getLatestTransaction(productId));
}

export function createPurchases(): Purchases {
  return {
    async loadProduct(productId) {
      const { status, displayPrice } = await appStoreClient.loadPrice(productId);
      throwIfFailed(status);
      if (displayPrice === undefined) throw new Error(ERROR_CODES.otherError);
      return { productId, displayPrice };
    },
    async purchase(productId) {
      const transaction = readTransaction(await appStoreClient.purchase(productId));
      if (transaction === null) throw new Error(ERROR_CODES.otherError);
      return transaction;
    },
    getLatestTransaction,
    async restore(productId) {
      throwIfFailed(await appStoreClient.synchronize());
      const entitlement = readTransaction(await appStoreClient.getCurrentEntitlement(productId));
      // Current entitlements omit a refund, and have been reported empty for paying users.
      return entitlement ?? getLatestTransaction(productId);
    },
    finishTransaction: (transactionId) => appStoreClient.finishTransaction(transactionId),
    onTransaction(listener) {
      const listenerId = appStoreClient.addTransactionListener((transaction) =>
        listener(toTransaction(transaction)),
      );
      return () => appStoreClient.removeTransactionListener(listenerId);
    },
  };
}
