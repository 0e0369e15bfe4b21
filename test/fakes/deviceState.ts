import type { BiometryType } from '../../src/services/deviceAuthentication';
import type { KeychainItem } from '../../src/services/keychain';
import type { Transaction } from '../../src/services/purchases';
import type { CameraAccess } from '../../src/services/qrScanner';

export const DEFAULT_ACCOUNT_ID = 'account-1';

/** `manual` waits for `deliverItems`. `never` is a device with iCloud Keychain turned off. */
export type KeychainDelivery = 'immediate' | 'manual' | 'never';

export interface VersionedItem {
  /** `null` records a deletion. */
  item: KeychainItem | null;
  version: number;
}

/** What outlives a launch of the app, apart from the database file. Only data, so it serializes. */
export interface DeviceState {
  isMac: boolean;
  /** While `true`, the keychain and the database are inaccessible. */
  isLocked: boolean;
  isPasscodeSet: boolean;
  biometryType: BiometryType | null;
  isConnected: boolean;
  /** `null` while signed out. */
  iCloudAccountId: string | null;
  keychainDelivery: KeychainDelivery;
  localItems: Map<string, KeychainItem>;
  synchronizableItems: Map<string, VersionedItem>;
  clockOffsetMs: number;
  /** If not `null`, the time that the clock reports regardless of `Date.now`. */
  frozenTime: number | null;
  cameraAccess: CameraAccess;
  clipboard: { text: string; expiresAt: number | null };
  /** Maps a file URL to its contents. */
  temporaryFiles: Map<string, string>;
  inboxFileUrls: string[];
  /** The App Store's record of the purchase. */
  storeTransaction: Transaction | null;
  unfinishedTransactions: Transaction[];
}

/** The default is an unlocked iPhone with Face ID that is online and signed in to iCloud. */
export function createDeviceState(overrides: Partial<DeviceState> = {}): DeviceState {
  return {
    isMac: false,
    isLocked: false,
    isPasscodeSet: true,
    biometryType: 'faceId',
    isConnected: true,
    iCloudAccountId: DEFAULT_ACCOUNT_ID,
    keychainDelivery: 'immediate',
    localItems: new Map(),
    synchronizableItems: new Map(),
    clockOffsetMs: 0,
    frozenTime: null,
    cameraAccess: 'notAsked',
    clipboard: { text: '', expiresAt: null },
    temporaryFiles: new Map(),
    inboxFileUrls: [],
    storeTransaction: null,
    unfinishedTransactions: [],
    ...overrides,
  };
}
