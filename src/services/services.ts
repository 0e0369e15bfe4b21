import type { AppLifecycle } from './appLifecycle';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { CloudDatabase } from './cloudDatabase';
import type { Database } from './database';
import type { DeviceAuthentication } from './deviceAuthentication';
import type { DeviceInfo } from './deviceInfo';
import type { Dialogs } from './dialogs';
import type { Display } from './display';
import type { FileSharing } from './fileSharing';
import type { Haptics } from './haptics';
import type { Keychain } from './keychain';
import type { Links } from './links';
import type { Network } from './network';
import type { Purchases } from './purchases';
import type { QrScanner } from './qrScanner';
import type { UserInput } from './userInput';

/** Every device capability. A consumer declares its subset with `Pick`. */
export interface Services {
  appLifecycle: AppLifecycle;
  clipboard: Clipboard;
  clock: Clock;
  cloudDatabase: CloudDatabase;
  database: Database;
  deviceAuthentication: DeviceAuthentication;
  deviceInfo: DeviceInfo;
  dialogs: Dialogs;
  display: Display;
  fileSharing: FileSharing;
  haptics: Haptics;
  keychain: Keychain;
  links: Links;
  network: Network;
  purchases: Purchases;
  qrScanner: QrScanner;
  userInput: UserInput;
}
