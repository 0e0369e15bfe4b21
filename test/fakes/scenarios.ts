import type { NewEntry } from '../../src/core/entry';
import { SECOND_MS } from '../../src/core/time';
import type { FakeServices } from './createFakeServices';
import type { FakeDevice } from './device';
import { createSampleEntry, LONG_NAME_ENTRIES, SAMPLE_ENTRIES } from './sampleEntries';
import {
  addRemoteEntries,
  seedConflict,
  seedDeletedEntries,
  seedEntries,
  seedPurchase,
  seedTrial,
  syncDevice,
} from './seeding';

/** The entry that a scenario affects. It sorts near the top of the list. */
export const AFFECTED_ENTRY = createSampleEntry('Coinbase', 'ann@example.com');

const DELETED_ENTRIES = [
  createSampleEntry('PayPal', 'ann@example.com'),
  createSampleEntry('Old router'),
];

const SLOW_FETCH_MS = 5 * SECOND_MS;

interface Scenario {
  entries?: readonly NewEntry[];
  elapsedTrialDays?: number;
  /** Runs once, after `entries` and the trial are stored. */
  seed?: (device: FakeDevice) => Promise<unknown>;
  /** Runs at every launch, because faults do not persist. */
  injectFaults?: (services: FakeServices) => void;
}

const CODES: Scenario = { entries: SAMPLE_ENTRIES, elapsedTrialDays: 2 };

const SCENARIOS = {
  empty: {},
  codes: CODES,
  single: { ...CODES, entries: [createSampleEntry('GitHub', 'ann-lee')] },
  longNames: { ...CODES, entries: LONG_NAME_ENTRIES },
  missingSecret: {
    ...CODES,
    async seed(device) {
      await addRemoteEntries(device, [AFFECTED_ENTRY], { shouldDeliverSecrets: false });
      await syncDevice(device);
    },
  },
  unreadableSecret: {
    ...CODES,
    entries: [...SAMPLE_ENTRIES, AFFECTED_ENTRY],
    injectFaults({ keychain }) {
      keychain.calls.failWhen(
        ({ method, key, scope }) =>
          method === 'getItem' &&
          key !== null &&
          keychain.peekItem(key, scope)?.value === AFFECTED_ENTRY.secret,
      );
    },
  },
  conflict: {
    ...CODES,
    seed: (device) => seedConflict(device, AFFECTED_ENTRY, createSampleEntry('Other').secret),
  },
  deleted: { ...CODES, seed: (device) => seedDeletedEntries(device, DELETED_ENTRIES) },
  trialEnding: { ...CODES, elapsedTrialDays: 4 },
  lastDay: { ...CODES, elapsedTrialDays: 6 },
  expired: { ...CODES, elapsedTrialDays: 8 },
  purchased: { ...CODES, elapsedTrialDays: 8, seed: seedPurchase },
  newDevice: {
    seed: (device) => addRemoteEntries(device, SAMPLE_ENTRIES),
    injectFaults({ clock, cloudDatabase }) {
      const { fetchChanges } = cloudDatabase;
      cloudDatabase.fetchChanges = async (changeToken) => {
        if (changeToken === null) {
          await new Promise<void>((resolve) => clock.startTimer(resolve, SLOW_FETCH_MS));
        }
        return fetchChanges(changeToken);
      };
    },
  },
  noPasscode: {
    injectFaults: ({ deviceAuthentication }) => deviceAuthentication.setPasscodeSet(false),
  },
  storageError: { ...CODES, injectFaults: ({ database }) => database.calls.failWhen(() => true) },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];

export async function seedScenario(device: FakeDevice, name: ScenarioName): Promise<void> {
  const { entries, elapsedTrialDays, seed }: Scenario = SCENARIOS[name];
  if (entries !== undefined) await seedEntries(device, entries);
  if (elapsedTrialDays !== undefined) await seedTrial(device, elapsedTrialDays);
  await seed?.(device);
}

export function injectScenarioFaults(services: FakeServices, name: ScenarioName): void {
  const { injectFaults }: Scenario = SCENARIOS[name];
  injectFaults?.(services);
}
