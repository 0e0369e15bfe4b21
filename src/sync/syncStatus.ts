import type { CloudErrorCode } from '../services/cloudDatabase';

export type UnavailableReason = 'signedOut' | 'accountUnavailable' | 'storageFull';

export interface SyncStatus {
  status: 'upToDate' | 'syncing' | 'offline' | 'cloudUnavailable';
  unavailableReason: UnavailableReason | null;
}

export interface SyncActivity {
  isConnected: boolean;
  isRunning: boolean;
  /** The error that ended the last run, if it failed. */
  error: CloudErrorCode | null;
  /** The last run succeeded, nothing is pending, and every secret is present and reconciled. */
  isComplete: boolean;
}

const UNAVAILABLE_REASONS: Partial<Record<CloudErrorCode, UnavailableReason>> = {
  notAuthenticated: 'signedOut',
  accountTemporarilyUnavailable: 'accountUnavailable',
  quotaExceeded: 'storageFull',
};

export function getSyncStatus(activity: SyncActivity): SyncStatus {
  const { isConnected, isRunning, error, isComplete } = activity;
  if (!isConnected) return { status: 'offline', unavailableReason: null };
  if (isRunning) return { status: 'syncing', unavailableReason: null };
  if (error === 'networkUnavailable') return { status: 'offline', unavailableReason: null };

  const unavailableReason = error && UNAVAILABLE_REASONS[error];
  if (unavailableReason) return { status: 'cloudUnavailable', unavailableReason };
  return { status: isComplete ? 'upToDate' : 'syncing', unavailableReason: null };
}
