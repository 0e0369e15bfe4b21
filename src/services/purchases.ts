import type { Subscribe } from './subscription';

export interface Product {
  productId: string;
  /** The price in the storefront's currency and format, such as `$4.99`. */
  displayPrice: string;
}

/** A transaction whose signature StoreKit verified. */
export interface Transaction {
  productId: string;
  transactionId: string;
  /** `false` if the transaction has a revocation date, as after a refund. */
  purchased: boolean;
}

/** `pending` is Ask to Buy. `network` covers every failure to reach the store or its product. */
export type PurchaseErrorCode = 'cancelled' | 'pending' | 'unverified' | 'notAllowed' | 'network';

/** StoreKit 2. A failed call rejects with an `Error` whose `message` is a `PurchaseErrorCode`. */
export interface Purchases {
  loadProduct: (productId: string) => Promise<Product>;
  /** Shows the system's purchase sheet. The caller finishes the transaction. */
  purchase: (productId: string) => Promise<Transaction>;
  /** Resolves the latest transaction, revoked or not, without a prompt. */
  getLatestTransaction: (productId: string) => Promise<Transaction | null>;
  /** Synchronizes with the App Store, which prompts for credentials, then reads the entitlement. */
  restore: (productId: string) => Promise<Transaction | null>;
  finishTransaction: (transactionId: string) => Promise<void>;
  /** Delivers unfinished transactions from earlier launches, then every later update. */
  onTransaction: Subscribe<Transaction>;
}
