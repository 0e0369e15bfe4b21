import { AppState } from 'react-native';

import { presentation } from '../../modules/apple-services';
import type { AppLifecycle, AppStatus } from '../services/appLifecycle';
import { createObservable } from './observable';

const OVERLAY_TIMEOUT_MS = 1000;

function toAppStatus(appState: string | null | undefined): AppStatus {
  return appState === 'active' || appState === 'background' ? appState : 'inactive';
}

/**
 * React Native mounts a render at the end of its task, after the effects have run. Releasing the
 * overlay within that task could uncover the previous screen for a frame.
 */
function releaseOverlayAfterMount(): void {
  setTimeout(() => presentation.notifyLockScreenRendered(), 0);
}

export function createAppLifecycle(): AppLifecycle {
  const status = createObservable(toAppStatus(AppState.currentState));
  let overlayTimer: ReturnType<typeof setTimeout> | undefined;

  AppState.addEventListener('change', (appState) => {
    clearTimeout(overlayTimer);
    // Removes the overlay even if another screen, such as an error, replaces the lock screen.
    // The timer is in JavaScript so that it cannot fire before JavaScript has handled the lock.
    if (appState === 'active') {
      overlayTimer = setTimeout(() => presentation.notifyLockScreenRendered(), OVERLAY_TIMEOUT_MS);
    }
    status.setValue(toAppStatus(appState));
  });

  return { status, notifyLockScreenRendered: releaseOverlayAfterMount };
}
