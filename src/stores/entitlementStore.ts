import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { MINUTE_MS } from '../core/time';
import { getTrialDaysLeft, resumeTrial, type Trial } from '../core/trial';
import type { AppStatus } from '../services/appLifecycle';
import type { Transaction } from '../services/purchases';
import type { Services } from '../services/services';
import { createEntitlementRepository } from '../storage/entitlementRepository';
import { onUnlock, type LockStore } from './lockStore';

/** While the app stays unlocked, `maxObservedAt` is written this often and when a day ends. */
const PERSIST_INTERVAL_MS = 60 * MINUTE_MS;

/** `failed` is a keychain read error, which neither starts nor ends the trial. */
export type Access = 'loading' | 'failed' | 'trial' | 'expired' | 'purchased';

/** `latest` is the App Store's newest transaction for the product. An `update` may be older. */
export type TransactionSource = 'latest' | 'update';

export interface EntitlementState {
  access: Access;
  /** 1 to 7 while `access` is `trial`, otherwise 0. */
  daysLeft: number;
  /** Reads the keychain unless an earlier read succeeded. Never rejects. */
  loadEntitlement: () => Promise<void>;
  /** Advances the trial to the clock's time. Changes the state only when a day ends. */
  observeTime: () => void;
  /** Applies a purchase or a refund. Resolves `false` if it could not be persisted. */
  recordTransaction: (transaction: Transaction, source: TransactionSource) => Promise<boolean>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

type EntitlementServices = Pick<Services, 'appLifecycle' | 'clock' | 'keychain'>;

/** Returns whether the user may see and copy codes. */
export function selectHasAccess({ access }: EntitlementState): boolean {
  return access === 'trial' || access === 'purchased';
}

export function createEntitlementStore(
  { appLifecycle, clock, keychain }: EntitlementServices,
  lockStore: LockStore,
): EntitlementStore {
  const repository = createEntitlementRepository(keychain);
  const runSerially = pLimit(1);
  /** `null` until it has been read. */
  let trial: Trial | null = null;
  /** `null` until it has been read or the App Store has reported it. */
  let isPurchased: boolean | null = null;
  /** The id of the purchase that the App Store confirmed during this launch. */
  let confirmedTransactionId: string | null = null;
  let hasReadFailed = false;
  let nextPersistAt = 0;

  const store = createStore<EntitlementState>(() => ({
    access: 'loading',
    daysLeft: 0,
    loadEntitlement,
    observeTime,
    recordTransaction,
  }));

  function getAccess(): Pick<EntitlementState, 'access' | 'daysLeft'> {
    if (isPurchased === true) return { access: 'purchased', daysLeft: 0 };
    if (isPurchased === null || trial === null) {
      return { access: hasReadFailed ? 'failed' : 'loading', daysLeft: 0 };
    }
    const daysLeft = getTrialDaysLeft(trial);
    return { access: daysLeft > 0 ? 'trial' : 'expired', daysLeft };
  }

  function publishAccess(): void {
    const { access, daysLeft } = getAccess();
    const state = store.getState();
    if (access !== state.access || daysLeft !== state.daysLeft) {
      store.setState({ access, daysLeft });
    }
  }

  async function persistTrial(): Promise<void> {
    if (trial === null) return;
    const { trialStartedAt, maxObservedAt } = trial;
    nextPersistAt = maxObservedAt + PERSIST_INTERVAL_MS;
    // After a failed write, the trial continues from memory and the next call writes it again.
    await Promise.allSettled([
      runSerially(repository.writeTrialTime, 'trialStartedAt', trialStartedAt),
      runSerially(repository.writeTrialTime, 'maxObservedAt', maxObservedAt),
    ]);
  }

  async function readEntitlement(): Promise<void> {
    if (trial !== null) return;
    hasReadFailed = false;
    publishAccess();
    try {
      // The purchase is read first, so that it is known even if reading the trial fails.
      isPurchased ??= (await repository.readPurchase())?.purchased ?? false;
      trial = resumeTrial(await repository.readTrial(), clock.getTime());
    } catch {
      hasReadFailed = true;
    }
    publishAccess();
  }

  async function loadEntitlement(): Promise<void> {
    if (trial !== null) return;
    await runSerially(readEntitlement);
    await persistTrial();
  }

  function observeTime(): void {
    if (trial === null) return;
    const previousDaysLeft = getTrialDaysLeft(trial);
    trial = resumeTrial(trial, clock.getTime());
    publishAccess();
    if (getTrialDaysLeft(trial) !== previousDaysLeft || trial.maxObservedAt >= nextPersistAt) {
      void persistTrial();
    }
  }

  /** A refund of an earlier purchase must not revoke the purchase that replaced it. */
  async function isCurrentRefund(refund: Transaction, source: TransactionSource): Promise<boolean> {
    if (confirmedTransactionId !== null) return refund.transactionId === confirmedTransactionId;
    if (source === 'latest') return true;
    return refund.transactionId === (await repository.readPurchase())?.transactionId;
  }

  async function applyTransaction(
    transaction: Transaction,
    source: TransactionSource,
  ): Promise<void> {
    const { productId, transactionId, purchased } = transaction;
    if (!purchased && !(await isCurrentRefund(transaction, source))) return;
    isPurchased = purchased;
    confirmedTransactionId = purchased ? transactionId : null;
    publishAccess();

    // An interrupted write loses the item, so the check at each launch does not rewrite it.
    const stored = await repository.readPurchase();
    if (stored?.transactionId === transactionId && stored.purchased === purchased) return;
    const lastVerifiedAt = new Date(clock.getTime()).toISOString();
    await repository.writePurchase({ productId, transactionId, purchased, lastVerifiedAt });
  }

  function recordTransaction(
    transaction: Transaction,
    source: TransactionSource,
  ): Promise<boolean> {
    return runSerially(applyTransaction, transaction, source).then(
      () => true,
      () => false,
    );
  }

  function handleAppStatus(appStatus: AppStatus): void {
    // The keychain can be unreadable during a launch in the background.
    if (appStatus === 'active') void loadEntitlement();
  }

  appLifecycle.status.subscribe(handleAppStatus);
  handleAppStatus(appLifecycle.status.getValue());
  onUnlock(lockStore, (unlockSignal) => {
    observeTime();
    unlockSignal.addEventListener('abort', () => {
      observeTime();
      void persistTrial();
    });
  });

  return store;
}
