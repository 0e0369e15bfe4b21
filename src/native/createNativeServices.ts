import type { Services } from '../services/services';
import { createAppLifecycle } from './appLifecycle';
import { createClipboard } from './clipboard';
import { createClock } from './clock';
import { createCloudDatabase } from './cloudDatabase';
import { createDatabase } from './database';
import { createDeviceAuthentication } from './deviceAuthentication';
import { createDeviceInfo } from './deviceInfo';
import { createDialogs } from './dialogs';
import { createDisplay } from './display';
import { createFileSharing } from './fileSharing';
import { createHaptics } from './haptics';
import { createKeychain } from './keychain';
import { createLinks } from './links';
import { createNetwork } from './network';
import { createPurchases } from './purchases';
import { createQrScanner } from './qrScanner';
import { createUserInput } from './userInput';

/** Call once: some adapters observe the system for the lifetime of the JavaScript runtime. */
export function createNativeServices(): Services {
  return {
    appLifecycle: createAppLifecycle(),
    clipboard: createClipboard(),
    clock: createClock(),
    cloudDatabase: createCloudDatabase(),
    database: createDatabase(),
    deviceAuthentication: createDeviceAuthentication(),
    deviceInfo: createDeviceInfo(),
    dialogs: createDialogs(),
    display: createDisplay(),
    fileSharing: createFileSharing(),
    haptics: createHaptics(),
    keychain: createKeychain(),
    links: createLinks(),
    network: createNetwork(),
    purchases: createPurchases(),
    qrScanner: createQrScanner(),
    userInput: createUserInput(),
  };
}
