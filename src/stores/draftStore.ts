import { createStore, type StoreApi } from 'zustand/vanilla';

import { EMPTY_DRAFT, changeDraftField, prefillDraft, type Draft } from '../core/draft';
import type { DraftField, DraftMode } from '../core/draft';
import type { NewEntry } from '../core/entry';
import { validateEntryForm, type EntryFormValues } from '../core/entryForm';
import type { Services } from '../services/services';
import type { Stores } from './storeContext';

export interface DraftState {
  /** Add Entry is open while this is not `null`. It survives the lock, in memory only. */
  draft: Draft | null;
  isSaving: boolean;
  /** Keeps the values of an open draft. The default mode is Scan, or Manual on a Mac. */
  openDraft: (mode?: DraftMode) => void;
  /** Opens the form with the `values` of a QR code. A typed name or account name stays. */
  openPrefilledDraft: (values: EntryFormValues) => void;
  /** Opens the form with the `values` of a link, and nothing of an open draft. */
  replaceDraft: (values: EntryFormValues) => void;
  changeField: (field: DraftField, text: string) => void;
  pasteSecret: () => Promise<void>;
  saveDraft: (options?: { allowsDuplicate: boolean }) => Promise<void>;
  discardDraft: () => void;
}

export type DraftStore = StoreApi<DraftState>;

export function createDraftStore(
  { clipboard, deviceInfo, haptics }: Pick<Services, 'clipboard' | 'deviceInfo' | 'haptics'>,
  { entries, list }: Pick<Stores, 'entries' | 'list'>,
): DraftStore {
  return createStore<DraftState>((set, get) => {
    function updateDraft(update: (draft: Draft) => Draft): void {
      set(({ draft }) => ({ draft: draft && update(draft) }));
    }

    function showErrors(errors: Draft['errors']): void {
      haptics.playFeedback('error');
      updateDraft((draft) => ({ ...draft, errors }));
    }

    async function pasteSecret(): Promise<void> {
      const text = await clipboard.readText().catch(() => '');
      if (text.trim() === '') {
        showErrors({ ...get().draft?.errors, secret: { code: 'emptyClipboard' } });
      } else {
        updateDraft((draft) => changeDraftField(draft, 'secret', text));
      }
    }

    async function addEntry(newEntry: NewEntry, allowsDuplicate: boolean): Promise<void> {
      const duplicate = allowsDuplicate
        ? null
        : await entries.getState().findEntryBySecret(newEntry.secret);
      if (duplicate !== null) {
        showErrors({ duplicateEntryName: duplicate.name });
        return;
      }
      const entry = await entries.getState().addEntry(newEntry);
      haptics.playFeedback('success');
      list.getState().highlightEntry(entry.id);
      set({ draft: null });
    }

    async function saveDraft({ allowsDuplicate } = { allowsDuplicate: false }): Promise<void> {
      const { draft, isSaving } = get();
      if (draft === null || isSaving) return;
      const validation = validateEntryForm(draft.values);
      if (!validation.ok) {
        showErrors(validation.error);
        return;
      }
      set({ isSaving: true });
      try {
        await addEntry(validation.value, allowsDuplicate);
      } catch {
        showErrors({ hasSaveFailed: true });
      } finally {
        set({ isSaving: false });
      }
    }

    return {
      draft: null,
      isSaving: false,
      openDraft(mode) {
        const draft = get().draft ?? { ...EMPTY_DRAFT, mode: deviceInfo.isMac ? 'manual' : 'scan' };
        set({ draft: { ...draft, mode: mode ?? draft.mode } });
      },
      openPrefilledDraft: (values) =>
        set({ draft: prefillDraft(get().draft ?? EMPTY_DRAFT, values) }),
      replaceDraft: (values) => set({ draft: prefillDraft(EMPTY_DRAFT, values) }),
      changeField: (field, text) => updateDraft((draft) => changeDraftField(draft, field, text)),
      pasteSecret,
      saveDraft,
      discardDraft: () => set({ draft: null }),
    };
  });
}
