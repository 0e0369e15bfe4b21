import { MINUTE_MS, SECOND_MS } from '../../src/core/time';
import { loadSqlite } from '../fakes/databaseFile';
import { createFakeICloud } from '../fakes/device';
import { applyAction } from './applyAction';
import { History, type Violation } from './history';
import {
  checkConvergence,
  checkIdleDevice,
  checkSafety,
  checkSavedSecrets,
  getLiveSecrets,
  recordFirstSecrets,
} from './invariants';
import { ACCOUNT_IDS, DEVICE_COUNT, type Operation } from './operations';
import { createScheduler } from './scheduler';
import { SimulatedDevice, type Environment } from './simulatedDevice';

/** Longer than the longest backoff, so that a throttled or polling device runs again. */
const RETRY_WINDOW_MS = MINUTE_MS + SECOND_MS;

/** These follow a termination directly, with no launch in between that could repair its effects. */
const LAUNCH_ACTION_TYPES = ['relaunch', 'reinstall', 'restoreBackup'];

function observeDevices(devices: readonly SimulatedDevice[], { history }: Environment): void {
  for (const device of devices) recordFirstSecrets(device, history);
  for (const device of devices) {
    device.observeSyncSetting();
    checkSafety(device, history);
  }
}

function restartIfTerminated(device: SimulatedDevice): void {
  if (device.services.appProcess.isRunning()) return;
  device.terminate();
  device.start();
}

async function runOperation(device: SimulatedDevice, operation: Operation, history: History) {
  const { action, fault, stepCount, waitMs = SECOND_MS } = operation;
  if (fault) device.faultPlans.push({ ...fault });
  const isLaunch = LAUNCH_ACTION_TYPES.includes(action.type);
  if (!isLaunch && !device.services.appProcess.isRunning()) {
    restartIfTerminated(device);
    await device.scheduler.runUntilIdle();
    recordFirstSecrets(device, history);
  }
  if (isLaunch || device.services.appProcess.isRunning()) applyAction(device, history, action);
  if (stepCount === undefined) await device.scheduler.advanceTime(waitMs);
  else await device.scheduler.runSteps(stepCount);
}

async function stopFaults(devices: readonly SimulatedDevice[], environment: Environment) {
  const { iCloud, scheduler } = environment;
  for (const accountId of ACCOUNT_IDS) iCloud.server.getAccount(accountId).isQuotaExceeded = false;
  for (const device of devices) {
    device.faultPlans = [];
    device.state.isLocked = false;
    restartIfTerminated(device);
    iCloud.keychain.setDelivery(device.state, 'immediate');
    device.services.network.setConnected(true);
    device.services.appLifecycle.moveToForeground();
  }
  await scheduler.advanceTime(RETRY_WINDOW_MS);
  for (const device of devices) await device.triggerSync();
}

async function checkAccount(
  syncingDevices: readonly SimulatedDevice[],
  heldSecrets: readonly string[],
  environment: Environment,
): Promise<void> {
  const { history } = environment;
  const { iCloudAccountId } = syncingDevices[0]?.state ?? {};
  if (!iCloudAccountId) return;

  for (const device of syncingDevices) device.uploadCount = 0;
  const freshDevice = new SimulatedDevice('fresh device', environment, true, { iCloudAccountId });
  await freshDevice.launch();
  for (const device of [...syncingDevices, freshDevice]) {
    await device.triggerSync();
    checkConvergence(device, history, heldSecrets);
    history.check(3, device.uploadCount === 0, `${device.label} uploaded after converging`);
  }
  freshDevice.uninstall();
}

async function checkAfterRelaunch(devices: readonly SimulatedDevice[], environment: Environment) {
  const { history, scheduler } = environment;
  const secretsByDevice = new Map(devices.map((device) => [device, getLiveSecrets(device)]));
  for (const device of devices) await device.relaunch();
  await scheduler.advanceTime(RETRY_WINDOW_MS);
  observeDevices(devices, environment);
  for (const device of devices) {
    checkIdleDevice(device, history, { hasRelaunched: true });
    checkSavedSecrets(device, history);
  }

  for (const accountId of ACCOUNT_IDS) {
    const syncingDevices = devices.filter(
      ({ sync, state }) => sync.isEnabled && state.iCloudAccountId === accountId,
    );
    const heldSecrets = syncingDevices
      .flatMap((device) => secretsByDevice.get(device) ?? [])
      .filter(({ id, secret }) => !history.isDiscarded(id, secret))
      .map(({ secret }) => secret);
    await checkAccount(syncingDevices, heldSecrets, environment);
  }
}

/** Runs `operations` on three new devices, stops all faults, and returns the violations. */
export async function simulate(operations: readonly Operation[]): Promise<Violation[]> {
  await loadSqlite();
  const history = new History();
  const environment = { history, iCloud: createFakeICloud(), scheduler: createScheduler() };
  // Small limits make a few entries enough to exercise paging and batch splitting.
  Object.assign(environment.iCloud.server.state, { pageSize: 3, maxBatchSize: 2 });
  environment.scheduler.holdResponses();

  // The last device mounts no row, like one that shows the Paywall.
  const devices = Array.from(
    { length: DEVICE_COUNT },
    (_, index) => new SimulatedDevice(`device ${index}`, environment, index < DEVICE_COUNT - 1),
  );
  for (const device of devices) device.start();
  await environment.scheduler.runSteps(0);

  for (const operation of operations) {
    const device = devices[operation.deviceIndex];
    if (!device) {
      throw new Error(`Expected deviceIndex < ${DEVICE_COUNT}, received ${operation.deviceIndex}`);
    }
    await runOperation(device, operation, history);
    observeDevices(devices, environment);
  }

  await stopFaults(devices, environment);
  observeDevices(devices, environment);
  for (const device of devices) checkIdleDevice(device, history, { hasRelaunched: false });
  await checkAfterRelaunch(devices, environment);

  for (const device of devices) device.uninstall();
  return history.violations;
}
