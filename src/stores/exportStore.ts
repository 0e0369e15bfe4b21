import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CsvRow } from '../core/csv';
import type { Entry } from '../core/entry';
import { createExportFile, type ExportFormat } from '../core/exportFile';
import type { Anchor } from '../services/anchor';
import type { Services } from '../services/services';
import type { EntriesStore } from './entriesStore';
import { onUnlock, type LockStore } from './lockStore';
import type { SecretsStore } from './secretsStore';

export type { ExportFormat };

const MAX_PROGRESS_UPDATES = 100;

export type ExportStep =
  | { status: 'idle' }
  | { status: 'reading'; completedCount: number; totalCount: number }
  | { status: 'incomplete'; missingEntries: readonly Entry[]; exportableCount: number }
  | { status: 'sharing' }
  | { status: 'shared' }
  | { status: 'failed' };

export interface ExportState {
  step: ExportStep;
  /**
   * Replaces any earlier export. The caller authenticates the user first. Like the share sheet,
   * the promise may never settle; it never rejects.
   */
  startExport: (format: ExportFormat, anchor: Anchor) => Promise<void>;
  /** In the `incomplete` step, shares the entries whose secret is on this device. */
  shareIncompleteExport: (anchor: Anchor) => Promise<void>;
  /** Stops reading, releases the secrets and deletes the file. */
  cancelExport: () => void;
}

export type ExportStore = StoreApi<ExportState>;

interface ExportDependencies {
  lock: LockStore;
  entries: EntriesStore;
  secrets: SecretsStore;
}

/** The secrets of an export are referenced from here only, never from the store's state. */
interface ExportJob {
  format: ExportFormat;
  rows: CsvRow[];
}

export function createExportStore(
  { clock, fileSharing }: Pick<Services, 'clock' | 'fileSharing'>,
  { lock, entries, secrets }: ExportDependencies,
): ExportStore {
  /** Orders file operations, so that a deletion removes earlier files and no later one. */
  const runSerially = pLimit(1);
  /** A job that is no longer the current one stops at its next step and changes nothing. */
  let currentJob: ExportJob | null = null;

  const store = createStore<ExportState>(() => ({
    step: { status: 'idle' },
    startExport,
    shareIncompleteExport,
    cancelExport,
  }));

  async function deleteFiles(): Promise<void> {
    // A failed deletion is repeated at the next export, lock and launch.
    await runSerially(() => fileSharing.deleteTemporaryFiles()).catch(() => undefined);
  }

  async function endJob(step: ExportStep): Promise<void> {
    // A share that never settles keeps its job reachable.
    if (currentJob !== null) currentJob.rows = [];
    currentJob = null;
    store.setState({ step });
    await deleteFiles();
  }

  function cancelExport(): void {
    void endJob({ status: 'idle' });
  }

  function reportProgress(completedCount: number, totalCount: number): void {
    store.setState({ step: { status: 'reading', completedCount, totalCount } });
  }

  async function shareRows(job: ExportJob, anchor: Anchor): Promise<void> {
    store.setState({ step: { status: 'sharing' } });
    const fileUrl = await runSerially(() => {
      if (job !== currentJob) return null;
      const { fileName, contents } = createExportFile(job.format, job.rows, clock.getTime());
      return fileSharing.writeTemporaryFile(fileName, contents);
    });
    if (fileUrl === null || job !== currentJob) return;

    const result = await fileSharing.shareFile(fileUrl, anchor);
    if (job === currentJob) await endJob({ status: result === 'shared' ? 'shared' : 'idle' });
  }

  async function readAndShareRows(job: ExportJob, anchor: Anchor): Promise<void> {
    // Until the launch has recovered entries from the keychain, the list may lack some.
    if (!entries.getState().isRecovered) await entries.getState().loadEntries();
    if (job !== currentJob) return;
    if (!entries.getState().isRecovered) return endJob({ status: 'failed' });

    const liveEntries = entries.getState().entries;
    const totalCount = liveEntries.length;
    // An empty file is no backup.
    if (totalCount === 0) return endJob({ status: 'failed' });

    const progressInterval = Math.ceil(totalCount / MAX_PROGRESS_UPDATES);
    const missingEntries: Entry[] = [];
    for (const [completedCount, entry] of liveEntries.entries()) {
      if (completedCount % progressInterval === 0) reportProgress(completedCount, totalCount);
      const secret = await secrets.getState().readSecret(entry.id);
      if (job !== currentJob) return;
      if (secret === null) missingEntries.push(entry);
      else job.rows.push({ ...entry, secret });
    }

    if (missingEntries.length === 0) return shareRows(job, anchor);
    const exportableCount = job.rows.length;
    store.setState({ step: { status: 'incomplete', missingEntries, exportableCount } });
  }

  async function failJob(job: ExportJob): Promise<void> {
    if (job === currentJob) await endJob({ status: 'failed' });
  }

  async function startExport(format: ExportFormat, anchor: Anchor): Promise<void> {
    if (lock.getState().status !== 'unlocked') return;
    cancelExport();
    const job: ExportJob = { format, rows: [] };
    currentJob = job;
    reportProgress(0, entries.getState().entries.length);
    await readAndShareRows(job, anchor).catch(() => failJob(job));
  }

  async function shareIncompleteExport(anchor: Anchor): Promise<void> {
    const job = currentJob;
    const { step } = store.getState();
    if (job === null || step.status !== 'incomplete' || step.exportableCount === 0) return;
    await shareRows(job, anchor).catch(() => failJob(job));
  }

  void deleteFiles();
  onUnlock(lock, (unlockSignal) => unlockSignal.addEventListener('abort', cancelExport));

  return store;
}
