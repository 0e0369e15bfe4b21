import type { Keychain, KeychainItem, KeychainScope } from '../../src/services/keychain';
import type { AppProcess } from './appProcess';
import { type CallMonitor, createCallMonitor } from './callMonitor';
import type { FakeDevice } from './device';

export interface KeychainCall {
  method: keyof Keychain;
  /** `null` for `listLocalKeys`. */
  key: string | null;
  scope: KeychainScope;
}

export interface FakeKeychain extends Keychain {
  /** `setItem` has two steps, delete and add. Every other call has one. */
  calls: CallMonitor<KeychainCall>;
  /** Makes each later call occupy the serial queue for `delayMs`. */
  setDelay: (delayMs: number) => void;
  /** Reads without a call. */
  peekItem: (key: string, scope: KeychainScope) => KeychainItem | null;
  /** Writes without a call, or deletes if `item` is `null`. */
  replaceItem: (key: string, item: KeychainItem | null, scope: KeychainScope) => void;
}

/** Browsers raise the delay of a timer to this value if it is nested in five others. */
const MIN_NESTED_TIMER_MS = 4;

/** Resolves in a task that no timer started, which resets the nesting level. */
function waitForMessageTask(): Promise<void> {
  const { port1, port2 } = new MessageChannel();
  return new Promise((resolve) => {
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

/** `time` is a value of `performance.now`. */
async function waitUntilTime(time: number): Promise<void> {
  const delayMs = Math.round(time - performance.now());
  if (delayMs <= 0) return;
  if (delayMs < MIN_NESTED_TIMER_MS) await waitForMessageTask();
  await new Promise((resolve) => setTimeout(resolve, delayMs));
}

function throwKeychainError(): never {
  throw new Error('Injected keychain failure');
}

export function createFakeKeychain(device: FakeDevice, appProcess: AppProcess): FakeKeychain {
  const { state, iCloud } = device;
  const { calls, runCall } = createCallMonitor<KeychainCall>(appProcess);
  let queueTail: Promise<unknown> = Promise.resolve();
  let callDelayMs = 0;
  let queueEndTime = 0;

  function peekItem(key: string, scope: KeychainScope): KeychainItem | null {
    if (scope === 'local') return state.localItems.get(key) ?? null;
    return state.synchronizableItems.get(key)?.item ?? null;
  }

  function replaceItem(key: string, item: KeychainItem | null, scope: KeychainScope): void {
    if (scope === 'synchronizable') iCloud.keychain.writeItem(state, key, item);
    else if (item === null) state.localItems.delete(key);
    else state.localItems.set(key, item);
  }

  function requireUnlocked<Value>(step: () => Value): () => Value {
    return () => {
      if (state.isLocked) throw new Error('E_AUTH_INTERACTION_NOT_ALLOWED');
      return step();
    };
  }

  function enqueueCall<Value>(
    call: KeychainCall,
    finalStep: () => Value,
    leadingSteps?: (() => void)[],
  ): Promise<Value> {
    // The real queue has its own thread, so it advances while JavaScript is busy.
    const endTime = Math.max(queueEndTime, performance.now()) + callDelayMs;
    queueEndTime = endTime;
    const result = queueTail.then(async () => {
      if (callDelayMs > 0) await waitUntilTime(endTime);
      return runCall(call, {
        leadingSteps,
        finalStep: requireUnlocked(finalStep),
        fail: throwKeychainError,
      });
    });
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    calls,
    peekItem,
    replaceItem,
    setDelay(delayMs) {
      callDelayMs = delayMs;
    },
    getItem: (key, scope) =>
      enqueueCall({ method: 'getItem', key, scope }, () => peekItem(key, scope)),
    // Whether a locked device permits a deletion is unconfirmed, so each call takes its worse case:
    // `setItem` loses the previous item, and `deleteItem` fails.
    setItem: (key, item, scope) =>
      enqueueCall({ method: 'setItem', key, scope }, () => replaceItem(key, { ...item }, scope), [
        () => replaceItem(key, null, scope),
      ]),
    deleteItem: (key, scope) =>
      enqueueCall({ method: 'deleteItem', key, scope }, () => replaceItem(key, null, scope)),
    listLocalKeys: () =>
      enqueueCall({ method: 'listLocalKeys', key: null, scope: 'local' }, () => [
        ...state.localItems.keys(),
      ]),
  };
}
