import { useMemo } from 'react';

import type { Entry } from '../core/entry';
import type { Anchor } from '../services/anchor';
import { selectHasAccess } from '../stores/entitlementStore';
import { useStoreContext } from '../stores/storeContext';
import { formatEntryTitle } from './entryText';
import { useStackNavigation } from './routes';

export const ENTRY_ACTIONS = [
  { id: 'copy', label: 'Copy' },
  { id: 'details', label: 'Details' },
  { id: 'rename', label: 'Rename' },
  { id: 'delete', label: 'Delete', isDestructive: true },
] as const;

export type EntryActionId = (typeof ENTRY_ACTIONS)[number]['id'];

export interface EntryActions {
  runAction: (actionId: EntryActionId, entry: Entry) => Promise<void>;
  showMenu: (entry: Entry, anchor: Anchor) => Promise<void>;
}

/** The actions on an entry that a row, its menu, VoiceOver and the detail share. */
export function useEntryActions(): EntryActions {
  const { services, stores, dialogs } = useStoreContext();
  const navigation = useStackNavigation();

  return useMemo(() => {
    function showDetails(entry: Entry): void {
      navigation.navigate('EntryDetail', { entryId: entry.id });
    }

    async function copyCode(entry: Entry): Promise<void> {
      const secretState = await stores.secrets.getState().loadSecretState(entry.id);
      // The detail explains why there is no code.
      if (secretState.status === 'missing' || secretState.status === 'unreadable') {
        showDetails(entry);
      } else {
        await stores.copy.getState().copyCode(entry.id);
      }
    }

    async function deleteEntry(entry: Entry): Promise<void> {
      const scope = stores.sync.getState().isEnabled
        ? 'It will also be deleted on your other devices.'
        : 'Sync is off, so your other devices keep it until you turn sync on.';
      const secretState = await stores.secrets.getState().loadSecretState(entry.id);
      const recovery =
        secretState.status === 'missing'
          ? 'Its secret is not on this device, so you can’t restore it here.'
          : 'You can restore it from Recently Deleted for 30 days.';
      const isConfirmed = await dialogs.askConfirmation({
        title: `Delete “${formatEntryTitle(entry)}”?`,
        message: `${scope} ${recovery}`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      // Another device can delete the entry while the dialog is open.
      const isLive = stores.entries.getState().getEntry(entry.id) !== undefined;
      if (!isConfirmed || !isLive) return;
      const deletion = stores.entries.getState().deleteEntry(entry.id);
      if (await dialogs.reportFailure(deletion, 'Couldn’t delete the entry')) {
        stores.toast.getState().showToast('Deleted');
      }
    }

    async function runAction(actionId: EntryActionId, entry: Entry): Promise<void> {
      stores.list.getState().setSwipedEntryId(null);
      switch (actionId) {
        case 'copy':
          return copyCode(entry);
        case 'details':
          showDetails(entry);
          return;
        case 'rename':
          navigation.navigate('EditEntry', { entryId: entry.id, field: 'name' });
          return;
        case 'delete':
          return deleteEntry(entry);
      }
    }

    async function showMenu(entry: Entry, anchor: Anchor): Promise<void> {
      services.haptics.playFeedback('impact');
      const request = { title: formatEntryTitle(entry), actions: ENTRY_ACTIONS };
      const actionId = await dialogs.showMenu(request, anchor);
      // The trial can end while the menu is open.
      const hasAccess = selectHasAccess(stores.entitlement.getState());
      if (actionId !== null && hasAccess) await runAction(actionId, entry);
    }

    return { runAction, showMenu };
  }, [dialogs, navigation, services, stores]);
}
