import { createSettingStatement, readSetting } from '../storage/settingsTable';
import { commitServerRecords } from './commitServerRecords';
import { getUrgentIds, reconcileSecrets } from './reconcileSecrets';
import { callCloud, type SyncContext } from './syncContext';

/** Commits each page of changes together with its change token. */
export async function fetchChanges(context: SyncContext): Promise<void> {
  let changeToken = await readSetting(context.storage.database, 'changeToken');
  let hasMore = true;
  while (hasMore) {
    const page = await callCloud(context, (cloud) => cloud.fetchChanges(changeToken));
    ({ changeToken, hasMore } = page);

    const statements = [createSettingStatement('changeToken', changeToken)];
    if (!hasMore) statements.push(createSettingStatement('hasCompletedFetch', true));
    const changedRows = await commitServerRecords(context, page.records, statements);
    for (const row of changedRows) context.unreconciledIds.add(row.record.id);

    await reconcileSecrets(context, getUrgentIds(context));
  }
}
