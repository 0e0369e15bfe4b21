import type { AppLifecycle, AppStatus } from '../../src/services/appLifecycle';
import type { Observable, Subscribe } from '../../src/services/subscription';
import type { AppProcess } from './appProcess';
import { createEmitter, createObservable } from './observable';

export interface FakeAppLifecycle extends AppLifecycle {
  /** Passes through `inactive`, as iOS does. */
  moveToBackground: () => void;
  moveToForeground: () => void;
  /** Makes the app `inactive`, as system UI does, until the returned function is called. */
  beginInterruption: () => () => void;
  /** The native blur. */
  isOverlayVisible: Observable<boolean>;
  /** Fires after `status` became `background`. */
  onBackground: Subscribe;
}

export function createFakeAppLifecycle(appProcess: AppProcess): FakeAppLifecycle {
  const status = createObservable<AppStatus>('active');
  const isOverlayVisible = createObservable(false);
  const background = createEmitter();
  const interruptions = new Set<symbol>();
  let isInBackground = false;
  let isLockScreenPending = false;

  function updateStatus(): void {
    const foregroundStatus = interruptions.size > 0 ? 'inactive' : 'active';
    status.setValue(isInBackground ? 'background' : foregroundStatus);
    isOverlayVisible.setValue(status.getValue() !== 'active' || isLockScreenPending);
  }

  function beginInterruption(): () => void {
    const interruption = Symbol();
    interruptions.add(interruption);
    updateStatus();
    return () => {
      interruptions.delete(interruption);
      updateStatus();
    };
  }

  return {
    status: { getValue: status.getValue, subscribe: appProcess.scopeSubscribe(status.subscribe) },
    isOverlayVisible,
    beginInterruption,
    onBackground: background.subscribe,
    notifyLockScreenRendered() {
      isLockScreenPending = false;
      updateStatus();
    },
    moveToBackground() {
      if (isInBackground) return;
      const endInterruption = beginInterruption();
      isInBackground = true;
      isLockScreenPending = true;
      endInterruption();
      background.emit(undefined);
    },
    moveToForeground() {
      isInBackground = false;
      updateStatus();
    },
  };
}
