import { SECRET_REF_PREFIX, type EntryRecord } from '../../src/core/entry';
import { parseRow } from '../../src/storage/entryRow';
import type { Fault } from '../fakes/callMonitor';
import { restoreBackup, type FakeICloud } from '../fakes/device';
import type { DeviceState } from '../fakes/deviceState';
import { INITIAL_CONSENT, grantConsent, isWriteAllowed, recordWrite } from './consentModel';
import type { History } from './history';
import type { FaultPlan } from './operations';
import type { Scheduler } from './scheduler';
import { TestDevice } from './testDevice';

const CLOUD_WRITE_METHODS = ['createZone', 'saveSubscription', 'saveRecords'];

export interface Environment {
  iCloud: FakeICloud;
  scheduler: Scheduler;
  history: History;
}

/** A device with injected faults, and with the observations that the invariants need. */
export class SimulatedDevice extends TestDevice {
  faultPlans: FaultPlan[] = [];
  /** The saves that the app confirmed since the local keychain was last erased. */
  confirmedSaves: { id: string; secret: string }[] = [];
  /** The tombstones that the current database has held. */
  tombstoneIds = new Set<string>();
  /** Counts the saved batches and the synchronizable writes. */
  uploadCount = 0;
  private consent = INITIAL_CONSENT;
  /** The requested values of the toggles in flight. */
  private pendingToggles: boolean[] = [];
  private backup: { bytes: Uint8Array | null; consent: typeof INITIAL_CONSENT } | null = null;
  private wasRestored = false;
  private readonly history: History;

  /** With `hasMountedRows`, every entry's secret is watched, as the list does. */
  constructor(
    readonly label: string,
    { iCloud, scheduler, history }: Environment,
    private readonly hasMountedRows: boolean,
    state: Partial<DeviceState> = {},
  ) {
    super(state, iCloud, scheduler);
    this.history = history;
  }

  get state(): DeviceState {
    return this.services.device.state;
  }

  get isUnlocked(): boolean {
    return this.services.appProcess.isRunning() && this.app.lock.getState().status === 'unlocked';
  }

  override start(): void {
    const { keychain, database, cloudDatabase } = this.services;
    this.state.isLocked = false;
    this.pendingToggles = [];
    keychain.calls.intercept(({ method, key, scope }) => {
      if (method !== 'getItem' && scope === 'synchronizable') this.observeWrite(method);
      const id = key?.startsWith(SECRET_REF_PREFIX) && key.slice(SECRET_REF_PREFIX.length);
      if (id && !this.history.secretsById.has(id)) this.history.secretsById.set(id, []);
      return this.takeFault('keychain');
    });
    database.calls.intercept(() => this.takeFault('database'));
    cloudDatabase.calls.intercept(({ method }) => {
      if (CLOUD_WRITE_METHODS.includes(method)) this.observeWrite(method);
      return this.takeFault('cloudDatabase');
    });
    super.start();
    if (this.hasMountedRows) this.mountRows();
  }

  override uninstall(): void {
    super.uninstall();
    this.tombstoneIds.clear();
    // With the keychain erased by the restore and the database deleted, no setting can survive.
    const hasSetting = this.state.localItems.size > this.readLocalSecrets().size;
    if (this.wasRestored && !hasSetting) this.consent = INITIAL_CONSENT;
  }

  backUp(): void {
    if (this.entries.loadStatus !== 'ready') return;
    const bytes = this.services.device.databaseFile.exportBytes();
    this.backup = { bytes, consent: this.consent };
  }

  /** Restores the last backup, or a current one. The settings return to those of the backup. */
  startFromBackup(): void {
    if (this.backup === null) this.backUp();
    if (this.backup === null) return;
    this.terminate();
    restoreBackup(this.services.device, this.backup.bytes);
    this.consent = this.backup.consent;
    this.wasRestored = true;
    this.confirmedSaves = [];
    this.tombstoneIds.clear();
    this.start();
  }

  async toggleSync(isEnabled: boolean): Promise<void> {
    if (isEnabled) this.consent = grantConsent(this.consent, this.state.iCloudAccountId);
    this.pendingToggles.push(isEnabled);
    try {
      await this.sync.setSyncEnabled(isEnabled);
      const isLastToggle = this.pendingToggles.length === 1;
      if (isLastToggle) this.consent = { ...this.consent, isEnabled, isCertain: true };
    } finally {
      this.pendingToggles.shift();
    }
  }

  /** Once the app has shown sync as off, for any reason, only the user may turn it on. */
  observeSyncSetting(): void {
    const isShownOff = this.entries.loadStatus === 'ready' && !this.sync.isEnabled;
    if (isShownOff && this.pendingToggles.length === 0) {
      this.consent = { ...this.consent, isEnabled: false };
    }
  }

  /** Reads the database file, not the app's copy in memory. */
  readRecords(): (EntryRecord & { isPending: boolean })[] {
    const connection = this.services.device.databaseFile.getConnection();
    if (connection.exec('PRAGMA user_version')[0]?.values[0]?.[0] === 0) return [];
    const [{ columns = [], values = [] } = {}] = connection.exec('SELECT * FROM entries');
    return values
      .map((cells) => Object.fromEntries(columns.map((column, index) => [column, cells[index]])))
      .map((sqlRow) => parseRow(sqlRow as Parameters<typeof parseRow>[0]))
      .map(({ record, isPending }) => ({ ...record, isPending }));
  }

  readLocalSecrets(): Map<string, string> {
    const items = [...this.state.localItems].filter(([key]) => key.startsWith(SECRET_REF_PREFIX));
    return new Map(items.map(([key, { value }]) => [key.slice(SECRET_REF_PREFIX.length), value]));
  }

  private mountRows(): void {
    const { entries, secrets } = this.app;
    const releases = new Map<string, () => void>();
    entries.subscribe((state) => {
      for (const [id, releaseSecret] of releases) {
        if (!state.getEntry(id) && releases.delete(id)) releaseSecret();
      }
      for (const id of this.history.secretsById.keys()) {
        if (state.getEntry(id) && !releases.has(id)) {
          releases.set(id, secrets.getState().watchSecret(id));
        }
      }
    });
  }

  private observeWrite(method: string): void {
    const accountId = this.state.iCloudAccountId;
    const isAllowed =
      !this.pendingToggles.includes(false) && isWriteAllowed(this.consent, accountId);
    this.history.check(5, isAllowed, `${this.label} called ${method} for ${accountId}`);
    if (isAllowed && accountId !== null) this.consent = recordWrite(this.consent, accountId);
    if (method !== 'saveSubscription') this.uploadCount += 1;
  }

  private takeFault(service: FaultPlan['service']): Fault | null {
    const plan = this.faultPlans.find((candidate) => candidate.service === service);
    if (!plan) return null;
    plan.skippedCallCount -= 1;
    if (plan.skippedCallCount >= 0) return null;

    this.faultPlans = this.faultPlans.filter((candidate) => candidate !== plan);
    this.services.cloudDatabase.setFaultError(plan.cloudError ?? 'unknown');
    // SQLite rolls back a transaction that it reports as failed.
    const isRolledBack = service === 'database' && plan.type === 'fail';
    return { type: plan.type, completedStepCount: isRolledBack ? 0 : plan.completedStepCount };
  }
}
