import type { EntryRecord } from '../core/entry';
import type { FetchedRecord, SaveOutcome } from '../services/cloudDatabase';
import type { SqlStatement } from '../services/database';
import { createSystemFieldsStatement, readSystemFields } from '../storage/cloudRecordTable';
import { isLive } from '../storage/entryRow';
import { splitIntoBatches } from '../storage/splitIntoBatches';
import { commitServerRecords } from './commitServerRecords';
import { reconcileSecrets } from './reconcileSecrets';
import { callCloud, CloudError, hasCloudErrorCode, type SyncContext } from './syncContext';

/** CloudKit's documented limit. */
const MAX_BATCH_SIZE = 400;
/** Rows that are still pending after this many rounds wait for the retry timer. */
const MAX_ROUNDS = 3;

async function commitOutcomes(
  context: SyncContext,
  records: readonly EntryRecord[],
  outcomes: readonly SaveOutcome[],
): Promise<void> {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const serverRecords: FetchedRecord[] = [];
  const statements: SqlStatement[] = [];
  for (const outcome of outcomes) {
    const record = recordsById.get(outcome.id);
    if (outcome.status === 'saved' && record) {
      // A row that was edited during the upload wins this merge, so it stays pending.
      serverRecords.push({ record, systemFields: outcome.systemFields });
    } else if (outcome.status === 'serverRecordChanged') {
      serverRecords.push(outcome.serverRecord);
    } else if (outcome.status === 'unknownItem') {
      statements.push(createSystemFieldsStatement(outcome.id, null));
    }
  }
  const changedRows = await commitServerRecords(context, serverRecords, statements);
  const deletedIds = changedRows.filter((row) => !isLive(row)).map((row) => row.record.id);
  await reconcileSecrets(context, deletedIds);
}

async function saveRecords(context: SyncContext, ids: readonly string[]): Promise<void> {
  const { table, database } = context.storage;
  const records = ids.flatMap((id) => {
    const row = table.getRow(id);
    return row?.isPending ? [row.record] : [];
  });
  if (records.length === 0) return;

  const systemFieldsById = await readSystemFields(database, ids);
  const recordsToSave = records.map((record) => ({
    record,
    systemFields: systemFieldsById.get(record.id) ?? null,
  }));
  const outcomes = await callCloud(context, (cloud) => cloud.saveRecords(recordsToSave));
  await commitOutcomes(context, records, outcomes);

  const failedOutcome = outcomes.find((outcome) => outcome.status === 'failed');
  if (failedOutcome) throw new CloudError(failedOutcome.failure);
}

/** Halves the batch until the server accepts its size. */
async function uploadBatch(context: SyncContext, ids: readonly string[]): Promise<void> {
  try {
    await saveRecords(context, ids);
  } catch (error) {
    if (!hasCloudErrorCode(error, 'limitExceeded') || ids.length === 1) throw error;
    for (const half of splitIntoBatches(ids, Math.ceil(ids.length / 2))) {
      await uploadBatch(context, half);
    }
  }
}

/** Publishes the secret and then uploads the record of each pending row. */
export async function uploadChanges(context: SyncContext): Promise<void> {
  const { pendingIds } = context.storage.table;
  for (let round = 0; round < MAX_ROUNDS && pendingIds.size > 0; round++) {
    for (const ids of splitIntoBatches(Array.from(pendingIds), MAX_BATCH_SIZE)) {
      await reconcileSecrets(context, ids);
      await uploadBatch(context, ids);
    }
  }
}
