import type { Services } from '../../src/services/services';
import { createFakeAppLifecycle, type FakeAppLifecycle } from './appLifecycle';
import { type AppProcess, createAppProcess } from './appProcess';
import { createFakeClipboard, type FakeClipboard } from './clipboard';
import { createFakeClock, type FakeClock } from './clock';
import { createFakeCloudDatabase, type FakeCloudDatabase } from './cloudDatabase';
import { createFakeDatabase, type FakeDatabase } from './database';
import { createFakeDevice, type FakeDevice } from './device';
import {
  createFakeDeviceAuthentication,
  type FakeDeviceAuthentication,
} from './deviceAuthentication';
import { createFakeDialogs, type FakeDialogs } from './dialogs';
import { createFakeDisplay, type FakeDisplay } from './display';
import { createFakeFileSharing, type FakeFileSharing } from './fileSharing';
import { createFakeHaptics, type FakeHaptics } from './haptics';
import { createFakeKeychain, type FakeKeychain } from './keychain';
import { createFakeLinks, type FakeLinks } from './links';
import { createFakeNetwork, type FakeNetwork } from './network';
import { createFakePurchases, type FakePurchases } from './purchases';
import { createFakeQrScanner, type FakeQrScanner } from './qrScanner';
import { createFakeUserInput, type FakeUserInput } from './userInput';

/** The services of one launch. No fake imports `react-native`, so they also load in plain Node. */
export interface FakeServices extends Services {
  device: FakeDevice;
  appProcess: AppProcess;
  appLifecycle: FakeAppLifecycle;
  clipboard: FakeClipboard;
  clock: FakeClock;
  cloudDatabase: FakeCloudDatabase;
  database: FakeDatabase;
  deviceAuthentication: FakeDeviceAuthentication;
  dialogs: FakeDialogs;
  display: FakeDisplay;
  fileSharing: FakeFileSharing;
  haptics: FakeHaptics;
  keychain: FakeKeychain;
  links: FakeLinks;
  network: FakeNetwork;
  purchases: FakePurchases;
  qrScanner: FakeQrScanner;
  userInput: FakeUserInput;
}

/** Launches on `overrides.device`, or on a new device. */
export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const {
    device = createFakeDevice(),
    appProcess = createAppProcess(),
    appLifecycle = createFakeAppLifecycle(appProcess),
    clock = createFakeClock(device.state, appProcess),
    dialogs = createFakeDialogs(appLifecycle),
  } = overrides;
  const { state } = device;
  return {
    device,
    appProcess,
    appLifecycle,
    clock,
    dialogs,
    clipboard: createFakeClipboard(state, clock),
    cloudDatabase: createFakeCloudDatabase(device, appProcess),
    database: createFakeDatabase(device, appProcess),
    deviceAuthentication: createFakeDeviceAuthentication(state, appLifecycle),
    deviceInfo: { isMac: state.isMac, appVersion: '1.0.0' },
    display: createFakeDisplay(),
    fileSharing: createFakeFileSharing(state, dialogs, appProcess),
    haptics: createFakeHaptics(),
    keychain: createFakeKeychain(device, appProcess),
    links: createFakeLinks(appProcess),
    network: createFakeNetwork(device, appProcess),
    purchases: createFakePurchases(state, appLifecycle, appProcess),
    qrScanner: createFakeQrScanner(state, appLifecycle, dialogs),
    userInput: createFakeUserInput(appProcess),
    ...overrides,
  };
}

/** Terminates the launch of `services` and returns the services of the next launch on its device. */
export function relaunchServices(services: FakeServices): FakeServices {
  services.appProcess.terminate();
  return createFakeServices({ device: services.device });
}
