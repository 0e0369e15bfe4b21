import { boolean, object, string } from 'yup';

import type { StoredTrial, Trial } from '../core/trial';
import type { Keychain } from '../services/keychain';
import type { Transaction } from '../services/purchases';

// Three local keychain items: an interrupted write loses at most one, and a reinstall none.
const TRIAL_KEYS: Record<keyof Trial, string> = {
  trialStartedAt: 'entitlement.trialStartedAt',
  maxObservedAt: 'entitlement.maxObservedAt',
};
const PURCHASE_KEY = 'entitlement.purchase';
const USERNAME = 'entitlement';

export interface StoredPurchase extends Transaction {
  /** ISO 8601 in UTC. */
  lastVerifiedAt: string;
}

/**
 * A keychain error rejects. A value that cannot be parsed is read as absent, because reading it
 * again would never succeed: the next write or the App Store replaces it.
 */
export interface EntitlementRepository {
  readTrial: () => Promise<StoredTrial>;
  writeTrialTime: (field: keyof Trial, timeMs: number) => Promise<void>;
  readPurchase: () => Promise<StoredPurchase | null>;
  writePurchase: (purchase: StoredPurchase) => Promise<void>;
}

const purchaseSchema = object({
  productId: string().required(),
  transactionId: string().required(),
  purchased: boolean().required(),
  lastVerifiedAt: string().required(),
}).json();

export function createEntitlementRepository(keychain: Keychain): EntitlementRepository {
  async function readValue(key: string): Promise<string | null> {
    return (await keychain.getItem(key, 'local'))?.value ?? null;
  }

  async function writeValue(key: string, value: string): Promise<void> {
    // A write deletes the item first. On a locked device, this read rejects before that happens.
    if ((await readValue(key)) === value) return;
    await keychain.setItem(key, { username: USERNAME, value }, 'local');
  }

  async function readTrialTime(field: keyof Trial): Promise<number | null> {
    const timeMs = Date.parse((await readValue(TRIAL_KEYS[field])) ?? '');
    return Number.isNaN(timeMs) ? null : timeMs;
  }

  async function readTrial(): Promise<StoredTrial> {
    const [trialStartedAt, maxObservedAt] = await Promise.all([
      readTrialTime('trialStartedAt'),
      readTrialTime('maxObservedAt'),
    ]);
    return { trialStartedAt, maxObservedAt };
  }

  async function readPurchase(): Promise<StoredPurchase | null> {
    const value = await readValue(PURCHASE_KEY);
    return purchaseSchema.validate(value).catch(() => null);
  }

  return {
    readTrial,
    writeTrialTime: (field, timeMs) =>
      writeValue(TRIAL_KEYS[field], new Date(timeMs).toISOString()),
    readPurchase,
    writePurchase: (purchase) => writeValue(PURCHASE_KEY, JSON.stringify(purchase)),
  };
}
