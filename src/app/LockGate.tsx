import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { LockScreen } from '../features/lock/LockScreen';
import { StorageErrorScreen } from '../features/lock/StorageErrorScreen';
import { useAppStore } from '../stores/storeContext';
import { Navigator } from './Navigator';
import { UnexpectedErrorScreen } from './UnexpectedErrorScreen';

/** Unmounts the navigator while locked, because native sheets are drawn above any overlay. */
export function LockGate(): ReactNode {
  const isUnlocked = useAppStore('lock', (state) => state.status === 'unlocked');
  const loadStatus = useAppStore('entries', (state) => state.loadStatus);
  const discardDraft = useAppStore('draft', (state) => state.discardDraft);

  if (!isUnlocked) return <LockScreen />;
  if (loadStatus === 'failed' || loadStatus === 'newerFormat') {
    return <StorageErrorScreen loadStatus={loadStatus} />;
  }
  return (
    // An open draft would reopen Add Entry, which may be the screen that failed.
    <ErrorBoundary FallbackComponent={UnexpectedErrorScreen} onReset={discardDraft}>
      <Navigator />
    </ErrorBoundary>
  );
}
