import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { DAY_MS, SECOND_MS } from '../../core/time';
import type { DeletedEntry } from '../../stores/entriesStore';
import { useAppStore, useStoreContext } from '../../stores/storeContext';
import { EntryIcon } from '../../ui/brandIcons/EntryIcon';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { CARD_GAP, MIN_TOUCH_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { formatEntryTitle } from '../entryText';
import { formatDaysLeft } from '../../ui/format';

export function DeletedEntryRow({ entry, purgeAt }: DeletedEntry): ReactNode {
  const styles = useStyles();
  const { stores, dialogs } = useStoreContext();
  const [restoringEntryId, setRestoringEntryId] = useState<string | null>(null);
  const daysLeft = useAppStore('countdown', ({ unixSeconds }) =>
    // The tick is up to a second behind the deletion time, which must not round up to 31 days.
    Math.max(1, Math.ceil((purgeAt - (unixSeconds + 1) * SECOND_MS) / DAY_MS)),
  );
  const title = formatEntryTitle(entry);
  const isRestoring = restoringEntryId === entry.id;

  async function restoreEntry(): Promise<void> {
    setRestoringEntryId(entry.id);
    const restoration = stores.entries.getState().restoreEntry(entry.id);
    if (await dialogs.reportFailure(restoration, 'Couldn’t restore the entry')) {
      stores.toast.getState().showToast('Restored');
    }
    setRestoringEntryId(null);
  }

  async function purgeEntry(): Promise<void> {
    const isConfirmed = await dialogs.askConfirmation({
      title: `Permanently delete “${title}”?`,
      message: 'This can’t be undone. Make sure that you can sign in without its codes.',
      confirmLabel: 'Delete Permanently',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dialogs.reportFailure(
      stores.entries.getState().purgeEntry(entry.id),
      'Couldn’t delete the entry',
    );
  }

  return (
    <Card style={styles.card}>
      <View accessible style={styles.summary}>
        <EntryIcon name={entry.name} issuer={entry.issuer} size={44} />
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={2}>
            {entry.name}
          </Text>
          {entry.accountName !== null && (
            <Text variant="caption" color="secondaryText" numberOfLines={1}>
              {entry.accountName}
            </Text>
          )}
          <Text variant="caption" color="secondaryText">
            {formatDaysLeft(daysLeft)}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <Touchable
          label={`Restore ${title}`}
          disabled={isRestoring}
          style={styles.action}
          onPress={restoreEntry}
        >
          <Text variant="label" color="accent">
            Restore
          </Text>
        </Touchable>
        <Touchable
          label={`Delete Permanently ${title}`}
          disabled={isRestoring}
          style={styles.action}
          onPress={purgeEntry}
        >
          <Text variant="callout" color="danger">
            Delete Permanently
          </Text>
        </Touchable>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { marginBottom: CARD_GAP },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  texts: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
  action: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 16,
    paddingVertical: 6,
  },
}));
