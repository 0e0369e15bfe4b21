import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createCodeGenerator } from '../core/totp';
import { isLive } from '../storage/entryRow';
import type { RowChange } from '../storage/entryTable';
import type { Storage } from '../storage/storage';
import type { VisibleSecrets } from '../sync/syncContext';
import { onUnlock, type LockStore } from './lockStore';

/** Enough to keep the keychain's serial queue busy. A read that has started cannot be dropped. */
const MAX_CONCURRENT_READS = 4;
/** A row shows the current code and the next one. */
const MEMOIZED_CODE_COUNT = 2;

export type SecretState =
  | { status: 'loading' }
  | { status: 'ready'; getCode: (timeStep: number) => string }
  | { status: 'missing' }
  | { status: 'unreadable' };

const LOADING: SecretState = { status: 'loading' };
const MISSING: SecretState = { status: 'missing' };
const UNREADABLE: SecretState = { status: 'unreadable' };

export interface SecretsState {
  /** Returns a stable reference, so a selector may call it. */
  getSecretState: (id: string) => SecretState;
  /** Reads the secret if it is not cached. The returned function drops a read that is queued. */
  watchSecret: (id: string) => () => void;
  /** Resolves a settled state, and retries an unreadable one. `unreadable` while locked. */
  loadSecretState: (id: string) => Promise<SecretState>;
  /** Uncached. Resolves `null` if this device lacks the secret; rejects on an error or the lock. */
  readSecret: (id: string) => Promise<string | null>;
}

export type SecretsStore = StoreApi<SecretsState>;

function createReadyState(secret: string): SecretState {
  const generateCode = createCodeGenerator(secret);
  let recentCodes: { timeStep: number; code: string }[] = [];

  function getCode(timeStep: number): string {
    const otherCodes = recentCodes.filter((recent) => recent.timeStep !== timeStep);
    const code =
      recentCodes.find((recent) => recent.timeStep === timeStep)?.code ?? generateCode(timeStep);
    recentCodes = [...otherCodes, { timeStep, code }].slice(-MEMOIZED_CODE_COUNT);
    return code;
  }

  return { status: 'ready', getCode };
}

export function createSecretsStore(
  { table, secrets }: Storage,
  lockStore: LockStore,
): { store: SecretsStore; visibleSecrets: VisibleSecrets } {
  const states = new Map<string, SecretState>();
  const watcherCounts = new Map<string, number>();
  /** Removing a read from this map discards its result. */
  const reads = new Map<string, Promise<void>>();
  const limitReads = pLimit(MAX_CONCURRENT_READS);

  function isUnlocked(): boolean {
    // The signal aborts before the status changes.
    return lockStore.getState().unlockSignal?.aborted === false;
  }

  function notifySubscribers(): void {
    store.setState({});
  }

  async function readState(id: string): Promise<SecretState> {
    try {
      const secret = await secrets.readSecret(id, 'local');
      return secret === null ? MISSING : createReadyState(secret);
    } catch {
      return UNREADABLE;
    }
  }

  function requestRead(id: string): void {
    if (!isUnlocked() || states.has(id) || reads.has(id)) return;
    const read: Promise<void> = limitReads(async () => {
      if (reads.get(id) !== read) return;
      const state = watcherCounts.has(id) ? await readState(id) : null;
      if (reads.get(id) !== read) return;
      reads.delete(id);
      if (state === null) return;
      states.set(id, state);
      notifySubscribers();
    });
    reads.set(id, read);
  }

  function watchSecret(id: string): () => void {
    watcherCounts.set(id, (watcherCounts.get(id) ?? 0) + 1);
    requestRead(id);
    return () => {
      const watcherCount = (watcherCounts.get(id) ?? 0) - 1;
      if (watcherCount > 0) watcherCounts.set(id, watcherCount);
      else watcherCounts.delete(id);
    };
  }

  async function loadSecretState(id: string): Promise<SecretState> {
    if (states.get(id) === UNREADABLE) {
      states.delete(id);
      notifySubscribers();
    }
    const releaseSecret = watchSecret(id);
    while (reads.has(id)) await reads.get(id);
    releaseSecret();
    return states.get(id) ?? UNREADABLE;
  }

  async function readSecret(id: string): Promise<string | null> {
    const { unlockSignal } = lockStore.getState();
    if (unlockSignal === null) throw new Error(`Cannot read the secret of ${id} while locked`);
    const secret = await secrets.readSecret(id, 'local');
    if (unlockSignal.aborted) throw new Error(`The app locked while reading the secret of ${id}`);
    return secret;
  }

  async function waitForReads(): Promise<void> {
    while (reads.size > 0) await Promise.all(reads.values());
  }

  function isStateStale({ previousRow, row }: RowChange): boolean {
    if (row.secretDigest === null && states.get(row.record.id) === MISSING) return false;
    const isReleased = !isLive(row) && !watcherCounts.has(row.record.id);
    return isReleased || row.secretDigest !== previousRow?.secretDigest;
  }

  function handleRowChanges(changes: readonly RowChange[]): void {
    let hasChanged = false;
    for (const { row } of changes.filter(isStateStale)) {
      const { id } = row.record;
      if (states.delete(id)) hasChanged = true;
      reads.delete(id);
      if (watcherCounts.has(id)) requestRead(id);
    }
    if (hasChanged) notifySubscribers();
  }

  function clearStates(): void {
    states.clear();
    reads.clear();
    notifySubscribers();
  }

  const store = createStore<SecretsState>(() => ({
    getSecretState: (id) => states.get(id) ?? LOADING,
    watchSecret,
    loadSecretState,
    readSecret,
  }));

  table.onChange(handleRowChanges);
  onUnlock(lockStore, (signal) => {
    signal.addEventListener('abort', clearStates);
    for (const id of watcherCounts.keys()) requestRead(id);
  });

  return {
    store,
    visibleSecrets: { getIds: () => Array.from(watcherCounts.keys()), waitForReads },
  };
}
