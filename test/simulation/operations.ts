import fc from 'fast-check';

import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../src/core/time';
import type { CloudErrorCode } from '../../src/services/cloudDatabase';
import type { Fault } from '../fakes/callMonitor';
import { DEFAULT_ACCOUNT_ID, type KeychainDelivery } from '../fakes/deviceState';

export const DEVICE_COUNT = 3;
export const ACCOUNT_IDS = [DEFAULT_ACCOUNT_ID, 'account-2'];

export interface FaultPlan extends Fault {
  service: 'keychain' | 'database' | 'cloudDatabase';
  /** How many calls to `service` succeed first. A plan outlives a relaunch. */
  skippedCallCount: number;
  cloudError?: CloudErrorCode;
}

/** An `entryIndex` selects among the device's entries in order of creation, modulo their count. */
export type Action =
  | { type: 'add' | 'unlock' | 'relaunch' | 'reinstall' | 'backUp' | 'restoreBackup' }
  | { type: 'expireToken' }
  | { type: 'rename' | 'delete' | 'restore' | 'purge'; entryIndex: number }
  | { type: 'changeSharedSecret' | 'deliverSecret'; entryIndex: number }
  | { type: 'setSyncEnabled'; isEnabled: boolean }
  | { type: 'lock'; isDeviceLocked: boolean }
  | { type: 'setConnected'; isConnected: boolean }
  | { type: 'setAccount'; accountId: string | null; shouldRemoveItems: boolean }
  | { type: 'skewClock'; offsetMs: number }
  | { type: 'loseZone'; error: 'zoneNotFound' | 'userDeletedZone' }
  | { type: 'setQuotaExceeded'; isExceeded: boolean }
  | { type: 'setDelivery'; delivery: KeychainDelivery };

export interface Operation {
  deviceIndex: number;
  action: Action;
  /** Armed before `action`. */
  fault?: FaultPlan;
  /**
   * If set, only this many service calls complete before the next operation, which then overlaps
   * the work that remains. Otherwise the devices become idle and `waitMs` pass.
   */
  stepCount?: number;
  waitMs?: number;
}

function createWeightedAction(weight: number, fields: Record<string, fc.Arbitrary<unknown>>) {
  const arbitrary = fc.record(fields, { noNullPrototype: true }) as fc.Arbitrary<unknown>;
  return { weight, arbitrary: arbitrary as fc.Arbitrary<Action> };
}

const { constant, constantFrom } = fc;
const entryIndex = fc.nat(4);

const LAUNCH_AND_CONSENT_ACTIONS = [
  createWeightedAction(14, { type: constant('add') }),
  createWeightedAction(7, {
    type: constant('setSyncEnabled'),
    isEnabled: constantFrom(true, true, false),
  }),
  createWeightedAction(5, {
    type: constant('setAccount'),
    accountId: constantFrom(DEFAULT_ACCOUNT_ID, ...ACCOUNT_IDS, null),
    shouldRemoveItems: constantFrom(true, true, false),
  }),
  createWeightedAction(5, { type: constant('relaunch') }),
  createWeightedAction(4, { type: constant('reinstall') }),
  createWeightedAction(2, { type: constant('backUp') }),
  createWeightedAction(2, { type: constant('restoreBackup') }),
];

const ALL_ACTIONS = [
  ...LAUNCH_AND_CONSENT_ACTIONS,
  createWeightedAction(7, { type: constant('rename'), entryIndex }),
  createWeightedAction(6, { type: constant('delete'), entryIndex }),
  createWeightedAction(4, { type: constant('restore'), entryIndex }),
  createWeightedAction(1, { type: constant('purge'), entryIndex }),
  createWeightedAction(3, { type: constant('lock'), isDeviceLocked: fc.boolean() }),
  createWeightedAction(4, { type: constant('unlock') }),
  createWeightedAction(5, {
    type: constant('setConnected'),
    isConnected: constantFrom(true, true, false),
  }),
  createWeightedAction(3, {
    type: constant('skewClock'),
    offsetMs: constantFrom(0, -MINUTE_MS, MINUTE_MS, -40 * DAY_MS, 40 * DAY_MS),
  }),
  createWeightedAction(2, { type: constant('expireToken') }),
  createWeightedAction(2, {
    type: constant('loseZone'),
    error: constantFrom('zoneNotFound', 'zoneNotFound', 'zoneNotFound', 'userDeletedZone'),
  }),
  createWeightedAction(1, { type: constant('setQuotaExceeded'), isExceeded: fc.boolean() }),
  createWeightedAction(3, {
    type: constant('setDelivery'),
    delivery: constantFrom('immediate', 'manual', 'never'),
  }),
  createWeightedAction(2, { type: constant('deliverSecret'), entryIndex }),
  createWeightedAction(4, { type: constant('changeSharedSecret'), entryIndex }),
];

const faultArbitrary: fc.Arbitrary<FaultPlan> = fc.record(
  {
    type: constantFrom('fail', 'terminate'),
    service: constantFrom('keychain', 'keychain', 'database', 'cloudDatabase'),
    skippedCallCount: fc.oneof(fc.nat(3), fc.nat(15)),
    completedStepCount: fc.nat(2),
    cloudError: constantFrom<CloudErrorCode[]>(
      'unknown',
      'networkUnavailable',
      'notAuthenticated',
      'accountTemporarilyUnavailable',
      'quotaExceeded',
      'limitExceeded',
      'throttled',
    ),
  },
  { noNullPrototype: true },
);

function createRunArbitrary(
  deviceIndexes: number[],
  actions: typeof ALL_ACTIONS,
): fc.Arbitrary<Operation[]> {
  const operationArbitrary = fc.record(
    {
      deviceIndex: constantFrom(...deviceIndexes),
      action: fc.oneof({ withCrossShrink: true }, ...actions),
      fault: fc.option(faultArbitrary, { nil: undefined, freq: 2 }),
      stepCount: fc.option(fc.nat(25), { nil: undefined, freq: 2 }),
      waitMs: constantFrom(SECOND_MS, SECOND_MS, 10 * SECOND_MS),
    },
    { noNullPrototype: true },
  );
  return fc.array(operationArbitrary, { maxLength: 50, size: 'max' });
}

/** Some runs stay on one device, so that consecutive faults in its launch and settings are likely. */
export const operationsArbitrary = fc.oneof(
  { weight: 3, arbitrary: createRunArbitrary([0, 0, 1, 1, 2], ALL_ACTIONS) },
  { weight: 1, arbitrary: createRunArbitrary([0], ALL_ACTIONS) },
  { weight: 1, arbitrary: createRunArbitrary([0], LAUNCH_AND_CONSENT_ACTIONS) },
);
