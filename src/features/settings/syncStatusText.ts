import type { SyncStoreState } from '../../stores/syncStore';
import { formatCount, formatEntryCount } from '../../ui/format';
import type { ColorName } from '../../ui/tokens';

export interface SyncStatusText {
  status: string;
  detail?: string;
  color: ColorName;
}

const DISABLED_DETAILS = {
  accountChanged: 'Turned off because the iCloud account changed',
  cloudDataDeleted: 'Turned off because this app’s iCloud data was deleted',
};

const UNAVAILABLE_DETAILS = {
  signedOut: 'Sign in to iCloud in the system settings',
  accountUnavailable: 'Your iCloud account is not available right now',
  storageFull: 'Your iCloud storage is full',
};

export function getSyncStatusText(sync: SyncStoreState): SyncStatusText {
  if (!sync.isEnabled) {
    return sync.disabledReason === null
      ? { status: 'Off', color: 'secondaryText' }
      : { status: 'Off', detail: DISABLED_DETAILS[sync.disabledReason], color: 'warning' };
  }
  switch (sync.status) {
    case 'upToDate':
      return { status: 'Up to date', color: 'success' };
    case 'syncing':
      return {
        status: 'Syncing',
        detail:
          sync.missingSecretCount > 0
            ? `${formatEntryCount(sync.missingSecretCount)} waiting for iCloud Keychain`
            : undefined,
        color: 'accent',
      };
    case 'offline':
      return {
        status: 'Offline',
        detail:
          sync.pendingCount > 0 ? `${formatCount(sync.pendingCount, 'change')} waiting` : undefined,
        color: 'secondaryText',
      };
    case 'cloudUnavailable':
      return {
        status: 'Cloud unavailable',
        detail: UNAVAILABLE_DETAILS[sync.unavailableReason ?? 'accountUnavailable'],
        color: 'danger',
      };
  }
}
